import { type FaceEdge, traceFace } from '@/lib/geometry/faceTracing';
import { getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { getDotProduct, type Point, TOLERANCE_FT, translatePoint } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import {
  getDistanceToSegment,
  getLeftNormal,
  getPointAtOffset,
  getSegmentLength,
  type Segment,
} from '@/lib/geometry/segment';
import type { Structure } from '@/lib/model/site';
import type { LotEdge } from '@/lib/site/lotLines';
import { isBuilding, listWalls } from '@/lib/site/structures';
import { groupValues } from '@/lib/utils/groupValues';
import { sumNumbers } from '@/lib/utils/numbers';

import { listSamplePoints } from '../fencePaths';
import type { Ground } from './ground';

/** Directed with the yard on its left. A `tie` closes the gap between a building and a lot line. */
export type YardEdge = Segment & { kind: 'wall' | 'return' | 'tie' | 'lot_line'; twin?: YardEdge };

export type Yard = {
  /** The boundary without its walls, counterclockwise. */
  fence: Segment[];
  areaSqFt: number;
  /** The width of the rectangle with the same area and perimeter. */
  widthFt: number;
  /** The longest return, which is where a gate belongs. */
  returnLengthFt: number;
};

/** Nobody can build or mow in a narrower gap between a wall and a fence. */
const MIN_PASSAGE_FT = 3;
/** Behind the house, a narrower strip is not worth fencing. */
const MIN_REAR_STRIP_FT = 5;
/** A wall that is this much farther at one end is still tied in at both. */
const TIE_MARGIN_FT = 2;
const PROBE_FT = 0.2;
const MIN_YARD_WIDTH_FT = 6;
const MIN_YARD_AREA_SQ_FT = 60;

/** The perpendiculars from a building's corners to one side, if it leaves no passage there. */
function listSideTies(
  { ring }: Structure,
  sideEdges: LotEdge[],
  getMinGap: (edge: Segment) => number,
): Segment[] {
  const gaps = sideEdges.flatMap((edge) => {
    const frame = getSegmentFrame(edge);
    const lengthFt = getSegmentLength(edge);
    const minGapFt = getMinGap(edge);
    return ring.flatMap((corner) => {
      const { x, y } = toFrame(frame, corner);
      if (x < 0 || x > lengthFt || Math.abs(y) > minGapFt + TIE_MARGIN_FT) return [];
      return { start: getPointAtOffset(edge, x), end: corner, gapFt: y, isNarrow: y < minGapFt };
    });
  });
  return gaps.some(({ isNarrow }) => isNarrow) ? gaps.filter(({ gapFt }) => gapFt > 1e-4) : [];
}

/** Every edge that can bound a yard, except the returns. `rearAxis` points away from the street. */
export function listYardEdges(ground: Ground, rearAxis: Point): YardEdge[] {
  const { site, insetEdges } = ground;
  const sides = groupValues(insetEdges, ({ lotLineIndex }) => String(lotLineIndex));
  const ties = site.structures.filter(isBuilding).flatMap((building) => {
    const getMinGap = (edge: Segment): number =>
      building.kind === 'house' && getDotProduct(getLeftNormal(edge), rearAxis) < -Math.SQRT1_2
        ? MIN_REAR_STRIP_FT
        : MIN_PASSAGE_FT;
    return sides.flatMap((sideEdges) => listSideTies(building, sideEdges, getMinGap));
  });
  return [
    // Walls come first, so that a wall replaces a fence that would run along it.
    ...listWalls(site).map(({ start, end }): YardEdge => ({
      start: end,
      end: start,
      kind: 'wall',
    })),
    ...insetEdges.map(({ start, end }): YardEdge => ({ start, end, kind: 'lot_line' })),
    ...ties
      .filter((tie) => ground.isClear(tie) && ground.isUnobstructed(tie))
      .flatMap(({ start, end }) => {
        const tie: YardEdge = { start, end, kind: 'tie' };
        tie.twin = { start: end, end: start, kind: 'tie', twin: tie };
        return [tie, tie.twin];
      }),
  ];
}

function measureYard(boundary: FaceEdge<YardEdge>[]): Yard {
  const edges = new Set(boundary.map(({ edge }) => edge));
  // A tie with the same yard on both sides closes nothing off.
  const outline = boundary.filter(({ edge }) => !edge.twin || !edges.has(edge.twin));
  const areaSqFt = getSignedArea(boundary.map(({ start }) => start));
  const halfPerimeterFt = sumNumbers(outline.map(getSegmentLength)) / 2;
  const widthFt =
    (halfPerimeterFt - Math.sqrt(Math.max(0, halfPerimeterFt ** 2 - 4 * areaSqFt))) / 2;
  const returns = outline.filter(({ edge }) => edge.kind === 'return');
  return {
    fence: outline.filter(({ edge }) => edge.kind !== 'wall'),
    areaSqFt,
    widthFt,
    returnLengthFt: Math.max(0, ...returns.map(getSegmentLength)),
  };
}

/** The usable areas that `edges` enclose on the left of `seedEdges`, largest first. */
export function traceYards(ground: Ground, edges: YardEdge[], seedEdges: YardEdge[]): Yard[] {
  const boundaries: FaceEdge<YardEdge>[][] = [];
  const tracedParts = new Map<YardEdge, Segment[]>();
  for (const seedEdge of seedEdges) {
    for (const point of listSamplePoints(seedEdge)) {
      const isTraced = tracedParts
        .get(seedEdge)
        ?.some((part) => getDistanceToSegment(part, point) < TOLERANCE_FT);
      if (isTraced) continue;
      const probe = { start: point, end: translatePoint(point, getLeftNormal(seedEdge), PROBE_FT) };
      const boundary =
        ground.isClear(probe) && ground.isUnobstructed(probe) && traceFace(edges, seedEdge, point);
      if (!boundary) continue;
      boundaries.push(boundary);
      for (const part of boundary)
        tracedParts.set(part.edge, [...(tracedParts.get(part.edge) ?? []), part]);
    }
  }
  return boundaries
    .map(measureYard)
    .filter(
      ({ fence, areaSqFt, widthFt }) =>
        areaSqFt >= MIN_YARD_AREA_SQ_FT &&
        widthFt >= MIN_YARD_WIDTH_FT &&
        fence.every(ground.isUnobstructed),
    )
    .sort((a, b) => b.areaSqFt - a.areaSqFt);
}
