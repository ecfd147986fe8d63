import type { Site } from '@/lib/model/site';
import { listRearWallLines } from '@/lib/site/yards/rearWall';
import { listStreetYards } from '@/lib/site/yards/streetYards';
import { splitAtYardLine } from '@/lib/site/yards/yardClipping';
import { buildYardLine, type YardLine } from '@/lib/site/yards/yardLine';
import { formatFeet } from '@/lib/text/format';
import { memoizeLatestCall } from '@/lib/utils/memoize';

import type { RuleContext, ZonedFencePart } from '../context';
import { formatSegmentsSubject, formatTallestHeight, SITE_INPUT_REASONS } from '../wording';
import type { Finding } from './createCheck';

const listFrontLinesAtDepth = memoizeLatestCall((site: Site, depthFt: number): YardLine[] =>
  listStreetYards(site).flatMap(({ role, street }) =>
    site.lot && role === 'front' ? [buildYardLine(street, depthFt, site.lot.ring)] : [],
  ),
);

/** With several `lines`, the result is for the first one that has any part ahead of it. */
function listPartsAhead(
  lines: readonly YardLine[],
  parts: readonly ZonedFencePart[],
): ZonedFencePart[] {
  const partsByLine = lines.map((line) =>
    parts.flatMap((part) =>
      splitAtYardLine(line, part).flatMap(({ start, end, isInYard }) =>
        isInYard ? [{ ...part, start, end }] : [],
      ),
    ),
  );
  return partsByLine.find(({ length }) => length > 0) ?? [];
}

/** Empty unless some of `parts` is outside the front yard only because its line was moved. */
export function describeMovedFrontLine(
  context: RuleContext,
  parts: readonly ZonedFencePart[],
): string {
  const { site } = context;
  const houseDepthFt = listStreetYards(site).find(({ role }) => role === 'front')?.street
    .houseDepthFt;
  if (site.frontYardDepthFt === null || !houseDepthFt || site.frontYardDepthFt >= houseDepthFt)
    return '';
  const nearParts = listPartsAhead(listFrontLinesAtDepth(site, houseDepthFt), parts);
  if (nearParts.length === 0) return '';
  return `${formatSegmentsSubject(context, nearParts)} ahead of the house, but behind the front yard line that you set at ${formatFeet(site.frontYardDepthFt)}. Confirm that line with the city.`;
}

/** `parts` are those that break the front limit. Null when none is within `depthFt` of the front. */
export function findFrontDepthExcess(
  context: RuleContext,
  parts: readonly ZonedFencePart[],
  { depthFt, limitFt }: { depthFt: number; limitFt: number },
): Finding | null {
  const nearParts = listPartsAhead(listFrontLinesAtDepth(context.site, depthFt), parts);
  if (nearParts.length === 0) return null;
  return {
    verdict: 'check',
    planText: formatTallestHeight(nearParts),
    reason: `${formatSegmentsSubject(context, nearParts)} within ${formatFeet(depthFt)} of the front lot line, where this limit can apply even beside the house.`,
    parts: nearParts,
    fix: { kind: 'lower', zone: 'front', heightFt: limitFt, parts: nearParts },
  };
}

/** Null when all side and rear fence is on or behind the line of the house's rear wall. */
export function findSideYardFence(context: RuleContext): Finding | null {
  const lines = listRearWallLines(context.site);
  const zoneParts = context.partsByZone.side_rear;
  const parts = lines.length > 0 ? listPartsAhead(lines, zoneParts) : zoneParts;
  if (parts.length === 0) return null;
  const scopeText = 'The city gives this limit for the back yard only';
  if (lines.length > 0) {
    const reason = `${formatSegmentsSubject(context, parts)} not fully behind the house. ${scopeText}, so ask about the side yard.`;
    return { verdict: 'check', reason, parts };
  }
  const missingSiteInput = context.missingSiteInput ?? 'house';
  const reason = `${scopeText}. ${SITE_INPUT_REASONS[missingSiteInput]}`;
  return { verdict: 'check', reason, parts, missingSiteInput };
}
