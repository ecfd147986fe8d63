import { getClosestPathPoint } from '@/lib/geometry/path';
import {
  type CanvasPoint,
  getCrossProduct,
  getDistance,
  rotatePoint,
  subtractPoints,
  translatePoint,
} from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import {
  getDirection,
  getDistanceToSegment,
  getLeftNormal,
  getPointAtFraction,
  type Segment,
} from '@/lib/geometry/segment';
import { describeStyle } from '@/lib/model/catalog';
import type { ConstructionStatus, Plan } from '@/lib/model/plan';
import type { Site } from '@/lib/model/site';
import { isGateOnSegment } from '@/lib/plan/layout';
import { listNewSegments, listPosts, type PlanSegment } from '@/lib/plan/segments';
import { getYardSide } from '@/lib/plan/yardSide';
import { listLotEdges } from '@/lib/site/lotLines';
import { isBuilding } from '@/lib/site/structures';
import { formatFeet, formatLength, formatNumber } from '@/lib/text/format';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

import { createToCanvas } from '../viewport';
import {
  type CanvasLabel,
  getTextRotation,
  type LabelContent,
  type LabelKind,
  type LabelRequest,
  listCentersAlong,
  measureLabel,
} from './label';

/** `line` is the part of `segment` inside the bounds, in canvas space. */
export type VisibleSegment = { segment: PlanSegment; line: Segment<'canvas'>; length: number };

export type LengthLabelOptions = {
  /** In points per foot. */
  scale: number;
  fontScale: number;
  selectedSegmentIds?: readonly string[];
  failingSegmentIds?: readonly string[];
  checkedSegmentIds?: readonly string[];
  /** Labels placed earlier at this scale. Each stays where it is while that position is free. */
  earlierLabels?: ReadonlyMap<PlanSegment, CanvasLabel>;
};

/** From the fence to its label. It clears the handles. */
const GAP = 12;
/** A label that fits its segment leaves this much of it free. */
const END_MARGIN = 10;
/** A label goes beyond a parallel lot line that is within this distance of the fence. */
const MAX_LOT_LINE_GAP = 32;
const LOT_LINE_MARGIN = 5;
const MAX_PARALLEL_SINE = 0.3;
/** The distance at which a label clears the swing of a walk gate, in feet. */
const GATE_CLEARANCE_FT = 4;
/** Rules out a long text before it is measured. */
const MIN_CHARACTER_WIDTH = 5;
const FRACTIONS = [0.5, 0.35, 0.65];
const SHORT_SEGMENT_FRACTIONS = [0.5, 0.2, 0.8, -0.1, 1.1];
/** From the middle of a segment to the center of a letter that has a leader. */
const LEADER_LENGTHS = [32, 42, 54, 68, 84];
/** From the segment's normal, on either side of it. */
const LEADER_ANGLES_RAD = [0, 0.25, 0.5, 0.75, 1, 1.25, 1.5].flatMap((angleRad) =>
  angleRad === 0 ? [0] : [angleRad, -angleRad],
);
const HANDLE_RADIUS = 8;

const STATUS_NAMES: Record<Exclude<ConstructionStatus, 'new'>, string> = {
  existing: 'Existing',
  neighbor: 'Neighbor’s',
  to_remove: 'To remove',
};

/** The longest new segment of each style and height. Its label names them for the others. */
const listNamingSegments = memoizeByReference((plan: Plan): PlanSegment[] => {
  const longestByKey = new Map<string, PlanSegment>();
  for (const segment of listNewSegments(plan)) {
    const key = `${segment.style.id} ${segment.heightFt}`;
    if (segment.lengthFt > (longestByKey.get(key)?.lengthFt ?? 0)) longestByKey.set(key, segment);
  }
  return [...longestByKey.values()];
});

/** From the fullest text to the shortest. */
function listTexts(plan: Plan, segment: PlanSegment): string[] {
  const { constructionStatus, label, lengthFt, heightFt, style } = segment;
  const name = constructionStatus === 'new' ? label : STATUS_NAMES[constructionStatus];
  const text = `${name} ${formatLength(lengthFt)}`;
  if (!segment.isNew) return [text, name];
  const details = [
    listNamingSegments(plan).includes(segment) &&
      `${formatFeet(heightFt)} ${describeStyle(style).toLowerCase()}`,
    heightFt !== plan.heightFt && `${formatFeet(heightFt)} high`,
  ];
  const detailedTexts = details.flatMap((detail) => (detail ? `${text} · ${detail}` : []));
  return [...detailedTexts, text, `${name} ${formatNumber(lengthFt, 1)}`, name];
}

function getKind(segment: PlanSegment, options: LengthLabelOptions): LabelKind {
  if (options.failingSegmentIds?.includes(segment.id)) return 'failingLength';
  if (options.selectedSegmentIds?.includes(segment.id)) return 'selectedLength';
  if (options.checkedSegmentIds?.includes(segment.id)) return 'checkedLength';
  return segment.isNew ? 'length' : 'existingLength';
}

/** A mark precedes the text of a failing segment, so that color alone does not show the fail. */
function measureLengthLabel(
  segment: PlanSegment,
  text: string,
  options: LengthLabelOptions,
  rotationRad = 0,
): LabelContent {
  const identity = { id: segment.id, kind: getKind(segment, options), segmentId: segment.id };
  const mark = identity.kind === 'failingLength' ? '! ' : '';
  return measureLabel(identity, mark + text, options.fontScale, rotationRad);
}

/** Canvas space mirrors the plane, so a positive gap is on the segment's right side. */
function getOutsideSign(plan: Plan, segment: PlanSegment): number {
  return getYardSide(plan, segment) === 'left' ? 1 : -1;
}

/** Whether a label would reach a building, with its center `offsetFt` to the left of `segment`. */
function reachesBuilding(
  { structures }: Site,
  segment: Segment,
  offsetFt: number,
  widthFt: number,
): boolean {
  const center = translatePoint(getPointAtFraction(segment, 0.5), getLeftNormal(segment), offsetFt);
  const direction = getDirection(segment);
  return structures.some(
    (structure) =>
      isBuilding(structure) &&
      [-0.5, 0, 0.5].some((share) =>
        isPointInRing(structure.ring, translatePoint(center, direction, share * widthFt)),
      ),
  );
}

/** The gap that puts a label beyond a lot line that runs along the outside of `segment`. */
const getOuterGap = memoizeLatestCall(
  (segment: PlanSegment, { lot }: Site, scale: number, outsideSign: number): number => {
    const middle = getPointAtFraction(segment, 0.5);
    const closest = lot && getClosestPathPoint(listLotEdges(lot), middle, MAX_LOT_LINE_GAP / scale);
    if (!closest) return GAP;
    const sine = getCrossProduct(getDirection(closest.edge), getDirection(segment));
    const leftOffsetFt = getCrossProduct(
      getDirection(segment),
      subtractPoints(closest.point, middle),
    );
    if (Math.abs(sine) > MAX_PARALLEL_SINE || leftOffsetFt * outsideSign > 0) return GAP;
    return Math.max(GAP, closest.distanceFt * scale + LOT_LINE_MARGIN);
  },
);

/** A label along its segment: outside the yard if it is free there, and shortened to fit. */
export function* requestLengthLabel(
  plan: Plan,
  { segment, line, length }: VisibleSegment,
  options: LengthLabelOptions,
): LabelRequest {
  const { scale } = options;
  const earlierLabel = options.earlierLabels?.get(segment);
  if (earlierLabel?.kind === getKind(segment, options))
    yield { content: earlierLabel, centers: [earlierLabel] };
  const rotationRad = getTextRotation(getDirection(line));
  const outsideSign = getOutsideSign(plan, segment);
  const hasGate = plan.gates.some((gate) => isGateOnSegment(gate, segment));
  const outerGap = getOuterGap(segment, plan.site, scale, outsideSign);
  const texts = listTexts(plan, segment);
  for (const [index, text] of texts.entries()) {
    // Only the two shortest texts may be longer than their segment.
    const canOverhang = index >= texts.length - (segment.isNew ? 2 : 1);
    if (!canOverhang && text.length * MIN_CHARACTER_WIDTH > length) continue;
    const isLetter = text === segment.label;
    const content = measureLengthLabel(segment, text, options, isLetter ? 0 : rotationRad);
    const isOverhanging = content.width > length - END_MARGIN;
    if (isOverhanging && !canOverhang) continue;
    const offsetFt = (-outsideSign * (GAP + content.height / 2)) / scale;
    const isOutsideCovered = reachesBuilding(plan.site, segment, offsetFt, content.width / scale);
    const outsideGaps = [...new Set([outerGap, GAP])].map((gap) => outsideSign * gap);
    const gaps = isOutsideCovered
      ? [-outsideSign * GAP, ...outsideGaps]
      : [...outsideGaps, -outsideSign * GAP];
    if (hasGate) gaps.push(Math.sign(gaps[0]) * (GATE_CLEARANCE_FT * scale + GAP / 2));
    const fractions = isOverhanging ? SHORT_SEGMENT_FRACTIONS : FRACTIONS;
    for (const gap of gaps) {
      yield { content, centers: listCentersAlong(line, content, gap, fractions) };
    }
  }
}

/** A new segment's letter on a leader line, for a segment with no room beside it. */
export function* requestLeaderLabel(
  plan: Plan,
  { segment, line }: VisibleSegment,
  options: LengthLabelOptions,
): LabelRequest {
  const leaderEnd = getPointAtFraction(line, 0.5);
  const content = { ...measureLengthLabel(segment, segment.label, options), leaderEnd };
  const directions = LEADER_ANGLES_RAD.map((angleRad) =>
    rotatePoint(getLeftNormal(line), angleRad),
  );
  const outsideSign = getOutsideSign(plan, segment);
  // A leader that crossed a handle would seem to end there. It cannot avoid those around its end.
  const handles = listPosts(plan)
    .map(createToCanvas(options.scale))
    .filter((handle) => getDistance(handle, leaderEnd) > 1.5 * HANDLE_RADIUS);
  const isClear = (start: CanvasPoint): boolean =>
    handles.every(
      (handle) => getDistanceToSegment({ start, end: leaderEnd }, handle) > HANDLE_RADIUS,
    );
  for (const length of LEADER_LENGTHS) {
    const centers = directions.flatMap((direction) =>
      [outsideSign, -outsideSign].map((sign) =>
        translatePoint(leaderEnd, direction, sign * length),
      ),
    );
    yield { content, centers: centers.filter(isClear) };
  }
}
