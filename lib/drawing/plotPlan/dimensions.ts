import { splitSegmentByRing } from '@/lib/geometry/clip';
import { rotatePoint, translatePoint } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import {
  getDirection,
  getPointAtFraction,
  getSegmentLength,
  type Segment,
} from '@/lib/geometry/segment';
import type { Plan } from '@/lib/plan/schema';
import { listNewSegments } from '@/lib/plan/segments';
import type { Site } from '@/lib/site/schema';
import { findHouse, isBuilding } from '@/lib/site/structures';
import { formatLength } from '@/lib/text/format';

import type { ToCanvas } from '../paths';
import { buildSiteGeometry, type LotLineGeometry } from '../siteGeometry';
import { type Annotator, isInViewport, type Placement } from './annotator';
import { type Clearance, listClearances } from './clearances';
import {
  addFlippedAnchors,
  createTextLabel,
  listAnchors,
  listLeaderPlacements,
  listPlacementsAlong,
  type TextLine,
} from './placements';
import { TEXT } from './text';

/** A gap shorter than this many points is called out with a leader, not with a dimension line. */
const MIN_DIMENSION_LENGTH = 30;
const TICK_RADIUS = 3.5;
const MAX_CANDIDATE_COUNT = 14;

function describeClearance({ distanceFt }: Clearance): TextLine[] {
  if (distanceFt === 0) return [['On lot line', TEXT.body]];
  return [
    [formatLength(Math.abs(distanceFt)), TEXT.body],
    distanceFt > 0 ? ['to lot line', TEXT.note] : ['OVER lot line', TEXT.strong],
  ];
}

function listDimensionPlacements(line: Segment, distanceFt: number): Placement[] {
  const tickDirection = rotatePoint(getDirection(line), Math.PI / 4);
  const ticks = [line.start, line.end].map((point) => ({
    start: translatePoint(point, tickDirection, -TICK_RADIUS),
    end: translatePoint(point, tickDirection, TICK_RADIUS),
  }));
  const text: TextLine[] = [[formatLength(distanceFt), TEXT.body]];
  const anchors = addFlippedAnchors(listAnchors([line.start, line.end]));
  return [
    ...listPlacementsAlong(text, anchors, [1]),
    ...listLeaderPlacements(createTextLabel(text), anchors),
  ].map((placement) => ({ ...placement, lines: [line, ...ticks, ...(placement.lines ?? [])] }));
}

function listPlacements(
  clearance: Clearance,
  { outwardNormal }: LotLineGeometry,
  toCanvas: ToCanvas,
): Placement[] {
  const line = { start: toCanvas(clearance.start), end: toCanvas(clearance.end) };
  if (![line.start, line.end].every(isInViewport)) return [];
  if (clearance.distanceFt > 0 && getSegmentLength(line) >= MIN_DIMENSION_LENGTH) {
    return listDimensionPlacements(line, clearance.distanceFt);
  }
  const outsidePoint = toCanvas(translatePoint(clearance.end, outwardNormal, 1));
  const anchor = {
    point: getPointAtFraction(line, clearance.distanceFt < 0 ? 0 : 0.5),
    normal: getDirection({ start: line.end, end: outsidePoint }),
  };
  return listLeaderPlacements(
    createTextLabel(describeClearance(clearance)),
    addFlippedAnchors([anchor]),
  );
}

/** Puts the clearances that would be drawn through a building last. */
function sortByObstruction(clearances: Clearance[], site: Site): Clearance[] {
  const buildings = site.structures.filter(isBuilding);
  const countCrossings = (clearance: Clearance): number =>
    buildings.filter(({ ring }) => splitSegmentByRing(clearance, ring).inside.length > 0).length;
  return [...clearances].sort((a, b) => countCrossings(a) - countCrossings(b));
}

/** Writes the fence's least distance to each lot line, and that of the house to the front one. */
export function labelDistances(plan: Plan, toCanvas: ToCanvas, annotator: Annotator): void {
  const { site } = plan;
  const { lot } = site;
  if (!lot) return;
  const labelDistance = (edges: Segment[], lotLine: LotLineGeometry): boolean =>
    sortByObstruction(listClearances(edges, lot, lotLine), site)
      .slice(0, MAX_CANDIDATE_COUNT)
      .some((clearance) => annotator.placeLabel(listPlacements(clearance, lotLine, toCanvas)));

  const house = findHouse(site);
  for (const lotLine of buildSiteGeometry(site).lotLines) {
    labelDistance(listNewSegments(plan), lotLine);
    if (house && lotLine.lotLine.role === 'front')
      labelDistance(listRingEdges(house.ring), lotLine);
  }
}
