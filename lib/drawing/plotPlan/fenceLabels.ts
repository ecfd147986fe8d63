import { translatePoint } from '@/lib/geometry/point';
import { getSegmentLength } from '@/lib/geometry/segment';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import type { Plan } from '@/lib/plan/schema';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';
import { getYardSide } from '@/lib/plan/yardSide';
import { formatFeet, formatLength } from '@/lib/text/format';

import { buildFenceGeometry } from '../fenceGeometry';
import { PRINT_COLORS } from '../printColors';
import type { Annotator, Label, Placement } from './annotator';
import {
  addFlippedAnchors,
  type Anchor,
  createTextLabel,
  flipAnchor,
  getPlacementBeside,
  listAnchors,
  listLeaderPlacements,
} from './placements';
import { drawText, TEXT } from './text';
import type { View } from './view';

const TAG_RADIUS = 6.5;
const TAG_SIZE = 2 * TAG_RADIUS + 2;
const FENCE_GAP = 5;
/** With more segments than this, only the long ones repeat the schedule's figures on the plan. */
const MAX_SPARSE_SEGMENT_COUNT = 14;
/** In points. */
const MIN_LONG_SEGMENT_LENGTH = 60;

function createTag({ label }: PlanSegment): Label {
  const fontSize = label.length === 1 ? 8 : 6.2;
  const { paper, fence } = PRINT_COLORS;
  return {
    width: TAG_SIZE,
    height: TAG_SIZE,
    drawAt: ({ x, y }) => [
      { kind: 'circle', cx: x, cy: y, r: TAG_RADIUS, fill: paper, stroke: fence, strokeWidth: 0.9 },
      drawText(
        label,
        { x, y: y + 0.36 * fontSize },
        { ...TEXT.strong, fontSize, textAnchor: 'middle' },
      ),
    ],
  };
}

function createTagWithFigures(segment: PlanSegment): Label {
  const figures = createTextLabel([
    [formatLength(segment.lengthFt), TEXT.strong],
    [`${formatFeet(segment.heightFt)} high`, TEXT.note],
  ]);
  return {
    width: figures.width,
    height: TAG_SIZE + figures.height,
    drawAt: ({ x, y }) => [
      ...createTag(segment).drawAt({ x, y: y - figures.height / 2 }),
      ...figures.drawAt({ x, y: y + TAG_SIZE / 2 }),
    ],
  };
}

function listAdjacentPlacements(label: Label, anchors: Anchor[]): Placement[] {
  return addFlippedAnchors(anchors).map((anchor) => getPlacementBeside(label, anchor, FENCE_GAP));
}

/** Tags each new segment, on the yard's side if possible. Returns whether all found room. */
export function labelSegments(plan: Plan, view: View, annotator: Annotator): boolean {
  const segments = listNewSegments(plan);
  const isSparse = segments.length <= MAX_SPARSE_SEGMENT_COUNT;
  const requests = segments.map((segment) => {
    const ends = [segment.start, segment.end].map(view.toCanvas);
    const anchors = listAnchors(getYardSide(plan, segment) === 'left' ? ends.reverse() : ends);
    const isLong = segment.lengthFt * view.pointsPerFoot >= MIN_LONG_SEGMENT_LENGTH;
    const tag = createTag(segment);
    const label = isSparse || isLong ? createTagWithFigures(segment) : tag;
    return { tag, label, anchors: isLong ? anchors : anchors.slice(0, 5) };
  });
  const unplacedRequests = requests
    .filter(({ label, anchors }) => !annotator.placeLabel(listAdjacentPlacements(label, anchors)))
    .filter(({ tag, label, anchors }) => {
      const leaderAnchors = addFlippedAnchors(anchors.slice(0, isSparse ? anchors.length : 1));
      return !annotator.placeLabel([
        ...(isSparse ? listLeaderPlacements(label, leaderAnchors) : []),
        ...listAdjacentPlacements(tag, anchors),
        ...listLeaderPlacements(tag, leaderAnchors),
      ]);
    });
  return unplacedRequests.length === 0;
}

export function labelGates(
  plan: Plan,
  { toCanvas, pointsPerFoot }: View,
  annotator: Annotator,
): void {
  const namesByGate = new Map(listGateSummaries(plan).map(({ gate, label }) => [gate, label]));
  for (const { gate, start, end, leaves } of buildFenceGeometry(plan).flatMap(
    ({ gates }) => gates,
  )) {
    const name = namesByGate.get(gate);
    const opening = gate.swingSide === 'left' ? [end, start] : [start, end];
    const [anchor] = listAnchors(opening.map(toCanvas), [0.5]);
    if (!name || !anchor) continue;
    const label = createTextLabel([[name, TEXT.strong]]);
    const swingRadius = getSegmentLength(leaves[0]) * pointsPerFoot;
    const swingAnchor = {
      ...anchor,
      point: translatePoint(anchor.point, anchor.normal, swingRadius / 2),
    };
    annotator.placeLabel([
      getPlacementBeside(label, anchor, swingRadius + 2),
      getPlacementBeside(label, flipAnchor(anchor), FENCE_GAP),
      ...listLeaderPlacements(label, addFlippedAnchors([swingAnchor])),
    ]);
  }
}

/** Refers from the whole site to the sheet on which the fence is enlarged. */
export function labelDetailReference(plan: Plan, { toCanvas }: View, annotator: Annotator): void {
  const label = createTextLabel([
    ['PROPOSED FENCE', TEXT.strong],
    ['Enlarged on the next sheet', TEXT.note],
  ]);
  const anchors = listNewSegments(plan)
    .slice(0, MAX_SPARSE_SEGMENT_COUNT)
    .sort((a, b) => b.lengthFt - a.lengthFt)
    .flatMap(({ start, end }) => listAnchors([start, end].map(toCanvas), [0.5, 0.2, 0.8]));
  annotator.placeLabel(listLeaderPlacements(label, addFlippedAnchors(anchors)));
}
