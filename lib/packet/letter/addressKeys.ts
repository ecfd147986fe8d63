import { getStreetLine } from '@/lib/text/address';

const ABBREVIATIONS = new Map(
  Object.entries({
    avenue: 'ave',
    boulevard: 'blvd',
    circle: 'cir',
    court: 'ct',
    drive: 'dr',
    lane: 'ln',
    parkway: 'pkwy',
    place: 'pl',
    road: 'rd',
    street: 'st',
    terrace: 'ter',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
  }),
);

const UNIT_PATTERN = /(#|\b(apt|unit|ste|suite)\b).*/i;

/** Equal for "12 North Elm Street, Sampleton" and "12 N. ELM ST". Empty without an address. */
export function getAddressKey(address: string): string {
  const words = getStreetLine(address)
    .toLowerCase()
    .split(/[\s.]+/)
    .filter(Boolean);
  return words.map((word) => ABBREVIATIONS.get(word) ?? word).join(' ');
}

/** Also equal for the units of one house, which a parcel map can list separately. */
export function getHouseKey(address: string): string {
  return getAddressKey(address.replace(UNIT_PATTERN, ''));
}
