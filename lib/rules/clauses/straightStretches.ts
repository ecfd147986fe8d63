import { getDotProduct } from '@/lib/geometry/point';
import { getDirection } from '@/lib/geometry/segment';
import type { PlanSegment } from '@/lib/plan/segments';
import { memoizeByReference } from '@/lib/utils/memoize';
import { sumNumbers } from '@/lib/utils/numbers';

import type { RuleContext } from '../context';

/** A bend of up to 10 degrees does not end a straight stretch. */
const MIN_STRAIGHT_COSINE = 0.985;

function isContinuation(previous: PlanSegment, next: PlanSegment): boolean {
  return (
    previous.end.id === next.start.id &&
    previous.style.materialId === next.style.materialId &&
    getDotProduct(getDirection(previous), getDirection(next)) >= MIN_STRAIGHT_COSINE
  );
}

/** Groups `segments` of one run. In a closed run, the last stretch may continue into the first. */
function groupStretches(segments: readonly PlanSegment[]): PlanSegment[][] {
  const stretches: PlanSegment[][] = [];
  segments.forEach((segment, index) => {
    if (index > 0 && isContinuation(segments[index - 1], segment)) {
      stretches[stretches.length - 1].push(segment);
    } else {
      stretches.push([segment]);
    }
  });
  if (stretches.length === 1 || !isContinuation(segments[segments.length - 1], segments[0])) {
    return stretches;
  }
  return [[...stretches[stretches.length - 1], ...stretches[0]], ...stretches.slice(1, -1)];
}

/** By segment id, the length in feet of the straight stretch of one material that contains it. */
export const measureStraightStretches = memoizeByReference(
  ({ segments }: RuleContext): Map<string, number> => {
    const runIds = [...new Set(segments.map(({ runId }) => runId))];
    const stretches = runIds.flatMap((runId) =>
      groupStretches(segments.filter((segment) => segment.runId === runId)),
    );
    return new Map(
      stretches.flatMap((stretch) => {
        const totalFt = sumNumbers(stretch.map(({ lengthFt }) => lengthFt));
        return stretch.map(({ id }): [string, number] => [id, totalFt]);
      }),
    );
  },
);
