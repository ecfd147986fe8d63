import type { Site } from '@/lib/model/site';
import { memoizeByReference } from '@/lib/utils/memoize';

import { findHouseOnLot } from '../structures';
import { listFrontages } from './frontages';
import { buildYardLine, createStreetLine, type StreetLine, type YardLine } from './yardLine';

/** The yard between the house and a side that faces a street, or may face one. */
export type StreetYard = {
  role: 'front' | 'street_side' | 'unknown';
  street: StreetLine;
  /** Null when the yard's depth is unknown. */
  yardLine: YardLine | null;
};

/** In ring order. `site.frontYardDepthFt` sets the depth of the first front yard. */
export const listStreetYards = memoizeByReference((site: Site): StreetYard[] => {
  const { lot, frontYardDepthFt } = site;
  if (!lot) return [];
  const houseRing = findHouseOnLot(site)?.ring ?? null;
  const frontages = listFrontages(lot);
  const firstFront = frontages.find(({ role }) => role === 'front');
  return frontages.flatMap((frontage) => {
    const { role } = frontage;
    if (role === 'side_rear' || role === 'alley') return [];
    const street = createStreetLine(frontage, houseRing);
    const depthFt = (frontage === firstFront ? frontYardDepthFt : null) ?? street.houseDepthFt;
    const yardLine = depthFt === null ? null : buildYardLine(street, depthFt, lot.ring);
    return [{ role, street, yardLine }];
  });
});
