import type { Gate, Plan } from '@/lib/model/plan';
import { memoizeByReference } from '@/lib/utils/memoize';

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

/** The valid gates of the new fence. */
export const listGateSummaries = memoizeByReference((plan: Plan): GateSummary[] =>
  computeLayout(plan)
    .segmentLayouts.filter(({ segment, openings }) => segment.isNew && openings.length > 0)
    .flatMap(({ segment, openings }) => openings.map(({ gate }) => ({ gate, segment })))
    .map(({ gate, segment }, index) => ({
      gate,
      label: `G${index + 1}`,
      segment,
      swingText: gate.swingSide === getYardSide(plan, segment) ? 'swings in' : 'swings out',
    })),
);
