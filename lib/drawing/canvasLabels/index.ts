import {
  type Bounds,
  createBox,
  doBoundsOverlap,
  getBounds,
  listBoundsCorners,
} from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { type CanvasPoint, getDistance } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import type { Site } from '@/lib/model/site';
import { listSegments, type PlanSegment } from '@/lib/plan/segments';
import { getYardSide } from '@/lib/plan/yardSide';
import { isBuilding } from '@/lib/site/structures';
import { formatFeet, formatLength } from '@/lib/text/format';

import { buildFenceGeometry } from '../fenceGeometry';
import { LabelPlacer } from '../labelPlacer';
import { createToCanvas } from '../viewport';
import {
  type CanvasLabel,
  type CanvasLabelRequest,
  type LabelKind,
  listCandidatesAlong,
  measureLabel,
} from './label';
import { listLotLineLabels, listSiteCaptions } from './siteLabels';

type LabelOptions = {
  /** In points per foot. */
  scale: number;
  /** The part of canvas space that labels may occupy. */
  bounds: Bounds;
  fontScale: number;
  selectedSegmentIds?: readonly string[];
  failingSegmentIds?: readonly string[];
  checkedSegmentIds?: readonly string[];
  /** Parts of `bounds` that labels must not cover. */
  reservedBoxes?: readonly Bounds[];
  hasLotLineLabels?: boolean;
  hasSegmentLetters?: boolean;
};

/** `line` is the part of `segment` inside the bounds, in canvas space. */
type VisibleSegment = { segment: PlanSegment; line: Segment<'canvas'>; length: number };

const MIN_LABELED_LENGTH = 8;
const MAX_LENGTH_LABEL_COUNT = 24;
const POST_BOX_SIZE = 18;
const LENGTH_GAP = 13;

function containsPoint({ minX, minY, maxX, maxY }: Bounds, { x, y }: CanvasPoint): boolean {
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

function clipLine(line: Segment<'canvas'>, bounds: Bounds): Segment<'canvas'> | undefined {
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
  if (options.checkedSegmentIds?.includes(segment.id)) return 'checkedLength';
  return segment.isNew ? 'length' : 'existingLength';
}

function requestLengthLabel(
  plan: Plan,
  { segment, line }: VisibleSegment,
  options: LabelOptions,
): CanvasLabelRequest {
  const kind = getLengthKind(segment, options);
  const parts = [
    segment.isNew ? options.hasSegmentLetters && segment.label : 'Existing',
    formatLength(segment.lengthFt),
    segment.heightFt !== plan.heightFt && `${formatFeet(segment.heightFt)} high`,
  ];
  // The mark keeps a fail from being shown by color alone.
  const text = (kind === 'failingLength' ? '! ' : '') + parts.filter(Boolean).join(' · ');
  const content = measureLabel(segment.id, kind, text, options.fontScale);
  // Canvas space mirrors the plane, so a positive gap is on the segment's right side.
  const outsideGap = getYardSide(plan, segment) === 'left' ? LENGTH_GAP : -LENGTH_GAP;
  const candidates = listCandidatesAlong(line, content, [outsideGap, -outsideGap]);
  return { ...content, segmentId: segment.id, candidates };
}

/** The boxes of the gates, and of the posts of `labeledSegments`. */
function listFenceBoxes(plan: Plan, labeledSegments: VisibleSegment[], scale: number): Bounds[] {
  const toCanvas = createToCanvas(scale);
  const gateBoxes = buildFenceGeometry(plan)
    .flatMap((geometry) => geometry.gates)
    .map(({ start, end, leaves }) => getBounds([start, end, leaves[0].end].map(toCanvas)));
  const postBoxes = labeledSegments
    .flatMap(({ segment }) => [segment.start, segment.end])
    .map((post) => createBox(toCanvas(post), POST_BOX_SIZE, POST_BOX_SIZE));
  return [...gateBoxes, ...postBoxes];
}

function listSiteEdges({ lot, structures }: Site, scale: number): Segment<'canvas'>[] {
  const outlines = [...(lot ? [lot] : []), ...structures.filter(isBuilding)];
  return outlines.flatMap(({ ring }) => listRingEdges(ring.map(createToCanvas(scale))));
}

/** Omits each request that has no free position. */
function placeRequests(placer: LabelPlacer, requests: CanvasLabelRequest[]): CanvasLabel[] {
  return requests.flatMap(({ candidates, ...label }) => {
    const placement = placer.reservePlacement(candidates.map((center) => ({ label, center })));
    return placement ? [{ ...label, x: placement.center.x, y: placement.center.y }] : [];
  });
}

/** Places the lengths, then the site's labels. No label covers the fence or another label. */
export function layOutCanvasLabels(job: Job, options: LabelOptions): CanvasLabel[] {
  const plan = getPlan(job);
  const { scale, bounds, reservedBoxes = [] } = options;
  const visibleSegments = listVisibleSegments(plan, options);
  const selectedIds = new Set(options.selectedSegmentIds);
  const isSelected = ({ segment }: VisibleSegment): boolean => selectedIds.has(segment.id);
  const labeledSegments = [
    ...visibleSegments.filter(isSelected),
    ...visibleSegments
      .filter((visible) => visible.length >= MIN_LABELED_LENGTH && !isSelected(visible))
      .sort((a, b) => b.length - a.length),
  ].slice(0, MAX_LENGTH_LABEL_COUNT);

  const placer = new LabelPlacer(bounds);
  for (const box of [...reservedBoxes, ...listFenceBoxes(plan, labeledSegments, scale)])
    placer.avoidBox(box);
  for (const { line } of visibleSegments) placer.avoidLine(line);
  const lengthLabels = placeRequests(
    placer,
    labeledSegments.map((visible) => requestLengthLabel(plan, visible, options)),
  );
  for (const edge of listSiteEdges(plan.site, scale)) placer.avoidLine(edge);
  const siteLabels = placeRequests(placer, [
    ...listLotLineLabels(job, options),
    ...listSiteCaptions(job, options),
  ]);
  return [...lengthLabels, ...siteLabels];
}

/** The tappable label whose box, at least `minSize` points each way, contains `point`. */
export function findLabelAt(
  labels: readonly CanvasLabel[],
  point: CanvasPoint,
  minSize: number,
): CanvasLabel | undefined {
  return labels
    .filter((label) => label.segmentId !== undefined || label.lotLineIndex !== undefined)
    .sort((a, b) => getDistance(a, point) - getDistance(b, point))
    .find((label) =>
      containsPoint(
        createBox(label, Math.max(label.width, minSize), Math.max(label.height, minSize)),
        point,
      ),
    );
}
