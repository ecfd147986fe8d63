import {
  type Bounds,
  createBox,
  doBoundsOverlap,
  getBounds,
  listBoundsCorners,
} from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { getDistance } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import type { Job } from '@/lib/jobs/schema';
import type { Plan } from '@/lib/plan/schema';
import { listSegments, type PlanSegment } from '@/lib/plan/segments';
import { getYardSide } from '@/lib/plan/yardSide';
import { isBuilding } from '@/lib/site/structures';
import { formatFeet, formatLength } from '@/lib/text/format';

import { buildFenceGeometry } from '../fenceGeometry';
import { type LabelObstacles, placeLabels } from '../labels';
import type { CanvasPoint } from '../paths';
import { createToCanvas } from '../viewport';
import {
  type CanvasLabel,
  type CanvasLabelRequest,
  type LabelKind,
  listCandidatesAlong,
  measureLabel,
} from './label';
import { listLotLineLabels, listSiteCaptions } from './siteLabels';

export type LabelOptions = {
  /** In points per foot. */
  scale: number;
  /** The part of canvas space that labels may occupy. */
  bounds: Bounds;
  fontScale: number;
  selectedSegmentIds?: readonly string[];
  failingSegmentIds?: readonly string[];
  hasLotLineLabels?: boolean;
  hasSegmentLetters?: boolean;
};

/** `line` is the part of `segment` inside the bounds, in canvas space. */
type VisibleSegment = { segment: PlanSegment; line: Segment; length: number };

const MIN_LABELED_LENGTH = 18;
const MAX_LENGTH_LABEL_COUNT = 24;
const POST_BOX_SIZE = 18;
/** A length goes next to its segment or, failing that, one row farther out. */
const LENGTH_GAPS = [13, 38];

function containsPoint({ minX, minY, maxX, maxY }: Bounds, { x, y }: CanvasPoint): boolean {
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

function clipLine(line: Segment, bounds: Bounds): Segment | undefined {
  if (containsPoint(bounds, line.start) && containsPoint(bounds, line.end)) return line;
  if (!doBoundsOverlap(bounds, getBounds([line.start, line.end]))) return undefined;
  return splitSegmentByRing(line, listBoundsCorners(bounds)).inside.at(0);
}

function listVisibleSegments(plan: Plan, { scale, bounds }: LabelOptions): VisibleSegment[] {
  const toCanvas = createToCanvas(scale);
  const visibleSegments: VisibleSegment[] = [];
  for (const segment of listSegments(plan)) {
    const line = clipLine({ start: toCanvas(segment.start), end: toCanvas(segment.end) }, bounds);
    if (line) visibleSegments.push({ segment, line, length: getDistance(line.start, line.end) });
  }
  return visibleSegments;
}

function getLengthKind(segment: PlanSegment, options: LabelOptions): LabelKind {
  if (options.failingSegmentIds?.includes(segment.id)) return 'failingLength';
  if (options.selectedSegmentIds?.includes(segment.id)) return 'selectedLength';
  return segment.isExisting ? 'existingLength' : 'length';
}

function requestLengthLabel(
  plan: Plan,
  { segment, line }: VisibleSegment,
  options: LabelOptions,
): CanvasLabelRequest {
  const kind = getLengthKind(segment, options);
  const parts = [
    segment.isExisting ? 'Existing' : options.hasSegmentLetters && segment.label,
    formatLength(segment.lengthFt),
    segment.heightFt !== plan.heightFt && `${formatFeet(segment.heightFt)} high`,
  ];
  // The mark keeps a fail from being shown by color alone.
  const text = (kind === 'failingLength' ? '! ' : '') + parts.filter(Boolean).join(' · ');
  const content = measureLabel(segment.id, kind, text, options.fontScale);
  // Canvas space mirrors the plane, so a positive gap is on the segment's right side.
  const outsideSign = getYardSide(plan, segment) === 'left' ? 1 : -1;
  const candidates = LENGTH_GAPS.flatMap((gap) =>
    listCandidatesAlong(line, content, [outsideSign * gap, -outsideSign * gap]),
  );
  return { ...content, segmentId: segment.id, candidates, isRequired: true };
}

function listObstacles(
  plan: Plan,
  visibleSegments: VisibleSegment[],
  labeledSegments: VisibleSegment[],
  options: LabelOptions,
): LabelObstacles {
  const toCanvas = createToCanvas(options.scale);
  const { lot, structures } = plan.site;
  const outlines = [...(lot ? [lot] : []), ...structures.filter(isBuilding)];
  const gateBoxes = buildFenceGeometry(plan)
    .flatMap((geometry) => geometry.gates)
    .map(({ start, end, leaves }) => getBounds([start, end, leaves[0].end].map(toCanvas)));
  const postBoxes = labeledSegments
    .flatMap(({ segment }) => [segment.start, segment.end])
    .map((post) => createBox(toCanvas(post), POST_BOX_SIZE, POST_BOX_SIZE));
  return {
    boxes: [...gateBoxes, ...postBoxes],
    lines: [
      ...visibleSegments.map(({ line }) => line),
      ...outlines.flatMap(({ ring }) => listRingEdges(ring.map(toCanvas))),
    ],
  };
}

/** Places the canvas's labels. A length may cross a line, but no label covers a post or a label. */
export function layOutCanvasLabels(job: Job, options: LabelOptions): CanvasLabel[] {
  const { plan } = job;
  const visibleSegments = listVisibleSegments(plan, options);
  const selectedIds = new Set(options.selectedSegmentIds);
  const isSelected = ({ segment }: VisibleSegment): boolean => selectedIds.has(segment.id);
  const labeledSegments = visibleSegments
    .filter((visible) => visible.length >= MIN_LABELED_LENGTH || isSelected(visible))
    .sort((a, b) => Number(isSelected(b)) - Number(isSelected(a)) || b.length - a.length)
    .slice(0, MAX_LENGTH_LABEL_COUNT);
  const requests = [
    ...listLotLineLabels(job, options),
    ...listSiteCaptions(job, options),
    ...labeledSegments.map((visible) => requestLengthLabel(plan, visible, options)),
  ];
  const obstacles = listObstacles(plan, visibleSegments, labeledSegments, options);

  const labels: CanvasLabel[] = [];
  const occupiedBoxes = [...obstacles.boxes];
  placeLabels(requests, obstacles, options.bounds).forEach((center, index) => {
    if (!center || !containsPoint(options.bounds, center)) return;
    const { candidates, isRequired, ...content } = requests[index];
    const box = createBox(center, content.width, content.height);
    if (isRequired && occupiedBoxes.some((occupied) => doBoundsOverlap(occupied, box))) return;
    occupiedBoxes.push(box);
    labels.push({ ...content, x: center.x, y: center.y });
  });
  return labels;
}

/** The tappable label whose box, at least `minHeight` points high, contains `point`. */
export function findLabelAt(
  labels: readonly CanvasLabel[],
  point: CanvasPoint,
  minHeight: number,
): CanvasLabel | undefined {
  return labels
    .filter((label) => label.segmentId !== undefined || label.lotLineIndex !== undefined)
    .sort((a, b) => getDistance(a, point) - getDistance(b, point))
    .find((label) =>
      containsPoint(createBox(label, label.width, Math.max(label.height, minHeight)), point),
    );
}
