import { getStateName } from './states';

export type AddressParts = { street: string; city: string; state: string; zip: string };

const STATE_AND_ZIP_PATTERN = /^(.+?)(?:, ?| )([a-z]{2}|michigan)\.?,?(?: (\d{5}(?:-\d{4})?))?$/i;
const STREET_SUFFIX =
  '(?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|ct|court|blvd|boulevard|pl|place|way|hwy|highway)\\b';

/** Each captures a street and a city. */
const STREET_AND_CITY_PATTERNS = [
  /^(.+), ?([^,\d]+)$/,
  // Without a comma, the city follows the only suffix, unless a direction or a unit does.
  new RegExp(
    `^(\\d+ [^,]+? ${STREET_SUFFIX}\\.?) (?![nsew]{1,2}\\b|(?:apt|unit|suite|ste)\\b|.* ${STREET_SUFFIX})([a-z][a-z. ]+)$`,
    'i',
  ),
];

/** Splits "street, city, state zip". An ambiguous `address` is returned whole as the street. */
export function splitAddress(address: string): AddressParts {
  const domesticAddress = address.replace(/,? (usa?|united states)$/i, '');
  const [, streetAndCity = '', stateText = '', zip = ''] =
    STATE_AND_ZIP_PATTERN.exec(domesticAddress) ?? [];
  const state = stateText.slice(0, 2).toUpperCase();
  const isKnownState = getStateName(state) !== state;
  const match = STREET_AND_CITY_PATTERNS.map((pattern) => pattern.exec(streetAndCity)).find(
    Boolean,
  );
  return match && isKnownState
    ? { street: match[1], city: match[2], state, zip }
    : { street: address, city: '', state: '', zip: '' };
}
