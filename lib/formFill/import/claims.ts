// Which of the blanks that ask for a value gets it.
import { findFormValue } from '@/lib/permit/values';
import { groupValues } from '@/lib/utils/groupValues';

import { getWidth, isSameRow } from '../pageBounds';
import { getValueKey, isBareDate, isFenceValue, listEvidence, type Reading } from './meanings';

/** A narrower blank takes only part of a value, such as an area code. */
const MIN_BLANK_WIDTH = 50;
const MIN_FULL_ADDRESS_WIDTH = 155;
const SHORT_VALUE_KEY = /_(state|zip|height|length|value|count|depth|size|expiry)$|^today$/;

function canHold(reading: Reading): boolean {
  const { blank } = reading;
  const valueKey = getValueKey(reading);
  if (blank.isCheckbox) return true;
  const hasRoom = getWidth(blank.bounds) >= MIN_BLANK_WIDTH || SHORT_VALUE_KEY.test(valueKey);
  const isInInches = /^post_(depth|size)$/.test(valueKey);
  return hasRoom && blank.printedUnit !== (isInInches ? 'ft' : 'in');
}

/** A bare "Date" is the day of applying only at the top of the form, or among its contact details. */
function isLateDate(reading: Reading, readings: Reading[]): boolean {
  if (!isBareDate(reading)) return false;
  const { blank, page } = reading;
  const isBesidePhone = readings.some(
    (other) =>
      other.page === page &&
      other.attribute === 'phone' &&
      isSameRow(other.blank.bounds, blank.bounds),
  );
  const isEarly =
    page === readings[0].page && (blank.bounds.maxY < page.height * 0.4 || isBesidePhone);
  return !isEarly || /start|complet|expir|birth/i.test(listEvidence(blank).join(' '));
}

/** A second "Owner" may be a co-owner, and a second "Height" a shed's, so a value fills one blank. */
function isBestClaim(reading: Reading, claims: Reading[], isRepeatable: boolean): boolean {
  if (reading.blank.isCheckbox) return claims.length === 1;
  const competingClaims = isRepeatable
    ? claims.filter(({ page }) => page === reading.page)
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
  return isFenceValue(reading)
    ? candidates.filter(({ page }) => page === candidates[0].page).every(isSameField)
    : isSameField(candidates[0]);
}

/** The readings that are filled in. */
export function selectClaims(readings: Reading[]): Reading[] {
  const claims = readings.filter(
    (reading) =>
      findFormValue(getValueKey(reading)) && canHold(reading) && !isLateDate(reading, readings),
  );
  // The site's address heads every page of some forms, and a date of applying starts another application.
  const isRepeatable = ({ party, page }: Reading): boolean =>
    party === 'site' ||
    claims.some((other) => other.page === page && other.valueKey === 'today' && !other.isBare);
  return groupValues(
    claims,
    (reading) => `${getValueKey(reading)} ${reading.partySource === 'signature'}`,
  ).flatMap((valueClaims) =>
    valueClaims.filter((reading) => isBestClaim(reading, valueClaims, isRepeatable(reading))),
  );
}

/** An address gets the street alone if its city has a blank, or if it is the site's and has little room. */
export function getClaimedKey(claim: Reading, claims: Reading[]): string {
  const { blank, page, party, attribute } = claim;
  if (attribute !== 'address' && attribute !== 'mailing_address') return getValueKey(claim);
  const hasCityBlank = claims.some(
    (other) => other.party === party && other.page === page && other.attribute?.startsWith('city'),
  );
  const isShort = party === 'site' && getWidth(blank.bounds) < MIN_FULL_ADDRESS_WIDTH;
  return hasCityBlank || isShort ? `${party}_street` : getValueKey(claim);
}
