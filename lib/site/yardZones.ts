import { splitSegmentByRing } from '@/lib/geometry/clip';
import { simplifyPath } from '@/lib/geometry/path';
import type { Point } from '@/lib/geometry/point';
import { getInteriorPoint } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import type { Site } from '@/lib/model/site';
import { memoizeByReference } from '@/lib/utils/memoize';

import { listStreetYards, type StreetYard } from './yards/streetYards';
import {
  BOUNDARY_TOLERANCE_FT,
  clipRingAtYardLine,
  getYardLinePath,
  splitAtYardLine,
} from './yards/yardClipping';
import { measureYardDepth, type YardLine } from './yards/yardLine';

/** In order of precedence: land in both a front and a street-side yard is front yard. */
export const ZONES = ['front', 'street_side', 'side_rear'] as const;
export type Zone = (typeof ZONES)[number];

/** `zones` lists, in the order of `ZONES`, every zone that the part may be in. */
export type ZonePart = Segment & { zones: readonly Zone[] };

type Yard = {
  /** A ring inside the lot. Empty for a yard with no depth. */
  area: Point[];
  line: Point[];
  depthFt: number;
  labelPoint: Point;
};

/** Only yards whose extent is known. The user can drag the line of the first front yard. */
type YardZones = { frontYards: Yard[]; streetSideYards: Yard[] };

function listYardLines(site: Site, role: StreetYard['role']): YardLine[] {
  return listStreetYards(site).flatMap((yard) =>
    yard.role === role && yard.yardLine ? [yard.yardLine] : [],
  );
}

/** Drops vertices that no drawing shows, since a drag clips the ring on every frame. */
const simplifyRing = memoizeByReference((ring: Point[]): Point[] =>
  simplifyPath(ring, BOUNDARY_TOLERANCE_FT),
);

function createYard(ring: Point[], yardLine: YardLine): Yard {
  const area = clipRingAtYardLine(ring, yardLine, true);
  const line = getYardLinePath(yardLine, area);
  const labelPoint = area.length > 2 ? getInteriorPoint(area) : line[0];
  return { area, line, depthFt: yardLine.depthFt, labelPoint };
}

export const computeYardZones = memoizeByReference((site: Site): YardZones => {
  const ring = site.lot ? simplifyRing(site.lot.ring) : [];
  const frontLines = listYardLines(site, 'front');
  const subtractFrontYards = (): Point[] =>
    frontLines.reduce((remainder, line) => clipRingAtYardLine(remainder, line, false), ring);
  return {
    frontYards: frontLines.map((line) => createYard(ring, line)),
    streetSideYards: listYardLines(site, 'street_side').map((line) =>
      createYard(subtractFrontYards(), line),
    ),
  };
});

/** The `frontYardDepthFt` that puts the front yard line through `point`; null with no front. */
export function getFrontYardDepthAt(site: Site, point: Point): number | null {
  const frontYard = listStreetYards(site).find(({ role }) => role === 'front');
  return frontYard ? measureYardDepth(frontYard.street, point) : null;
}

/** `yards` are those that contain the part, and those whose extent is unknown. */
function listPossibleZones(yards: readonly StreetYard[]): Zone[] {
  const zones: Zone[] = [];
  for (const zone of ['front', 'street_side'] as const) {
    if (yards.some(({ role }) => role === zone || role === 'unknown')) zones.push(zone);
    if (yards.some(({ role, yardLine }) => role === zone && yardLine)) return zones;
  }
  return [...zones, 'side_rear'];
}

/** Splits `segment`, in order, at every yard line. */
export function splitByZone(site: Site, { start, end }: Segment): ZonePart[] {
  const streetYards = listStreetYards(site);
  const isOnDetachedPart = site.lot?.otherParts.some(
    (ring) => splitSegmentByRing({ start, end }, ring).inside.length > 0,
  );
  if (isOnDetachedPart || !streetYards.some(({ role }) => role === 'front')) {
    return [{ start, end, zones: ZONES }];
  }

  let parts: (Segment & { yards: StreetYard[] })[] = [{ start, end, yards: [] }];
  for (const yard of streetYards) {
    parts = parts.flatMap((part) => {
      const yards = [...part.yards, yard];
      if (!yard.yardLine) return [{ ...part, yards }];
      return splitAtYardLine(yard.yardLine, part).map((half) => ({
        start: half.start,
        end: half.end,
        yards: half.isInYard ? yards : part.yards,
      }));
    });
  }
  return parts.map((part) => ({
    start: part.start,
    end: part.end,
    zones: listPossibleZones(part.yards),
  }));
}
