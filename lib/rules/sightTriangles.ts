import { getClosestPathPoint } from '@/lib/geometry/path';
import { getCrossProduct, type Point, translatePoint } from '@/lib/geometry/point';
import { getDirection, getPointAtFraction, intersectLines } from '@/lib/geometry/segment';
import type { Job } from '@/lib/jobs/schema';
import { listLotEdges } from '@/lib/site/lotLines';
import type { Lot } from '@/lib/site/schema';
import { getChord, isStreetRole, listFrontages } from '@/lib/site/yards/frontages';
import { memoizeByReference } from '@/lib/utils/memoize';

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

/** One triangle for each street corner, where the city's size for it is on file. */
export function computeSightTriangles({ city, plan }: Job): Point[][] {
  const { lot } = plan.site;
  if (!city || !lot) return [];
  return city.rules.flatMap(({ category, limitValue }) => {
    if (category !== 'corner_visibility' || !limitValue) return [];
    return listStreetCorners(lot).map(({ point, incoming, outgoing }) => [
      translatePoint(point, incoming, -limitValue),
      point,
      translatePoint(point, outgoing, limitValue),
    ]);
  });
}
