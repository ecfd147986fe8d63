// What a blank asks for, by its own label and field name.
import { doBoundsOverlap, expandBounds } from '@/lib/geometry/bounds';

import type { AnalyzedPage } from './analyzePage';
import { readChoice } from './choices';
import type { FormKind } from './formKind';
import type { LabeledBlank } from './printedLayout';
import { findSection, findWorkTopic, listSections, type Section } from './sections';
import { hasCommonWord, normalizeLabel } from './terms';
import { findMentionedParty, type Meaning, mentionsThirdParty, parseLabel } from './vocabulary';

/** Who fills in a blank that the applicant leaves empty. */
export type Reservation = 'signature' | 'office' | 'thirdParty';

/** A blank on its page, with what it asks. `partySource` is absent when its label names the party. */
export type Reading = Meaning & {
  blank: LabeledBlank;
  page: AnalyzedPage;
  section?: Section;
  partySource?: 'row' | 'column' | 'section' | 'signature' | 'default';
  reservation?: Reservation;
};

/** A longer tooltip or label is an instruction, which may mention anyone. */
const MAX_NAME_LENGTH = 60;
/** Some patterns take quadratic time. */
const MAX_EVIDENCE_LENGTH = 600;
const CONTEXT_RANGE = 40;
const COMMUNITY_NAME_PATTERN =
  /^(the )?([\w ]{3,40}?) (home ?owner|property owner|community assoc|association|hoa\b)/i;
/** A bare "Tax ID" may be a business's, and a bare "Carrier" that of any insurance. */
const CONTEXT_PATTERNS: Partial<Record<string, RegExp>> = {
  parcel_number: /^(project|property|site|job) (location|address|info)/i,
  contractor_insurer: /compensation/i,
};
const KEY_SUFFIXES: Partial<Record<string, string>> = {
  mailing_address: 'address',
  location: 'address',
  company: 'name',
  expiry: 'license_expiry',
};

/** The blank's printed label, field name and tooltip. */
export function listEvidence({ label, field }: LabeledBlank): string[] {
  const tooltip = field && field.tooltip.length <= MAX_NAME_LENGTH ? field.tooltip : '';
  return [label?.text ?? '', field?.name ?? '', tooltip].map((text) =>
    text.slice(0, MAX_EVIDENCE_LENGTH),
  );
}

/** The attribute as it ends a value's key. */
function getKeySuffix({ attribute = 'name' }: Meaning): string {
  return KEY_SUFFIXES[attribute] ?? attribute;
}

/** Null when the two meanings disagree. */
function mergeMeanings(named: Meaning, printed: Meaning): Meaning | null {
  const party = named.party ?? printed.party;
  const isConsistent =
    named.valueKey === printed.valueKey &&
    party === (printed.party ?? party) &&
    getKeySuffix(named) === getKeySuffix(printed);
  const attribute = printed.attribute ?? named.attribute;
  const isOtherBusiness = printed.isBusiness && (party ?? 'contractor') !== 'contractor';
  return isConsistent && !isOtherBusiness
    ? {
        ...named,
        party,
        attribute,
        isBare: named.isBare && printed.isBare,
        isBusiness: printed.isBusiness,
      }
    : null;
}

/** An association's form calls the site by the name in its title, as in "Oak Hills address". */
function replaceCommunityName(text: string, { headings }: AnalyzedPage): string {
  const name = headings
    .map((heading) => COMMUNITY_NAME_PATTERN.exec(heading.text)?.[2])
    .find(Boolean);
  return name && /address/i.test(text)
    ? text.toLowerCase().replace(name.toLowerCase(), 'site')
    : text;
}

function parseEvidence(blank: LabeledBlank, page: AnalyzedPage): Meaning | null {
  const [label, name, tooltip] = listEvidence(blank).map((text) =>
    replaceCommunityName(text, page),
  );
  const printed = parseLabel(label);
  const named = parseLabel(name);
  if (named && printed) return mergeMeanings(named, printed);
  if (named) {
    const words = normalizeLabel(label);
    // A name that only repeats the end of its label says less than that label.
    return words === '' ||
      (hasCommonWord(name, label) && !words.endsWith(` ${normalizeLabel(name)}`))
      ? named
      : null;
  }
  // A name that is not understood may still say whose the blank is.
  if (printed?.attribute && !printed.party && !/\bsame as/i.test(name))
    return { ...printed, party: findMentionedParty(name) };
  if (label || normalizeLabel(name)) return printed;
  // Form editors copy a tooltip along with its field, so a repeated one proves nothing.
  const isRepeated = page.blanks.some(
    (other) => other !== blank && other.field?.tooltip === tooltip,
  );
  return isRepeated ? null : parseLabel(tooltip);
}

/** What a text blank asks for. A name that is not understood is that of someone unknown. */
function readMeaning(blank: LabeledBlank, page: AnalyzedPage): Meaning {
  const evidence = listEvidence(blank);
  const meaning = parseEvidence(blank, page);
  const isNamed = meaning?.valueKey === 'work_description' || parseLabel(evidence[0])?.party;
  // A description may be asked to cover the neighbors, and a field's name may lack the "or" of its label.
  if (!isNamed && evidence.some(mentionsThirdParty)) return { party: 'other', attribute: 'name' };
  if (meaning) return meaning;
  const text = evidence[0] || evidence[1];
  const words = normalizeLabel(text);
  // A label that is not understood still starts the block of whomever it names.
  const party = text.length <= MAX_NAME_LENGTH ? findMentionedParty(text) : undefined;
  if (party) return { party, attribute: 'unknown_name' };
  const isUnknownParty =
    /\b(name|company|contact)\b/.test(words) &&
    !/qualifier|subdivision|project|community|association|development/.test(words);
  return isUnknownParty ? { party: 'other', attribute: 'name' } : {};
}

export function getValueKey(reading: Reading): string {
  return reading.valueKey ?? `${reading.party}_${getKeySuffix(reading)}`;
}

export function isFenceValue({ valueKey = '' }: Reading): boolean {
  return /^(fence_|gate|post_)/.test(valueKey);
}

export function isBareDate({ valueKey, isBare }: Reading): boolean {
  return valueKey === 'today' && isBare === true;
}

/** Whether a text just before or over the blank matches `pattern`. */
export function hasContext({ blank, page }: Reading, pattern: RegExp): boolean {
  const context = {
    ...expandBounds(blank.bounds, CONTEXT_RANGE),
    minX: 0,
    maxY: blank.bounds.maxY,
  };
  return page.phrases.some(
    ({ text, bounds }) => doBoundsOverlap(bounds, context) && pattern.test(text),
  );
}

/** Whether the text around a blank supports what its label alone leaves open. */
function fitsContext(reading: Reading, isAboutFence: boolean): boolean {
  const { blank, section, valueKey = '', isBare } = reading;
  if (isFenceValue(reading))
    return isBare
      ? isAboutFence
      : section?.topic !== 'otherFence' || /proposed|new/i.test(listEvidence(blank).join());
  const pattern = isBare && CONTEXT_PATTERNS[valueKey];
  return !pattern || hasContext(reading, pattern);
}

export function readPage(page: AnalyzedPage, formKind: FormKind): Reading[] {
  const sections = listSections(page);
  return page.blanks.map((blank) => {
    const section = findSection(blank.bounds, sections);
    const topic = findWorkTopic(blank, section, page);
    const isAboutFence =
      topic === 'fence' ||
      (formKind.isAboutFence && topic !== 'otherFence' && topic !== 'otherWork');
    const unread = { blank, page, section };
    if (blank.isCheckbox)
      return { ...unread, valueKey: readChoice(blank, section, page, isAboutFence) };
    const reading = { ...unread, ...readMeaning(blank, page) };
    return fitsContext(reading, isAboutFence) ? reading : unread;
  });
}
