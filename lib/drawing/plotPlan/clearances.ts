import { expandBounds, getBounds } from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { buildEdgeTree, getClosestTreePoint, getDistanceToEdges } from '@/lib/geometry/edgeTree';
import { getClosestPathPoint } from '@/lib/geometry/path';
import type { Point } from '@/lib/geometry/point';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { getPointAtFraction, getSegmentLength, type Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Lot, Site } from '@/lib/model/site';
import { computeLayout } from '@/lib/plan/layout';
import { isPointInLot, listLotEdges } from '@/lib/site/lotLines';
import { getLotSide, getSideName, LOT_SIDES, type LotSide } from '@/lib/site/sideNames';
import { findHouse } from '@/lib/site/structures';
import { formatLength } from '@/lib/text/format';
import { findMinimum } from '@/lib/utils/findMinimum';
import { memoizeByReference } from '@/lib/utils/memoize';
import { roundNumber } from '@/lib/utils/numbers';

import { buildSiteGeometry, type LotLineGeometry } from '../siteGeometry';

/** From a point of a fence or wall, `start`, to a lot line. `distanceFt` is negative outside the lot. */
export type Clearance = Segment & { distanceFt: number };

/** The places that are closest to `lotLine` or farthest over it, best first. All tie. */
export type LineClearance = { lotLine: LotLineGeometry; clearances: Clearance[] };

/** The middle comes late, because a segment's own label goes there. */
const SAMPLE_FRACTIONS = [0.78, 0.22, 0.66, 0.34, 0.9, 0.1, 0.5];
/** Edges beyond this many of the longest are measured only at their ends. */
const MAX_SAMPLED_EDGE_COUNT = 40;

function listSamples(edges: Segment[]): Point[] {
  const longestEdges = [...edges]
    .sort((a, b) => getSegmentLength(b) - getSegmentLength(a))
    .slice(0, MAX_SAMPLED_EDGE_COUNT);
  return [
    ...longestEdges.flatMap((edge) =>
      SAMPLE_FRACTIONS.map((fraction) => getPointAtFraction(edge, fraction)),
    ),
    ...new Set(edges.flatMap(({ start, end }) => [start, end])),
  ];
}

/** Points of `edges` outside the lot, each measured to the lot line that is nearest to it. */
function listOverhangs(edges: Segment[], lot: Lot): (Clearance & { lotLineIndex: number })[] {
  const outsideParts = edges.flatMap((edge) => splitSegmentByRing(edge, lot.ring).outside);
  const lotTree = buildEdgeTree(listLotEdges(lot));
  return listSamples(outsideParts).flatMap((start) => {
    const closest = !isPointInLot(lot, start) && getClosestTreePoint(lotTree, start);
    if (!closest) return [];
    const { point, distanceFt, edge } = closest;
    const { lotLineIndex } = edge;
    return { start, end: point, distanceFt: 0 - roundNumber(distanceFt, 1), lotLineIndex };
  });
}

function listLineClearances(edges: Segment[], site: Site): LineClearance[] {
  if (!site.lot || edges.length === 0) return [];
  const samples = listSamples(edges);
  const overhangs = listOverhangs(edges, site.lot);
  const tree = buildEdgeTree(edges);
  return buildSiteGeometry(site).lotLines.map((lotLine) => {
    // The shrinking bound lets each search skip most edges. It is loose, so that ties are kept.
    let boundFt = Infinity;
    const createClearance = (start: Point, end: Point, distanceFt: number): Clearance => {
      boundFt = Math.min(boundFt, distanceFt + 0.1);
      return { start, end, distanceFt: roundNumber(distanceFt, 1) };
    };
    const vertexClearances = lotLine.path.flatMap((vertex) => {
      const closest = getClosestTreePoint(tree, vertex, boundFt);
      return closest ? createClearance(closest.point, vertex, closest.distanceFt) : [];
    });
    const nearEdges = listPathEdges(lotLine.path).filter(
      (edge) => getDistanceToEdges(tree, edge, boundFt) < boundFt,
    );
    const { minX, minY, maxX, maxY } = expandBounds(getBounds(lotLine.path), boundFt);
    const clearances = samples
      .filter(({ x, y }) => x >= minX && x <= maxX && y >= minY && y <= maxY)
      .flatMap((sample) => {
        const closest = getClosestPathPoint(nearEdges, sample, boundFt);
        return closest ? createClearance(sample, closest.point, closest.distanceFt) : [];
      })
      .concat(vertexClearances);
    clearances.push(...overhangs.filter(({ lotLineIndex }) => lotLineIndex === lotLine.index));
    const minFt = Math.min(...clearances.map(({ distanceFt }) => distanceFt));
    return { lotLine, clearances: clearances.filter(({ distanceFt }) => distanceFt === minFt) };
  });
}

export const listFenceClearances = memoizeByReference((plan: Plan): LineClearance[] => {
  const edges = computeLayout(plan)
    .segmentLayouts.filter(({ segment }) => segment.isNew)
    .flatMap(({ segment, spans, openings }): Segment[] =>
      openings.length > 0 ? [...spans, ...openings] : [segment],
    );
  return listLineClearances(edges, plan.site);
});

export const listHouseClearances = memoizeByReference((site: Site): LineClearance[] =>
  listLineClearances(listRingEdges(findHouse(site)?.ring ?? []), site),
);

/** The least of `lineClearances` on each side of the lot. */
export function getNearestBySide(
  lot: Lot,
  lineClearances: LineClearance[],
): Map<LotSide, LineClearance> {
  return new Map(
    LOT_SIDES.flatMap((side) => {
      const nearest = findMinimum(
        lineClearances.filter(({ lotLine }) => getLotSide(lot, lotLine.index) === side),
        ({ clearances }) => clearances[0].distanceFt,
      );
      return nearest ? [[side, nearest]] : [];
    }),
  );
}

/** "60.0 ft rear lot line". */
export function describeLotLine(lot: Lot, { lengthFt, index }: LotLineGeometry): string {
  return `${formatLength(lengthFt)} ${getSideName(lot, getLotSide(lot, index)).toLowerCase()} lot line`;
}
