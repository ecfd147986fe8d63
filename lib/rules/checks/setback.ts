import { listNearbyEdges } from '@/lib/geometry/edgeTree';
import { splitByProximity } from '@/lib/geometry/proximity';
import type { Rule } from '@/lib/model/city';
import type { Lot } from '@/lib/model/site';
import { BOUNDARY_TOLERANCE_FT } from '@/lib/site/yards/yardClipping';
import { ZONES } from '@/lib/site/yardZones';
import { formatFeet, formatLength } from '@/lib/text/format';
import { roundNumber } from '@/lib/utils/numbers';

import { hasLotLine, type RuleContext } from '../context';
import { type Limit, listLimits, LOT_LINE_MARGIN_FT } from '../limits';
import {
  type BoundaryZone,
  listBoundaries,
  measureBoundaryDistance,
  measureClearance,
  type OutsidePart,
} from '../lotBoundary';
import type { FencePart, RuleCheck } from '../types';
import {
  formatSegmentsSubject,
  NOT_KNOWN,
  NOT_ON_FILE,
  SITE_INPUT_REASONS,
  ZONE_TITLES,
} from '../wording';
import { createCheck, type Finding } from './createCheck';

type LotContext = RuleContext & { lot: Lot };

const LOT_LINE_NAMES: Record<Rule['zone'], string> = {
  any: 'the lot line',
  front: 'the front lot line',
  street_side: 'the street-side lot line',
  side_rear: 'a side or rear lot line',
};

const ALL_BOUNDARY_ZONES: BoundaryZone[] = [...ZONES, 'unknown'];

/** The fence's distance to the lot lines in `zones`, as displayed. Infinity if there are none. */
function measureDistance({ lot, segments }: LotContext, zones: BoundaryZone[]): number {
  let distanceFt = Infinity;
  listBoundaries(lot).forEach(({ zone }, index) => {
    if (!zones.includes(zone)) return;
    for (const segment of segments) {
      distanceFt = measureBoundaryDistance(lot, index, segment, distanceFt);
    }
  });
  return roundNumber(distanceFt, 1);
}

/** The parts whose displayed distance to the lot lines in `zones` is under `limitFt`. */
function listCloseParts(context: LotContext, zones: BoundaryZone[], limitFt: number): FencePart[] {
  const { lot, segments } = context;
  const reachFt = limitFt + BOUNDARY_TOLERANCE_FT;
  return listBoundaries(lot).flatMap(({ zone, tree }, index) =>
    (zones.includes(zone) ? segments : []).flatMap((segment) => {
      if (roundNumber(measureBoundaryDistance(lot, index, segment, reachFt), 1) >= limitFt)
        return [];
      const { near } = splitByProximity(segment, listNearbyEdges(tree, segment, reachFt), reachFt);
      return near.map((part) => ({ ...part, segmentId: segment.id }));
    }),
  );
}

/** A part beyond a lot line of unknown role belongs to the side and rear row. */
function listOutsideParts(context: RuleContext, zone: Rule['zone']): (OutsidePart & FencePart)[] {
  const { lot } = context.site;
  if (!lot) return [];
  const parts: (OutsidePart & FencePart)[] = [];
  for (const segment of context.segments) {
    for (const part of measureClearance(segment, lot).outsideParts) {
      const rowZone = part.zone === 'unknown' ? 'side_rear' : part.zone;
      if (zone === 'any' || zone === rowZone) parts.push({ ...part, segmentId: segment.id });
    }
  }
  return parts;
}

function findEncroachment(context: LotContext, { zone }: Limit): Finding | null {
  const parts = listOutsideParts(context, zone);
  if (parts.length === 0) return null;
  return {
    verdict: 'fail',
    planText: `${formatLength(Math.max(...parts.map((part) => part.depthFt)))} outside`,
    reason: `${formatSegmentsSubject(context, parts)} over the lot line. A fence has to stay on your own land.`,
    parts,
    fix: { kind: 'move', zone },
  };
}

/** A lot line of unknown role may be one that this limit applies to. */
function findUnknownLotLine(
  context: LotContext,
  zone: Rule['zone'],
  clearFt: number,
): Finding | null {
  const isFrontUnmarked = zone === 'front' && !hasLotLine(context.site, 'front');
  const parts = listCloseParts(
    context,
    isFrontUnmarked ? ALL_BOUNDARY_ZONES : ['unknown'],
    clearFt,
  );
  if (parts.length === 0) return null;
  const isRoleMissing = context.missingSiteInput === 'lotLineRoles';
  const cause = isRoleMissing ? SITE_INPUT_REASONS.lotLineRoles : 'Ask the city.';
  return {
    verdict: 'check',
    planText: NOT_KNOWN,
    reason: `${formatSegmentsSubject(context, parts)} near a lot line that this rule may apply to. ${cause}`,
    parts,
    missingSiteInput: isRoleMissing ? 'lotLineRoles' : null,
  };
}

function compareDistance(context: LotContext, { zone, rule, value }: Limit): Finding {
  const zones = zone === 'any' ? ALL_BOUNDARY_ZONES : [zone];
  const distanceFt = measureDistance(context, zones);
  const isMeasured = Number.isFinite(distanceFt);
  if (value === null) {
    const reason = rule ? '' : `Ask the city how far from ${LOT_LINE_NAMES[zone]} to build.`;
    return {
      verdict: 'check',
      planText: isMeasured ? formatLength(distanceFt) : NOT_KNOWN,
      reason,
    };
  }

  const planText = isMeasured ? formatLength(distanceFt) : 'Clear';
  const clearFt = roundNumber(value + LOT_LINE_MARGIN_FT, 2);
  if (distanceFt >= clearFt) {
    return findUnknownLotLine(context, zone, clearFt) ?? { verdict: 'pass', planText };
  }

  const parts = listCloseParts(context, zones, distanceFt < value ? value : clearFt);
  const subject = formatSegmentsSubject(context, parts);
  const finding = { planText, parts, fix: { kind: 'move', zone } as const };
  if (distanceFt >= value) {
    const reference = value === 0 ? LOT_LINE_NAMES[zone] : 'the limit';
    const reason = `${subject} within ${formatFeet(LOT_LINE_MARGIN_FT)} of ${reference}. Mapped lot lines can be off, so measure from your property pins.`;
    return { ...finding, verdict: 'check', reason };
  }
  const reason = `${subject} closer than ${formatFeet(value)} to ${LOT_LINE_NAMES[zone]}.`;
  if (distanceFt < (rule?.conditionalLimitValue ?? value))
    return { ...finding, verdict: 'fail', reason };
  const condition = 'That is allowed only if you meet the rule’s condition.';
  return { ...finding, verdict: 'check', reason: `${reason} ${condition}` };
}

function evaluateSetback(context: RuleContext, limit: Limit): Finding {
  const { lot } = context.site;
  if (!lot) {
    const reason = SITE_INPUT_REASONS.lot;
    return { verdict: 'check', planText: NOT_KNOWN, reason, missingSiteInput: 'lot' };
  }
  const lotContext = { ...context, lot };
  return findEncroachment(lotContext, limit) ?? compareDistance(lotContext, limit);
}

function formatSetbackLimit(limitFt: number | null): string {
  if (limitFt === null) return NOT_ON_FILE;
  return limitFt === 0 ? 'Up to the line' : `At least ${formatFeet(limitFt)}`;
}

function isApplicable(context: RuleContext, { zone, rule }: Limit): boolean {
  const { site, partsByZone } = context;
  if (zone === 'any' || zone === 'side_rear') return true;
  if (rule && (zone === 'front' || hasLotLine(site, zone) || hasLotLine(site, 'unknown')))
    return true;
  if (!rule && !site.lot) return false;
  return partsByZone[zone].length > 0 || listOutsideParts(context, zone).length > 0;
}

/** Where the rules on file cover only some zones, each other zone that is fenced gets a row. */
function listSetbackLimits(context: RuleContext): Limit[] {
  const generalLimits = listLimits(context.job, 'setback', 'any');
  const zoneLimits = ZONES.flatMap((zone) => listLimits(context.job, 'setback', zone));
  const zoneLimitsOnFile = zoneLimits.filter(({ rule }) => rule);
  const hasGeneralRow = generalLimits[0].rule !== null || zoneLimitsOnFile.length === 0;
  const limits = hasGeneralRow ? [...generalLimits, ...zoneLimitsOnFile] : zoneLimits;
  return limits.filter((limit) => isApplicable(context, limit));
}

export function checkSetbacks(context: RuleContext): RuleCheck[] {
  return listSetbackLimits(context).map((limit) =>
    createCheck(limit, limit.zone === 'any' ? 'Setback' : `${ZONE_TITLES[limit.zone]} setback`, {
      ...evaluateSetback(context, limit),
      limitText: formatSetbackLimit(limit.value),
    }),
  );
}
