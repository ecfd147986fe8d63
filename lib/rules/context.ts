import type { City } from '@/lib/model/city';
import { getPlan, type Job } from '@/lib/model/job';
import type { LotLineRole, Site } from '@/lib/model/site';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';
import { listStreetYards } from '@/lib/site/yards/streetYards';
import { splitByZone, type Zone, type ZonePart } from '@/lib/site/yardZones';
import { memoizeLatestCall } from '@/lib/utils/memoize';

import type { FencePart, SiteInput } from './types';

export type ZonedFencePart = FencePart & ZonePart & { heightFt: number };

/** What every check reads. It covers the new fence only. */
export type RuleContext = {
  job: Job;
  city: City;
  site: Site;
  segments: PlanSegment[];
  /** The segments split at every yard line, in order. */
  parts: ZonedFencePart[];
  /** The parts of the fence that are, or may be, in each zone. */
  partsByZone: Record<Zone, ZonedFencePart[]>;
  missingSiteInput: SiteInput | null;
};

export function hasLotLine({ lot }: Site, role: LotLineRole): boolean {
  return lot !== null && lot.lotLines.some((lotLine) => lotLine.role === role);
}

function findMissingSiteInput(site: Site): SiteInput | null {
  if (!site.lot) return 'lot';
  if (hasLotLine(site, 'unknown') || !hasLotLine(site, 'front')) return 'lotLineRoles';
  return listStreetYards(site).some(({ yardLine }) => !yardLine) ? 'house' : null;
}

const splitSegmentByZone = memoizeLatestCall((segment: PlanSegment, site: Site): ZonedFencePart[] =>
  splitByZone(site, segment).map(({ start, end, zones }) => ({
    start,
    end,
    zones,
    segmentId: segment.id,
    heightFt: segment.heightFt,
  })),
);

export function createRuleContext(job: Job, city: City): RuleContext {
  const { site } = getPlan(job);
  const segments = listNewSegments(getPlan(job));
  const partsByZone: RuleContext['partsByZone'] = { front: [], street_side: [], side_rear: [] };
  const parts = segments.flatMap((segment) => splitSegmentByZone(segment, site));
  for (const part of parts) {
    for (const zone of part.zones) partsByZone[zone].push(part);
  }
  const missingSiteInput = findMissingSiteInput(site);
  return { job, city, site, segments, parts, partsByZone, missingSiteInput };
}
