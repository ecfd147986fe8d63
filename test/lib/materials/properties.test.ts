import * as fc from 'fast-check';

import { rotatePoint, TOLERANCE_FT } from '@/lib/geometry/point';
import { buildFenceModel, countBays } from '@/lib/materials/fenceModel';
import { cutPanels } from '@/lib/materials/panelCutting';
import { getPostSpecification } from '@/lib/materials/posts';
import { sumQuantities } from '@/lib/materials/takeoff';
import { getMaterial, MATERIALS } from '@/lib/model/catalog';
import { EMPTY_PLAN, getDefaultStyle, type Plan } from '@/lib/model/plan';
import { DEFAULT_TAKEOFF_INPUTS } from '@/lib/model/takeoffInputs';
import { listSegments } from '@/lib/plan/segments';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { sumNumbers } from '@/lib/utils/numbers';
import { createGate, createRun } from '@/test/fixtures/plans';

import { calculateForMaterial, createStraightPlan, getQuantities } from './support';

fc.configureGlobal({ seed: 6, numRuns: 100 });

const createTenths = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
const materialIds = fc.constantFrom(...MATERIALS.map(({ id }) => id));

/** `dx` is positive, so that a run never meets itself. `gapFt` is the fence before a gate. */
const segmentRecords = fc.record({
  dx: createTenths(1, 60),
  dy: fc.oneof(fc.constant(0), createTenths(-60, 60)),
  heightFt: fc.constantFrom(3, 4, 6, 7.5, 12),
  gates: fc.array(
    fc.record({
      gapFt: fc.oneof(fc.constant(0), createTenths(0, 15)),
      widthFt: createTenths(2, 10),
    }),
    { maxLength: 4 },
  ),
});

const plans = fc
  .tuple(fc.array(segmentRecords, { minLength: 1, maxLength: 6 }), materialIds)
  .map(([records, materialId]): Plan => {
    const run = createRun([[0, 0]]);
    records.forEach(({ dx, dy, heightFt }, index) => {
      const start = run.posts[index];
      start.segmentSettings = { heightFt: heightFt };
      run.posts.push({ id: `a${index + 1}`, x: start.x + dx, y: start.y + dy });
    });
    const plan = selectMaterial({ ...EMPTY_PLAN, runs: [run] }, materialId);
    const gates = listSegments(plan).flatMap(({ start, end, lengthFt }, index) => {
      let cursorFt = 0;
      return records[index].gates.flatMap(({ gapFt, widthFt }) => {
        const offsetFt = cursorFt + gapFt;
        cursorFt = offsetFt + widthFt;
        const position = { startPostId: start.id, endPostId: end.id, offsetFt, widthFt };
        return cursorFt <= lengthFt
          ? [createGate({ id: `${start.id}:${offsetFt}`, ...position })]
          : [];
      });
    });
    return { ...plan, gates };
  });

function reversePlan(plan: Plan): Plan {
  const segments = listSegments(plan);
  const [run] = plan.runs;
  const posts = run.posts
    .map((post, index) => ({
      ...post,
      segmentSettings: { heightFt: segments[index - 1]?.heightFt },
    }))
    .reverse();
  const gates = plan.gates.map((gate) => ({
    ...gate,
    startPostId: gate.endPostId,
    endPostId: gate.startPostId,
    offsetFt:
      segments.find(({ id }) => id === gate.startPostId)!.lengthFt - gate.offsetFt - gate.widthFt,
  }));
  return { ...plan, runs: [{ ...run, posts }], gates };
}

const calculateQuantities = (plan: Plan) =>
  getQuantities(calculateForMaterial(plan, getDefaultStyle(plan).materialId));
const listSpansBySegment = (plan: Plan) =>
  buildFenceModel(plan).heightGroups.flatMap(({ spansBySegment }) => spansBySegment);

test('no bay exceeds the spacing, and no span has a bay to spare', () => {
  fc.assert(
    fc.property(plans, (plan) => {
      for (const { lengthFt, bayCount } of listSpansBySegment(plan).flat()) {
        expect(lengthFt / bayCount).toBeLessThanOrEqual(
          getDefaultStyle(plan).postSpacingFt + TOLERANCE_FT,
        );
        expect(lengthFt).toBeGreaterThan((bayCount - 1) * getDefaultStyle(plan).postSpacingFt);
      }
    }),
  );
});

test('the panels listed can be cut to fill every span, with one piece per bay', () => {
  const panelPlans = plans.filter((plan) => getMaterial(getDefaultStyle(plan).materialId).isPanel);
  fc.assert(
    fc.property(panelPlans, (plan) => {
      const widthFt = getDefaultStyle(plan).postSpacingFt;
      const panels = listSpansBySegment(plan).flatMap((spans) => cutPanels(spans, widthFt));
      expect(
        sumQuantities(calculateForMaterial(plan, getDefaultStyle(plan).materialId), 'panel'),
      ).toBe(panels.length);
      expect(Math.max(...panels.map(sumNumbers))).toBeLessThanOrEqual(widthFt + 1e-4);

      const baysFt = listSpansBySegment(plan)
        .flat()
        .flatMap(({ lengthFt, bayCount }) =>
          Array.from({ length: bayCount }, (_, index) =>
            Math.min(widthFt, lengthFt - index * widthFt),
          ),
        );
      expect(panels.flat().sort()).toEqual(baysFt.sort());
    }),
  );
});

test('the pickets listed fill every span, even with no spare', () => {
  fc.assert(
    fc.property(plans, (plan) => {
      const takeoff = calculateForMaterial(plan, 'wood_privacy', { wastePercent: 0 });
      const picketCounts = listSpansBySegment(plan)
        .flat()
        .map(({ lengthFt }) => Math.ceil((lengthFt * 12) / 5.5 - 1e-6));
      expect(sumQuantities(takeoff, 'picket')).toBeGreaterThanOrEqual(sumNumbers(picketCounts));
    }),
  );
});

test('a segment with one gate takes its net length in panels, rounded up', () => {
  fc.assert(
    fc.property(fc.nat(600), fc.nat(600), (firstTenths, secondTenths) => {
      const gates = [createGate({ offsetFt: firstTenths / 10 })];
      const plan = createStraightPlan((firstTenths + secondTenths) / 10 + 4, { gates });
      const expectedCount = Math.ceil((firstTenths + secondTenths) / 80);
      expect(sumQuantities(calculateForMaterial(plan, 'vinyl'), 'panel')).toBe(expectedCount);
    }),
  );
});

test('an open run has one more post than it has bays and gates', () => {
  fc.assert(
    fc.property(plans, (plan) => {
      const takeoff = calculateForMaterial(plan, getDefaultStyle(plan).materialId);
      expect(sumQuantities(takeoff, 'post')).toBe(countBays(takeoff.model) + plan.gates.length + 1);
    }),
  );
});

test('a shared post counts once when every segment is its own run', () => {
  fc.assert(
    fc.property(plans, (plan) => {
      const runs = listSegments(plan).map(({ id, start, end }) => ({
        ...plan.runs[0],
        id,
        posts: [start, { ...end, id: `${end.id}-copy` }],
      }));
      const gates = plan.gates.map((gate) => ({ ...gate, endPostId: `${gate.endPostId}-copy` }));
      expect(calculateQuantities({ ...plan, runs, gates })).toEqual(calculateQuantities(plan));
    }),
  );
});

test('reversing a run changes no quantity', () => {
  fc.assert(
    fc.property(plans, (plan) => {
      expect(calculateQuantities(reversePlan(plan))).toEqual(calculateQuantities(plan));
    }),
  );
});

test('rotating a run changes no quantity', () => {
  fc.assert(
    fc.property(plans, createTenths(0, 7), (plan, angleRad) => {
      const posts = plan.runs[0].posts.map((post) => ({ ...post, ...rotatePoint(post, angleRad) }));
      const rotatedPlan = { ...plan, runs: [{ ...plan.runs[0], posts }] };
      expect(calculateQuantities(rotatedPlan)).toEqual(calculateQuantities(plan));
    }),
  );
});

test('the first post of a closed run changes no quantity', () => {
  fc.assert(
    fc.property(plans, fc.nat(6), (plan, startIndex) => {
      const ring = [...plan.runs[0].posts, { id: 'last', x: 0, y: 1000 }];
      const calculateFrom = (index: number) => {
        const posts = [...ring.slice(index), ...ring.slice(0, index)];
        return calculateQuantities({ ...plan, runs: [{ ...plan.runs[0], posts, isClosed: true }] });
      };
      expect(calculateFrom(startIndex)).toEqual(calculateFrom(0));
    }),
  );
});

test('line ids are unique, and a name identifies one product', () => {
  fc.assert(
    fc.property(plans, (plan) => {
      const { lines } = calculateForMaterial(plan, getDefaultStyle(plan).materialId);
      const countDistinct = (key) => new Set(lines.map((line) => line[key])).size;
      expect(countDistinct('id')).toBe(lines.length);
      expect(countDistinct('name')).toBe(countDistinct('productId'));
    }),
  );
});

test('a post is never shorter than its height plus its depth', () => {
  const depthsIn = fc.option(fc.integer({ min: 12, max: 72 }));
  fc.assert(
    fc.property(materialIds, createTenths(2, 12), depthsIn, (materialId, heightFt, postDepthIn) => {
      const inputs = { ...DEFAULT_TAKEOFF_INPUTS, postDepthIn };
      const { lengthFt, depthIn } = getPostSpecification({ materialId }, inputs, heightFt);
      expect(lengthFt).toBeGreaterThanOrEqual(heightFt + depthIn / 12 - 1e-9);
    }),
  );
});
