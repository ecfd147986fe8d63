import { type Point, rotatePoint } from '@/lib/geometry/point';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import type { Property } from '@/lib/model/property';
import type { Lot, LotOutline } from '@/lib/model/site';
import { getStreetLine, isStreetAddress } from '@/lib/text/address';

const SOURCE_DESCRIPTIONS: Record<Lot['source'], string> = {
  county: 'county parcel map',
  survey: 'entered from a survey',
  applicant: 'entered by the applicant',
};

/** Completes "Lot lines: …" on every drawing. */
export function describeLotSource({ source }: Lot): string {
  return SOURCE_DESCRIPTIONS[source];
}

/** The outline that the county gave, whether or not the user has changed it since. */
export function getCountyOutline(lot: Lot): LotOutline | null {
  const { source, ring, holes, otherParts, lotLines, countyOutline = null } = lot;
  return source === 'county' ? { ring, holes, otherParts, lotLines } : countyOutline;
}

/** The unit vector toward north, from the county's map or a plat's bearings; null with neither. */
export function getNorthDirection({ origin, site }: Property): Point | null {
  const headingDeg = origin?.headingDeg ?? site.lot?.headingDeg;
  if (headingDeg === undefined) return null;
  return rotatePoint({ x: 0, y: 1 }, headingDeg * RADIANS_PER_DEGREE);
}

const HOUSE_NUMBER_PATTERN = /^\S+( \d\/\d)? /;

/** Gives an unnamed front the street of `address`, unless that holds more, such as a unit. */
export function nameFrontStreet(lot: Lot, address: string): Lot {
  const streetLine = getStreetLine(address);
  if (!isStreetAddress(streetLine)) return lot;
  const streetName = streetLine.replace(HOUSE_NUMBER_PATTERN, '');
  const lotLines = lot.lotLines.map((lotLine) =>
    lotLine.role === 'front' && !lotLine.streetName ? { ...lotLine, streetName } : lotLine,
  );
  return { ...lot, lotLines };
}
