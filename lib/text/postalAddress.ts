import { cleanText } from './cleanText';
import { parseState } from './states';

export type PostalAddress = { street: string; city: string; state: string; zip: string };

export const EMPTY_ADDRESS: PostalAddress = { street: '', city: '', state: '', zip: '' };

const UNIT_PATTERN = /^(#|(apt|apartment|unit|suite|ste|floor|fl|bldg|building|lot|room|rm)\b)/i;
const NON_CITY_PATTERN = /\d|\b(county|co|parish)\.?$/i;

/** "Warren, MI 48088". Empty parts are left out. */
export function formatLastLine({ city, state, zip }: PostalAddress): string {
  const stateAndZip = cleanText(`${parseState(state) ?? state} ${zip}`);
  return [cleanText(city), stateAndZip].filter(Boolean).join(', ');
}

/** "20 Example Ave, Warren, MI 48088". Empty parts are left out. */
export function formatPostalAddress(address: PostalAddress): string {
  return [cleanText(address.street), formatLastLine(address)].filter(Boolean).join(', ');
}

/** Splits only at the commas of "street[, unit], city, state [ZIP]". Other text stays whole in `street`. */
export function splitAddress(text: string): PostalAddress {
  const [, body = '', zip = ''] =
    /^(.*?)(?:,? (\d{5}(?:-\d{4})?))?(?:,? (?:usa?|united states))?$/i.exec(cleanText(text)) ?? [];
  const [street, ...units] = body.split(/ ?, ?/);
  const state = parseState(units.pop() ?? '');
  const city = units.pop() ?? '';
  const isCity = city !== '' && !UNIT_PATTERN.test(city) && !NON_CITY_PATTERN.test(city);
  return state && isCity && /\d/.test(street) && units.every((unit) => UNIT_PATTERN.test(unit))
    ? { street: [street, ...units].join(', '), city, state, zip }
    : { ...EMPTY_ADDRESS, street: text };
}
