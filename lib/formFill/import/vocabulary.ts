/** `other` is anyone whom the job does not know. */
export type Party = 'owner' | 'contractor' | 'applicant' | 'tenant' | 'site' | 'other';

/**
 * What a label asks for. "Phone" has no party, and "Owner" has no attribute. A bare value, such as
 * "Height", does not say what it is the height of.
 */
export type Meaning = { party?: Party; attribute?: string; valueKey?: string; isBare?: boolean };

const PARTY_PATTERNS: Record<string, RegExp> = {
  owner: /\b((property|home|land|unit|lot) ?)?owners?( in fee| or lessee| record| property)?\b/g,
  contractor:
    /\b((general |fence )?(contractors?|installers?|builders?)( (company|co|firm|business))?|(contracting|fence|fencing) co(mpany)?)\b/g,
  applicant: /\bapplicants?\b/g,
  tenant: /\btenants?\b/g,
  site: /\b(((job|work|project|construction|building) ?)?site|job|project|(subject )?property|premises)\b/g,
};

const PHONE = '(phone|telephone|tele?|ph)';

const ATTRIBUTE_PATTERNS: Record<string, RegExp> = {
  name: /^((full|company|business) )?names?$/,
  mailing_address: /^mailing (street )?(address|addr)$|^(mailing )?address if (different|not).*/,
  address: /^((street|company|business|home|full) )?(address|addr)( street| no street)?$|^street$/,
  city: /^(city|town|city town|muni|municipality)$/,
  state: /^state$/,
  zip: /^(zip|postal) ?(code)?$/,
  city_state_zip: /^city (state |st )?(and )?zip ?(code)?$/,
  phone: new RegExp(
    `^((day ?time|day|primary|home|contact|best|main|cell|mobile) )*${PHONE}( no)?( (day|home|cell|include area code))?$`,
  ),
  email: /^(contact )?e ?mail( address)?$/,
  license: /^(state )?(license|lic|registration)( no)?( or (builder )?registration( no)?)?$/,
  license_expiry: /^((license|lic) )?(expires|exp(iration|iry)?( date)?)$/,
  insurer: /^workers? comp(ensation)?( insurance)? (carrier|company)( or reason for exemption)?$/,
};

const COST = '(value|cost|valuation)';
const WORK =
  '((proposed|requested|fence|exterior) )*(job|project|construction|works?|fenc(e|ing)|request|(improvement|change|modification|alteration)s?( (or|and) [a-z]+)?)';
const FENCE = '((proposed|new) )?fenc(e|ing)';
const LENGTH = '(length|linea[lr] (feet|footage|ft))';

/** Matches "fence height" and "height of the fence". */
function createFencePattern(property: string): RegExp {
  return new RegExp(
    `^((total|proposed) )?(${FENCE} ${property}|${property} ${FENCE})$|^proposed ${property}$`,
  );
}

const SITE_ADDRESS_PATTERN = new RegExp(
  `^(work ?site|job ?site|((work|job|project|property|building) )?(site|work|job|project|property) location( address)?|(construction|unit|lot) address|(street )?(address|location) (proposed )?(work|construction|improvements?|property|project|job)|address ${FENCE})$`,
);

const VALUE_PATTERNS: Record<string, RegExp> = {
  parcel_number: /^(tax |property )?(parcel|folio|sidwell|apn)( id| i d| identification)?( no)?$/,
  work_description: new RegExp(
    `^(provide )?((brief|detailed|narrative) )*((description|scope|nature|describe) ${WORK}( to be (done|performed))?|${WORK} desc(ription)?)( in detail)?$`,
  ),
  work_value: new RegExp(
    `^((estimated |est |total )*(${WORK} ${COST}|${COST} ${WORK})|(estimated|est) (total )?${COST})$`,
  ),
  today:
    /^(date (application|submitted|submission|request)|(application|submission|request|today) date|todays date)$/,
  fence_height: createFencePattern('(heights?|ht)'),
  fence_length: createFencePattern(LENGTH),
  fence_material: createFencePattern('(materials?|type|style)'),
  fence_color: createFencePattern('colors?'),
};

const BARE_VALUE_PATTERNS: Record<string, RegExp> = {
  today: /^date$/,
  work_description: /^description$/,
  fence_height: /^(heights?|ht)$/,
  fence_length: new RegExp(`^(total )?${LENGTH}$`),
  fence_material: /^(type )?materials?( type| colors?| used| to be used)?$/,
  fence_color: /^colou?rs?( stain| finish)?$/,
  fence_dimensions: /^dimensions?$/,
  gate_count: /^no gates$/,
  gates: /^gates$/,
  post_size: /^(post size|size posts?)$/,
  post_depth: /^(post (hole )?depth|depth post( hole)?s?)$/,
  post_spacing: /^(post spacing|spacing posts)$/,
};

/** Grammar, and the words that form editors put in field names. */
const FILLER_WORDS = new Set(
  `s a of the your please print printed information info line txt text field fld fill undefined untitled
   check box checkbox chk cb dropdown topmost subform form page row`.split(/\s+/),
);

/** Asides that change nothing about the answer. */
const ASIDE_PATTERN =
  /\b(if (applicable|any|known)|required|optional|(in )?(feet|ft)$(?<!linea[lr] \w+))/g;

const THIRD_PARTY_PATTERN =
  /\b(architect\b|engineer|designer|surveyor|lender|mortgage|bond|agent|notary|sub ?contractor|electric|plumb|mechanical|neighbo(u?rs?|ring)\b|adjoining|adjacent|abutting|previous|former|(?<!owner or )lessee|emergency|witness|inspector|titleholder)/;

/** Lowercase words without punctuation, digits or fillers: "txtOwnerName_2" gives "owner name". */
export function normalizeLabel(label: string): string {
  return label
    .replace(/^\s*([A-Z]|[IVX]+)\.\s|^(ft|feet|in)\.?,?\s(?=[A-Z])/, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/#|num(ber)?(?![a-z])/g, ' no ')
    .split(/[^a-z\ufffd]+/)
    .filter((word) => word !== '' && !FILLER_WORDS.has(word))
    .join(' ');
}

/** The first key whose pattern matches `words`. */
export function findMatchingKey<Key extends string>(
  patterns: Record<Key, RegExp>,
  words: string,
): Key | undefined {
  return (Object.keys(patterns) as Key[]).find((key) => words.search(patterns[key]) >= 0);
}

function removeMatches(words: string, pattern: RegExp): string {
  return words.replace(pattern, '').replace(/ +/g, ' ').trim();
}

/** Null unless every word of `label` is understood, so "Owner’s agent" is not the owner. */
export function parseLabel(label: string): Meaning | null {
  const words = removeMatches(normalizeLabel(label), ASIDE_PATTERN);
  if (SITE_ADDRESS_PATTERN.test(words)) return { party: 'site', attribute: 'address' };
  // What a description should cover is often added in parentheses.
  const stem = normalizeLabel(label.replace(/\(.*/, ''));
  const isDescription = VALUE_PATTERNS.work_description.test(stem);
  const valueKey = isDescription ? 'work_description' : findMatchingKey(VALUE_PATTERNS, words);
  if (valueKey) return { valueKey };
  const bareKey = findMatchingKey(BARE_VALUE_PATTERNS, words);
  if (bareKey) return { valueKey: bareKey, isBare: true };

  const party = findMatchingKey(PARTY_PATTERNS, words) as Party | undefined;
  const remainder = party ? removeMatches(words, PARTY_PATTERNS[party]) : words;
  if (party && remainder === '') return { party };
  const attribute = findMatchingKey(ATTRIBUTE_PATTERNS, remainder);
  return attribute ? { party, attribute } : null;
}

export function mentionsThirdParty(text: string): boolean {
  return THIRD_PARTY_PATTERN.test(normalizeLabel(text));
}

export function mentionsSignature(text: string): boolean {
  return /\bsign(atures?|ed|s? here)\b|\binitials?\b/.test(normalizeLabel(text));
}

/** Whether `text` labels something that the permit office or the association fills in. */
export function mentionsOffice(text: string): boolean {
  return /\b((dis)?approv|offic(er|ial|e use)|inspect|received|issued?\b|denied|committee|chairman|president|board\b|(?<!in )fees?\b(?! simple)|decision|a[cr]c sign|(permit|application) no\b)/.test(
    normalizeLabel(text),
  );
}
