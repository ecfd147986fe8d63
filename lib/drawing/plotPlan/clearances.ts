import { splitSegmentByRing } from '@/lib/geometry/clip';
import { PLANE_FRAME, toFrame } from '@/lib/geometry/frame';
import { getClosestPathPoint } from '@/lib/geometry/path';
import type { Point } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import {
  getPointAtFraction,
  getSegmentLength,
  intersectSegments,
  type Segment,
} from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Lot } from '@/lib/model/site';
import { computeLayout } from '@/lib/plan/layout';
import { getFrontFrame, isPointInLot, listLotEdges } from '@/lib/site/lotLines';
import { formatLength } from '@/lib/text/format';
import { memoizeByReference } from '@/lib/utils/memoize';
import { roundNumber } from '@/lib/utils/numbers';

import { buildSiteGeometry, type LotLineGeometry } from '../siteGeometry';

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
      !isPointInLot(lot, start) &&
      getClosestPathPoint(listLotEdges(lot), start)?.edge.lotLineIndex === index;
    const distanceFt = roundNumber(closest.distanceFt, 1);
    return [{ start, end: closest.point, distanceFt: isOver ? -distanceFt : distanceFt }];
  });
  const minDistanceFt = Math.min(...clearances.map(({ distanceFt }) => distanceFt));
  return clearances.filter(({ distanceFt }) => distanceFt === minDistanceFt);
}

/** The clearances of the new fence, by lot line index. */
export const listFenceClearances = memoizeByReference((plan: Plan): Clearance[][] => {
  const { lot } = plan.site;
  if (!lot) return [];
  const edges = computeLayout(plan)
    .segmentLayouts.filter(({ segment }) => segment.isNew)
    .flatMap(({ segment, spans, openings }): Segment[] =>
      openings.length > 0 ? [...spans, ...openings] : [segment],
    );
  return buildSiteGeometry(plan.site).lotLines.map((lotLine) =>
    listClearances(edges, lot, lotLine),
  );
});

const SIDE_NAMES = ['Front', 'Left side', 'Right side', 'Rear'];

/** As seen on the sheet, from the street. */
function getSideName(lot: Lot, { lotLine, outwardNormal }: LotLineGeometry): string {
  const frame = getFrontFrame(lot);
  const { x, y } = toFrame({ ...PLANE_FRAME, xAxis: (frame ?? PLANE_FRAME).xAxis }, outwardNormal);
  if (frame ? lotLine.role === 'front' : -y > Math.abs(x)) return 'Front';
  if (y > Math.abs(x)) return 'Rear';
  return x < 0 ? 'Left side' : 'Right side';
}

/** "60.0 ft rear lot line". */
export function describeLotLine(lot: Lot, lotLine: LotLineGeometry): string {
  return `${formatLength(lotLine.lengthFt)} ${getSideName(lot, lotLine).toLowerCase()} lot line`;
}

/** The new fence's least distance to each side of the lot, negative where it is over the line. */
export function listSideDistances(plan: Plan): { name: string; distanceFt: number }[] {
  const { lot } = plan.site;
  if (!lot) return [];
  return SIDE_NAMES.flatMap((name) => {
    const distancesFt = buildSiteGeometry(plan.site)
      .lotLines.filter((lotLine) => getSideName(lot, lotLine) === name)
      .map((lotLine) => listFenceClearances(plan)[lotLine.index][0].distanceFt);
    return distancesFt.length > 0 ? [{ name, distanceFt: Math.min(...distancesFt) }] : [];
  });
}
