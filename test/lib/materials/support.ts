import { buildFenceModel, countPosts, POST_ROLES } from '@/lib/materials/fenceModel';
import { calculateTakeoff, type Takeoff } from '@/lib/materials/takeoff';
import type { Plan } from '@/lib/model/plan';
import {
  DEFAULT_TAKEOFF_INPUTS,
  type MaterialId,
  type TakeoffInputs,
} from '@/lib/model/takeoffInputs';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { createGate, createPlan, type PlanOverrides } from '@/test/fixtures/plans';

export function createStraightPlan(lengthFt: number, overrides: PlanOverrides = {}) {
  return createPlan(
    [
      [0, 0],
      [lengthFt, 0],
    ],
    overrides,
  );
}

/** Segments of 30 and 40 ft at a right angle. */
export function createCornerPlan(overrides: PlanOverrides = {}) {
  return createPlan(
    [
      [0, 0],
      [30, 0],
      [30, 40],
    ],
    overrides,
  );
}

/** The corner plan with its 30 ft segment lowered to 4 ft. */
export function createMixedHeightPlan() {
  const plan = createCornerPlan();
  plan.runs[0].posts[0].segmentSettings = { heightFt: 4 };
  return plan;
}

/** Segments of 14, 60, 58, 60 and 16 ft, with centered gates of 4 and 10 ft in the outer two. */
export function createYardPlan() {
  const doubleGate = { id: 'gate2', startPostId: 'a4', endPostId: 'a5', offsetFt: 3, widthFt: 10 };
  return createPlan(
    [
      [14, 0],
      [0, 0],
      [0, 60],
      [58, 60],
      [58, 0],
      [42, 0],
    ],
    { gates: [createGate(), createGate({ ...doubleGate, kind: 'double' })] },
  );
}

export function calculateForMaterial(
  plan: Plan,
  materialId: MaterialId,
  inputs: Partial<TakeoffInputs> = {},
) {
  return calculateTakeoff(selectMaterial(plan, materialId), {
    ...DEFAULT_TAKEOFF_INPUTS,
    ...inputs,
  });
}

/** Quantity by line name. Lines of one product are added up. */
export function getQuantities({ lines }: Takeoff) {
  const quantities: Record<string, number> = {};
  for (const { name, quantity } of lines) quantities[name] = (quantities[name] ?? 0) + quantity;
  return quantities;
}

export function findLine({ lines }: Takeoff, namePrefix: string) {
  const line = lines.find(({ name }) => name.startsWith(namePrefix));
  if (!line) throw new Error(`No line has the namePrefix "${namePrefix}"`);
  return line;
}

/** Leaves out roles without a post. */
export function countPostsByRole(plan: Plan) {
  const { postSets } = buildFenceModel(plan);
  const entries = POST_ROLES.map((role) => [role, countPosts(postSets, role)] as const);
  return Object.fromEntries(entries.filter(([, count]) => count > 0));
}
