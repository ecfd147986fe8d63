// Whose a blank is, when its label says only "Phone" or "City".
import type { Bounds } from '@/lib/geometry/bounds';

import { hasHorizontalOverlap, isSameRow } from '../pageBounds';
import type { AnalyzedPage } from './analyzePage';
import type { FormKind } from './formKind';
import { hasContext, type Reading } from './meanings';
import type { LabeledBlank } from './printedLayout';
import { isTitle, type Section } from './sections';
import type { Party } from './vocabulary';

type Attribution = Pick<Reading, 'party' | 'partySource'>;

const MAX_BLOCK_GAP = 60;
const COLUMN_TOLERANCE = 14;
const PERSON_PARTIES = ['owner', 'contractor', 'applicant', 'tenant', 'other'];
const NAME_PARTS = ['first_name', 'last_name'];

/** The blank together with its label. */
function getExtent({ bounds, label }: LabeledBlank): Bounds {
  return { ...bounds, minX: Math.min(bounds.minX, label?.bounds.minX ?? bounds.minX) };
}

/** Whether a title starts something new between the two blanks. */
function isSeparated(
  upper: LabeledBlank,
  lower: LabeledBlank,
  { headings }: AnalyzedPage,
): boolean {
  const extent = getExtent(lower);
  return headings.some(
    (heading) =>
      isTitle(heading) &&
      heading.bounds.minY > upper.bounds.maxY - 2 &&
      heading.bounds.maxY < extent.minY + 4 &&
      heading.bounds.minX < extent.maxX,
  );
}

/** The nearest reading over `reading` in its column. */
function findAbove({ blank }: Reading, earlier: Reading[]): Reading | undefined {
  const extent = getExtent(blank);
  const overlapping = earlier.filter(
    (other) =>
      hasHorizontalOverlap(getExtent(other.blank), extent) &&
      other.blank.bounds.maxY < extent.maxY &&
      extent.minY - other.blank.bounds.maxY < MAX_BLOCK_GAP,
  );
  const lowest = overlapping.at(-1);
  if (!lowest) return undefined;
  const row = overlapping.filter((other) => isSameRow(other.blank.bounds, lowest.blank.bounds));
  return row.find((other) => other.blank.bounds.maxX > blank.bounds.minX) ?? lowest;
}

/** The earlier reading of `block` that `reading` continues: beside it, over it, or else the last. */
function findContinued(reading: Reading, block: Reading[]): Attribution | undefined {
  const { blank, page } = reading;
  const left = block.filter((other) => isSameRow(other.blank.bounds, blank.bounds)).at(-1);
  const isOneParty = block.every(({ party }) => party === block[0].party || party === 'site');
  const nearest = findAbove(reading, block) ?? (isOneParty ? block.at(-1) : undefined);
  const above = nearest && !isSeparated(nearest.blank, blank, page) ? nearest : undefined;
  const continuesColumn =
    above &&
    Math.abs(getExtent(above.blank).minX - getExtent(blank).minX) < COLUMN_TOLERANCE &&
    (isName(above) || (above.partySource ?? 'column') === 'column');
  if (left && (isName(left) || !continuesColumn)) return { party: left.party, partySource: 'row' };
  return above && { party: above.party, partySource: 'column' };
}

function isName({ attribute = '' }: Reading): boolean {
  return /name|company/.test(attribute);
}

function getPartySection({ section }: Reading): Section | undefined {
  return PERSON_PARTIES.includes(section?.topic ?? '') ? section : undefined;
}

/** A name starts a block, unless it is the other half of the name before it. */
function startsBlock({ attribute = '' }: Reading, previous: Reading | undefined): boolean {
  const isOtherHalf = NAME_PARTS.every(
    (part) => part === attribute || part === previous?.attribute,
  );
  return attribute.includes('name') && !isOtherHalf;
}

/** The party that the `earlier` readings of the page, or else the section, give to `reading`. */
function inferParty(reading: Reading, earlier: Reading[]): Attribution | undefined {
  const { section, attribute = '' } = reading;
  const canBe = (party: string | undefined): party is Party =>
    party === 'site' ? /^(city|state|zip)/.test(attribute) : PERSON_PARTIES.includes(party ?? '');
  const block = earlier.filter(
    (other) => getPartySection(other) === getPartySection(reading) && canBe(other.party),
  );
  const continued = startsBlock(reading, block.at(-1)) ? undefined : findContinued(reading, block);
  if (continued) return continued;
  const topic = section?.topic;
  const isSectionOpen = block.every(
    (other) =>
      other.section !== section || (other.party === topic && other.attribute !== attribute),
  );
  const isSiteAddress = topic === 'site' && attribute === 'address';
  return isSectionOpen && (canBe(topic) || isSiteAddress)
    ? { party: topic, partySource: 'section' }
    : undefined;
}

export function hasNamed(readings: Reading[], party: Party, attribute: string): boolean {
  return readings.some((reading) => reading.party === party && reading.attribute === attribute);
}

/** The party of a contact blank that is in no block or section. */
function getDefaultParty(
  reading: Reading,
  earlier: Reading[],
  readings: Reading[],
  { isAssociation }: FormKind,
): Party {
  if (reading.attribute === 'license')
    return hasContext(reading, /contractor/i) ? 'contractor' : 'other';
  if (earlier.some(({ party }) => party && party !== 'site')) return 'other';
  if (reading.attribute === 'address' && !hasNamed(readings, 'site', 'address')) return 'site';
  if (isAssociation && !hasNamed(readings, 'owner', 'name')) return 'owner';
  return hasNamed(readings, 'applicant', 'name') ? 'other' : 'applicant';
}

function assignParty(
  reading: Reading,
  earlier: Reading[],
  readings: Reading[],
  formKind: FormKind,
): Reading {
  const { blank, page, section, party, attribute, isBusiness } = reading;
  if (party || !attribute) return reading;
  const earlierOnPage = earlier.filter((other) => other.page === page);
  // An insurance policy and a city's license expire too.
  if (
    attribute === 'expiry' &&
    !earlierOnPage.slice(-2).some((other) => other.attribute === 'license')
  )
    return { blank, page, section };
  const attribution = inferParty(reading, earlierOnPage) ?? {
    party: getDefaultParty(reading, earlier, readings, formKind),
    partySource: 'default',
  };
  if (!isBusiness || attribution.party === 'contractor') return { ...reading, ...attribution };
  // An owner's work phone is unknown, and another company or contact starts its own block.
  return attribute === 'phone'
    ? { blank, page, section }
    : { ...reading, party: 'other', attribute: 'name' };
}

/** Gives a party to each reading that asks for a contact's attribute, in reading order. */
export function assignParties(allReadings: Reading[], formKind: FormKind): Reading[] {
  // A party alone, as in "Owner ____", asks for the name.
  const readings = allReadings.map((reading) =>
    reading.party && reading.party !== 'site'
      ? { ...reading, attribute: reading.attribute ?? 'name' }
      : reading,
  );
  const assigned: Reading[] = [];
  for (const reading of readings) assigned.push(assignParty(reading, assigned, readings, formKind));
  return assigned;
}
