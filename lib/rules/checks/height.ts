import { getDotProduct } from '@/lib/geometry/point';
import { getMaterial, getOpenPercent } from '@/lib/model/catalog';
import { getPlan } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { MAX_OPPOSITE_COSINE } from '@/lib/site/yards/frontages';
import { listStreetYards } from '@/lib/site/yards/streetYards';
import { type Zone, ZONES } from '@/lib/site/yardZones';
import { formatFeet } from '@/lib/text/format';
import { roundNumber } from '@/lib/utils/numbers';

import { hasLotLine, type RuleContext, type ZonedFencePart } from '../context';
import { isUserLimit, type Limit, listLimits } from '../limits';
import type { RuleCheck, Verdict } from '../types';
import { getWorstVerdict } from '../verdicts';
import {
  describeUnknownZone,
  formatSegmentsSubject,
  formatTallestHeight,
  NOT_ON_FILE,
  YARD_NAMES,
  ZONE_TITLES,
} from '../wording';
import { createCheck, type Finding } from './createCheck';
import { describeMovedFrontLine, findFrontDepthExcess, findSideYardFence } from './heightExtent';

/** How one row tests a height. */
type HeightTest = {
  zone: Zone;
  limit: Limit;
  limitFt: number | null;
  conditionalLimitFt: number | null;
  /** True also when `limitFt` is substituted from a limit that the user entered for another zone. */
  isUserLimit: boolean;
  /** Why a fence within `limitFt` is still at best check. */
  caveat: string | null;
};

/** Applies when a rule requires an open fence without giving a percentage. */
const DEFAULT_MIN_OPEN_PERCENT = 50;

const SUBSTITUTE_LIMIT_NOTE =
  'No street-side limit is on file, so this is the side and rear limit. Many cities allow less along a street.';
const REAR_STREET_NOTE =
  'A street runs behind your house. Ask whether the city treats that side as a second front yard.';

function hasRearStreet({ site }: RuleContext): boolean {
  const yards = listStreetYards(site);
  const front = yards.find(({ role }) => role === 'front');
  if (!front) return false;
  return yards.some(
    ({ role, street }) =>
      role !== 'front' &&
      getDotProduct(street.frame.xAxis, front.street.frame.xAxis) < MAX_OPPOSITE_COSINE,
  );
}

function describeOpennessShortfall({ job }: RuleContext, { rule }: Limit): string | null {
  if (!rule?.requiresOpen) return null;
  const openPercent = getOpenPercent(getDefaultStyle(getPlan(job)), job.fence.takeoffInputs);
  if (openPercent >= (rule.minOpenPercent ?? DEFAULT_MIN_OPEN_PERCENT)) return null;
  const requirement = rule.minOpenPercent ? `at least ${rule.minOpenPercent}% open` : 'see-through';
  const actual = openPercent === 0 ? 'solid' : `about ${openPercent}% open`;
  const materialName = getMaterial(getDefaultStyle(getPlan(job)).materialId).name.toLowerCase();
  return `This limit is for a fence that is ${requirement}, and your ${materialName} fence is ${actual}.`;
}

function createHeightTest(context: RuleContext, zone: Zone, limit: Limit): HeightTest {
  const isStreetSide = zone === 'street_side';
  const substitute =
    isStreetSide && limit.value === null
      ? listLimits(context.job, 'height_side_rear', 'side_rear').find(({ value }) => value !== null)
      : undefined;
  const { value, rule } = substitute ?? limit;
  const caveat = substitute
    ? SUBSTITUTE_LIMIT_NOTE
    : (describeOpennessShortfall(context, limit) ??
      (isStreetSide && hasRearStreet(context) ? REAR_STREET_NOTE : null));
  const conditionalLimitFt = rule?.conditionalLimitValue ?? null;
  return {
    zone,
    limit,
    limitFt: value,
    conditionalLimitFt,
    isUserLimit: isUserLimit(substitute ?? limit),
    caveat,
  };
}

/** Compares at the precision that `formatFeet` displays. */
function isTallerThan(part: ZonedFencePart, limitFt: number): boolean {
  return roundNumber(part.heightFt, 2) > roundNumber(limitFt, 2);
}

function exceedsAllLimits(part: ZonedFencePart, test: HeightTest): boolean {
  return test.limitFt !== null && isTallerThan(part, test.conditionalLimitFt ?? test.limitFt);
}

/** A part in an unknown zone fails only if it would in each, and then only in the last one's row. */
function isCertainFailure(part: ZonedFencePart, test: HeightTest, tests: HeightTest[]): boolean {
  if (!exceedsAllLimits(part, test) || part.zones[part.zones.length - 1] !== test.zone)
    return false;
  return part.zones.every((zone) =>
    tests.some((other) => other.zone === zone && exceedsAllLimits(part, other)),
  );
}

function describeExcess(
  context: RuleContext,
  test: HeightTest,
  parts: ZonedFencePart[],
  verdict: Verdict,
): string {
  const location = parts.every(({ zones }) => zones.length === 1)
    ? `in the ${YARD_NAMES[test.zone]}`
    : 'in any yard';
  const condition =
    verdict === 'check' && test.conditionalLimitFt !== null
      ? `Up to ${formatFeet(test.conditionalLimitFt)} is allowed only if you meet the rule’s condition.`
      : null;
  const excess = `${formatSegmentsSubject(context, parts)} over the limit ${location}.`;
  return [excess, condition, test.caveat].filter(Boolean).join(' ');
}

/** The finding for a fence that meets the limit in its zone. The rule's extent may differ. */
function compareExtent(context: RuleContext, test: HeightTest, limitFt: number): Finding {
  const { zone, caveat, limit } = test;
  if (limit.rule?.rearYardOnly) return findSideYardFence(context) ?? { verdict: 'pass' };
  if (zone !== 'front') return { verdict: 'pass' };
  const parts = context.parts.filter((part) => caveat !== null || isTallerThan(part, limitFt));
  const depthFt = limit.rule?.frontDepthFt;
  const excess = depthFt ? findFrontDepthExcess(context, parts, { depthFt, limitFt }) : null;
  if (!excess) return { verdict: 'pass', reason: describeMovedFrontLine(context, parts) };
  return caveat ? { ...excess, reason: `${excess.reason} ${caveat}` } : excess;
}

function compareHeights(context: RuleContext, test: HeightTest, tests: HeightTest[]): Finding {
  const { zone, limitFt, caveat } = test;
  const parts = context.partsByZone[zone];
  if (limitFt === null) {
    const reason = `Ask the city how tall a fence can be in the ${YARD_NAMES[zone]}.`;
    return { verdict: 'check', reason: test.limit.rule ? '' : reason };
  }

  const tallParts = parts.filter((part) => isTallerThan(part, limitFt));
  const excessParts = tallParts.filter(
    (part) => part.zones.length === 1 || isCertainFailure(part, test, tests),
  );
  if (excessParts.length > 0) {
    const verdict = getWorstVerdict(
      excessParts.map((part) => (exceedsAllLimits(part, test) ? 'fail' : 'check')),
    );
    return {
      verdict,
      reason: describeExcess(context, test, excessParts, verdict),
      parts: excessParts,
      fix: { kind: 'lower', zone, heightFt: limitFt, parts: excessParts },
    };
  }

  // Without a lot or a front, a street behind the house cannot be ruled out.
  const mayHaveRearStreet = zone === 'street_side' && !hasLotLine(context.site, 'front');
  const affectedParts = caveat || mayHaveRearStreet ? parts : tallParts;
  const certainParts = affectedParts.filter(({ zones }) => zones.length === 1);
  if (caveat && certainParts.length > 0) {
    return { verdict: 'check', reason: caveat, parts: certainParts };
  }
  if (affectedParts.length === 0) return compareExtent(context, test, limitFt);
  const { missingSiteInput } = context;
  const reason = describeUnknownZone(context, zone);
  return { verdict: 'check', reason, parts: affectedParts, missingSiteInput };
}

function formatHeightLimit(limitFt: number | null): string {
  if (limitFt === null) return NOT_ON_FILE;
  return limitFt === 0 ? 'No fence' : `Up to ${formatFeet(limitFt)}`;
}

function isApplicable({ site, partsByZone }: RuleContext, { zone, limit }: HeightTest): boolean {
  if (zone !== 'street_side' || partsByZone.street_side.length > 0) return true;
  return limit.value !== null && hasLotLine(site, 'street_side');
}

export function checkHeights(context: RuleContext): RuleCheck[] {
  const tests = ZONES.flatMap((zone) =>
    listLimits(context.job, `height_${zone}`, zone).map((limit) =>
      createHeightTest(context, zone, limit),
    ),
  );
  return tests
    .filter((test) => isApplicable(context, test))
    .map((test) => ({
      ...createCheck(test.limit, `${ZONE_TITLES[test.zone]} height`, {
        limitText: formatHeightLimit(test.limitFt),
        planText: formatTallestHeight(context.partsByZone[test.zone]),
        ...compareHeights(context, test, tests),
      }),
      isUserLimit: test.isUserLimit,
    }));
}
