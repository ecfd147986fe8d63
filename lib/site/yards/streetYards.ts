import type { Point } from '@/lib/geometry/point';
import { getInteriorPoint, getSignedArea, isPointInRing } from '@/lib/geometry/polygon';
import { memoizeByReference } from '@/lib/utils/memoize';

import type { Site } from '../schema';
import { listFrontages } from './frontages';
import { buildYardLine, createStreetFrame, type StreetFrame, type YardLine } from './yardLine';

/** The yard between the house and a side that faces a street, or may face one. */
export type StreetYard = {
  role: 'front' | 'street_side' | 'unknown';
  frame: StreetFrame;
  /** Null when the yard's depth is unknown. */
  yardLine: YardLine | null;
};

/** The largest house on the lot. Garages and sheds define no yard. */
function findHouseRing({ lot, structures }: Site): Point[] | null {
  const houses = structures
    .filter(
      ({ kind, ring }) =>
        kind === 'house' && lot && isPointInRing(lot.ring, getInteriorPoint(ring)),
    )
    .sort((a, b) => Math.round(getSignedArea(b.ring) - getSignedArea(a.ring)));
  return houses[0]?.ring ?? null;
}

/** In ring order. `site.frontYardDepthFt` sets the depth of the first front yard. */
export const listStreetYards = memoizeByReference((site: Site): StreetYard[] => {
  const { lot, frontYardDepthFt } = site;
  if (!lot) return [];
  const houseRing = findHouseRing(site);
  const frontages = listFrontages(lot);
  const firstFront = frontages.find(({ role }) => role === 'front');
  return frontages.flatMap((frontage) => {
    const { role } = frontage;
    if (role === 'side_rear' || role === 'alley') return [];
    const frame = createStreetFrame(frontage, houseRing);
    const depthFt = (frontage === firstFront ? frontYardDepthFt : null) ?? frame.houseDepthFt;
    const yardLine = depthFt === null ? null : buildYardLine(frame, depthFt, lot.ring);
    return [{ role, frame, yardLine }];
  });
});
