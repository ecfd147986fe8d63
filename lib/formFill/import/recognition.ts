import { findFormValue } from '@/lib/permit/values';
import { groupValues } from '@/lib/utils/groupValues';

import { getWidth, isSameRow } from '../pageBounds';
import type { AnalyzedPage } from './analyzePage';
import { readChoice } from './choices';
import type { LabeledBlank } from './labels';
import {
  findSigner,
  getKeySuffix,
  inferParty,
  listEvidence,
  type Reading,
  readMeaning,
} from './meanings';
import { findSection, isTitle, listSections } from './sections';
import {
  mentionsOffice,
  mentionsOtherWork,
  mentionsSignature,
  mentionsThirdParty,
  normalizeLabel,
  parseLabel,
  type Party,
} from './vocabulary';

/** Who fills in a blank that the applicant leaves empty. */
type Reservation = 'signature' | 'office' | 'thirdParty';

export type Recognition = { valueKey?: string; reservation?: Reservation };

type PageReading = Reading & { pageIndex: number; reservation?: Reservation };

/** A narrower blank takes only part of a value, such as an area code. */
const MIN_BLANK_WIDTH = 50;
const MIN_FULL_ADDRESS_WIDTH = 155;
const SHORT_VALUE_KEY = /_(state|zip|height|length|value|count|depth|size|expiry)$|^today$/;
const FENCE_VALUE_KEY = /^(fence_|gate|post_)/;
const ADDRESS_ATTRIBUTES = ['address', 'city', 'state', 'zip', 'city_state_zip'];
/** The first phrases of a page hold its title. */
const TITLE_PHRASE_COUNT = 10;
const FENCE_TITLE = /\bfenc(e|es|ing)\b/i;
/** After a cover page. A list of permit types may also name a fence there. */
const FENCE_APPLICATION_TITLE = /\bfenc(e|ing)\b.*(application|notification|request)/i;
const ASSOCIATION_TITLE =
  /association|home ?owner|\bhoa\b|architectural|(property|exterior) (modification|change)/i;

function hasTitleWord(pages: AnalyzedPage[], pattern: RegExp): boolean {
  return pages.some(({ headings }) =>
    headings
      .slice(0, TITLE_PHRASE_COUNT)
      .some(({ text }) => text.length < 80 && pattern.test(text)),
  );
}

function findReservation(
  { blank, section, party, attribute }: Reading,
  row: Reading[],
  isFirstRow: boolean,
): Reservation | undefined {
  const evidence = listEvidence(blank);
  const [label] = evidence;
  if (section?.topic === 'office' || mentionsOffice(label)) return 'office';
  if (section?.topic === 'neighbor' && !/applicant|contractor/i.test(evidence.join()))
    return 'thirdParty';
  if (mentionsThirdParty(label) && !/^signature of (property )?owner/i.test(label))
    return 'thirdParty';
  if (blank.field?.kind === 'signature' || evidence.some(mentionsSignature)) return 'signature';
  // "Owner ______ Date ______" asks for a signature without saying so, unless it starts the form.
  const isBesideDate = row.some(({ valueKey, isBare }) => valueKey === 'today' && isBare);
  return party && party !== 'site' && !attribute && isBesideDate && !isFirstRow
    ? 'signature'
    : undefined;
}

/** What each blank of `page` asks for by its own label. */
function readPage(page: AnalyzedPage, pageIndex: number, isFenceForm: boolean): PageReading[] {
  const sections = listSections(page);
  const readings = page.blanks.map((blank): Reading => {
    const section = findSection(blank.bounds, sections);
    const isAboutFence =
      section?.topic !== 'otherFence' && (isFenceForm || section?.topic === 'fence');
    if (blank.isCheckbox)
      return { blank, section, valueKey: readChoice({ blank, section }, page, isAboutFence) };
    const meaning = readMeaning(blank, page);
    const isNewFence = meaning.isBare
      ? isAboutFence
      : section?.topic !== 'otherFence' || /proposed|new/i.test(listEvidence(blank).join());
    return FENCE_VALUE_KEY.test(meaning.valueKey ?? '') && !isNewFence
      ? { blank, section }
      : { blank, section, ...meaning };
  });
  const listRow = ({ blank }: Reading): Reading[] =>
    readings.filter((other) => isSameRow(other.blank.bounds, blank.bounds));
  const isFirstRow = ({ blank: { bounds } }: Reading): boolean =>
    pageIndex === 0 && bounds.maxY < page.height / 4 && isSameRow(bounds, page.blanks[0].bounds);
  const reservations = new Map(
    readings.map((reading) => [
      reading,
      findReservation(reading, listRow(reading), isFirstRow(reading)),
    ]),
  );
  const signatures = readings.filter((reading) => reservations.get(reading) === 'signature');
  return readings.map((reading) => {
    const signerParty = reading.attribute === 'name' && findSigner(reading, signatures);
    if (signerParty && !reservations.get(reading)) {
      const party = (reading.party ?? signerParty) === signerParty ? signerParty : 'other';
      return { ...reading, pageIndex, party, partySource: 'signature' };
    }
    // The date beside a signature or an approval is written along with it.
    const isDate = reading.valueKey === 'today' && reading.isBare;
    const signer = listRow(reading).find(
      (other) =>
        reservations.get(other) && !/permit|application/i.test(other.blank.label?.text ?? ''),
    );
    const reservation =
      reservations.get(reading) ?? (isDate && signer ? reservations.get(signer) : undefined);
    const attribute =
      reading.attribute ?? (reading.party && (reading.party === 'site' ? undefined : 'name'));
    return { ...reading, pageIndex, reservation, attribute };
  });
}

function hasNamed(readings: Reading[], party: Party, attribute: string): boolean {
  return readings.some((reading) => reading.party === party && reading.attribute === attribute);
}

/** The party of the contact blanks that come before the form has named anyone. */
function getDefaultParty(
  { attribute }: Reading,
  readings: Reading[],
  isOwnersForm: boolean,
): Party {
  if (attribute === 'address' && !hasNamed(readings, 'site', 'address')) return 'site';
  if (isOwnersForm && !hasNamed(readings, 'owner', 'name')) return 'owner';
  return hasNamed(readings, 'applicant', 'name') ? 'other' : 'applicant';
}

function assignParties(readings: PageReading[], pages: AnalyzedPage[]): PageReading[] {
  const isOwnersForm = hasTitleWord(pages, ASSOCIATION_TITLE);
  const assigned: PageReading[] = [];
  for (const reading of readings) {
    if (!reading.attribute || reading.party) {
      assigned.push(reading);
      continue;
    }
    const earlier = assigned.filter(({ pageIndex }) => pageIndex === reading.pageIndex);
    const isAnyoneNamed = assigned.some(({ party }) => party && party !== 'site');
    const inferred = inferParty(reading, earlier, pages[reading.pageIndex]) ?? {
      party: isAnyoneNamed ? 'other' : getDefaultParty(reading, readings, isOwnersForm),
      partySource: 'default',
    };
    const { blank, section, pageIndex, attribute, isBusiness } = reading;
    if (!isBusiness || inferred.party === 'contractor') assigned.push({ ...reading, ...inferred });
    else if (attribute === 'phone') assigned.push({ blank, section, pageIndex });
    else assigned.push({ ...reading, party: 'other', attribute: 'name' });
  }
  return assigned;
}

/** Where the form asks for one address apart from the contractor's, it needs the site's. */
function assignOnlyAddress(readings: PageReading[], pages: AnalyzedPage[]): PageReading[] {
  const [first, ...others] = readings.filter(
    ({ party, attribute }) =>
      attribute?.endsWith('address') && party !== 'contractor' && party !== 'other',
  );
  if (first?.attribute !== 'address' || !first.partySource) return readings;
  const { party, pageIndex } = first;
  const isOnlyAddress = others.every(
    (other) => other.party === party && other.pageIndex !== pageIndex,
  );
  const asksForSite = pages[pageIndex].headings.some(
    ({ text }) => text.endsWith(':') && parseLabel(text)?.party === 'site',
  );
  if (!isOnlyAddress || asksForSite) return readings;
  return readings.map((reading) =>
    reading.party === party && ADDRESS_ATTRIBUTES.includes(reading.attribute ?? '')
      ? { ...reading, party: 'site' }
      : reading,
  );
}

function getValueKey(reading: Reading): string {
  return reading.valueKey ?? `${reading.party}_${getKeySuffix(reading)}`;
}

function canHold({ blank }: Reading, valueKey: string): boolean {
  if (blank.isCheckbox) return true;
  const hasRoom = getWidth(blank.bounds) >= MIN_BLANK_WIDTH || SHORT_VALUE_KEY.test(valueKey);
  const isInInches = /^post_(depth|size)$/.test(valueKey);
  return hasRoom && blank.printedUnit !== (isInInches ? 'ft' : 'in');
}

/** A second "Owner" may be a co-owner, and a second "Height" a shed's, so a value fills one blank. */
function isBestClaim(reading: PageReading, claims: PageReading[], isRepeatable: boolean): boolean {
  if (reading.blank.isCheckbox) return claims.length === 1;
  const competingClaims = isRepeatable
    ? claims.filter(({ pageIndex }) => pageIndex === reading.pageIndex)
    : claims;
  const explicitClaims = competingClaims.filter(
    ({ partySource, isBare }) => !partySource && !isBare,
  );
  const companyClaims = competingClaims.filter(({ attribute }) => attribute === 'company');
  const candidates =
    [companyClaims, explicitClaims].find(({ length }) => length > 0) ?? competingClaims;
  const isSameField = ({ blank }: Reading): boolean =>
    blank === reading.blank ||
    (blank.field !== undefined && blank.field.name === reading.blank.field?.name);
  return FENCE_VALUE_KEY.test(getValueKey(reading))
    ? candidates.filter(({ pageIndex }) => pageIndex === candidates[0].pageIndex).every(isSameField)
    : isSameField(candidates[0]);
}

/** A bare "Date" is the day of applying only among the form's first blanks. */
function isLateDate(
  { valueKey, isBare, blank, pageIndex }: PageReading,
  readings: PageReading[],
  pages: AnalyzedPage[],
): boolean {
  const isEarly =
    pageIndex === readings[0].pageIndex && blank.bounds.maxY < pages[pageIndex].height * 0.4;
  const followsEvent = /start|complet|expir|birth/.test(
    normalizeLabel(listEvidence(blank).join(' ')),
  );
  return valueKey === 'today' && isBare === true && (!isEarly || followsEvent);
}

/** The value of each blank whose meaning is beyond doubt, and the blanks that are for someone else. */
export function recognizeBlanks(pages: AnalyzedPage[]): Map<LabeledBlank, Recognition> {
  // An association's form that names no kind of work describes whatever is applied for.
  const isFenceForm =
    hasTitleWord(pages.slice(0, 1), FENCE_TITLE) ||
    hasTitleWord(pages.slice(1, 2), FENCE_APPLICATION_TITLE) ||
    (hasTitleWord(pages, ASSOCIATION_TITLE) &&
      !pages.some(({ phrases }) =>
        phrases.some((phrase) => isTitle(phrase) && mentionsOtherWork(phrase.text)),
      ));
  const allReadings = pages.flatMap((page, pageIndex) => readPage(page, pageIndex, isFenceForm));
  const openReadings = allReadings.filter(
    ({ reservation }) => !reservation || reservation === 'thirdParty',
  );
  const readings = assignParties(
    openReadings.map((reading) =>
      reading.reservation ? { ...reading, party: 'other', valueKey: undefined } : reading,
    ),
    pages,
  );
  const addressedReadings = assignOnlyAddress(readings, pages);
  const claims = addressedReadings.filter((reading) => {
    const valueKey = getValueKey(reading);
    // On a form that has no other blank for it, "Location" asks for the site's address.
    if (valueKey === 'fence_location' && !hasNamed(addressedReadings, 'site', 'address'))
      return false;
    return (
      findFormValue(valueKey) && canHold(reading, valueKey) && !isLateDate(reading, readings, pages)
    );
  });
  // The site's address heads every page of some forms, and a date of applying starts another application.
  const isRepeatable = ({ party, pageIndex }: PageReading): boolean =>
    party === 'site' ||
    claims.some(
      (other) => other.pageIndex === pageIndex && other.valueKey === 'today' && !other.isBare,
    );
  const acceptedClaims = groupValues(
    claims,
    (reading) => `${getValueKey(reading)} ${reading.partySource === 'signature'}`,
  ).flatMap((valueClaims) =>
    valueClaims.filter((reading) => isBestClaim(reading, valueClaims, isRepeatable(reading))),
  );

  const recognitions = new Map<LabeledBlank, Recognition>(
    allReadings.map(({ blank, reservation }) => [blank, { reservation }]),
  );
  for (const { blank, party, partySource } of readings) {
    const isThirdParty = partySource
      ? !['default', 'signature'].includes(partySource)
      : listEvidence(blank).some(mentionsThirdParty);
    if (party === 'other' && isThirdParty) recognitions.set(blank, { reservation: 'thirdParty' });
  }
  for (const reading of acceptedClaims) {
    const { blank, party, attribute, pageIndex } = reading;
    const hasCityBlank = acceptedClaims.some(
      (other) =>
        other.party === party &&
        other.pageIndex === pageIndex &&
        other.attribute?.startsWith('city'),
    );
    // The office knows its own city, so a short blank gets the site's street alone.
    const isShort = party === 'site' && getWidth(blank.bounds) < MIN_FULL_ADDRESS_WIDTH;
    const isStreet = (hasCityBlank || isShort) && attribute?.endsWith('address');
    recognitions.set(blank, { valueKey: isStreet ? `${party}_street` : getValueKey(reading) });
  }
  return recognitions;
}
