import { TOLERANCE_FT } from '@/lib/geometry/point';
import { getPointAtOffset, type Segment } from '@/lib/geometry/segment';
import { getMaterial } from '@/lib/model/catalog';
import type { Gate, Plan } from '@/lib/model/plan';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';
import { roundUpCount, sumNumbers } from '@/lib/utils/numbers';

import { findJunctions, type Interval, splitAtJunctions } from './junctions';
import { listSegments, type PlanSegment } from './segments';

/** A part of a segment between its posts and its gates. */
export type Span = Segment & {
  lengthFt: number;
  bayCount: number;
  /** The length of every bay but the last, which is shorter where a panel is cut. */
  bayLengthFt: number;
};
export type GateOpening = Segment & { gate: Gate };
export type SegmentLayout = { segment: PlanSegment; spans: Span[]; openings: GateOpening[] };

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

function getSegmentPart(segment: Segment, { startFt, endFt }: Interval): Segment {
  return { start: getPointAtOffset(segment, startFt), end: getPointAtOffset(segment, endFt) };
}

function splitSegment(
  segment: PlanSegment,
  junctionOffsetsFt: number[] | undefined,
  ...gates: Gate[]
): SegmentLayout {
  const { materialId, postSpacingFt } = segment.style;
  const { isPanel } = getMaterial(materialId);
  const spans: Span[] = [];
  const openings: GateOpening[] = [];
  const addSpans = (startFt: number, endFt: number): void => {
    for (const interval of splitAtJunctions({ startFt, endFt }, junctionOffsetsFt)) {
      const lengthFt = interval.endFt - interval.startFt;
      if (lengthFt <= TOLERANCE_FT) continue;
      const bayCount = Math.max(1, roundUpCount((lengthFt - TOLERANCE_FT) / postSpacingFt));
      const bayLengthFt = isPanel ? postSpacingFt : lengthFt / bayCount;
      const { start, end } = getSegmentPart(segment, interval);
      spans.push({ start, end, lengthFt, bayCount, bayLengthFt });
    }
  };

  let cursorFt = 0;
  for (const gate of gates.sort((a, b) => a.offsetFt - b.offsetFt)) {
    const interval = getGateInterval(gate);
    const hasRoom =
      interval.startFt >= cursorFt - TOLERANCE_FT &&
      interval.endFt <= segment.lengthFt + TOLERANCE_FT &&
      splitAtJunctions(interval, junctionOffsetsFt).length === 1;
    if (!hasRoom) continue;
    addSpans(cursorFt, interval.startFt);
    openings.push({ ...getSegmentPart(segment, interval), gate });
    cursorFt = interval.endFt;
  }
  addSpans(cursorFt, segment.lengthFt);
  return { segment, spans, openings };
}

/** An unchanged segment keeps its layout's identity across edits. */
const getSegmentLayout = memoizeLatestCall(splitSegment);

/** Splits each segment at its gates and junctions. Drawings and quantities start from this. */
export const computeLayout = memoizeByReference((plan: Plan): PlanLayout => {
  const junctions = findJunctions(plan);
  const gatedSegmentIds = new Set(plan.gates.map((gate) => gate.startPostId));
  const segmentLayouts = listSegments(plan).map((segment) => {
    const gates = gatedSegmentIds.has(segment.id)
      ? plan.gates.filter((gate) => isGateOnSegment(gate, segment))
      : [];
    return getSegmentLayout(segment, junctions.get(segment.id), ...gates);
  });
  const validGates = new Set(
    segmentLayouts.flatMap(({ openings }) => openings.map((opening) => opening.gate)),
  );
  return { segmentLayouts, invalidGates: plan.gates.filter((gate) => !validGates.has(gate)) };
});

/** Totals of the new fence. The length includes gates. */
export function computeTotals(plan: Plan): PlanTotals {
  const layouts = computeLayout(plan).segmentLayouts.filter(({ segment }) => segment.isNew);
  return {
    lengthFt: sumNumbers(layouts.map(({ segment }) => segment.lengthFt)),
    segmentCount: layouts.length,
    gateCount: sumNumbers(layouts.map(({ openings }) => openings.length)),
  };
}
