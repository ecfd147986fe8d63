import { getClosestPathPoint } from '@/lib/geometry/path';
import { getDistance, TOLERANCE_FT } from '@/lib/geometry/point';
import { getPointAtOffset, type Segment } from '@/lib/geometry/segment';
import { memoizeByReference } from '@/lib/utils/memoize';
import { memoizeLatestCall } from '@/lib/utils/memoizeLatestCall';
import { roundUpCount, sumNumbers } from '@/lib/utils/numbers';

import type { Gate, Plan } from './schema';
import { listSegments, type PlanSegment } from './segments';

/** A part of a segment between its posts and its gates. */
export type Span = Segment & { lengthFt: number; bayCount: number };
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

function splitSegment(
  segment: PlanSegment,
  postSpacingFt: number,
  junctionOffsets: number[] | undefined,
  ...gates: Gate[]
): SegmentLayout {
  const spans: Span[] = [];
  const openings: GateOpening[] = [];
  const getInterval = (startFt: number, endFt: number): Segment => ({
    start: getPointAtOffset(segment, startFt),
    end: getPointAtOffset(segment, endFt),
  });
  const addSpan = (startFt: number, endFt: number): void => {
    const lengthFt = endFt - startFt;
    if (lengthFt <= TOLERANCE_FT) return;
    const junctionFt = junctionOffsets?.find(
      (offsetFt) => offsetFt > startFt + TOLERANCE_FT && offsetFt < endFt - TOLERANCE_FT,
    );
    if (junctionFt !== undefined) {
      addSpan(startFt, junctionFt);
      addSpan(junctionFt, endFt);
      return;
    }
    const bayCount = Math.max(1, roundUpCount((lengthFt - TOLERANCE_FT) / postSpacingFt));
    spans.push({ ...getInterval(startFt, endFt), lengthFt, bayCount });
  };

  let cursorFt = 0;
  for (const gate of gates.sort((a, b) => a.offsetFt - b.offsetFt)) {
    const gateEndFt = gate.offsetFt + gate.widthFt;
    const hasRoom =
      gate.offsetFt >= cursorFt - TOLERANCE_FT && gateEndFt <= segment.lengthFt + TOLERANCE_FT;
    if (!hasRoom) continue;
    addSpan(cursorFt, gate.offsetFt);
    openings.push({ ...getInterval(gate.offsetFt, gateEndFt), gate });
    cursorFt = gateEndFt;
  }
  addSpan(cursorFt, segment.lengthFt);
  return { segment, spans, openings };
}

/** An unchanged segment keeps its layout's identity across edits. */
const getSegmentLayout = memoizeLatestCall(splitSegment);

/** The offsets at which new runs end on a segment, by segment id. */
function findJunctions(plan: Plan): Map<string, number[]> {
  const offsetsBySegmentId = new Map<string, number[]>();
  for (const { posts, isClosed, isExisting } of plan.runs) {
    if (isClosed || isExisting || posts.length < 2) continue;
    for (const post of [posts[0], posts[posts.length - 1]]) {
      const segments = listSegments(plan).filter(
        ({ start, end }) => start !== post && end !== post,
      );
      const segment = getClosestPathPoint(segments, post, TOLERANCE_FT)?.edge;
      if (!segment) continue;
      const offsets = offsetsBySegmentId.get(segment.id) ?? [];
      offsetsBySegmentId.set(segment.id, [...offsets, getDistance(segment.start, post)]);
    }
  }
  return offsetsBySegmentId;
}

/** Splits each segment at its gates and junctions. Drawings and quantities start from this. */
export const computeLayout = memoizeByReference((plan: Plan): PlanLayout => {
  const junctions = findJunctions(plan);
  const gatedSegmentIds = new Set(plan.gates.map((gate) => gate.startPostId));
  const segmentLayouts = listSegments(plan).map((segment) => {
    const gates = gatedSegmentIds.has(segment.id)
      ? plan.gates.filter((gate) => isGateOnSegment(gate, segment))
      : [];
    return getSegmentLayout(segment, plan.postSpacingFt, junctions.get(segment.id), ...gates);
  });
  const validGates = new Set(
    segmentLayouts.flatMap(({ openings }) => openings.map((opening) => opening.gate)),
  );
  return { segmentLayouts, invalidGates: plan.gates.filter((gate) => !validGates.has(gate)) };
});

/** Totals of the new fence. The length includes gates. */
export function computeTotals(plan: Plan): PlanTotals {
  const layouts = computeLayout(plan).segmentLayouts.filter(({ segment }) => !segment.isExisting);
  return {
    lengthFt: sumNumbers(layouts.map(({ segment }) => segment.lengthFt)),
    segmentCount: layouts.length,
    gateCount: sumNumbers(layouts.map(({ openings }) => openings.length)),
  };
}
