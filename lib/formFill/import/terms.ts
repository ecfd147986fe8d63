// The words that labels use, reduced to a few terms so that their order and grammar do not matter.

const WORDS_BY_TERM = {
  owner: 'owner resident',
  applicant: 'applicant requestor requester petitioner permittee',
  contractor: 'contractor contracting installer builder erector vendor gc',
  tenant: 'tenant renter occupant',
  site: 'site premises situs',
  property: 'property subject physical',
  lot: 'lot unit building bldg',
  work: `job project work construction improvement change modification alteration installation
    request activity labor`,
  structure: 'structure addition',
  use: 'use repair plan exterior architectural',
  proposed:
    'proposed requested planned intended desired new done performed made completed installed built erected used',
  fence: 'fence fencing',
  wall: 'wall retaining hedge screen',
  name: 'name',
  usual:
    'professional principal prime primary main preferred best current permanent home h house residence day daytime',
  first: 'first',
  last: 'last',
  legal: 'legal',
  company: 'company co business firm dba',
  office: 'office',
  contact: 'contact person',
  mailing: 'mail mailing',
  address: 'address addr',
  street: 'street',
  location: 'location located where',
  placement: 'placement',
  city: 'city town township twp village municipality muni',
  state: 'state st michigan',
  zip: 'zip zipcode postal',
  phone: 'phone telephone tel tele ph cell cellphone cellular mobile',
  email: 'email',
  number: 'no',
  license: 'license licence lic registration reg cslb',
  expiry: 'expire exp expiration expiry',
  compensation: 'compensation',
  carrier: 'carrier insurer insurance ins policy',
  parcel: 'parcel folio sidwell ap apn pin pid pidn pcn ppn',
  tax: 'tax assessor',
  id: 'id identification index key map account item',
  description: 'description describe desc scope nature summary detail explain explanation',
  cost: 'cost value price',
  valuation: 'valuation',
  estimate: 'estimate estimated est approximate approx contract declared fair market',
  total: 'total overall maximum max',
  date: 'date',
  application: 'application applied submitted submission submittal filed today',
  type: 'type style kind',
  material: 'material product supplies',
  color: 'color colour stain finish',
  height: 'height ht tall high',
  length: 'length long footage lineal linear lin',
  dimensions: 'dimension measurement',
  size: 'size',
  width: 'width',
  gate: 'gate',
  post: 'post footing hole',
  depth: 'depth',
  spacing: 'spacing',
  // No pattern permits this term, so a label with one of its words is left empty.
  excluded: `existing old removal permit fee class fax alternate alt second secondary additional other
    evening night w spouse qualifier supervisor representative driver federal
    inch inches sq square area review land association hoa management`,
};

export type Term = keyof typeof WORDS_BY_TERM;

/** Grammar, and the words that form editors put in field names. */
const FILLER_WORDS = splitWords(
  `s a an of the your please print printed information info line txt text field fld fill undefined
  untitled check box checkbox chk cb dropdown topmost subform form page row`,
);

/** These change nothing about the answer. */
const NEUTRAL_WORDS = splitWords(
  `and or to be being in at for is are will what you this that all any each with here below clearly
  provide give list enter indicate brief briefly short detailed narrative general complete full fully
  further specific exact i l reach required optional feet foot ft dollar`,
);

const ALTERNATIVE =
  '(authorized )?(agent|rep(resentative)?|lessee|architect|engineer|designer|other)';

/** Applied in order to the normalized words. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/(mailing )?address if (different|not|other).*/, 'mailing address'],
  [/\bif (different|not|other|applicable|any|known|available).*|\bor type$|^type or\b/, ''],
  [/\be ?mail( addr(ess)?)?/, 'email'],
  [/\bi d\b/, 'id'],
  [
    /(with |include |including )?area code|(?<=zip|postal|parcel) code|(?<=day) time| or reason for exemption/,
    '',
  ],
  [/\bno (and )?street$|street and no$/, 'address'],
  [/request date|date request(ed)?$/, 'application date'],
  [
    /^(i |we )?(hereby )?(request|would like|wish|propose)\b.* (following( \w+)?|(permission|approval) (to|for))$/,
    'work description',
  ],
  [/\b(property|home|land|unit|lot|building|project|legal|record) ?(?=owner)/g, ''],
  [/(job|work)site/, 'work site'],
  [/property code/, 'parcel'],
  [/contract amount/, 'contract price'],
  [/(?<=owner)s? (in fee|record|(property|premises)$)/, ''],
  [/(?<=applicant) (or )?(contractor|builder)|(contractor|builder) (or )?(?=applicant)/, ''],
  [/\bapplicant (or )?(?=owner)|(?<=owner)s? (or )?applicant/, ''],
  [new RegExp(`(?<=owner|applicant|contractor|tenant)s?( or ${ALTERNATIVE})+`), ''],
  [new RegExp(`^(${ALTERNATIVE} or )+(?=owner|applicant|contractor)`), ''],
  [/fenc(e|ing) (company|co|contractor)\b/, 'contractor'],
  [
    /(work|fence) ((to|will) be )?(performed|done|completed|installed) by|^installed by/,
    'contractor',
  ],
  [
    /(who (will be|will|is)|(person or )?company|contractor) (do|perform|complet|install|build)(e|ing)? (\w+ )?(work|fence)/,
    'contractor',
  ],
  [
    /(submitted|requested) by|permit holder|primary contact(?= name| on project|$)( on project)?/,
    'applicant',
  ],
  [/work(er|men|man)s? comp(ensation)?/, 'compensation'],
  [/how many/, 'no'],
  [/how (tall|high|long)( will (it|fence) be)?/, '$1'],
  [/^(what will fence be )?(made|constructed)$/, 'material'],
  [/ for this permit| all sides| where you can be reached|home improvement (?=contractor)/, ''],
  [/\b(total|no) (feet|foot|ft)\b|^l f$/, 'length'],
  [/\bfirst (and |or )?(middle )?last|\blast first( middle| mi)?/, ''],
  [/locations? on (lot|property)/, 'placement'],
  [/(distance )?between(?= post)/, 'spacing'],
  [/above (grade|ground)/, ''],

  [/type construction|construction type/, 'class'],
];

const TERMS_BY_WORD = new Map(
  Object.entries(WORDS_BY_TERM).flatMap(([term, words]) =>
    [...splitWords(words)].map((word) => [word, term as Term]),
  ),
);

function splitWords(text: string): Set<string> {
  return new Set(text.split(/\s+/));
}

/** Lowercase words without punctuation, digits or fillers: "txtOwnerName_2" gives "owner name". */
export function normalizeLabel(label: string): string {
  const words = label
    .replace(/^\s*([A-Za-z]|[IVX]+)[.)]\s|^(ft|feet|in)\.?,?\s(?=[A-Z])/, '')
    .replace(/\b([A-Z])\.([A-Z])\.([A-Z])\b/, '$1$2$3')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/#|(?<!alumi)num(ber)?s?(?![a-z])/g, ' no ')
    .replace(/\//g, ' or ')
    .split(/[^a-z\ufffd]+/)
    .filter((word) => word !== '' && !FILLER_WORDS.has(word))
    .join(' ');
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    words,
  )
    .replace(/ +/g, ' ')
    .trim();
}

/** The terms of `label`, and how many of its words are not understood. */
export function readTerms(label: string): { terms: Term[]; unknownCount: number } {
  const words = normalizeLabel(label).match(/\S+/g) ?? [];
  const terms = words
    .filter((word) => !NEUTRAL_WORDS.has(word))
    .map((word) => TERMS_BY_WORD.get(word) ?? TERMS_BY_WORD.get(word.replace(/(?<=ss)es$|s$/, '')));
  return {
    terms: [...new Set(terms.filter((term) => term !== undefined))],
    unknownCount: terms.filter((term) => term === undefined).length,
  };
}

/** In `pattern`, "a|b" requires either term, "a?" permits one, and no other term is permitted. */
export function createMatcher(pattern: string): (terms: Term[]) => boolean {
  const permittedTerms = new Set(pattern.split(/\W+/));
  const requiredGroups = pattern
    .split(' ')
    .filter((group) => !group.endsWith('?'))
    .map((group) => group.split('|'));
  return (terms) =>
    terms.every((term) => permittedTerms.has(term)) &&
    requiredGroups.every((group) => terms.some((term) => group.includes(term)));
}

export function hasCommonWord(first: string, second: string): boolean {
  const words = normalizeLabel(second).split(' ');
  return normalizeLabel(first)
    .split(' ')
    .some((word) => word.length > 2 && word !== 'name' && words.includes(word));
}
