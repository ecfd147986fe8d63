import { rotatePoint, translatePoint } from '@/lib/geometry/point';
import { getSegmentLength, intersectSegments, type Segment } from '@/lib/geometry/segment';
import { getVariant } from '@/lib/model/catalog';
import type { Plan } from '@/lib/model/plan';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import {
  listNewSegments,
  listNewStyles,
  listSegments,
  type PlanSegment,
} from '@/lib/plan/segments';
import { getYardSide } from '@/lib/plan/yardSide';
import { formatFeet, formatLength } from '@/lib/text/format';
import { groupValues } from '@/lib/utils/groupValues';

import { buildFenceGeometry, type SegmentGeometry } from '../fenceGeometry';
import { PRINT_COLORS } from '../printColors';
import type { Annotator, Label, Placement } from './annotator';
import { describeSegmentType, listOldFenceStatuses, OLD_FENCE_NAMES } from './fenceText';
import {
  addFlippedAnchors,
  type Anchor,
  createTextLabel,
  flipAnchor,
  getPlacementBeside,
  listAnchors,
  listLeaderPlacements,
  SHORT_LEADER_LENGTHS,
  type TextLine,
} from './placements';
import { drawText, TEXT } from './text';
import type { View } from './view';

const TAG_SIZE = 15;
const SMALL_TAG_SIZE = 12;
const FENCE_GAP = 5;
/** With more segments than this, only the long ones repeat the schedule's figures on the plan. */
const MAX_SPARSE_SEGMENT_COUNT = 14;
/** In points. */
const MIN_LONG_SEGMENT_LENGTH = 60;
/** Nearer to a corner, a tag would seem to name the next segment. */
const MIDDLE_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7];
const STEM_LENGTHS = [6, 10, 15, 20, 27, 34, 42, 52];
const STEM_ANGLES_RAD = [0, 0.35, -0.35, 0.7, -0.7];

function createTag({ label }: PlanSegment, size: number): Label {
  const radius = size / 2 - 0.8;
  const fontSize = radius * (label.length === 1 ? 1.2 : 1);
  const { paper, fence } = PRINT_COLORS;
  return {
    width: size,
    height: size,
    drawAt: ({ x, y }) => [
      {
        kind: 'circle',
        cx: x,
        cy: y,
        r: radius,
        fill: paper,
        stroke: fence,
        strokeWidth: size / 18,
      },
      drawText(
        label,
        { x, y: y + 0.36 * fontSize },
        { ...TEXT.strong, fontSize, textAnchor: 'middle' },
      ),
    ],
  };
}

function createTagWithFigures(plan: Plan, segment: PlanSegment): Label {
  const isMixed = listNewStyles(plan).length > 1;
  const suffix = isMixed ? getVariant(segment.style).fullName.toLowerCase() : 'high';
  const figures = createTextLabel([
    [formatLength(segment.lengthFt), TEXT.strong],
    [`${formatFeet(segment.heightFt)} ${suffix}`, TEXT.note],
  ]);
  return {
    width: figures.width,
    height: TAG_SIZE + figures.height,
    drawAt: ({ x, y }) => [
      ...createTag(segment, TAG_SIZE).drawAt({ x, y: y - figures.height / 2 }),
      ...figures.drawAt({ x, y: y + TAG_SIZE / 2 }),
    ],
  };
}

function listAdjacentPlacements(label: Label, anchors: Anchor[]): Placement[] {
  return addFlippedAnchors(anchors).map((anchor) => getPlacementBeside(label, anchor, FENCE_GAP));
}

/** Among short segments a tag needs a stem to show which one it names. */
function listStemPlacements(label: Label, anchors: Anchor[]): Placement[] {
  return STEM_LENGTHS.flatMap((length) =>
    addFlippedAnchors(anchors).flatMap(({ point, normal }) =>
      STEM_ANGLES_RAD.map((angleRad) => {
        const center = translatePoint(
          point,
          rotatePoint(normal, angleRad),
          length + label.width / 2,
        );
        return { label, center, lines: [{ start: point, end: center }] };
      }),
    ),
  );
}

/** Anchors in one cell reach nearly the same positions, so a search that failed is not repeated. */
function getAnchorCell({ point, normal }: Anchor): string {
  const isSideways = Math.abs(normal.x) > Math.abs(normal.y);
  return `${Math.floor(point.x / TAG_SIZE)} ${Math.floor(point.y / TAG_SIZE)} ${isSideways}`;
}

/** Tags each new segment, on the yard's side if possible. Returns those that found no room. */
export function labelSegments(
  plan: Plan,
  view: View,
  annotator: Annotator,
  { showsFigures }: { showsFigures: boolean },
): PlanSegment[] {
  const geometries = buildFenceGeometry(plan).filter(({ segment }) => segment.isNew);
  const isSparse = geometries.length <= MAX_SPARSE_SEGMENT_COUNT;
  const listYardAnchors = (
    segment: PlanSegment,
    { start, end }: Segment,
    fractions: number[],
  ): Anchor[] => {
    const ends = getYardSide(plan, segment) === 'left' ? [end, start] : [start, end];
    return listAnchors(ends.map(view.toCanvas), fractions);
  };
  const crossesOtherSegment = (line: Segment<'canvas'>, ownSegment: PlanSegment): boolean =>
    listNewSegments(plan).some(
      ({ id, start, end }) =>
        id !== ownSegment.id &&
        intersectSegments(line, { start: view.toCanvas(start), end: view.toCanvas(end) }),
    );
  const placeFigures = ({ segment, spans }: SegmentGeometry): boolean => {
    if (!isSparse && segment.lengthFt * view.pointsPerFoot < MIN_LONG_SEGMENT_LENGTH) return false;
    const label = createTagWithFigures(plan, segment);
    // An arrow into a gate's opening would seem to give the gate's width.
    const targets: Segment[] = spans.length > 0 ? spans : [segment];
    const leaderAnchors = targets.flatMap((target) =>
      listYardAnchors(segment, target, [0.5, 0.3, 0.7]),
    );
    return (
      annotator.placeLabel(
        listAdjacentPlacements(label, listYardAnchors(segment, segment, MIDDLE_FRACTIONS)),
      ) ||
      annotator.placeLabel(
        listLeaderPlacements(label, addFlippedAnchors(leaderAnchors), SHORT_LEADER_LENGTHS).filter(
          ({ lines: [leader] = [] }) => !crossesOtherSegment(leader, segment),
        ),
      )
    );
  };
  const fullCells = new Set<string>();
  const placeTag = (segment: PlanSegment): boolean => {
    const tag = createTag(segment, SMALL_TAG_SIZE);
    const anchors = listYardAnchors(segment, segment, [0.5]);
    if (isSparse) {
      return (
        annotator.placeLabel(listStemPlacements(tag, anchors)) ||
        annotator.placeLabel(listLeaderPlacements(tag, addFlippedAnchors(anchors)))
      );
    }
    const cell = anchors.map(getAnchorCell).join();
    const isPlaced = !fullCells.has(cell) && annotator.placeLabel(listStemPlacements(tag, anchors));
    if (!isPlaced) fullCells.add(cell);
    return isPlaced;
  };
  return geometries
    .filter((geometry) => !(showsFigures && placeFigures(geometry)))
    .map(({ segment }) => segment)
    .filter((segment) => !placeTag(segment));
}

/** Returns a description of each gate whose name found no room. */
export function labelGates(
  plan: Plan,
  { toCanvas, pointsPerFoot }: View,
  annotator: Annotator,
): string[] {
  const summaries = listGateSummaries(plan);
  return buildFenceGeometry(plan)
    .flatMap(({ gates }) => gates)
    .flatMap(({ gate, start, end, leaves }) => {
      const summary = summaries.find((candidate) => candidate.gate === gate);
      const opening = gate.swingSide === 'left' ? [end, start] : [start, end];
      const [anchor] = listAnchors(opening.map(toCanvas), [0.5]);
      if (!summary || !anchor) return [];
      const label = createTextLabel([[summary.label, TEXT.strong]]);
      const swingRadius = getSegmentLength(leaves[0]) * pointsPerFoot;
      const swingAnchor = {
        ...anchor,
        point: translatePoint(anchor.point, anchor.normal, swingRadius / 2),
      };
      const isPlaced = annotator.placeLabel([
        getPlacementBeside(label, anchor, swingRadius + 2),
        getPlacementBeside(label, flipAnchor(anchor), FENCE_GAP),
        ...listLeaderPlacements(label, addFlippedAnchors([swingAnchor])),
      ]);
      return isPlaced ? [] : `Gate ${summary.label}`;
    });
}

/** Points at each kind of old fence once, where there is room. The legend has them all. */
export function labelOldFence(plan: Plan, { toCanvas }: View, annotator: Annotator): void {
  for (const status of listOldFenceStatuses(plan)) {
    const segments = listSegments(plan)
      .filter(({ constructionStatus }) => constructionStatus === status)
      .sort((a, b) => b.lengthFt - a.lengthFt)
      .slice(0, MAX_SPARSE_SEGMENT_COUNT);
    for (const group of groupValues(segments, describeSegmentType)) {
      const lines: TextLine[] = [
        [OLD_FENCE_NAMES[status], TEXT.body],
        [describeSegmentType(group[0]), TEXT.note],
      ];
      const label = createTextLabel(lines.filter(([text]) => text !== ''));
      const anchors = group.flatMap(({ start, end }) =>
        listAnchors([start, end].map(toCanvas), [0.3, 0.7, 0.5, 0.15, 0.85]),
      );
      annotator.placeLabel(listLeaderPlacements(label, addFlippedAnchors(anchors)));
    }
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
