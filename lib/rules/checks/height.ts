import { listStreetYards } from '@/lib/site/yards/streetYards';
import { splitAtYardLine } from '@/lib/site/yards/yardClipping';
import { buildYardLine } from '@/lib/site/yards/yardLine';
import { type Zone, ZONES } from '@/lib/site/yardZones';
import { formatFeet } from '@/lib/text/format';

import { findRearStreetYard } from '../clauses/regions';
import { resolveAnswers } from '../clauses/resolveAnswers';
import { type Answers, hasLotLine, type RuleContext, type TestedPart } from '../context';
import { type Limit, listLimits, memoizeByProperty } from '../ruleLimits';
import type { RuleCheck } from '../types';
import { formatSegmentsSubject, YARD_NAMES, ZONE_TITLES } from '../wording';
import { createCheck, type Finding } from './createCheck';
import {
  describeResolution,
  holdAtCheck,
  judgePart,
  getPartJudge,
  type PartJudge,
} from './judgeParts';

/** `isSubstitute`: no street-side limit is known, so the side and rear one stands in for it. */
export type HeightLimit = Limit & { zone: Zone; isSubstitute: boolean };

const SUBSTITUTE_LIMIT_NOTE =
  'No street-side limit is on file, so this is the side and rear limit. Many cities allow less along a street.';
const REAR_STREET_NOTE =
  'A street runs behind your house. Ask whether the city treats that side as a second front yard.';

/** The height limits of every zone, in the order of `ZONES`. */
export const listHeightLimits = memoizeByProperty((job): HeightLimit[] => {
  const sideLimit = listLimits(job, 'height_side_rear', 'side_rear').find(
    ({ value }) => value !== null,
  );
  return ZONES.flatMap((zone) =>
    listLimits(job, `height_${zone}`, zone).map((limit) => {
      if (zone !== 'street_side' || limit.value !== null || !sideLimit) {
        return { ...limit, zone, isSubstitute: false };
      }
      const { value, isEntered } = sideLimit;
      const clauses = [...limit.clauses, ...sideLimit.clauses];
      return { ...limit, zone, value, isEntered, clauses, isSubstitute: true };
    }),
  );
});

/** Why a fence that meets `limit` is still at best check. */
function findCaveat(context: RuleContext, limit: HeightLimit, part: TestedPart): string | null {
  if (limit.isSubstitute) return SUBSTITUTE_LIMIT_NOTE;
  if (limit.zone !== 'street_side') return null;
  const coversRearStreet = limit.clauses.some(({ when }) => when.yards?.includes('rear_street'));
  return coversRearStreet || findRearStreetYard(part, context.site) === false
    ? null
    : REAR_STREET_NOTE;
}

/** A part in an unknown zone fails only if it would in each, and then only in the last one's row. */
function isCertainFailure(
  context: RuleContext,
  zone: Zone,
  part: TestedPart,
  answers: Answers,
): boolean {
  const otherZones = part.zones.slice(0, -1);
  if (otherZones.includes(zone)) return false;
  return otherZones.every((otherZone) =>
    listHeightLimits(context.job).some(
      (limit) =>
        limit.zone === otherZone &&
        judgePart(context, limit, part, answers).every(({ verdict }) => verdict === 'fail'),
    ),
  );
}

function createHeightJudge(context: RuleContext, limit: HeightLimit, answers: Answers): PartJudge {
  const judge = getPartJudge(context, limit, answers);
  return (part) => {
    const caveat = findCaveat(context, limit, part);
    const unknownZone = part.zones.length > 1 ? limit.zone : undefined;
    if (!caveat && !unknownZone) return judge(part);
    return judge(part).map((original) => {
      const judgment = caveat
        ? holdAtCheck({ ...original, caveat }, 'pass', { unknownZone })
        : original;
      const isCertain =
        !unknownZone ||
        !judgment.verdicts.includes('fail') ||
        isCertainFailure(context, limit.zone, judgment.part, answers);
      return isCertain ? judgment : holdAtCheck(judgment, 'fail', { unknownZone });
    });
  };
}

/** Empty unless some fence escapes `limit` only because the front yard line was moved. */
function describeMovedFrontLine(context: RuleContext, limit: HeightLimit): string {
  const { site, answers } = context;
  const street = listStreetYards(site).find(({ role }) => role === 'front')?.street;
  const { lot, frontYardDepthFt } = site;
  if (!lot || frontYardDepthFt === null || !street?.houseDepthFt) return '';
  if (frontYardDepthFt >= street.houseDepthFt) return '';
  const houseLine = buildYardLine(street, street.houseDepthFt, lot.ring);
  const parts = context.parts.filter(
    (part) =>
      splitAtYardLine(houseLine, part).some(({ isInYard }) => isInYard) &&
      judgePart(context, limit, part, answers).some(({ verdict }) => verdict !== 'pass'),
  );
  if (parts.length === 0) return '';
  return `${formatSegmentsSubject(context, parts)} ahead of the house, but behind the front yard line that you set at ${formatFeet(frontYardDepthFt)}. Confirm that line with the city.`;
}

function evaluateHeight(context: RuleContext, limit: HeightLimit): Finding {
  const parts = context.partsByZone[limit.zone];
  const resolution = resolveAnswers(context, parts, (answers) =>
    createHeightJudge(context, limit, answers),
  );
  const finding = {
    ...describeResolution(context, limit, resolution),
    ...(parts.length === 0 && { planText: 'No fence here' }),
  };
  if (limit.value === null && finding.verdict !== 'fail') {
    const question = `Ask the city how tall a fence can be in the ${YARD_NAMES[limit.zone]}.`;
    return { ...finding, verdict: 'check', reason: limit.rule ? finding.reason : question };
  }
  if (finding.verdict !== 'pass' || limit.zone !== 'front') return finding;
  return { ...finding, reason: describeMovedFrontLine(context, limit) };
}

function isApplicable({ site, partsByZone }: RuleContext, limit: HeightLimit): boolean {
  if (limit.zone !== 'street_side' || partsByZone.street_side.length > 0) return true;
  return limit.value !== null && !limit.isSubstitute && hasLotLine(site, 'street_side');
}

export function checkHeights(
  context: RuleContext,
  isIncluded: (limit: HeightLimit) => boolean = () => true,
): RuleCheck[] {
  return listHeightLimits(context.job)
    .filter((limit) => isIncluded(limit) && isApplicable(context, limit))
    .map((limit) =>
      createCheck(limit, `${ZONE_TITLES[limit.zone]} height`, evaluateHeight(context, limit)),
    );
}
