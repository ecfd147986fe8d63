/** `other` is anyone whom the job does not know. */
export type Party = 'owner' | 'contractor' | 'applicant' | 'tenant' | 'site' | 'other';

/**
 * What a label asks for. "Phone" has no party, and "Owner" has no attribute. A bare value, such as
 * "Height", does not say what it is the height of. A business's attribute applies only to the contractor.
 */
export type Meaning = {
  party?: Party;
  attribute?: string;
  valueKey?: string;
  isBare?: boolean;
  isBusiness?: boolean;
};

const PARTY_PATTERNS: Record<string, RegExp> = {
  owner:
    /\b(applicant (or )?)?((property|home|land|unit|lot|legal) ?)?owners?( in fee| or lessee| record| property|( or)? (applicant|resident))?\b/g,
  contractor:
    /\b((general |fence )?(contractors?|installers?|builders?)( (or )?(company|co|firm|business))?( (doing|performing) work)?|(contracting|fence|fencing) co(mpany)?|work (to be )?(performed|done|completed) by)\b/g,
  applicant: /\bapplicants?\b/g,
  tenant: /\btenants?\b/g,
  site: /\b(((job|work|project|construction|building) ?)?site|job|project|(subject )?property|premises|installation)\b/g,
};

const PHONE = '(phone|telephone|tele?|ph|cell(phone)?|mobile)';

const ATTRIBUTE_PATTERNS: Record<string, RegExp> = {
  name: /^((full|legal|company|business|first (and )?last) )?names?( first (and )?last)?$/,
  mailing_address: /^mail(ing)? (street )?(address|addr)( city state (and )?zip( code)?)?$/,
  address:
    /^((street|company|business|home|full|complete|current|physical) )?(address|addr)( street| no (and )?street)?( city state (and )?zip( code)?)?$|^(no (and )?)?street$|^(building|house|street) no (and )?(street )?name$/,
  city: /^(city|town|city (or )?(town|village)|muni|municipality)$/,
  state: /^state$/,
  zip: /^(zip|postal) ?(code)?$/,
  city_state_zip: /^city (state |st )?(and )?zip ?(code)?$/,
  phone: new RegExp(
    `^((day ?time|day|primary|preferred|home|contact|best|main|cell|mobile|company) )*${PHONE}( no)?( (day ?(time)?|home|h|cell|(include|with) area code))?$|^contact no$`,
  ),
  email: /^((contact|primary|preferred|company) )?e ?mail( address| addr)?$/,
  license:
    /^(state )?(license|lic|registration)( registration)?( no)?( or (builder )?registration( no)?)?$/,
  license_expiry: /^((license|lic) )?(expires|exp(iration|iry)?( date)?)$/,
  insurer: /^workers? comp(ensation)?( insurance)? (carrier|company)( or reason for exemption)?$/,
};

const BUSINESS_ATTRIBUTE_PATTERNS: Record<string, RegExp> = {
  company: /^(company|business|firm)( name)?$|^name (company|business|firm)$/,
  contact: /^contact( person| name)?$/,
  phone: new RegExp(`^(business|office|work) ${PHONE}( no)?$`),
};

const COST = '(value|costs?|valuation)';
const ESTIMATED = '(estimated|est|approximate|approx|total)';
const WORK =
  '((proposed|requested|planned|fence|exterior|architectural) )*(job|project|construction|works?( (or|and) use)?|fenc(e|ing)|request|(improvement|change|modification|alteration)s?( (or|and) [a-z]+| (improvement|change|modification|alteration|addition)s?)?)( proposed| requested| (to be|being) (done|performed|completed|made))?';
const FENCE = '((proposed|new) )?fenc(e|ing)';
const LENGTH =
  '(length( (in )?linea[lr] (feet|ft))?|(linea[lr]|lin) (feet|foot(age)?|ft)|footage|feet)';
const MATERIAL = '((type|style|kind) (and )?)?materials?( (and )?(type|style|colors?))?';

/** Matches "fence height" and "height of the fence". */
function createFencePattern(property: string): RegExp {
  return new RegExp(
    `^((total|overall|proposed|approximate|approx) )*(${FENCE} ${property}|${property} ${FENCE})( proposed| to be (installed|built|erected|used))?$|^proposed ${property}$`,
  );
}

const SITE_ADDRESS_PATTERN = new RegExp(
  `^(work ?site|job ?site|((work|job|project|property|building) )?(site|work|job|project|property) location( address)?|(construction|unit|lot|work|building|fence) address|(street )?(address|location)( (or )?(address|location))? (proposed |subject )?(work|construction|improvements?|property|premises|project|job)( site)?|address ${FENCE}( location)?|address where (work|fence) (is|will) [a-z ]+|(property|premises) located at)$`,
);

const VALUE_PATTERNS: Record<string, RegExp> = {
  parcel_number:
    /^(tax (map |id )?|property |permanent |assessor )?(parcel|folio|sidwell|apn|pin|pid)( tax)?( id| i d| identification| code)?( no)?( pin| apn)?$|^(property (tax )?(id|i d|identification|index)|tax key)( no)?( pin)?$/,
  work_description: new RegExp(
    `^(provide |give )?((brief(ly)?|detailed|narrative|general|complete|full|further) )*((description|scope|nature|summary|details|describe|explain)( in detail)? ${WORK}|${WORK} (desc(ription)?|scope))( in detail| below)?$`,
  ),
  work_value: new RegExp(
    `^((${ESTIMATED} )*(${WORK} ${COST}|${COST} ${WORK}|contract (price|amount|value)|valuation)( ${ESTIMATED})?|(estimated|est|approximate|approx) (total )?${COST})$`,
  ),
  today:
    /^(date (application|applied|submitted|submission|submittal|request)|(application|submission|submittal|request|today) date|todays date)$/,
  fence_height: createFencePattern('(heights?|ht)'),
  fence_length: createFencePattern(LENGTH),
  fence_material: createFencePattern(`(${MATERIAL}|type( (or |and )?style)?|style)`),
  fence_color: createFencePattern('colors?'),
  fence_dimensions: createFencePattern('(dimensions?|height (and )?length|length (and )?height)'),
  fence_location: createFencePattern('locations?( on (lot|property))?'),
};

const BARE_VALUE_PATTERNS: Record<string, RegExp> = {
  today: /^date$/,
  work_description: /^description$|^(proposed work|work to be (done|performed))$/,
  fence_height: /^(overall )?(heights?|ht)( above grade)?$/,
  fence_length: new RegExp(`^(?!feet$)(total )?${LENGTH}$`),
  fence_material: new RegExp(`^(list )?(construction |proposed )?${MATERIAL}( used| to be used)?$`),
  fence_color: /^colou?rs?( (or )?(stain|finish))?$/,
  fence_dimensions: /^dimensions?$/,
  fence_location: /^locations?( on (lot|property))?$/,
  gate_count: /^(no|how many) gates$/,
  gates: /^gates$|^no (and )?(size|width)s? gates$/,
  post_size: /^(post size|size posts?)$/,
  post_depth: /^((post|post hole|footing) depth|depth (post( hole)?|footing)s?)$/,
  post_spacing: /^(post spacing|(spacing|distance between) posts)$/,
};

/** Grammar, and the words that form editors put in field names. */
const FILLER_WORDS = new Set(
  `s a of the your please print printed information info line txt text field fld fill undefined untitled
   check box checkbox chk cb dropdown topmost subform form page row`.split(/\s+/),
);

/** Asides that change nothing about the answer. */
const ASIDE_PATTERN =
  /\b(if (applicable|any|known|available)|if (different|other than|not) .*|if different|required|optional|be specific|or type$|^type or|(in )?(feet|ft)$(?<!lin(ea[lr])? \w+))/g;

const THIRD_PARTY_PATTERN =
  /\b(architect\b|engineer|designer|surveyor|lender|mortgage|bond|agent|notary|sub ?contractor|electric|plumb|mechanical|neighbo(u?rs?|ring)\b|adjoining|adjacent|abutting|previous|former|(?<!owner or )lessee|emergency|witness|inspector|titleholder)/;

/** Lowercase words without punctuation, digits or fillers: "txtOwnerName_2" gives "owner name". */
export function normalizeLabel(label: string): string {
  return label
    .replace(/^\s*([A-Z]|[IVX]+)\.\s|^(ft|feet|in)\.?,?\s(?=[A-Z])/, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/#|(?<!alumi)num(ber)?(?![a-z])/g, ' no ')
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
  // "Address (if different from the owner’s)" does not ask for the owner's.
  const words = removeMatches(
    normalizeLabel(label).replace(
      /(mailing )?address if (different|not|other).*/,
      'mailing address',
    ),
    ASIDE_PATTERN,
  );
  if (SITE_ADDRESS_PATTERN.test(words)) return { party: 'site', attribute: 'address' };
  // What a description should cover is often added after it.
  const stem = normalizeLabel(label.replace(/(\(|\binclud(e|ing)\b).*/i, ''));
  const subject = /descri|^(scope|nature)/.test(stem) ? stem : words;
  const valueKey = findMatchingKey(VALUE_PATTERNS, subject);
  if (valueKey) return { valueKey };
  const bareKey = findMatchingKey(BARE_VALUE_PATTERNS, subject);
  if (bareKey) return { valueKey: bareKey, isBare: true };

  const party = findMatchingKey(PARTY_PATTERNS, words) as Party | undefined;
  const remainder = party ? removeMatches(words, PARTY_PATTERNS[party]) : words;
  if (party && remainder === '') return { party };
  const businessAttribute = findMatchingKey(BUSINESS_ATTRIBUTE_PATTERNS, remainder);
  if (businessAttribute && (party ?? 'contractor') === 'contractor')
    return { party, attribute: businessAttribute, isBusiness: true };
  const attribute = findMatchingKey(ATTRIBUTE_PATTERNS, remainder);
  return attribute ? { party, attribute } : null;
}

export function mentionsThirdParty(text: string): boolean {
  return THIRD_PARTY_PATTERN.test(normalizeLabel(text));
}

/** Whether `text` names a kind of work that is not a fence. */
export function mentionsOtherWork(text: string): boolean {
  return /\b(deck|patio|porch|shed|garage|outbuilding|roof|siding|paint|repaint|trim|shutter|door|window|dish|solar|landscap|driveway|playset)/.test(
    normalizeLabel(text),
  );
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
