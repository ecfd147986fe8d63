const STATE_NAMES: Partial<Record<string, string>> = {
  AL: 'Alabama',
  AK: 'Alaska',
  AZ: 'Arizona',
  AR: 'Arkansas',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DE: 'Delaware',
  DC: 'District of Columbia',
  FL: 'Florida',
  GA: 'Georgia',
  HI: 'Hawaii',
  ID: 'Idaho',
  IL: 'Illinois',
  IN: 'Indiana',
  IA: 'Iowa',
  KS: 'Kansas',
  KY: 'Kentucky',
  LA: 'Louisiana',
  ME: 'Maine',
  MD: 'Maryland',
  MA: 'Massachusetts',
  MI: 'Michigan',
  MN: 'Minnesota',
  MS: 'Mississippi',
  MO: 'Missouri',
  MT: 'Montana',
  NE: 'Nebraska',
  NV: 'Nevada',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NM: 'New Mexico',
  NY: 'New York',
  NC: 'North Carolina',
  ND: 'North Dakota',
  OH: 'Ohio',
  OK: 'Oklahoma',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  SD: 'South Dakota',
  TN: 'Tennessee',
  TX: 'Texas',
  UT: 'Utah',
  VT: 'Vermont',
  VA: 'Virginia',
  WA: 'Washington',
  WV: 'West Virginia',
  WI: 'Wisconsin',
  WY: 'Wyoming',
};

export function getStateName(postalCode: string): string {
  return STATE_NAMES[postalCode] ?? postalCode;
}

/** The postal code of the state with which `address` ends, before any ZIP code and country. */
export function findStateCode(address: string): string | undefined {
  const text = ` ${address.toUpperCase().replace(/[^A-Z0-9]+/g, ' ')} `.replace(
    /( \d{5}( \d{4})?)?( USA?| UNITED STATES)? +$/,
    '',
  );
  // "12 Oak Ct" ends in a street suffix: a state follows a comma or precedes a ZIP code.
  if (!/,|\d{5}\s*$/.test(address)) return undefined;
  return Object.entries(STATE_NAMES)
    .sort(([, a = ''], [, b = '']) => b.length - a.length)
    .find(
      ([code, name]) => text.endsWith(` ${code}`) || text.endsWith(` ${name?.toUpperCase()}`),
    )?.[0];
}

/** The postal code of the state that `text` names or abbreviates, or null. */
export function parseState(text: string): string | null {
  const key = text.replace(/\./g, '').trim().toUpperCase();
  const isMatch = (code: string): boolean =>
    key === code || key === getStateName(code).toUpperCase();
  return Object.keys(STATE_NAMES).find(isMatch) ?? null;
}

const NATIONWIDE = 'Nationwide';

/** Groups `items` alphabetically by state name. Items with no state come last. */
export function groupByState<Item extends { state: string | null }>(
  items: Item[],
): { stateName: string; items: Item[] }[] {
  const getGroupName = ({ state }: Item): string => (state ? getStateName(state) : NATIONWIDE);
  return [...new Set(items.map(getGroupName))]
    .sort((a, b) => Number(a === NATIONWIDE) - Number(b === NATIONWIDE) || a.localeCompare(b))
    .map((stateName) => ({
      stateName,
      items: items.filter((item) => getGroupName(item) === stateName),
    }));
}
