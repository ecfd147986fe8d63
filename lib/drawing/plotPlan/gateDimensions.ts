import { translatePoint } from '@/lib/geometry/point';
import { getLeftNormal, getPointAtOffset, getSegmentLength } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { type GateSummary, getGatePosition, listGateSummaries } from '@/lib/plan/gateSummaries';
import { formatLength } from '@/lib/text/format';

import { type Annotator, isInViewport, type Placement } from './annotator';
import { listDimensionPlacements } from './dimensions';
import {
  addFlippedAnchors,
  createTextLabel,
  listAnchors,
  listLeaderPlacements,
} from './placements';
import { TEXT } from './text';
import type { View } from './view';

/** From the fence to the dimension line, in points. */
const LINE_GAPS = [9, -9, 15, -15, 23, -23];
/** A shorter distance, in points, has no room for two ticks and is called out with a leader. */
const MIN_DIMENSION_LENGTH = 10;

function listGatePlacements(summary: GateSummary, { toCanvas }: View): Placement[] {
  const { nearEnd, farEnd, offsetFt } = getGatePosition(summary);
  const gatePost = getPointAtOffset({ start: nearEnd, end: farEnd }, offsetFt);
  const ends = [nearEnd, gatePost].map(toCanvas);
  if (offsetFt === 0 || !ends.every(isInViewport)) return [];
  const measured = { start: ends[0], end: ends[1] };
  const gaps = getSegmentLength(measured) < MIN_DIMENSION_LENGTH ? [] : LINE_GAPS;
  const dimensions = [false, true].flatMap((hasLeader) =>
    gaps.flatMap((gap) => {
      const extensionLines = ends.map((start) => ({
        start,
        end: translatePoint(start, getLeftNormal(measured), gap),
      }));
      const [start, end] = extensionLines.map((line) => line.end);
      return listDimensionPlacements({ start, end }, extensionLines, offsetFt, hasLeader);
    }),
  );
  const callout = createTextLabel([
    [formatLength(offsetFt), TEXT.body],
    [`post to ${summary.label}`, TEXT.note],
  ]);
  return [
    ...dimensions,
    ...listLeaderPlacements(callout, addFlippedAnchors(listAnchors(ends, [0.5]))),
  ];
}

/** Dimensions each gate from the nearer end of its segment, where there is room. The sidebar has all. */
export function labelGatePositions(plan: Plan, view: View, annotator: Annotator): void {
  for (const summary of listGateSummaries(plan)) {
    annotator.placeLabel(listGatePlacements(summary, view));
  }
}
