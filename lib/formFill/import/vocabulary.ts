export type Party = 'owner' | 'contractor' | 'applicant' | 'tenant' | 'site';

/** What a label asks for. "Phone" has no party, and "Owner" has no attribute. */
export type Meaning = { party?: Party; attribute?: string; valueKey?: string };

const PARTY_PATTERNS: [Party, RegExp][] = [
  ['owner', /\b((property|home|land) ?)?owners?( in fee| record| property)?\b/g],
  [
    'contractor',
    /\b((general |fence )?(contractors?|installer)|(contracting|fence) co(mpany)?)\b/g,
  ],
  ['applicant', /\bapplicants?\b/g],
  ['tenant', /\btenants?\b/g],
  [
    'site',
    /\b(((job|work|project|construction|building) ?)?site|job|project|property|premises)\b/g,
  ],
];

/** `other` belongs to a party, but has no value of ours. */
const ATTRIBUTE_PATTERNS = {
  name: /^((full|company|business) )?name$/,
  address: /^((mailing|street|company|business) )?(address|addr)$/,
  location: /^(address )?location( address)?$/,
  city: /^(city|muni|municipality)$/,
  state: /^state$/,
  zip: /^(zip|postal) ?(code)?$/,
  city_state_zip: /^city (state|st) zip ?(code)?$/,
  phone: /^((daytime|day|primary) )?(phone|telephone|tel)( no)?$/,
  email: /^e ?mail( address)?$/,
  license: /^(license|lic)( no)?$/,
  other: /^(fax|cell|unit|apt|suite)( no)?$/,
};

const COST = '(value|cost|valuation)';
const WORK = '(job|project|construction|works?|fence|improvements?)';

const VALUE_PATTERNS = {
  site_address:
    /^(work ?site|job ?site|work location|construction address|(address|location) (proposed )?(work|fence|construction))$/,
  parcel_number: /^(tax |property )?(parcel|folio|sidwell|apn)( id| i d| identification)?( no)?$/,
  work_description: new RegExp(
    `^((brief )?(description|scope) (proposed )?${WORK}|${WORK} desc(ription)?|describe (proposed )?${WORK}( to be done)?)$`,
  ),
  work_value: new RegExp(
    `^((estimated |est |total )*(${WORK} ${COST}|${COST} ${WORK})|(estimated|est) ${COST})$`,
  ),
  fence_height: /^((proposed )?fence (height|ht)|height (proposed )?fence)$/,
  fence_length: /^(total )?(fence length|(length|linea[lr] (feet|footage|ft)) fenc(e|ing))$/,
  fence_material: /^(fence (materials?|type)|(materials?|type) fenc(e|ing))$/,
};

/** Grammar, and the words that form editors put in field names. */
const FILLER_WORDS = new Set(
  `s of the information info line txt text field fld fill undefined untitled
   check box checkbox chk cb dropdown topmost subform form page`.split(/\s+/),
);

const FOREIGN_WORDS =
  /\b(architect|engineer|designer|surveyor|lender|mortgage|bond|agent|notary|sub ?contractor|electric|plumb|mechanical|neighbor|adjoining|adjacent|abutting|existing|previous|former|sign(ature|ed|s?\b)|initial|inspect|approv|offic)/;

/** Lowercase words without punctuation, digits or fillers: "txtOwnerName_2" gives "owner name". */
export function normalizeLabel(label: string): string {
  return label
    .replace(/^\s*([A-Z]|[IVX]+)\.\s/, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/#|num(ber)?(?![a-z])/g, ' no ')
    .split(/[^a-z\ufffd]+/)
    .filter((word) => word !== '' && !FILLER_WORDS.has(word))
    .join(' ');
}

function findMatchingKey(patterns: Record<string, RegExp>, words: string): string | undefined {
  return Object.keys(patterns).find((key) => patterns[key].test(words));
}

/** Null unless every word of `label` is understood, so "Owner’s agent" is not the owner. */
export function parseLabel(label: string): Meaning | null {
  const words = normalizeLabel(label);
  const valueKey = findMatchingKey(VALUE_PATTERNS, words);
  if (valueKey === 'site_address') return { party: 'site', attribute: 'address' };
  if (valueKey) return { valueKey };

  const [party, pattern] = PARTY_PATTERNS.find((entry) => words.match(entry[1])) ?? [];
  const remainder = (pattern ? words.replace(pattern, '') : words).replace(/ +/g, ' ').trim();
  if (party && remainder === '') return { party };
  const attribute = findMatchingKey(ATTRIBUTE_PATTERNS, remainder);
  if (party === 'site' && attribute === 'location') return { party, attribute: 'address' };
  return attribute ? { party, attribute } : null;
}

/** Whether `text` mentions a third party, a signature, earlier work or the permit office. */
export function hasForeignWord(text: string): boolean {
  return FOREIGN_WORDS.test(normalizeLabel(text));
}
