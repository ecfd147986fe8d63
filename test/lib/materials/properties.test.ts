import * as fc from 'fast-check';

import { rotatePoint } from '@/lib/geometry/point';
import { MATERIALS } from '@/lib/model/catalog';
import type { Plan } from '@/lib/model/plan';
import { listSegments } from '@/lib/plan/segments';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { createGate, createRun, EMPTY_PLAN } from '@/test/fixtures/plans';

import { calculateForPlan, getQuantities } from './support';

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

const calculateQuantities = (plan: Plan) => getQuantities(calculateForPlan(plan));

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
      const { lines } = calculateForPlan(plan);
      const countDistinct = (key) => new Set(lines.map((line) => line[key])).size;
      expect(countDistinct('id')).toBe(lines.length);
      expect(countDistinct('name')).toBe(countDistinct('productId'));
    }),
  );
});
