import { getSignedArea } from '@/lib/geometry/polygon';
import type { Plan } from '@/lib/model/plan';
import { listEasementParts } from '@/lib/site/easements';
import { findMinimum } from '@/lib/utils/findMinimum';
import { groupValues } from '@/lib/utils/groupValues';
import { memoizeByReference } from '@/lib/utils/memoize';

import { createFenceParts } from '../fenceParts';
import { listDoubledParts } from '../junctions';
import { computeLayout } from '../layout';
import { findOverlap, getSegmentPart, SAME_LINE_DISTANCE_FT } from '../overlaps';
import { listNewSegments, listStandingSegments } from '../segments';
import {
  isRunTiedIn,
  listAdjacentEnclosures,
  listEnclosingSegments,
  listEnclosureGates,
} from './enclosures';
import { checkCrossedStructures, checkDriveways, checkGateSwings } from './obstacles';
import { checkPoolBarriers } from './poolBarrier';
import { createSiteCheck, formatSubject, type SiteCheck } from './siteCheck';

/** A smaller enclosure is a sliver between two fences, and no yard. */
const MIN_YARD_AREA_SQ_FT = 50;
/** Bounds the time that one edit takes. Only the longest runs are traced. */
const MAX_TRACED_RUN_COUNT = 12;
const MIN_DOUBLED_LENGTH_FT = 1;

function checkEasements(plan: Plan): SiteCheck[] {
  const parts = listNewSegments(plan).flatMap((segment) =>
    createFenceParts(segment, listEasementParts(plan.site, segment)),
  );
  if (parts.length === 0) return [];
  const message = `${formatSubject(plan, parts, ['is', 'are'])} in an easement`;
  const advice = 'Its holder can have a fence there removed, so get written permission first.';
  return [createSiteCheck('easement', parts, { message, advice })];
}

function checkDoubledFence(plan: Plan): SiteCheck[] {
  const keptSegments = listStandingSegments(plan).filter(({ isNew }) => !isNew);
  const parts = listNewSegments(plan)
    .flatMap((segment) => {
      const overlaps = keptSegments
        .flatMap((other) => findOverlap(segment, other, SAME_LINE_DISTANCE_FT) ?? [])
        .filter(({ startFt, endFt }) => endFt - startFt >= MIN_DOUBLED_LENGTH_FT)
        .map((interval) => getSegmentPart(segment, interval));
      return createFenceParts(segment, overlaps);
    })
    .concat(listDoubledParts(plan));
  if (parts.length === 0) return [];
  const message = `${formatSubject(plan, parts, ['is', 'are'])} on top of another fence`;
  const advice = 'Delete one of them, or mark the old one to be removed.';
  return [createSiteCheck('doubled', parts, { message, advice })];
}

function checkYardAccess(plan: Plan): SiteCheck[] {
  const gatedRunIds = computeLayout(plan)
    .segmentLayouts.filter(({ openings }) => openings.length > 0)
    .map(({ segment }) => segment.runId);
  const longestSegments = groupValues(listNewSegments(plan), ({ runId }) => runId)
    .filter(([{ runId }]) => !gatedRunIds.includes(runId))
    .flatMap((segments) => findMinimum(segments, ({ lengthFt }) => -lengthFt) ?? [])
    .sort((a, b) => b.lengthFt - a.lengthFt)
    .slice(0, MAX_TRACED_RUN_COUNT);
  for (const segment of longestSegments) {
    if (!plan.runs.some((run) => run.id === segment.runId && isRunTiedIn(plan, run))) continue;
    const yard = listAdjacentEnclosures(plan, segment).find(
      (enclosure) =>
        getSignedArea(enclosure.ring) >= MIN_YARD_AREA_SQ_FT &&
        listEnclosureGates(plan, enclosure).length === 0,
    );
    if (!yard) continue;
    const parts = listEnclosingSegments(yard).flatMap((side) => createFenceParts(side, [side]));
    const advice = 'Add one where a mower or a wheelbarrow would come in.';
    return [createSiteCheck('no_gate', parts, { message: 'The fenced yard has no gate', advice })];
  }
  return [];
}

/** What needs attention in any city or none, the most serious first. Empty with no new fence. */
export const listSiteChecks = memoizeByReference((plan: Plan): SiteCheck[] => {
  if (listNewSegments(plan).length === 0) return [];
  const checks = [
    ...checkCrossedStructures(plan),
    ...checkPoolBarriers(plan),
    ...checkDriveways(plan),
    ...checkGateSwings(plan),
    ...checkDoubledFence(plan),
    ...checkEasements(plan),
    ...checkYardAccess(plan),
  ];
  // Two pools in one enclosure have the same faults.
  return groupValues(checks, ({ message }) => message).map(([check]) => check);
});

export function findSiteCheck(plan: Plan, checkId: string | null): SiteCheck | undefined {
  return checkId === null ? undefined : listSiteChecks(plan).find(({ id }) => id === checkId);
}
