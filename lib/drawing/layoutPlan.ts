import { expandBounds, getBounds, listBoundsCorners, type Size } from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import type { CanvasPoint } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import { getPointAtFraction, getSegmentLength, type Segment } from '@/lib/geometry/segment';
import type { CornerLayout } from '@/lib/materials/siteLayout/corners';
import type { SideLayout } from '@/lib/materials/siteLayout/postMarks';
import type { Plan } from '@/lib/model/plan';
import { isBuilding } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';

import { buildFenceGeometry } from './fenceGeometry';
import { createCenteredToCanvas, getFitScale } from './fit';
import { LabelPlacer } from './labelPlacer';
import { measureText } from './measureText';
import { formatCircle, formatPath, formatSegmentsPath } from './paths';
import { PRINT_COLORS } from './printColors';
import type { Drawing, Shape, TextShape } from './shapes';
import { buildSiteGeometry } from './siteGeometry';

type LabelStyle = Pick<TextShape, 'fontSize' | 'fill' | 'isBold'> & { isCircled?: boolean };

const { ink, muted, faint, fence, paper, building } = PRINT_COLORS;
const PADDING = 30;
const MARGIN_FT = 3;
const LABEL_GAPS = [5, 10, 17];
/** Diagonals come first, because fences and walls mostly run along the axes. */
const LABEL_ANGLES_RAD = [1, 3, 5, 7, 0, 2, 4, 6].map((eighths) => (eighths * Math.PI) / 4);
const LABELS = {
  corner: { fontSize: 8, fill: paper, isBold: true, isCircled: true },
  house: { fontSize: 8, fill: ink, isBold: true },
  side: { fontSize: 10, fill: fence, isBold: true },
  note: { fontSize: 7.5, fill: muted },
} satisfies Record<string, LabelStyle>;

/** Draws `text` at the first free position around `anchors`, or nowhere. */
function drawLabel(
  placer: LabelPlacer,
  text: string,
  anchors: CanvasPoint[],
  { isCircled, ...style }: LabelStyle,
): Shape[] {
  const textWidth = measureText(text, style.fontSize, style.isBold);
  const diameter = Math.max(13, textWidth + 4);
  const label = isCircled
    ? { width: diameter, height: diameter }
    : { width: textWidth + 2, height: style.fontSize + 2 };
  const placements = LABEL_GAPS.flatMap((gap) =>
    anchors.flatMap(({ x, y }) =>
      LABEL_ANGLES_RAD.map((angleRad) => ({
        label,
        center: {
          x: x + Math.round(Math.cos(angleRad)) * (label.width / 2 + gap * (isCircled ? 0.7 : 1)),
          y: y + Math.round(Math.sin(angleRad)) * (label.height / 2 + gap * (isCircled ? 0.7 : 1)),
        },
      })),
    ),
  );
  const placement = placer.reservePlacement(placements);
  if (!placement) return [];
  const { x, y } = placement.center;
  const circle: Shape = { kind: 'circle', cx: x, cy: y, r: diameter / 2, fill: ink };
  return [
    ...(isCircled ? [circle] : []),
    { kind: 'text', text, x, y: y + 0.36 * style.fontSize, textAnchor: 'middle', ...style },
  ];
}

/** The key to a layout sheet: every post, with the names of corners, sides, gates and lot lines. */
export function drawLayoutPlan(
  plan: Plan,
  sides: SideLayout[],
  { corners, houseCorners }: CornerLayout,
  { width, height }: Size,
): Drawing {
  const points = [...corners, ...houseCorners].map(({ point }) => point);
  const bounds = expandBounds(getBounds(points), MARGIN_FT);
  const scale = getFitScale(bounds, { width: width - 2 * PADDING, height: height - 2 * PADDING });
  const toCanvas = createCenteredToCanvas(bounds, scale, { x: width / 2, y: height / 2 });
  const toCanvasLine = ({ start, end }: Segment): Segment<'canvas'> => ({
    start: toCanvas(start),
    end: toCanvas(end),
  });
  const canvasBounds = { minX: 0, minY: 0, maxX: width, maxY: height };
  const placer = new LabelPlacer(canvasBounds);
  const { lotLines, structures } = buildSiteGeometry(plan.site);
  const buildings = structures.filter(({ structure }) => isBuilding(structure));
  const fenceParts = buildFenceGeometry(plan);
  const listSpans = (isNew: boolean): Segment[] =>
    fenceParts.filter(({ segment }) => segment.isNew === isNew).flatMap(({ spans }) => spans);
  const gateLines = fenceParts
    .flatMap(({ gates }) => gates)
    .flatMap(({ leaves, arcs }) => [...leaves, ...arcs.flatMap((arc) => listPathEdges(arc))]);
  const lotEdges = lotLines.flatMap(({ path }) => listPathEdges(path));
  for (const line of [...listSpans(true), ...listSpans(false), ...gateLines, ...lotEdges])
    placer.avoidLine(toCanvasLine(line));
  for (const { structure } of buildings) placer.avoidRing(structure.ring.map(toCanvas));

  const locateMark = ({ segment, lengthFt }: SideLayout, distanceFt: number): CanvasPoint =>
    toCanvas(getPointAtFraction(segment, distanceFt / lengthFt));
  const postPoints = sides.flatMap((side) =>
    side.posts.map(({ distanceFt }) => locateMark(side, distanceFt)),
  );
  const formatDots = (centers: CanvasPoint[]): string =>
    centers.map((center) => formatCircle(center, 2.1)).join('');
  const shapes: Shape[] = [
    ...buildings.map(({ structure }): Shape => ({
      kind: 'path',
      d: formatPath(structure.ring, toCanvas, true),
      fill: building,
      stroke: muted,
      strokeWidth: 0.6,
    })),
    {
      kind: 'path',
      d: formatSegmentsPath(lotEdges, toCanvas),
      stroke: muted,
      strokeWidth: 0.6,
      strokeDasharray: [8, 2, 1.5, 2],
    },
    {
      kind: 'path',
      d: formatSegmentsPath(listSpans(false), toCanvas),
      stroke: faint,
      strokeWidth: 1.2,
      strokeDasharray: [2, 2],
    },
    {
      kind: 'path',
      d: formatSegmentsPath(listSpans(true), toCanvas),
      stroke: fence,
      strokeWidth: 1.6,
    },
    { kind: 'path', d: formatSegmentsPath(gateLines, toCanvas), stroke: ink, strokeWidth: 0.6 },
    { kind: 'path', d: formatDots(postPoints), fill: paper, stroke: fence, strokeWidth: 1 },
    { kind: 'path', d: formatDots(houseCorners.map(({ point }) => toCanvas(point))), fill: ink },
  ];

  const listAnchors = (line: Segment<'canvas'>): CanvasPoint[] =>
    [0.5, 0.3, 0.7].map((fraction) => getPointAtFraction(line, fraction));
  const labels = [
    ...corners.map(({ number, point }) =>
      drawLabel(placer, `${number}`, [toCanvas(point)], LABELS.corner),
    ),
    ...houseCorners.map(({ name, point }) =>
      drawLabel(placer, name, [toCanvas(point)], LABELS.house),
    ),
    ...sides
      .filter(({ segment }) => segment.isNew)
      .map(({ segment }) =>
        drawLabel(placer, segment.label, listAnchors(toCanvasLine(segment)), LABELS.side),
      ),
    ...sides.flatMap((side) =>
      side.gates.map(({ label, startFt, endFt }) =>
        drawLabel(placer, label, [locateMark(side, (startFt + endFt) / 2)], LABELS.note),
      ),
    ),
    ...lotLines.map(({ name, path }) => {
      const visibleLines = listPathEdges(path).flatMap(
        (edge) =>
          splitSegmentByRing(toCanvasLine(edge), listBoundsCorners<'canvas'>(canvasBounds)).inside,
      );
      const longest = findMinimum(visibleLines, (line) => -getSegmentLength(line));
      return longest
        ? drawLabel(placer, `${name} lot line`, listAnchors(longest), LABELS.note)
        : [];
    }),
    ...buildings.map(({ name, labelPoint }) =>
      drawLabel(placer, name, [toCanvas(labelPoint)], LABELS.note),
    ),
  ];
  return { width, height, shapes: [...shapes, ...labels.flat()] };
}
