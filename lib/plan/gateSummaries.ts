import type { Gate, Plan, Post } from '@/lib/model/plan';
import { memoizeByReference } from '@/lib/utils/memoize';
import { roundNumber } from '@/lib/utils/numbers';

import { computeLayout } from './layout';
import type { PlanSegment } from './segments';
import { getYardSide } from './yardSide';

export type GateSummary = {
  gate: Gate;
  /** "G1", "G2", in order along the fence. */
  label: string;
  segment: PlanSegment;
  swingText: 'swings in' | 'swings out';
};

/** The valid gates to build. The `segment` of one that is added to existing fence has no label. */
export const listGateSummaries = memoizeByReference((plan: Plan): GateSummary[] =>
  computeLayout(plan)
    .segmentLayouts.flatMap(({ segment, newOpenings }) =>
      newOpenings.map(({ gate }) => ({ gate, segment })),
    )
    .map(({ gate, segment }, index) => ({
      gate,
      label: `G${index + 1}`,
      segment,
      swingText: gate.swingSide === getYardSide(plan, segment) ? 'swings in' : 'swings out',
    })),
);

/** `offsetFt` is the displayed distance to the gate from the nearer end of its segment. */
export function getGatePosition({ gate, segment }: GateSummary): {
  nearEnd: Post;
  farEnd: Post;
  offsetFt: number;
} {
  const endOffsetFt = segment.lengthFt - gate.offsetFt - gate.widthFt;
  const [nearEnd, farEnd] =
    gate.offsetFt <= endOffsetFt ? [segment.start, segment.end] : [segment.end, segment.start];
  return { nearEnd, farEnd, offsetFt: roundNumber(Math.min(gate.offsetFt, endOffsetFt), 1) };
}
