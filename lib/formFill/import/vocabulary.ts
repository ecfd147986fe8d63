import { createMatcher, normalizeLabel, readTerms, type Term } from './terms';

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

/** A key and the pattern of its terms, as `createMatcher` reads it. The first match wins. */
type Rule = [key: string, pattern: string];

const NAMED_PARTIES = ['owner', 'contractor', 'applicant', 'tenant'] as const;
const DESCRIPTION_TERMS = 'proposed? structure? use? usual? type? location?';

const findSiteAttribute = compileRules([
  [
    'address',
    'address site|property|lot|work|fence|location proposed? structure? usual? legal? mailing? street? number? name? city? state? zip?',
  ],
  ['address', 'location site|property|lot proposed? work? street?'],
  ['address', 'site work proposed?'],
  ['address', 'street site|property|work number name?'],
  ['address', 'street site|property|work location?'],
  // "Project location" asks for the address, unless another blank does.
  ['location', 'location work proposed? use?'],
]);

/** Each is read with "fence", and without it as a bare value. */
const FENCE_RULES: Rule[] = [
  ['fence_height', 'height total? estimate? structure?'],
  ['fence_length', 'length total? estimate? structure?'],
  ['fence_dimensions', 'dimensions|size height? length? width? total? estimate? structure?'],
  ['fence_dimensions', 'height length total? estimate?'],
  ['fence_material', 'material type? color? description?'],
  ['fence_material', 'type'],
  ['fence_color', 'color description?'],
  ['fence_location', 'location|placement description? structure?'],
  ['gate_count', 'number gate total?'],
  ['gates', 'gate number? size? width?'],
  ['post_size', 'post size type?'],
  ['post_depth', 'post depth'],
  ['post_spacing', 'post spacing'],
];

const findValueKey = compileRules([
  ['parcel_number', 'parcel tax? id? number? property? usual?'],
  ['parcel_number', 'property id|tax number?'],
  ['work_description', `description work|fence property? lot? ${DESCRIPTION_TERMS}`],
  ['work_value', 'cost work|fence|estimate proposed? structure? total? valuation? material?'],
  ['work_value', 'valuation work? fence? proposed? estimate? total?'],
  ['today', 'date application'],
  ['contractor_insurer', 'compensation carrier|company contractor? name?'],
  ...FENCE_RULES.map(([key, pattern]): Rule => [key, `${pattern} fence wall? proposed?`]),
]);

const findBareValueKey = compileRules([
  ['today', 'date'],
  ['parcel_number', 'tax id|number'],
  ['contractor_insurer', 'carrier name? company?'],
  ['work_value', 'cost total?'],
  ['work_description', 'description proposed? structure? use?'],
  ['work_description', 'work type|proposed structure? use?'],
  ...FENCE_RULES.map(([key, pattern]): Rule => [key, `${pattern} work? proposed?`]),
]);

const findAttribute = compileRules([
  ['name', 'name legal? contact?'],
  ['first_name', 'first name?'],
  ['last_name', 'last name?'],
  ['mailing_address', 'mailing address street? number? city? state? zip? legal? company?'],
  ['address', 'address street? number? city? state? zip? company? contact?'],
  ['address', 'street city? state? zip?'],
  ['address', 'street number name'],
  ['city', 'city mailing?'],
  ['state', 'state mailing?'],
  ['zip', 'zip mailing?'],
  ['city_state_zip', 'city zip state? mailing?'],
  ['city_state', 'city state'],
  ['state_zip', 'state zip'],
  ['phone', 'phone number? contact?'],
  ['phone', 'contact number'],
  ['email', 'email contact? company?'],
  ['phone_email', 'phone email number? contact?'],
  ['name_address', 'name address mailing?'],
  ['name_phone', 'name phone number?'],
  ['name_address_phone', 'name address phone number?'],
  ['license', 'license state? number?'],
  ['license_expiry', 'expiry license date? state?'],
  ['expiry', 'expiry date?'],
]);

const findBusinessAttribute = compileRules([
  ['company', 'company name? legal?'],
  ['contact', 'contact name?'],
  ['phone', 'phone company|office|work number?'],
  ['phone', 'office number'],
]);

/** An aside changes the meaning only if it is short and qualifies the answer, as "(inches)" does. */
const ASIDE_PATTERN =
  /\((?!\W*(in|inches|w|work|office|evening|night|fax|existing|current)\W*\))[^)]*\)?|\binclud(e|ing)\b.*/gi;
/** What an answer should cover, or how to give it. */
const INSTRUCTION_PATTERN =
  /([:;?.,]\s|\s[-–—]+\s|\()(?=.*\w\W+\w)|\b(such as|for which|and (attach|show|include|provide|drawing))\b/i;

/** A letterhead's "Phone: 555-0100" is already answered, and "feet in height and" follows its blank. */
const NOT_A_LABEL_PATTERN = /:[^a-z]*\d{3}\W\d{4}|:\s*\S+@|^(feet|inches) .* and$/i;

const THIRD_PARTY_PATTERN =
  /\b(architect\b|engineer|designer|design professional|surveyor|lender|mortgage|bond|agent|notary|attorney|realtor|broker|sub ?contractor|electric|plumb|mechanical|hvac|neighbo(u?rs?|ring)\b|adjoining|adjacent|abutting|previous|former|(?<!owner )lessee|emergency|witness|manager|superintendent|inspector|titleholder)/;

function compileRules(rules: Rule[]): (terms: Term[]) => string | undefined {
  const matchers = rules.map(([key, pattern]) => ({ key, matches: createMatcher(pattern) }));
  return (terms) => matchers.find(({ matches }) => matches(terms))?.key;
}

/** The first key whose pattern matches `words`. */
export function findMatchingKey<Key extends string>(
  patterns: Record<Key, RegExp>,
  words: string,
): Key | undefined {
  return (Object.keys(patterns) as Key[]).find((key) => patterns[key].test(words));
}

export function removeAsides(label: string): string {
  return label.replace(ASIDE_PATTERN, ' ').trim();
}

/** `label` without its instructions: "Fence - attach a survey" gives "Fence". */
export function getLabelStem(label: string): string {
  return removeAsides(label)
    .replace(/^\W*\w{1,3}[.)]\s/, '')
    .split(INSTRUCTION_PATTERN, 1)[0];
}

function parseValue(terms: Term[]): Meaning | null {
  const attribute = findSiteAttribute(terms);
  if (attribute) return { party: 'site', attribute };
  const valueKey = findValueKey(terms);
  if (valueKey) return { valueKey };
  const bareKey = findBareValueKey(terms);
  return bareKey ? { valueKey: bareKey, isBare: true } : null;
}

function parseContact(allTerms: Term[]): Meaning | null {
  const terms = allTerms.filter((term) => term !== 'usual');
  const named = NAMED_PARTIES.find((party) => terms.includes(party));
  const partyTerms: Term[] = named ? [named] : ['site', 'property', 'lot', 'work'];
  const remainder = terms.filter((term) => !partyTerms.includes(term));
  const party = named ?? (remainder.length < terms.length ? 'site' : undefined);
  if (party && remainder.length === 0) return { party };
  const businessAttribute = findBusinessAttribute(named ? remainder : terms);
  const attribute = findAttribute(remainder);
  if (businessAttribute && (named ?? 'contractor') === 'contractor')
    return { party: named, attribute: businessAttribute, isBusiness: true };
  return attribute ? { party, attribute } : null;
}

/** Whether two terms agree on `meaning`, so that one more word is unlikely to change it. */
function isCorroborated({ party, attribute, valueKey }: Meaning, terms: Term[]): boolean {
  if (terms.length < 2) return false;
  if (party === 'site') return terms.includes('address');
  if (valueKey === 'parcel_number') return terms.includes('parcel');
  if (valueKey?.startsWith('work_'))
    return terms.includes('work') && (terms.includes('description') || terms.includes('cost'));
  return party ? attribute !== undefined : attribute === 'license';
}

function parseWords(text: string): Meaning | null {
  const { terms, unknownCount } = readTerms(text);
  if (terms.length === 0 || unknownCount > 1) return null;
  const meaning = parseValue(terms) ?? parseContact(terms);
  if (!meaning || unknownCount === 0) return meaning;
  return isCorroborated(meaning, terms) && !mentionsOtherWork(text) && !mentionsThirdParty(text)
    ? meaning
    : null;
}

/** "Fence type: wood or vinyl" asks what its stem asks. "Owner: fax" and "Date: work starts" do not. */
function parseStem(label: string): Meaning | null {
  const [first, ...later] = label
    .split(/\.\s+(?=[A-Z])/)
    .map((sentence) => parseWords(getLabelStem(sentence)));
  if (
    (first?.party === 'site' && first.attribute) ||
    (first?.valueKey && first.valueKey !== 'today')
  )
    return first;
  const last = later.at(-1);
  if (last?.valueKey && last.valueKey !== 'today') return last;
  return later.find((meaning) => meaning?.valueKey === 'work_description') ?? null;
}

/** "Address or lot no." and "Phone/fax" accept their first alternative. */
function parseFirstAlternative(label: string): Meaning | null {
  const meaning = parseWords(/^(.+?) or \w+( \w+)?$/.exec(normalizeLabel(label))?.[1] ?? '');
  return /^(address|phone|parcel_number)$/.test(meaning?.attribute ?? meaning?.valueKey ?? '')
    ? meaning
    : null;
}

/** Null unless `label` is understood beyond doubt, so "Owner’s agent" is not the owner. */
export function parseLabel(label: string): Meaning | null {
  if (NOT_A_LABEL_PATTERN.test(label)) return null;
  const text = removeAsides(label);
  return parseWords(label) ?? parseWords(text) ?? parseStem(text) ?? parseFirstAlternative(text);
}

/** The one party that `text` names, whatever else it says. `other` if it names a third party or several. */
export function findMentionedParty(text: string): Party | undefined {
  const { terms } = readTerms(text.replace(/\(if .*/i, ''));
  const parties = NAMED_PARTIES.filter((party) => terms.includes(party));
  if (mentionsThirdParty(text) || parties.length > 1) return 'other';
  // "Owner's spouse name" starts the block of someone else.
  return parties.length > 0 && terms.includes('excluded') && terms.includes('name')
    ? 'other'
    : parties[0];
}

export function mentionsThirdParty(text: string): boolean {
  return THIRD_PARTY_PATTERN.test(normalizeLabel(text));
}

export function mentionsFence(text: string): boolean {
  return /\bfenc(e|es|ing)\b/i.test(text);
}

/** Whether `text` names a kind of work that is not a fence. */
export function mentionsOtherWork(text: string): boolean {
  return /\b(deck|patio|porch|shed|garage|outbuilding|roof|siding|paint|repaint|trim|shutter|door|window|dish|solar|landscap|driveway|play|pool|sign\b|tree|addition\b)/.test(
    normalizeLabel(text),
  );
}

export function mentionsSignature(text: string): boolean {
  return /\bsign(atures?|ed|s? here)\b|\binitials?\b/.test(normalizeLabel(text));
}

/** Whether `text` labels something that the permit office or the association fills in. */
export function mentionsOffice(text: string): boolean {
  return /\b((dis)?approv|offic(er|ial|e use)|inspect|received|issued?\b|denied|committee|chairman|president|board\b|fees?\b(?! simple)|decision|a[cr]c sign|(permit|application) no\b)/.test(
    normalizeLabel(text),
  );
}
