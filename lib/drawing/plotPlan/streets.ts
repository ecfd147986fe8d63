import { offsetPath } from '@/lib/geometry/offset';
import { getPathLength, simplifyPath } from '@/lib/geometry/path';
import {
  type CanvasPoint,
  getDistance,
  getDotProduct,
  subtractPoints,
  translatePoint,
} from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import { getClosestPoint, getPointAtOffset, getSegmentLength } from '@/lib/geometry/segment';
import type { LotLine, LotLineRole, Site } from '@/lib/model/site';
import { groupValues } from '@/lib/utils/groupValues';

import { formatPath, type ToCanvas } from '../paths';
import { PRINT_COLORS } from '../printColors';
import type { Shape } from '../shapes';
import { buildSiteGeometry, isLandlockedFront, type LotLineGeometry } from '../siteGeometry';
import type { Annotator } from './annotator';
import { hasManyLotLines, rankLotLines } from './mainLotLines';
import { type Anchor, createTextLabel, getTextRotation, listAnchors } from './placements';
import { TEXT, type TextStyle } from './text';
import type { View } from './view';

/** In points: parcel maps give no pavement, so a street is a symbol and is not to scale. */
type StreetStyle = {
  offset: number;
  width: number;
  overrun: number;
  name: string;
  text: TextStyle;
};
type Street = StreetStyle & { centerline: CanvasPoint[] };

const STREET: StreetStyle = {
  offset: 36,
  width: 28,
  overrun: 64,
  name: 'Street',
  text: TEXT.street,
};
const STYLES: Partial<Record<LotLineRole, StreetStyle>> = {
  front: STREET,
  street_side: STREET,
  alley: {
    offset: 30,
    width: 16,
    overrun: 40,
    name: 'Alley',
    text: { ...TEXT.note, letterSpacing: 1.5 },
  },
};

const STRAIGHTNESS_TOLERANCE = 3;
/** A side with this share of its length in one edge is straight, apart from a rounded corner. */
const MIN_STRAIGHT_FRACTION = 0.65;
const CURB_WIDTH = 0.6;

function getStreetStyle(lotLine: LotLine): StreetStyle | undefined {
  return isLandlockedFront(lotLine) ? undefined : STYLES[lotLine.role];
}

/** How far from `lotLine` its street's centerline is drawn, in points; 0 with no street. */
export function getStreetExtent(lotLine: LotLine): number {
  return getStreetStyle(lotLine)?.offset ?? 0;
}

/** `radius` is that of a lot line that is an arc, in points; otherwise 0. */
function getCenterline(
  lotLinePath: CanvasPoint[],
  { offset, overrun }: StreetStyle,
  radius: number,
): CanvasPoint[] {
  const simplePath = simplifyPath(lotLinePath, STRAIGHTNESS_TOLERANCE);
  const length = getPathLength(simplePath);
  const mainEdge = listPathEdges(simplePath).find(
    (edge) => getSegmentLength(edge) >= MIN_STRAIGHT_FRACTION * length,
  );
  // Offsetting a tighter arc toward its center would invert it.
  const curvedPath = radius > 2 * offset ? lotLinePath : simplePath;
  const path = offsetPath(mainEdge ? [mainEdge.start, mainEdge.end] : curvedPath, offset);
  const extension = overrun + (mainEdge ? length - getSegmentLength(mainEdge) : 0);
  const extendStart = ([start, end]: CanvasPoint[]): CanvasPoint =>
    getPointAtOffset({ start, end }, -extension);
  return [extendStart(path), ...path, extendStart([...path].reverse())];
}

/** On a bend, straight text `width` wide is centered between `point` and the chord that it spans. */
function getNameCenter(
  centerline: CanvasPoint[],
  { point, normal }: Anchor,
  width: number,
): CanvasPoint {
  const [startOffset, endOffset] = [-width / 2, width / 2].map((offset) => {
    const end = translatePoint(point, { x: normal.y, y: -normal.x }, offset);
    const [closest] = listPathEdges(centerline)
      .map((edge) => getClosestPoint(edge, end))
      .sort((a, b) => getDistance(a, end) - getDistance(b, end));
    return getDotProduct(subtractPoints(closest, point), normal);
  });
  return translatePoint(point, normal, (startOffset + endOffset) / 4);
}

function labelStreet({ centerline, name, text }: Street, annotator: Annotator): boolean {
  const styles = [text, { ...text, fontSize: TEXT.note.fontSize, letterSpacing: 0 }];
  const placements = styles.flatMap((style) =>
    listAnchors(centerline).map((anchor) => {
      const label = createTextLabel([[name.toUpperCase(), style]], getTextRotation(anchor));
      return { label, center: getNameCenter(centerline, anchor, label.width) };
    }),
  );
  return annotator.placeLabel(placements);
}

/** On a lot with many lot lines, a street is drawn once, and only if it is the front or long. */
function listStreetLines(site: Site, toCanvas: ToCanvas): LotLineGeometry[] {
  if (!hasManyLotLines(site)) return buildSiteGeometry(site).lotLines;
  const { main, minor } = rankLotLines(site);
  const streetLines = [...main, ...minor].filter(
    ({ lotLine, path }) =>
      lotLine.role === 'front' ||
      (STYLES[lotLine.role] && getPathLength(path.map(toCanvas)) >= STREET.overrun),
  );
  return groupValues(streetLines, ({ lotLine }) => lotLine.streetName ?? lotLine.role).map(
    ([longest]) => longest,
  );
}

/** Draws and names the street or alley along each lot line that has one. `omissions` found no room. */
export function drawStreets(
  site: Site,
  { toCanvas, pointsPerFoot }: View,
  annotator: Annotator,
): { shapes: Shape[]; omissions: string[] } {
  const streets = listStreetLines(site, toCanvas).flatMap(({ lotLine, path }): Street[] => {
    const style = getStreetStyle(lotLine);
    if (!style) return [];
    return [
      {
        ...style,
        name: lotLine.streetName ?? style.name,
        centerline: getCenterline(
          path.map(toCanvas),
          style,
          (lotLine.radiusFt ?? 0) * pointsPerFoot,
        ),
      },
    ];
  });
  const omissions = streets
    .filter((street) => !labelStreet(street, annotator))
    .map(({ name }) => name);
  for (const { centerline, width } of streets) {
    for (const fraction of [-0.5, -0.25, 0, 0.25, 0.5])
      annotator.avoidPath(offsetPath(centerline, fraction * width));
  }
  // All curbs are drawn under all pavement, which opens the intersections.
  const drawBands = (stroke: string, inset: number): Shape[] =>
    streets.map(({ centerline, width }) => ({
      kind: 'path',
      d: formatPath(centerline, (point) => point),
      stroke,
      strokeWidth: width - 2 * inset,
      strokeLinejoin: 'round',
      strokeLinecap: 'butt',
    }));
  const shapes = [...drawBands(PRINT_COLORS.faint, 0), ...drawBands(PRINT_COLORS.tint, CURB_WIDTH)];
  return { shapes, omissions };
}
