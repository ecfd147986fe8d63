import { calculateTakeoff, sumQuantities } from '@/lib/materials/takeoff';
import { replacePlan } from '@/lib/model/job';
import { listYardProposals, type YardProposal } from '@/lib/plan/backYard';
import { listNewSegments } from '@/lib/plan/segments';
import { getLotLineOffset } from '@/lib/rules/limits';
import { formatLength } from '@/lib/text/format';
import { sumNumbers } from '@/lib/utils/numbers';
import { CITIES } from '@/test/fixtures/cities';
import { createCoveredJob } from '@/test/fixtures/jobs';
import { createLot, createRectangle, createSite, EMPTY_PLAN } from '@/test/fixtures/plans';

const SIDE_LINE_INDEX = 1;
/** A county's corners are never round, so each side here is a little over its displayed length. */
const SITE = createSite({ lot: createLot(undefined, createRectangle(-0.011, 0, 60.011, 120.02)) });

test.each(CITIES)(
  'the back yard in $name has the posts that its displayed lengths give',
  (city) => {
    const job = createCoveredJob({ city, plan: { ...EMPTY_PLAN, site: SITE } });
    const [proposal] = listYardProposals(
      { ...EMPTY_PLAN, site: SITE },
      {
        getOffset: () => getLotLineOffset(job, SIDE_LINE_INDEX),
        listHeightLimits: () => [],
      },
    ) as YardProposal[];
    const plan = { ...proposal.plan, gates: [] };
    const bayCounts = listNewSegments(plan).map(({ lengthFt }) =>
      Math.ceil(parseFloat(formatLength(lengthFt)) / 8),
    );
    expect(sumQuantities(calculateTakeoff(replacePlan(job, plan)), 'post')).toBe(
      sumNumbers(bayCounts) + plan.runs.length,
    );
  },
);
