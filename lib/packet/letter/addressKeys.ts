import { getStreetLine, listAddressWords } from '@/lib/text/address';

const UNIT_PATTERN = /(#|\b(apt|unit|ste|suite)\b).*/i;

/** Equal for "12 North Elm Street, Sampleton" and "12 N. ELM ST". Empty without an address. */
export function getAddressKey(address: string): string {
  return listAddressWords(getStreetLine(address)).join(' ');
}

/** Also equal for the units of one house, which a parcel map can list separately. */
export function getHouseKey(address: string): string {
  return getAddressKey(address.replace(UNIT_PATTERN, ''));
}
