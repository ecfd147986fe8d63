import { describeHighestPoint, describeSegmentType } from '@/lib/drawing/plotPlan/fenceText';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { getDistanceToSegment, getPointAtFraction } from '@/lib/geometry/segment';
import { hasFinishedSide } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import type { Lot } from '@/lib/model/site';
import { computeLayout, sumDisplayedLengths } from '@/lib/plan/layout';
import { listSegments } from '@/lib/plan/segments';
import { isPointInLot } from '@/lib/site/lotLines';
import { formatFeet, formatLength, formatList } from '@/lib/text/format';
import { groupValues } from '@/lib/utils/groupValues';
import { roundNumber } from '@/lib/utils/numbers';

import type { AdjoiningLot, Stretch } from './adjoiningLots';

export type FenceFact = { label: string; lines: string[] };

const MAX_GATE_OFFSET_FT = 0.01;

/** "64.0 ft of 6 ft white vinyl", for each height and style. */
function describeStretches(stretches: Stretch[]): string[] {
  return groupValues(stretches, ({ segment }) => describeSegmentType(segment)).map((group) => {
    const [highest] = group
      .map(({ segment }) => segment)
      .sort((a, b) => b.testedHeightFt - a.testedHeightFt);
    const lengthText = formatLength(sumDisplayedLengths(group));
    const text = `${lengthText} of ${describeSegmentType(highest) || 'fence'}`;
    return [text, highest.isNew && describeHighestPoint(highest)].filter(Boolean).join(', ');
  });
}

function describePosition(stretches: Stretch[], lot: Lot, { sharedEdges }: AdjoiningLot): string {
  const distancesFt = stretches
    .flatMap((stretch) => [0, 0.5, 1].map((fraction) => getPointAtFraction(stretch, fraction)))
    .map((point) => {
      const distanceFt = getClosestPathPoint(sharedEdges, point)?.distanceFt ?? 0;
      return roundNumber(isPointInLot(lot, point) ? distanceFt : -distanceFt, 1);
    });
  const [minFt, maxFt] = [Math.min(...distancesFt), Math.max(...distancesFt)];
  if (minFt < 0) return `Up to ${formatLength(-minFt)} over the lot line, on your side`;
  if (maxFt === 0) return 'On the lot line';
  const rangeText = minFt === maxFt ? '' : `${formatLength(minFt)} to `;
  return `${rangeText}${formatLength(maxFt)} from the lot line, not on your side`;
}

function describeGates(job: Job, stretches: Stretch[]): string[] {
  const gateTexts = computeLayout(getPlan(job)).segmentLayouts.flatMap(({ segment, openings }) =>
    openings
      .filter((opening) =>
        stretches.some(
          (stretch) =>
            stretch.segment === segment &&
            getDistanceToSegment(stretch, getPointAtFraction(opening, 0.5)) < MAX_GATE_OFFSET_FT,
        ),
      )
      .map(({ gate }) => `${formatFeet(gate.widthFt)} ${gate.kind}`),
  );
  return gateTexts.length > 0 ? [formatList(gateTexts)] : [];
}

function describeFinishedSide(job: Job, stretches: Stretch[]): string[] {
  if (!stretches.some(({ segment }) => hasFinishedSide(segment.style))) return [];
  return [job.fence.isFinishedSideOut ? 'Faces you' : 'Faces away from you'];
}

/** The work along `adjoiningLot`, or all of the work when the recipient's lot is unknown. */
export function listFenceFacts(job: Job, adjoiningLot: AdjoiningLot | null): FenceFact[] {
  const plan = getPlan(job);
  const { lot } = plan.site;
  const stretches =
    adjoiningLot?.stretches ?? listSegments(plan).map((segment) => ({ ...segment, segment }));
  const newStretches = stretches.filter(({ segment }) => segment.isNew);
  const removedStretches = stretches.filter(
    ({ segment }) => segment.constructionStatus === 'to_remove',
  );
  const hasNewFence = newStretches.length > 0;
  const facts = [
    {
      label: adjoiningLot ? 'New fence along your lot' : 'New fence, in all',
      lines: hasNewFence ? describeStretches(newStretches) : ['None'],
    },
    {
      label: 'Position',
      lines:
        lot && adjoiningLot && hasNewFence
          ? [describePosition(newStretches, lot, adjoiningLot)]
          : [],
    },
    { label: 'Gates', lines: describeGates(job, newStretches) },
    { label: 'Finished side', lines: describeFinishedSide(job, newStretches) },
    { label: 'To be removed', lines: describeStretches(removedStretches) },
  ];
  return facts.filter(({ lines }) => lines.length > 0);
}
