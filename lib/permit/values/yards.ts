import { toFrame } from '@/lib/geometry/frame';
import { getDistance } from '@/lib/geometry/point';
import { getPlan, type Job } from '@/lib/model/job';
import { listNewSegments } from '@/lib/plan/segments';
import { getFrontFrame } from '@/lib/site/lotLines';
import { findHouseOnLot } from '@/lib/site/structures';
import { splitByZone } from '@/lib/site/yardZones';

export const YARDS = ['front', 'side', 'rear'] as const;
type Yard = (typeof YARDS)[number];

/** A fence that reaches less far into a yard, as at a corner of the house, is not in that yard. */
const MIN_REACH_FT = 2;

/** The yards that have new fence; the rear yard starts at the back of the house. Empty if unknown. */
export function listFencedYards(job: Job): Yard[] {
  const plan = getPlan(job);
  const { site } = plan;
  const frame = site.lot && getFrontFrame(site.lot);
  const house = findHouseOnLot(site);
  const parts = listNewSegments(plan)
    .flatMap((segment) => splitByZone(site, segment))
    .filter(({ start, end }) => getDistance(start, end) >= MIN_REACH_FT);
  if (!frame || !house || parts.some(({ zones }) => zones.length > 1)) return [];
  const houseDepthFt = Math.max(...house.ring.map((point) => toFrame(frame, point).y));
  const yards = parts.flatMap(({ start, end, zones: [zone] }): Yard[] => {
    if (zone !== 'side_rear') return [zone === 'front' ? 'front' : 'side'];
    return [start, end]
      .map((point) => toFrame(frame, point).y - houseDepthFt)
      .filter((offsetFt) => Math.abs(offsetFt) >= MIN_REACH_FT)
      .map((offsetFt) => (offsetFt < 0 ? 'side' : 'rear'));
  });
  return YARDS.filter((yard) => yards.includes(yard));
}
