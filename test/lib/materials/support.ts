import { buildStyleModels, countBays } from '@/lib/materials/fenceModel';
import { POST_ROLES } from '@/lib/materials/posts';
import { countPosts } from '@/lib/materials/postSets';
import { calculateTakeoff, type Takeoff } from '@/lib/materials/takeoff';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Plan } from '@/lib/model/plan';
import {
  DEFAULT_TAKEOFF_INPUTS,
  type MaterialId,
  type TakeoffInputs,
} from '@/lib/model/takeoffInputs';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { createGridJob } from '@/test/fixtures/jobs';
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

export function calculateForPlan(plan: Plan, inputs: Partial<TakeoffInputs> = {}) {
  return calculateTakeoff(
    createGridJob({ plan, takeoffInputs: { ...DEFAULT_TAKEOFF_INPUTS, ...inputs } }),
  );
}

export function calculateForMaterial(
  plan: Plan,
  materialId: MaterialId,
  inputs: Partial<TakeoffInputs> = {},
) {
  return calculateForPlan(selectMaterial(plan, materialId), inputs);
}

/** Changes the default style. */
export function changeStyle(plan: Plan, changes: Partial<FenceStyle>): Plan {
  const [style, ...otherStyles] = plan.styles;
  return { ...plan, styles: [{ ...style, ...changes }, ...otherStyles] };
}

export function countAllBays({ styles }: Takeoff) {
  return styles.reduce((total, { model }) => total + countBays(model), 0);
}

/** Quantity by line name. Lines of one product are added up. */
export function getQuantities({ lines }: Pick<Takeoff, 'lines'>) {
  const quantities: Record<string, number> = {};
  for (const { name, quantity } of lines) quantities[name] = (quantities[name] ?? 0) + quantity;
  return quantities;
}

export function findLine({ lines }: Pick<Takeoff, 'lines'>, namePrefix: string) {
  const line = lines.find(({ name }) => name.startsWith(namePrefix));
  if (!line) throw new Error(`No line has the namePrefix "${namePrefix}"`);
  return line;
}

/** Leaves out roles without a post. */
export function countPostsByRole(plan: Plan) {
  const postSets = buildStyleModels(plan).flatMap((model) => model.postSets);
  const entries = POST_ROLES.map((role) => [role, countPosts(postSets, role)] as const);
  return Object.fromEntries(entries.filter(([, count]) => count > 0));
}
