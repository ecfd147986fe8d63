import { type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import { getMaterial } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Gate, Plan } from '@/lib/model/plan';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';
import { roundNumber, roundUpCount, sumNumbers } from '@/lib/utils/numbers';

import { findJunctions, splitAtJunctions } from './junctions';
import { MIN_SEGMENT_LENGTH_FT } from './limits';
import { getSegmentPart, type Interval } from './overlaps';
import { listNewSegments, listSegments, type PlanSegment } from './segments';

export type SpanSize = {
  /** Horizontal, rounded as it is displayed. */
  lengthFt: number;
  /** What the rails or panels cover: longer than `lengthFt` where they follow a slope. */
  groundLengthFt: number;
  bayCount: number;
  /** From the span's start. They add up to `groundLengthFt`, and none exceeds the post spacing. */
  bayLengthsFt: number[];
};
/** A part of a segment between its posts and its gates. */
export type Span = Segment & SpanSize;
export type GateOpening = Segment & { gate: Gate };

/** A segment split at its gates. A class, because an object literal with a getter is slow to create. */
export class SegmentLayout {
  readonly segment: PlanSegment;
  readonly junctionOffsetsFt: number[] | undefined;
  /** The fence between the gates, not yet split at `junctionOffsetsFt`. */
  readonly fencedIntervals: Interval[] = [];
  readonly openings: GateOpening[] = [];
  /** The gates to build: all in new fence, and those added to existing fence. */
  readonly newOpenings: GateOpening[] = [];

  constructor(segment: PlanSegment, junctionOffsetsFt: number[] | undefined) {
    this.segment = segment;
    this.junctionOffsetsFt = junctionOffsetsFt;
  }

  /** Computed on first use, since a tangled plan has tens of thousands. */
  get spans(): Span[] {
    return listSpans(this);
  }
}

type PlanLayout = {
  /** Existing fence included. */
  segmentLayouts: SegmentLayout[];
  /** Gates that lost a post or their room. They are kept, and count in no quantity. */
  invalidGates: Gate[];
};

type PlanTotals = { lengthFt: number; segmentCount: number; gateCount: number };

export function isGateOnSegment(gate: Gate, segment: PlanSegment): boolean {
  return gate.startPostId === segment.start.id && gate.endPostId === segment.end.id;
}

export function getGateInterval({ offsetFt, widthFt }: Gate): Interval {
  return { startFt: offsetFt, endFt: offsetFt + widthFt };
}

function roundLength(lengthFt: number): number {
  return roundNumber(lengthFt, 1);
}

/** A shorter piece of panel cannot be fastened between two posts. */
const MIN_BAY_LENGTH_FT = 1;

/** Panels are whole up to the last. The bays of any other fence are equal. */
function divideIntoBays(lengthFt: number, { materialId, postSpacingFt }: FenceStyle): number[] {
  const bayCount = Math.max(1, roundUpCount(lengthFt / postSpacingFt));
  const bayLengthsFt = new Array<number>(bayCount);
  if (bayCount === 1 || !getMaterial(materialId).isPanel)
    return bayLengthsFt.fill(lengthFt / bayCount);
  const lastBayFt = roundNumber(lengthFt - (bayCount - 1) * postSpacingFt, 6);
  bayLengthsFt.fill(postSpacingFt);
  return lastBayFt < MIN_BAY_LENGTH_FT
    ? bayLengthsFt.fill((postSpacingFt + lastBayFt) / 2, -2)
    : bayLengthsFt.fill(lastBayFt, -1);
}

/** The displayed length, unless rounding up would add a bay to a typed one: 3 × 72¾ in is 3 bays. */
function roundSpanLength({ isLengthFixed, style }: PlanSegment, exactFt: number): number {
  const roundedFt = roundLength(exactFt);
  if (!isLengthFixed) return roundedFt;
  const countBays = (lengthFt: number): number => roundUpCount(lengthFt / style.postSpacingFt);
  return countBays(exactFt) < countBays(roundedFt) ? exactFt : roundedFt;
}

/** The bays of a span of `segment` whose unrounded horizontal length is `exactFt`. */
export function measureSpan(segment: PlanSegment, exactFt: number): SpanSize {
  const slope =
    segment.slopeMethod === 'stepped' ? 0 : segment.elevationChangeFt / segment.lengthFt;
  const lengthFt = roundSpanLength(segment, exactFt);
  const groundLengthFt =
    slope === 0 ? lengthFt : roundSpanLength(segment, exactFt * Math.hypot(1, slope));
  const bayLengthsFt = divideIntoBays(groundLengthFt, segment.style);
  return { lengthFt, groundLengthFt, bayCount: bayLengthsFt.length, bayLengthsFt };
}

/** Spans of `segment` with equal keys have the same size, in any style. */
export function getSpanSizeKey(segment: PlanSegment, exactFt: number): number {
  return segment.isLengthFixed || segment.elevationChangeFt !== 0 ? exactFt : roundLength(exactFt);
}

/** The posts between a span's bays. */
export function listLinePosts(span: Span): Point[] {
  let offsetFt = 0;
  return span.bayLengthsFt.slice(0, -1).map((bayLengthFt) => {
    offsetFt += bayLengthFt;
    return getPointAtFraction(span, offsetFt / span.groundLengthFt);
  });
}

function isNewGate(gate: Gate, { isNew, constructionStatus }: PlanSegment): boolean {
  return isNew || (!gate.isExisting && constructionStatus !== 'to_remove');
}

export function listSpanIntervals({
  fencedIntervals,
  junctionOffsetsFt,
}: SegmentLayout): Interval[] {
  const intervals = junctionOffsetsFt
    ? fencedIntervals.flatMap((interval) => splitAtJunctions(interval, junctionOffsetsFt))
    : fencedIntervals;
  return intervals.filter(({ startFt, endFt }) => endFt - startFt >= MIN_SEGMENT_LENGTH_FT);
}

const listSpans = memoizeByReference((layout: SegmentLayout): Span[] =>
  listSpanIntervals(layout).map((interval) => {
    // Spreading two objects into one is slow without a JIT.
    const { start, end } = getSegmentPart(layout.segment, interval);
    const { lengthFt, groundLengthFt, bayCount, bayLengthsFt } = measureSpan(
      layout.segment,
      interval.endFt - interval.startFt,
    );
    return { start, end, lengthFt, groundLengthFt, bayCount, bayLengthsFt };
  }),
);

function splitSegment(
  segment: PlanSegment,
  junctionOffsetsFt: number[] | undefined,
  ...gates: Gate[]
): SegmentLayout {
  const layout = new SegmentLayout(segment, junctionOffsetsFt);
  const { fencedIntervals, openings, newOpenings } = layout;
  let cursorFt = 0;
  for (const gate of gates.sort((a, b) => a.offsetFt - b.offsetFt)) {
    const interval = getGateInterval(gate);
    const hasRoom =
      interval.startFt >= cursorFt - TOLERANCE_FT &&
      interval.endFt <= segment.lengthFt + TOLERANCE_FT &&
      splitAtJunctions(interval, junctionOffsetsFt).length === 1;
    if (!hasRoom) continue;
    fencedIntervals.push({ startFt: cursorFt, endFt: interval.startFt });
    const { start, end } = getSegmentPart(segment, interval);
    const opening = { start, end, gate };
    openings.push(opening);
    if (isNewGate(gate, segment)) newOpenings.push(opening);
    cursorFt = interval.endFt;
  }
  fencedIntervals.push({ startFt: cursorFt, endFt: segment.lengthFt });
  return layout;
}

/** An unchanged segment keeps its layout's identity across edits. */
const getSegmentLayout = memoizeLatestCall(splitSegment);

/** Splits each segment at its gates and junctions. Drawings and quantities start from this. */
export const computeLayout = memoizeByReference((plan: Plan): PlanLayout => {
  const junctions = findJunctions(plan);
  const gatedSegmentIds = new Set(plan.gates.map((gate) => gate.startPostId));
  const validGates = new Set<Gate>();
  const segmentLayouts = listSegments(plan).map((segment) => {
    const junctionOffsetsFt = junctions.get(segment.id);
    if (!gatedSegmentIds.has(segment.id)) return getSegmentLayout(segment, junctionOffsetsFt);
    const gates = plan.gates.filter((gate) => isGateOnSegment(gate, segment));
    const layout = getSegmentLayout(segment, junctionOffsetsFt, ...gates);
    layout.openings.forEach(({ gate }) => validGates.add(gate));
    return layout;
  });
  return { segmentLayouts, invalidGates: plan.gates.filter((gate) => !validGates.has(gate)) };
});

/** The sum of the lengths as they are displayed, so that a list of them adds up to its total. */
export function sumDisplayedLengths(segments: readonly { lengthFt: number }[]): number {
  return roundLength(sumNumbers(segments.map(({ lengthFt }) => roundLength(lengthFt))));
}

/** Totals of what is to be built. The length includes the gates in new fence. */
export const computeTotals = memoizeByReference((plan: Plan): PlanTotals => {
  const segments = listNewSegments(plan);
  const { segmentLayouts } = computeLayout(plan);
  return {
    lengthFt: sumDisplayedLengths(segments),
    segmentCount: segments.length,
    gateCount: sumNumbers(segmentLayouts.map(({ newOpenings }) => newOpenings.length)),
  };
});
