import type { Parcel } from '@/lib/api/types';
import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import { getDistance, type Point } from '@/lib/geometry/point';
import { type Origin, projectToPlane, RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { getDirection } from '@/lib/geometry/segment';
import type { Lot, LotLine, Structure } from '@/lib/model/site';
import { getStreetLine, isSameAddress } from '@/lib/text/address';
import { createId } from '@/lib/utils/createId';
import { roundNumber } from '@/lib/utils/numbers';

import type { CountySite } from './countyLot';
import type { FoundOutcome } from './lookupOutcome';

type Polygon = Parcel['polygon'];

const STORED_DECIMAL_COUNT = 3;

export function projectRing(origin: Origin, polygon: Polygon): Point[] {
  return polygon.map(([lat, lon]) => {
    const { x, y } = projectToPlane(origin, [lat, lon]);
    return { x: roundNumber(x, STORED_DECIMAL_COUNT), y: roundNumber(y, STORED_DECIMAL_COUNT) };
  });
}

export function getNorthUpOrigin(polygon: Polygon): Origin {
  const center = getBoundsCenter(getBounds(polygon.map(([lat, lon]) => ({ x: lon, y: lat }))));
  return { lat: center.y, lon: center.x, headingDeg: 0 };
}

/** Centers the plane on the lot, with the front at the bottom; with no front, squares it to the longest side. */
export function getParcelOrigin({ polygon, lotLines }: Parcel): Origin {
  const northUpOrigin = getNorthUpOrigin(polygon);
  const ring = projectRing(northUpOrigin, polygon);
  const frontLines = lotLines.filter(({ role }) => role === 'front');
  const [longestChord] = (frontLines.length > 0 ? frontLines : lotLines)
    .map(({ startIndex, endIndex }) => ({ start: ring[startIndex], end: ring[endIndex] }))
    .sort((a, b) => getDistance(b.start, b.end) - getDistance(a.start, a.end));
  const direction = getDirection(longestChord);
  const angleDeg = Math.atan2(direction.y, direction.x) / RADIANS_PER_DEGREE;
  const targetAngleDeg = frontLines.length > 0 ? 0 : 90;
  return { ...northUpOrigin, headingDeg: (targetAngleDeg - angleDeg + 360) % 360 };
}

/** No side adjoins the job's own address, even where the user has moved it to the lot next door. */
function listLotLines({ parcel, addressText }: FoundOutcome): LotLine[] {
  return parcel.lotLines.map((lotLine) => ({
    ...lotLine,
    adjoiningAddresses: lotLine.adjoiningAddresses.filter(
      (address) => !isSameAddress(address, getStreetLine(addressText)),
    ),
  }));
}

export function projectCountySite(origin: Origin, outcome: FoundOutcome): CountySite {
  const { parcel, streets } = outcome;
  const lot: Lot = {
    source: 'county',
    headingDeg: origin.headingDeg,
    ring: projectRing(origin, parcel.polygon),
    holes: parcel.holes.map((polygon) => projectRing(origin, polygon)),
    otherParts: parcel.otherParts.map((polygon) => projectRing(origin, polygon)),
    lotLines: listLotLines(outcome),
    neighbors: parcel.neighbors.map(({ siteAddress, polygon }) => ({
      siteAddress,
      ring: projectRing(origin, polygon),
    })),
    streets: streets.map(({ name, path }) => ({ name, path: projectRing(origin, path) })),
  };
  const buildings = parcel.buildings.map(({ kind, polygon }): Structure => ({
    id: createId(),
    kind,
    source: 'recorded',
    ring: projectRing(origin, polygon),
  }));
  return { origin, lot, buildings };
}
