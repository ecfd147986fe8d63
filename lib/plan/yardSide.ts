import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import { getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { getPathLength } from '@/lib/geometry/path';
import { type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { getInteriorPoint, getSignedArea } from '@/lib/geometry/polygon';
import { getPointAtFraction } from '@/lib/geometry/segment';
import type { Gate, Plan, Run } from '@/lib/model/plan';
import type { Site } from '@/lib/model/site';
import { findHouse } from '@/lib/site/structures';
import { memoizeByReference } from '@/lib/utils/memoize';

import { listPosts, type PlanSegment } from './segments';

type Side = Gate['swingSide'];

/** Enclosed area over squared length. A run below this ratio is too straight to have an inside. */
const MIN_ENCLOSURE_RATIO = 0.01;

const getEnclosedSide = memoizeByReference(({ posts, isClosed }: Run): Side | null => {
  const area = getSignedArea(posts);
  if (!isClosed && Math.abs(area) < MIN_ENCLOSURE_RATIO * getPathLength(posts) ** 2) return null;
  return area > 0 ? 'left' : 'right';
});

/** The lot's center, moved away from the house. */
const getYardCenter = memoizeByReference((site: Site): Point | null => {
  if (!site.lot) return null;
  const lotCenter = getInteriorPoint(site.lot.ring);
  const house = findHouse(site);
  return house
    ? getPointAtFraction({ start: getInteriorPoint(house.ring), end: lotCenter }, 2)
    : lotCenter;
});

const getFenceCenter = memoizeByReference((plan: Plan): Point =>
  getBoundsCenter(getBounds(listPosts(plan))),
);

/** The side of `segment` that its run encloses, or for a straight run the side facing the yard. */
export function getYardSide(plan: Plan, segment: PlanSegment): Side {
  const run = plan.runs.find(({ id }) => id === segment.runId);
  const enclosedSide = run && getEnclosedSide(run);
  if (enclosedSide) return enclosedSide;
  const center = getYardCenter(plan.site) ?? getFenceCenter(plan);
  return toFrame(getSegmentFrame(segment), center).y > -TOLERANCE_FT ? 'left' : 'right';
}

export function getOppositeSide(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}
