import { getClosestPathPoint } from '@/lib/geometry/path';
import { getCrossProduct, type Point } from '@/lib/geometry/point';
import { getDirection, getPointAtFraction, intersectLines } from '@/lib/geometry/segment';
import type { Lot } from '@/lib/model/site';
import { memoizeByReference } from '@/lib/utils/memoize';

import { listLotEdges } from './lotLines';
import { getChord, isStreetRole, listFrontages } from './yards/frontages';

export type StreetCorner = {
  /** Where two street lot lines meet, extended past any corner cut. */
  point: Point;
  /** The lot's closest point to `point`. The two differ at a rounded or cut corner. */
  apex: Point;
  incoming: Point;
  outgoing: Point;
};

/** The sine of the smallest turn, 30 degrees, that is a street corner. */
const MIN_CORNER_SINE = 0.49;

export const listStreetCorners = memoizeByReference((lot: Lot): StreetCorner[] =>
  listFrontages(lot).flatMap((frontage, index, frontages) => {
    const next = frontages[(index + 1) % frontages.length];
    if (!isStreetRole(frontage.role) || !isStreetRole(next.role)) return [];
    const incomingEdge = getChord(frontage.path.slice(-2));
    const outgoingEdge = getChord(next.path.slice(0, 2));
    const incoming = getDirection(incomingEdge);
    const outgoing = getDirection(outgoingEdge);
    const crossing = intersectLines(incomingEdge, outgoingEdge);
    if (!crossing || getCrossProduct(incoming, outgoing) < MIN_CORNER_SINE) return [];
    const point = getPointAtFraction(incomingEdge, crossing.fractionA);
    const apex = getClosestPathPoint(listLotEdges(lot), point)?.point ?? point;
    return [{ point, apex, incoming, outgoing }];
  }),
);

/** Null when a side's role is unknown, or a second street does not meet the first. */
export function isCornerLot(lot: Lot): boolean | null {
  if (listStreetCorners(lot).length > 0) return true;
  const roles = lot.lotLines.map(({ role }) => role);
  const streetStretchCount = roles.filter(
    (role, index) => isStreetRole(role) && !isStreetRole(roles[(index + 1) % roles.length]),
  ).length;
  return streetStretchCount === 1 && roles.includes('front') && !roles.includes('unknown')
    ? false
    : null;
}
