import * as fc from 'fast-check';

import { buildFenceGeometry } from '@/lib/drawing/fenceGeometry';
import { getDistance } from '@/lib/geometry/point';
import { getDistanceBetweenSegments } from '@/lib/geometry/proximity';
import { getDistanceToSegment, getPointAtFraction } from '@/lib/geometry/segment';
import { editPlan, redoPlanEdit, undoPlanEdit } from '@/lib/jobs/history';
import { getJob, saveJob } from '@/lib/jobs/store';
import { getPlan } from '@/lib/model/job';
import { fenceDesignSchema } from '@/lib/model/plan';
import { describeChangedLengths } from '@/lib/plan/fixedLengths';
import { findGateSegment, refreshGateCenters, validateGate } from '@/lib/plan/gates';
import { computeLayout, computeTotals } from '@/lib/plan/layout';
import { setSegmentLength } from '@/lib/plan/segmentEdits';
import {
  findPost,
  findSegmentBetween,
  listNewSegments,
  listPosts,
  listSegments,
} from '@/lib/plan/segments';
import { createGridJob } from '@/test/fixtures/jobs';
import { createBackYardPlan, createGate } from '@/test/fixtures/plans';

import { applyEdit, editSequences } from './editArbitraries';
import { unwrapPlan } from './support';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const PARAMETERS = { seed: 20270109, numRuns: 100 };
const INITIAL_PLAN = refreshGateCenters(
  createBackYardPlan({
    gates: [0, 1, 2, 4].map((index) =>
      createGate({ id: `gate${index}`, startPostId: `a${index}`, endPostId: `a${index + 1}` }),
    ),
  }),
);

/** Asserts that `predicate(plan, previousPlan, editName)` holds after every edit of random sequences. */
function assertAfterEachEdit(predicate) {
  const property = fc.property(editSequences, (edits) => {
    let plan = INITIAL_PLAN;
    return edits.every((edit) => {
      const previousPlan = plan;
      plan = applyEdit(plan, edit);
      return predicate(plan, previousPlan, edit.name);
    });
  });
  fc.assert(property, PARAMETERS);
}

function measureNewFence({ runs }) {
  let totalFt = 0;
  for (const { posts, isClosed } of runs) {
    posts.forEach((start, index) => {
      const end = posts[isClosed ? (index + 1) % posts.length : index + 1];
      if (end && !start.segmentSettings?.constructionStatus)
        totalFt += Math.round(Math.hypot(end.x - start.x, end.y - start.y) * 10 + 1e-6) / 10;
    });
  }
  return totalFt;
}

const listDrawnGates = (plan) => buildFenceGeometry(plan).flatMap(({ gates }) => gates);

/** Whether a segment that the edit added or changed meets `opening`. */
const isTouchedByNewFence = (plan, previousPlan, opening) =>
  listSegments(plan).some(
    (segment) =>
      !findSegmentBetween(previousPlan, segment.start, segment.end) &&
      getDistanceBetweenSegments(segment, opening) < 0.02,
  );

test('no new fence lies on other new fence', () => {
  assertAfterEachEdit((plan) =>
    listNewSegments(plan).every((segment, index, segments) => {
      const points = [0.1, 0.3, 0.5, 0.7, 0.9].map((fraction) =>
        getPointAtFraction(segment, fraction),
      );
      const isCovering = (other) =>
        points.filter((point) => getDistanceToSegment(other, point) < 0.02).length > 1;
      return (
        segment.lengthFt < 2 ||
        !segments.some((other, otherIndex) => otherIndex !== index && isCovering(other))
      );
    }),
  );
});

test('a typed length changes only with a message, or by typing it again', () => {
  const property = fc.property(editSequences, (edits) => {
    let plan = listSegments(INITIAL_PLAN).reduce(
      (typedPlan, { id, lengthFt }) => unwrapPlan(setSegmentLength(typedPlan, id, lengthFt)),
      INITIAL_PLAN,
    );
    for (const edit of edits) {
      const previousPlan = plan;
      plan = applyEdit(plan, edit);
      const changedCount = listSegments(previousPlan).filter(
        ({ isLengthFixed, start, end, lengthFt }) => {
          const [a, b] = [start, end].map(({ id }) => findPost(plan, id)?.post);
          const segment = a && b && findSegmentBetween(plan, a, b);
          return isLengthFixed && segment && Math.abs(segment.lengthFt - lengthFt) > 0.01;
        },
      ).length;
      const retypedCount = edit.name === 'setLength' ? 1 : 0;
      if (changedCount > retypedCount)
        expect(describeChangedLengths(previousPlan, plan)).not.toBeNull();
    }
  });
  fc.assert(property, PARAMETERS);
});

test('a gate is lost only where its segment has no room for it', () => {
  assertAfterEachEdit((plan, previousPlan) =>
    computeLayout(plan).invalidGates.every((gate) => {
      const segment = findGateSegment(plan, gate);
      const wasValid = listDrawnGates(previousPlan).some((drawn) => drawn.gate.id === gate.id);
      const spans =
        computeLayout(plan).segmentLayouts.find((layout) => layout.segment === segment)?.spans ??
        [];
      return !wasValid || spans.every(({ lengthFt }) => lengthFt < gate.widthFt + 0.1);
    }),
  );
});

test('the total is the sum of the new fence’s displayed lengths', () => {
  assertAfterEachEdit(
    (plan) => Math.abs(computeTotals(plan).lengthFt - measureNewFence(plan)) < 1e-6,
  );
});

test('the plan matches its schema, which admits no NaN', () => {
  assertAfterEachEdit((plan) => fenceDesignSchema.safeParse(plan).success);
});

test('no segment is displayed as 0.0 ft', () => {
  assertAfterEachEdit((plan) => listSegments(plan).every(({ lengthFt }) => lengthFt >= 0.05));
});

test('post ids are unique', () => {
  assertAfterEachEdit(
    (plan) => new Set(listPosts(plan).map(({ id }) => id)).size === listPosts(plan).length,
  );
});

test('a gate is removed only by deleting it, or by deleting or replacing its run', () => {
  assertAfterEachEdit(
    (plan, previousPlan, editName) =>
      ['deleteGate', 'deleteRun', 'fenceBackYard'].includes(editName) ||
      previousPlan.gates.every((gate) => plan.gates.some(({ id }) => id === gate.id)),
  );
});

test('a gate is marked invalid exactly when it has an error message', () => {
  assertAfterEachEdit((plan) =>
    plan.gates.every(
      (gate) =>
        computeLayout(plan).invalidGates.includes(gate) === (validateGate(plan, gate) !== null),
    ),
  );
});

test('the last center of a valid gate is its drawn center', () => {
  assertAfterEachEdit((plan) =>
    listDrawnGates(plan).every(({ gate, center }) => getDistance(gate.lastCenter, center) < 0.02),
  );
});

test('adding fence or inserting a post moves only a gate that it runs into', () => {
  assertAfterEachEdit(
    (plan, previousPlan, editName) =>
      !['insertPost', 'extendRun', 'addSegment', 'fenceBackYard'].includes(editName) ||
      listDrawnGates(plan).every(({ gate, center }) => {
        const previous = listDrawnGates(previousPlan).find((drawn) => drawn.gate.id === gate.id);
        return (
          !previous ||
          getDistance(previous.center, center) < 0.02 ||
          isTouchedByNewFence(plan, previousPlan, previous)
        );
      }),
  );
});

test('undo and redo step through exactly the plans that the edits produced', () => {
  const property = fc.property(editSequences, (edits) => {
    const job = createGridJob({ plan: INITIAL_PLAN });
    const serializePlan = () => JSON.stringify(getPlan(getJob(job.id)));
    saveJob(job);
    const snapshots = [serializePlan()];
    for (const edit of edits) {
      const previousPlan = getPlan(getJob(job.id));
      editPlan(job.id, (plan) => applyEdit(plan, edit));
      if (getPlan(getJob(job.id)) !== previousPlan) snapshots.push(serializePlan());
    }

    for (const expected of snapshots.slice(0, -1).reverse()) {
      undoPlanEdit(job.id);
      expect(serializePlan()).toBe(expected);
    }
    for (const expected of snapshots.slice(1)) {
      redoPlanEdit(job.id);
      expect(serializePlan()).toBe(expected);
    }
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 40 });
});
