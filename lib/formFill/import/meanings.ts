import { type Bounds, getBoundsCenter } from '@/lib/geometry/bounds';

import { hasHorizontalOverlap, isSameRow } from '../pageBounds';
import type { AnalyzedPage } from './analyzePage';
import type { LabeledBlank } from './labels';
import { isTitle, type Section } from './sections';
import {
  type Meaning,
  mentionsThirdParty,
  normalizeLabel,
  parseLabel,
  type Party,
} from './vocabulary';

/** A blank in its section, with what it asks. `partySource` is absent when its label names the party. */
export type Reading = Meaning & {
  blank: LabeledBlank;
  section?: Section;
  partySource?: 'row' | 'column' | 'section' | 'signature' | 'default';
};

/** A longer tooltip is an instruction, which may mention anyone. */
const MAX_TOOLTIP_LENGTH = 60;
const MAX_BLOCK_GAP = 60;
const MAX_SIGNATURE_GAP = 45;
const COLUMN_TOLERANCE = 14;
const ADDRESS_PARTS = ['city', 'state', 'zip', 'city_state_zip'];

/** The blank's printed label, field name and tooltip. */
export function listEvidence({ label, field }: LabeledBlank): string[] {
  const tooltip = field && field.tooltip.length <= MAX_TOOLTIP_LENGTH ? field.tooltip : '';
  return [label?.text ?? '', field?.name ?? '', tooltip];
}

/** The attribute as it ends a value's key. */
export function getKeySuffix({ attribute = 'name' }: Meaning): string {
  return attribute.replace('mailing_', '').replace('company', 'name');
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

function hasCommonWord(first: string, second: string): boolean {
  const words = normalizeLabel(second).split(' ');
  return normalizeLabel(first)
    .split(' ')
    .some((word) => word !== 'name' && words.includes(word));
}

function parseEvidence(blank: LabeledBlank, { blanks }: AnalyzedPage): Meaning | null {
  const [label, name, tooltip] = listEvidence(blank);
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
  if (label || normalizeLabel(name)) return printed;
  // Form editors copy a tooltip along with its field, so a repeated one proves nothing.
  const isRepeated = blanks.some((other) => other !== blank && other.field?.tooltip === tooltip);
  return isRepeated ? null : parseLabel(tooltip);
}

/** What a text blank asks for. A name that is not understood is that of someone unknown. */
export function readMeaning(blank: LabeledBlank, page: AnalyzedPage): Meaning {
  const evidence = listEvidence(blank);
  if (evidence.some(mentionsThirdParty)) return { party: 'other', attribute: 'name' };
  const meaning = parseEvidence(blank, page);
  if (meaning) return meaning;
  const words = normalizeLabel(evidence[0] || evidence[1]);
  const isUnknownParty =
    /\b(name|company|contact)\b/.test(words) &&
    !/qualifier|subdivision|project|community/.test(words);
  return isUnknownParty ? { party: 'other', attribute: 'name' } : {};
}

/** The blank together with its label. */
function getExtent({ bounds, label }: LabeledBlank): Bounds {
  return { ...bounds, minX: Math.min(bounds.minX, label?.bounds.minX ?? bounds.minX) };
}

/** The party of a "Print name" blank that is next to one of `signatures`, if that names a party. */
export function findSigner({ blank }: Reading, signatures: Reading[]): Party | undefined {
  if (!/\bprint/i.test(blank.label?.text ?? '')) return undefined;
  const { x, y } = getBoundsCenter(blank.bounds);
  const nearby = signatures
    .map((signature) => signature.blank)
    .filter(
      ({ bounds }) =>
        isSameRow(bounds, blank.bounds) ||
        (x > bounds.minX && x < bounds.maxX && Math.abs(bounds.maxY - y) < MAX_SIGNATURE_GAP),
    );
  const [party, ...others] = nearby.map(
    ({ label }) => parseLabel(label?.text.replace(/signature/i, '') ?? '')?.party,
  );
  if (others.some((other) => other !== party)) return 'other';
  // The contractor's name is usually a company's, and a person signs.
  return party === 'contractor' ? 'other' : party;
}

/** The nearest reading over `reading` in its column, unless a title separates them. */
function findAbove(
  { blank }: Reading,
  earlier: Reading[],
  { headings }: AnalyzedPage,
): Reading | undefined {
  const extent = getExtent(blank);
  const overlapping = earlier.filter(
    (other) =>
      hasHorizontalOverlap(getExtent(other.blank), extent) &&
      other.blank.bounds.maxY < extent.maxY &&
      extent.minY - other.blank.bounds.maxY < MAX_BLOCK_GAP,
  );
  const lowest = overlapping.at(-1);
  if (!lowest) return undefined;
  const isSeparated = headings.some(
    (heading) =>
      isTitle(heading) &&
      heading.bounds.minY > lowest.blank.bounds.maxY - 2 &&
      heading.bounds.maxY < extent.minY + 4 &&
      hasHorizontalOverlap(heading.bounds, extent),
  );
  const row = overlapping.filter((other) => isSameRow(other.blank.bounds, lowest.blank.bounds));
  return isSeparated
    ? undefined
    : (row.find((other) => other.blank.bounds.maxX > blank.bounds.minX) ?? lowest);
}

/**
 * The party of a blank labeled only "Phone" or "City", from the `earlier` readings of its page or
 * from its section. Undefined when neither says.
 */
export function inferParty(
  reading: Reading,
  earlier: Reading[],
  page: AnalyzedPage,
): Pick<Reading, 'party' | 'partySource'> | undefined {
  const { blank, section, attribute = '' } = reading;
  const canBe = (party: string | undefined): party is Party =>
    party === 'site'
      ? ADDRESS_PARTS.includes(attribute)
      : ['owner', 'contractor', 'applicant', 'tenant', 'other'].includes(party ?? '');
  const block = earlier.filter((other) => other.section === section && canBe(other.party));
  const topic = section?.topic;
  // A name starts a block, so it takes no party from the blanks before it.
  if (attribute !== 'name' && block.length > 0) {
    const left = block.filter((other) => isSameRow(other.blank.bounds, blank.bounds)).at(-1);
    const above = findAbove(reading, block, page);
    const continuesColumn =
      above &&
      Math.abs(getExtent(above.blank).minX - getExtent(blank).minX) < COLUMN_TOLERANCE &&
      (above.attribute === 'name' || above.partySource === 'column');
    if (left && (left.attribute === 'name' || !continuesColumn))
      return { party: left.party, partySource: 'row' };
    if (above) return { party: above.party, partySource: 'column' };
  }
  const isSectionOpen = block.every(
    (other) => other.party === topic && other.attribute !== attribute,
  );
  const isSiteAddress = topic === 'site' && attribute === 'address';
  return isSectionOpen && (canBe(topic) || isSiteAddress)
    ? { party: topic, partySource: 'section' }
    : undefined;
}
