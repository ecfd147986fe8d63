import {
  type Bounds,
  createBox,
  doBoundsOverlap,
  getBounds,
  listBoundsCorners,
} from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { type CanvasPoint, getDistance, rotatePoint, subtractPoints } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import type { Site } from '@/lib/model/site';
import { computeLayout } from '@/lib/plan/layout';
import { listPosts, listSegments } from '@/lib/plan/segments';
import { isBuilding } from '@/lib/site/structures';

import { buildFenceGeometry } from '../fenceGeometry';
import { LabelPlacer } from '../labelPlacer';
import { createToCanvas } from '../viewport';
import type { CanvasLabel, LabelRequest } from './label';
import {
  type LengthLabelOptions,
  requestLeaderLabel,
  requestLengthLabel,
  type VisibleSegment,
} from './lengthLabels';
import { listLotLineLabels, listSiteCaptions, type SiteLabelOptions } from './siteLabels';

type LabelOptions = LengthLabelOptions &
  SiteLabelOptions & {
    /** The part of canvas space that labels may occupy. */
    bounds: Bounds;
    /** Parts of `bounds` that labels must not cover. */
    reservedBoxes?: readonly Bounds[];
    /** A run that is being moved whole. Its lengths cannot change, so it has no labels meanwhile. */
    movingRunId?: string;
  };

/** In points. A fence with more than `MAX_LENGTH_LABEL_COUNT` segments in view is dense. */
const MIN_LABELED_LENGTH = { sparse: 2, dense: 5 };
const MAX_LENGTH_LABEL_COUNT = 24;
const HANDLE_BOX_SIZE = 15;
const MARKER_BOX_SIZE = 24;
/** The least room between a label and anything else. */
const LABEL_MARGIN = 1;
/** A coarse cover of a diagonal label keeps a drag frame fast. */
const MAX_BOX_EXCESS = 5;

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

/** The boxes of the gates, the handles and the markers of invalid gates. */
function listFenceBoxes(plan: Plan, scale: number): Bounds[] {
  const toCanvas = createToCanvas(scale);
  const gateBoxes = buildFenceGeometry(plan)
    .flatMap((geometry) => geometry.gates)
    .map(({ start, end, leaves }) =>
      getBounds([start, end, ...leaves.map((leaf) => leaf.end)].map(toCanvas)),
    );
  const handleBoxes = listPosts(plan).map((post) =>
    createBox(toCanvas(post), HANDLE_BOX_SIZE, HANDLE_BOX_SIZE),
  );
  const markerBoxes = computeLayout(plan).invalidGates.map(({ lastCenter }) =>
    createBox(toCanvas(lastCenter), MARKER_BOX_SIZE, MARKER_BOX_SIZE),
  );
  return [...gateBoxes, ...handleBoxes, ...markerBoxes];
}

function avoidSiteOutlines(placer: LabelPlacer, { lot, structures }: Site, scale: number): void {
  for (const { ring } of [...(lot ? [lot] : []), ...structures.filter(isBuilding)]) {
    placer.avoidRing(ring.map(createToCanvas(scale)));
  }
}

function placeRequest(placer: LabelPlacer, request: LabelRequest): CanvasLabel | undefined {
  for (const { content, centers } of request) {
    const { width, height, rotationRad, leaderEnd } = content;
    // The placer's cover of a diagonal label is thinner than the label, most of all at 45 degrees.
    const thickening = 1 + 0.4 * Math.abs(Math.sin(2 * rotationRad));
    const label = {
      width: width + 2 * LABEL_MARGIN,
      height: height * thickening + 2 * LABEL_MARGIN,
      rotationRad,
    };
    const placement = placer.reservePlacement(
      centers.map((center) => ({
        label,
        center,
        lines: leaderEnd && [{ start: center, end: leaderEnd }],
      })),
    );
    if (placement) return { ...content, x: placement.center.x, y: placement.center.y };
  }
  return undefined;
}

/** Omits each request that has no free position. */
function placeRequests(placer: LabelPlacer, requests: LabelRequest[]): CanvasLabel[] {
  return requests.flatMap((request) => placeRequest(placer, request) ?? []);
}

/** Places the lengths, then the site's labels. No label covers the fence, a handle or another label. */
export function layOutCanvasLabels(job: Job, options: LabelOptions): CanvasLabel[] {
  const plan = getPlan(job);
  const { scale, bounds, reservedBoxes = [] } = options;
  const visibleSegments = listVisibleSegments(plan, options);
  const isDense = visibleSegments.length > MAX_LENGTH_LABEL_COUNT;
  const minLength = isDense ? MIN_LABELED_LENGTH.dense : MIN_LABELED_LENGTH.sparse;
  const selectedIds = new Set(options.selectedSegmentIds);
  const isSelected = ({ segment }: VisibleSegment): boolean => selectedIds.has(segment.id);
  const labeledSegments = [
    ...visibleSegments.filter(isSelected),
    ...visibleSegments
      .filter((visible) => visible.length >= minLength && !isSelected(visible))
      .sort((a, b) => Number(b.segment.isNew) - Number(a.segment.isNew) || b.length - a.length),
  ]
    .filter(({ segment }) => segment.runId !== options.movingRunId)
    .slice(0, MAX_LENGTH_LABEL_COUNT);

  const placer = new LabelPlacer(bounds, MAX_BOX_EXCESS);
  for (const box of [...reservedBoxes, ...listFenceBoxes(plan, scale)]) placer.avoidBox(box);
  // The boxes of its handles already cover a short segment.
  for (const { line, length } of visibleSegments)
    if (length > HANDLE_BOX_SIZE) placer.avoidLine(line);
  const lengthLabels = placeRequests(
    placer,
    labeledSegments.map((visible) => requestLengthLabel(plan, visible, options)),
  );
  // Around a dense fence, leaders would hide more than they explain.
  const unlabeledSegments = (isDense ? [] : labeledSegments).filter(
    ({ segment }) => segment.isNew && !lengthLabels.some(({ id }) => id === segment.id),
  );
  const leaderLabels = placeRequests(
    placer,
    unlabeledSegments.map((visible) => requestLeaderLabel(plan, visible, options)),
  );
  avoidSiteOutlines(placer, plan.site, scale);
  const siteLabels = placeRequests(placer, [
    ...listLotLineLabels(plan.site, options),
    ...listSiteCaptions(job, options),
  ]);
  return [...lengthLabels, ...leaderLabels, ...siteLabels];
}

/** Places the lot lines' lengths, then the site's captions. The fence gets no labels. */
export function layOutLotLabels(job: Job, labelOptions: LabelOptions): CanvasLabel[] {
  const { site } = job.property;
  const options = { ...labelOptions, hasLotLineLabels: true };
  const placer = new LabelPlacer(options.bounds, MAX_BOX_EXCESS);
  for (const box of options.reservedBoxes ?? []) placer.avoidBox(box);
  avoidSiteOutlines(placer, site, options.scale);
  return placeRequests(placer, [
    ...listLotLineLabels(site, options),
    ...listSiteCaptions(job, options),
  ]);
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
    .find((label) => {
      const { x, y } = rotatePoint(subtractPoints(point, label), -label.rotationRad);
      return (
        Math.abs(x) <= Math.max(label.width, minSize) / 2 &&
        Math.abs(y) <= Math.max(label.height, minSize) / 2
      );
    });
}
