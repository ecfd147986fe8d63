import { translatePoint } from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import {
  getDirection,
  getLeftNormal,
  getPointAtFraction,
  type Segment,
} from '@/lib/geometry/segment';
import { describeStyle } from '@/lib/model/catalog';
import type { ConstructionStatus, Plan } from '@/lib/model/plan';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';
import { getYardSide } from '@/lib/plan/yardSide';
import { isBuilding } from '@/lib/site/structures';
import { formatFeet, formatLength, formatNumber } from '@/lib/text/format';
import { memoizeByReference } from '@/lib/utils/memoize';

import {
  getTextRotation,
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
};

/** From the fence to its label. It clears the handles. */
const GAP = 12;
/** A label that fits its segment leaves this much of it free. */
const END_MARGIN = 10;
/** The distance at which a label clears the swing of a walk gate, in feet. */
const GATE_CLEARANCE_FT = 4;
const FRACTIONS = [0.5, 0.38, 0.62, 0.25, 0.75];
const SHORT_SEGMENT_FRACTIONS = [0.5, 0.2, 0.8, -0.1, 1.1];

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

/** Whether a label of `widthFt` would reach a building, `offsetFt` to the left of the segment. */
function reachesBuilding(plan: Plan, segment: Segment, offsetFt: number, widthFt: number): boolean {
  const center = translatePoint(getPointAtFraction(segment, 0.5), getLeftNormal(segment), offsetFt);
  const direction = getDirection(segment);
  const points = [-0.5, 0, 0.5].map((share) => translatePoint(center, direction, share * widthFt));
  return plan.site.structures.some(
    (structure) =>
      isBuilding(structure) && points.some((point) => isPointInRing(structure.ring, point)),
  );
}

/** A label along its segment: outside the yard if it is free there, and shortened to fit. */
export function* requestLengthLabel(
  plan: Plan,
  { segment, line, length }: VisibleSegment,
  options: LengthLabelOptions,
): LabelRequest {
  const { scale, fontScale } = options;
  const identity = { id: segment.id, kind: getKind(segment, options), segmentId: segment.id };
  // The mark keeps a fail from being shown by color alone.
  const mark = identity.kind === 'failingLength' ? '! ' : '';
  const rotationRad = getTextRotation(getDirection(line));
  // Canvas space mirrors the plane, so a positive gap is on the segment's right side.
  const outsideSign = getYardSide(plan, segment) === 'left' ? 1 : -1;
  const texts = listTexts(plan, segment);
  for (const [index, text] of texts.entries()) {
    const content = measureLabel(identity, mark + text, fontScale, rotationRad);
    const isOverhanging = content.width > length - END_MARGIN;
    // Only the two shortest texts may be longer than their segment.
    if (isOverhanging && index < texts.length - (segment.isNew ? 2 : 1)) continue;
    const offsetFt = (-outsideSign * (GAP + content.height / 2)) / scale;
    const isOutsideCovered = reachesBuilding(plan, segment, offsetFt, content.width / scale);
    const firstSign = isOutsideCovered ? -outsideSign : outsideSign;
    const fractions = isOverhanging ? SHORT_SEGMENT_FRACTIONS : FRACTIONS;
    const gaps = [firstSign * GAP, -firstSign * GAP];
    const hasGate = plan.gates.some((gate) =>
      [gate.startPostId, gate.endPostId].includes(segment.id),
    );
    if (hasGate) gaps.push(firstSign * (GATE_CLEARANCE_FT * scale + 3));
    for (const gap of gaps) {
      yield { content, centers: listCentersAlong(line, content, gap, fractions) };
    }
  }
}
