import { getDistance, translatePoint } from '@/lib/geometry/point';
import { getDirection, getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { formatLength } from '@/lib/text/format';

import type { ToCanvas } from '../paths';
import type { LotLineGeometry } from '../siteGeometry';
import { type Annotator, isInViewport, type Placement } from './annotator';
import {
  type Clearance,
  describeLotLine,
  getNearestBySide,
  type LineClearance,
  listFenceClearances,
  listHouseClearances,
} from './clearances';
import { type DimensionRoute, listDimensionRoutes } from './dimensionRoutes';
import { hasManyLotLines } from './mainLotLines';
import {
  addFlippedAnchors,
  createAlignedLabel,
  createTextLabel,
  createTick,
  listAnchors,
  listLeaderPlacements,
  listPlacementsAlong,
  SHORT_LEADER_LENGTHS,
  type TextLine,
} from './placements';
import { TEXT } from './text';
import type { View } from './view';

/** A gap shorter than this many points is called out with a leader, not with a dimension line. */
const MIN_DIMENSION_LENGTH = 30;
/** Beside a wall there is no fence for a dimension's ticks to run into. */
const MIN_HOUSE_DIMENSION_LENGTH = 14;
const MAX_CANDIDATE_COUNT = 20;
/** Later anchors are near corners, where an arrow could mean either lot line. */
const PREFERRED_ANCHOR_COUNT = 4;

const CORNER_TOLERANCE_FT = 0.01;

type Subject = 'fence' | 'house';

function describeClearance(subject: Subject, { distanceFt }: Clearance): TextLine[] {
  if (distanceFt === 0) return [['On lot line', TEXT.body]];
  return [
    [formatLength(Math.abs(distanceFt)), TEXT.body],
    distanceFt > 0 ? [`${subject} to line`, TEXT.note] : ['OVER lot line', TEXT.strong],
  ];
}

/** A dimension `line` in points, with its ticks, its `extensionLines` and its length as text. */
export function listDimensionPlacements(
  line: Segment<'canvas'>,
  extensionLines: Segment<'canvas'>[],
  lengthFt: number,
  hasLeader: boolean,
): Placement[] {
  const { start, end } = line;
  const lines = [line, createTick(line, start, 1), createTick(line, end, 1), ...extensionLines];
  const text: TextLine[] = [[formatLength(lengthFt), TEXT.body]];
  const anchors = addFlippedAnchors(listAnchors([start, end]));
  const placements = hasLeader
    ? listLeaderPlacements(createTextLabel(text), anchors, SHORT_LEADER_LENGTHS)
    : listPlacementsAlong(text, anchors, [1]);
  return placements.map((placement) => ({
    ...placement,
    lines: [...lines, ...(placement.lines ?? [])],
  }));
}

function listRoutePlacements(
  route: DimensionRoute,
  toCanvas: ToCanvas,
  hasLeader: boolean,
): Placement[] {
  const [measuredPoint, start, end] = [route.measuredPoint, route.start, route.end].map(toCanvas);
  const extensionLine = { start, end: measuredPoint };
  return listDimensionPlacements({ start, end }, [extensionLine], route.distanceFt, hasLeader);
}

/** All of `clearances` have the same distance. */
function listCalloutPlacements(
  subject: Subject,
  clearances: Clearance[],
  { outwardNormal }: LotLineGeometry,
  toCanvas: ToCanvas,
): Placement[] {
  const isOver = clearances[0].distanceFt < 0;
  const anchors = clearances.map((clearance) => ({
    point: toCanvas(getPointAtFraction(clearance, isOver ? 0 : 0.5)),
    normal: getDirection({
      start: toCanvas(clearance.end),
      end: toCanvas(translatePoint(clearance.end, outwardNormal, 1)),
    }),
  }));
  const lines = describeClearance(subject, clearances[0]);
  const label = createTextLabel(lines);
  // One line of text fits between the lot and a street.
  const narrowLabel =
    isOver || subject === 'house' ? label : createAlignedLabel(lines.slice(0, 1), anchors[0]);
  return [
    ...listLeaderPlacements(label, anchors.slice(0, PREFERRED_ANCHOR_COUNT), SHORT_LEADER_LENGTHS),
    ...listLeaderPlacements(narrowLabel, anchors, SHORT_LEADER_LENGTHS),
    ...listLeaderPlacements(label, addFlippedAnchors(anchors)),
  ];
}

function labelDistance(
  subject: Subject,
  { lotLine, clearances: allClearances }: LineClearance,
  {
    plan,
    view: { toCanvas, pointsPerFoot },
    annotator,
  }: { plan: Plan; view: View; annotator: Annotator },
): boolean {
  const clearances = allClearances
    .filter(({ start, end }) => [start, end].map(toCanvas).every(isInViewport))
    .slice(0, MAX_CANDIDATE_COUNT);
  if (clearances.length === 0) return false;
  const minLength = subject === 'house' ? MIN_HOUSE_DIMENSION_LENGTH : MIN_DIMENSION_LENGTH;
  if (clearances.some(({ distanceFt }) => distanceFt * pointsPerFoot < minLength)) {
    return annotator.placeLabel(listCalloutPlacements(subject, clearances, lotLine, toCanvas));
  }
  const routes = listDimensionRoutes(clearances, plan, lotLine, pointsPerFoot)
    .filter(
      ({ start, end }) => !annotator.crossesLabel({ start: toCanvas(start), end: toCanvas(end) }),
    )
    .slice(0, MAX_CANDIDATE_COUNT);
  return [false, true].some((hasLeader) =>
    routes.some((route) => annotator.placeLabel(listRoutePlacements(route, toCanvas, hasLeader))),
  );
}

/** Points at the lot line, for a distance whose dimension line would cross a building. */
function labelDistanceAtLine(
  { lotLine, clearances: [{ distanceFt }] }: LineClearance,
  { toCanvas }: View,
  annotator: Annotator,
): boolean {
  if (distanceFt <= 0) return false;
  const label = createTextLabel([
    [formatLength(distanceFt), TEXT.body],
    ['to nearest fence', TEXT.note],
  ]);
  const anchors = addFlippedAnchors(listAnchors(lotLine.path.map(toCanvas)));
  return annotator.placeLabel(listLeaderPlacements(label, anchors));
}

/** The fence is nearest to a corner of this side line, so the next lot line is at least as near. */
function isRedundant({ clearances, lotLine: { lotLine, path } }: LineClearance): boolean {
  const corners = [path[0], path[path.length - 1]];
  return (
    lotLine.role === 'side_rear' &&
    clearances.every(
      ({ end, distanceFt }) =>
        distanceFt > 0 && corners.some((corner) => getDistance(corner, end) < CORNER_TOLERANCE_FT),
    )
  );
}

/** Writes the fence's least distance to each lot line. Describes each that found no room. */
export function labelFenceDistances(plan: Plan, view: View, annotator: Annotator): string[] {
  const { site } = plan;
  const { lot } = site;
  if (!lot) return [];
  const nearest = [...getNearestBySide(lot, listFenceClearances(plan)).values()];
  const omitted = (hasManyLotLines(site) ? nearest : listFenceClearances(plan))
    .filter((lineClearance) => !isRedundant(lineClearance))
    .filter((lineClearance) => !labelDistance('fence', lineClearance, { plan, view, annotator }));
  // The sidebar's table has the nearest distance on each side.
  return omitted
    .filter((lineClearance) => !nearest.includes(lineClearance))
    .filter((lineClearance) => !labelDistanceAtLine(lineClearance, view, annotator))
    .map(({ lotLine, clearances: [{ distanceFt }] }) => {
      const distanceText = `${formatLength(Math.abs(distanceFt))} ${distanceFt < 0 ? 'OVER' : 'from'}`;
      return `Fence ${distanceText} the ${describeLotLine(lot, lotLine)}`;
    });
}

/** Writes the house's distance to each side of the lot where there is room. The sidebar has all. */
export function labelHouseDistances(plan: Plan, view: View, annotator: Annotator): void {
  const { site } = plan;
  if (!site.lot) return;
  for (const lineClearance of getNearestBySide(site.lot, listHouseClearances(site)).values()) {
    if (lineClearance.clearances[0].distanceFt > 0)
      labelDistance('house', lineClearance, { plan, view, annotator });
  }
}
