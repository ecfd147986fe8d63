import { splitSegmentByRing } from '@/lib/geometry/clip';
import { getClosestPathPoint } from '@/lib/geometry/path';
import type { Point } from '@/lib/geometry/point';
import { isPointInRing, listPathEdges } from '@/lib/geometry/polygon';
import {
  getPointAtFraction,
  getSegmentLength,
  intersectSegments,
  type Segment,
} from '@/lib/geometry/segment';
import { listLotEdges } from '@/lib/site/lotLines';
import type { Lot } from '@/lib/site/schema';
import { roundNumber } from '@/lib/utils/numbers';

import type { LotLineGeometry } from '../siteGeometry';

/** From a point of a fence or wall, `start`, to a lot line. `distanceFt` is negative outside the lot. */
export type Clearance = Segment & { distanceFt: number };

/** The middle comes late, because a segment's own label goes there. */
const SAMPLE_FRACTIONS = [0.78, 0.22, 0.66, 0.34, 0.9, 0.1, 0.5];
/** Edges beyond this many of the longest are measured only at their ends. */
const MAX_SAMPLED_EDGE_COUNT = 40;

/** The places at which `edges` are closest to one lot line or farthest over it, best first. */
export function listClearances(
  edges: readonly Segment[],
  lot: Lot,
  { index, path }: LotLineGeometry,
): Clearance[] {
  const lineEdges = listPathEdges(path);
  const longestEdges = [...edges]
    .sort((a, b) => getSegmentLength(b) - getSegmentLength(a))
    .slice(0, MAX_SAMPLED_EDGE_COUNT);
  const crossingEdges = edges.filter((edge) =>
    lineEdges.some((lineEdge) => intersectSegments(edge, lineEdge)),
  );
  const samples: Point[] = [
    ...longestEdges.flatMap((edge) =>
      SAMPLE_FRACTIONS.map((fraction) => getPointAtFraction(edge, fraction)),
    ),
    ...edges.flatMap(({ start, end }) => [start, end]),
    ...path.flatMap((vertex) => getClosestPathPoint(edges, vertex)?.point ?? []),
    ...crossingEdges
      .flatMap((edge) => splitSegmentByRing(edge, lot.ring).outside)
      .flatMap((part) => [part.start, getPointAtFraction(part, 0.5), part.end]),
  ];
  const clearances = samples.flatMap((start) => {
    const closest = getClosestPathPoint(lineEdges, start);
    if (!closest) return [];
    const isOver =
      !isPointInRing(lot.ring, start) &&
      getClosestPathPoint(listLotEdges(lot), start)?.edge.lotLineIndex === index;
    const distanceFt = roundNumber(closest.distanceFt, 1);
    return [{ start, end: closest.point, distanceFt: isOver ? -distanceFt : distanceFt }];
  });
  const minDistanceFt = Math.min(...clearances.map(({ distanceFt }) => distanceFt));
  return clearances.filter(({ distanceFt }) => distanceFt === minDistanceFt);
}
