import { splitByProximity } from '@/lib/geometry/proximity';
import { getDistanceToSegment } from '@/lib/geometry/segment';
import type { Rule } from '@/lib/model/city';
import { listStreetCorners, type StreetCorner } from '@/lib/site/streetCorners';
import { formatFeet, formatLength } from '@/lib/text/format';
import { roundNumber } from '@/lib/utils/numbers';

import { hasLotLine, type RuleContext } from '../context';
import { LOT_LINE_MARGIN_FT } from '../limits';
import type { RuleCheck } from '../types';
import { formatSegmentsSubject, NOT_KNOWN, SITE_INPUT_REASONS } from '../wording';
import { createCheck, type Finding, getRuleSubject } from './createCheck';

/** Some rules also protect sight lines at places whose triangles the plan cannot locate. */
const OTHER_CORNER_PATTERN = /driveway|alley/i;

/** True when the fence may stand beside a street, a driveway's mouth or an alley. */
function mayBlockTraffic({ site, partsByZone }: RuleContext): boolean {
  return partsByZone.front.length + partsByZone.street_side.length > 0 || hasLotLine(site, 'alley');
}

/**
 * Tests the circle around the corner, which contains the triangle: codes describe either shape.
 * A rounded corner has no single vertex, so the circle around its apex is tested too.
 */
function compareCornerDistance(
  context: RuleContext,
  rule: Rule,
  corners: StreetCorner[],
  legFt: number,
): Finding {
  const { segments, missingSiteInput } = context;
  const points = corners.flatMap(({ point, apex }) => [point, apex]);
  const distancesFt = points.flatMap((point) =>
    segments.map((segment) => getDistanceToSegment(segment, point)),
  );
  const distanceFt = roundNumber(Math.min(...distancesFt), 1);
  const planText = `${formatLength(distanceFt)} away`;
  const clearFt = legFt + LOT_LINE_MARGIN_FT;
  if (distanceFt < clearFt) {
    const centers = points.map((point) => ({ start: point, end: point }));
    const parts = segments.flatMap((segment) =>
      splitByProximity(segment, centers, clearFt).near.map((part) => ({
        ...part,
        segmentId: segment.id,
      })),
    );
    const reason = `${formatSegmentsSubject(context, parts)} in or beside the sight triangle at the street corner.`;
    return { verdict: 'check', planText, reason, parts };
  }
  if (missingSiteInput === 'lotLineRoles') {
    const reason = `Your lot may have another street corner. ${SITE_INPUT_REASONS.lotLineRoles}`;
    return { verdict: 'check', planText, reason, missingSiteInput };
  }
  if (OTHER_CORNER_PATTERN.test(rule.text) && mayBlockTraffic(context)) {
    const reason = 'The street corner is clear. Check any driveway or alley yourself.';
    return { verdict: 'check', planText, reason };
  }
  return { verdict: 'pass', planText };
}

/** Null when the lot has no street corner and the fence is away from all traffic. */
export function checkCornerVisibility(context: RuleContext, rule: Rule): RuleCheck | null {
  const { site, segments, missingSiteInput } = context;
  const corners = site.lot ? listStreetCorners(site.lot) : [];
  if (segments.length === 0 || (corners.length === 0 && !mayBlockTraffic(context))) return null;

  const legFt = rule.limitValue;
  const subject = getRuleSubject(rule);
  const title = 'Corner visibility';
  if (legFt === null) return createCheck(subject, title, { verdict: 'check' });
  const limitText = `${formatFeet(legFt)} triangle`;
  if (corners.length > 0) {
    const finding = compareCornerDistance(context, rule, corners, legFt);
    return createCheck(subject, title, { ...finding, limitText });
  }
  if (missingSiteInput === 'lot' || missingSiteInput === 'lotLineRoles') {
    const reason = SITE_INPUT_REASONS[missingSiteInput];
    const planText = NOT_KNOWN;
    return createCheck(subject, title, {
      verdict: 'check',
      limitText,
      planText,
      reason,
      missingSiteInput,
    });
  }
  const reason = 'Check that drivers can see past the fence from any driveway, alley or bend.';
  return createCheck(subject, title, {
    verdict: 'check',
    limitText,
    planText: 'No street corner',
    reason,
  });
}
