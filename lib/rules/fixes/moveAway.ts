import { getBounds } from '@/lib/geometry/bounds';
import { getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { getDotProduct, type Point, subtractPoints, translatePoint } from '@/lib/geometry/point';
import { getInteriorPoint, listRingEdges } from '@/lib/geometry/polygon';
import { getDistanceBetweenSegments } from '@/lib/geometry/proximity';
import { getLeftNormal, type Segment } from '@/lib/geometry/segment';
import type { Conditions } from '@/lib/model/clause';
import { getPlan, type Job } from '@/lib/model/job';
import type { Site, Structure } from '@/lib/model/site';
import { movePosts } from '@/lib/plan/postEdits';
import type { PlanSegment } from '@/lib/plan/segments';
import { isBuilding, STRUCTURE_NAMES } from '@/lib/site/structures';
import { formatFeet } from '@/lib/text/format';

import { testParallel } from '../clauses/regions';
import { LOT_LINE_MARGIN_FT } from '../lotBoundary';
import type { RuleCheck } from '../types';
import { type Candidate, createCandidate, listCheckedSegments } from './candidate';

/** A move of `segment` by `distanceFt` along the unit vector `direction`, away from `structure`. */
type Shift = { segment: PlanSegment; structure: Structure; direction: Point; distanceFt: number };

function listNamedStructures({ structures }: Site, when: Conditions): Structure[] {
  return when.alongBuildingWithinFt === undefined
    ? structures.filter(({ kind }) => when.within?.features.some((feature) => feature === kind))
    : structures.filter(isBuilding);
}

/** Parallel to `edge`, and not wholly past either of its ends. */
function isBesideEdge(segment: PlanSegment, edge: Segment): boolean {
  const frame = getSegmentFrame(segment);
  const { minX, maxX } = getBounds([toFrame(frame, edge.start), toFrame(frame, edge.end)]);
  return testParallel(segment, edge) === true && maxX > 0 && minX < segment.lengthFt;
}

/** Null unless `segment` runs along an edge of `structure`, nearer than `clearanceFt`. */
function findShift(segment: PlanSegment, structure: Structure, clearanceFt: number): Shift | null {
  const gapsFt = listRingEdges(structure.ring)
    .filter((edge) => isBesideEdge(segment, edge))
    .map((edge) => getDistanceBetweenSegments(segment, edge));
  const distanceFt = clearanceFt - Math.min(...gapsFt);
  if (distanceFt <= 0) return null;
  const isOnLeft = toFrame(getSegmentFrame(segment), getInteriorPoint(structure.ring)).y > 0;
  const direction = getLeftNormal(isOnLeft ? { start: segment.end, end: segment.start } : segment);
  return { segment, structure, direction, distanceFt };
}

/** The new positions by post id. A post of two shifted segments moves just enough for both. */
function applyShifts(shifts: readonly Shift[]): Map<string, Point> {
  const pointsByPostId = new Map<string, Point>();
  for (const { segment, direction, distanceFt } of shifts) {
    for (const post of [segment.start, segment.end]) {
      const point = pointsByPostId.get(post.id) ?? post;
      const remainingFt = distanceFt - getDotProduct(subtractPoints(point, post), direction);
      pointsByPostId.set(post.id, translatePoint(point, direction, Math.max(0, remainingFt)));
    }
  }
  return pointsByPostId;
}

/** Moves the failing segments sideways, away from the driveway, pool or building in the clause. */
export function listMoveAwayCandidates(job: Job, check: RuleCheck): Candidate[] {
  const when = check.clause?.when ?? {};
  const limitFt = when.alongBuildingWithinFt ?? when.within?.distanceFt;
  if (limitFt === undefined) return [];
  const plan = getPlan(job);
  const clearanceFt = limitFt + LOT_LINE_MARGIN_FT;
  const shifts = listNamedStructures(plan.site, when).flatMap((structure) =>
    listCheckedSegments(plan, check).flatMap(
      (segment) => findShift(segment, structure, clearanceFt) ?? [],
    ),
  );
  if (shifts.length === 0) return [];
  const clearanceText = formatFeet(clearanceFt);
  const name = STRUCTURE_NAMES[shifts[0].structure.kind].toLowerCase();
  const texts = {
    label: `Move ${clearanceText} away`,
    message: `Moved the fence to ${clearanceText} from the ${name}`,
  };
  return [createCandidate(job, movePosts(plan, applyShifts(shifts)), texts)];
}
