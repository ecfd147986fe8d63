// The blanks that the applicant leaves for a signature, the office or a third party.
import { getBoundsCenter } from '@/lib/geometry/bounds';
import { ALWAYS_CHECKED_KEY } from '@/lib/permit/values';

import { isDirectlyAbove, isSameRow } from '../pageBounds';
import { isBareDate, listEvidence, type Reading, type Reservation } from './meanings';
import { normalizeLabel } from './terms';
import {
  mentionsOffice,
  mentionsSignature,
  mentionsThirdParty,
  parseLabel,
  type Party,
  removeAsides,
} from './vocabulary';

const MAX_SIGNATURE_GAP = 45;
const MAX_STACK_GAP = 12;

/** A line with only "Owner" under it, or "Owner ____ Date ____" after the form's first row. */
function isUnmarkedSignature(
  { blank, page, party, attribute }: Reading,
  readings: Reading[],
): boolean {
  if (!party || party === 'site' || attribute) return false;
  const { bounds, label, field } = blank;
  const row = readings.filter((other) => isSameRow(other.blank.bounds, bounds));
  const isCaptioned = !field && label !== undefined && label.bounds.minY > bounds.maxY - 4;
  if (isCaptioned && !row.some((other) => other.attribute)) return true;
  const isFirstRow = bounds.maxY < page.height / 4 && isSameRow(bounds, page.blanks[0].bounds);
  return !isFirstRow && row.some(isBareDate);
}

function findReservation(reading: Reading, readings: Reading[]): Reservation | undefined {
  const { blank, section, party, valueKey } = reading;
  // The instructions after a description or the Fence box may mention anyone.
  const hasInstructions = valueKey === 'work_description' || valueKey === ALWAYS_CHECKED_KEY;
  const evidence = hasInstructions ? [] : listEvidence(blank);
  // An aside on a party, as in "Owner (fee simple titleholder)", names nobody else.
  const [text = ''] = evidence;
  const label = normalizeLabel(party && party !== 'other' ? removeAsides(text) : text);
  if (section?.topic === 'office' || mentionsOffice(label)) return 'office';
  const isOwnValue = valueKey?.startsWith('work_') || /applicant|contractor/i.test(evidence.join());
  if (section?.topic === 'neighbor' && !isOwnValue) return 'thirdParty';
  if (mentionsThirdParty(label) && !label.startsWith('signature owner')) return 'thirdParty';
  const isSignature =
    blank.field?.kind === 'signature' ||
    evidence.some(mentionsSignature) ||
    isUnmarkedSignature(reading, readings);
  return isSignature ? 'signature' : undefined;
}

/** A date beside or under a signature or an approval is written along with it. */
function findDateReservation(
  { blank: { bounds } }: Reading,
  readings: Reading[],
): Reservation | undefined {
  return readings.find(
    ({ blank, reservation }) =>
      reservation &&
      (isDirectlyAbove(blank.bounds, bounds, MAX_STACK_GAP) ||
        (isSameRow(blank.bounds, bounds) && !/permit|application/i.test(blank.label?.text ?? ''))),
  )?.reservation;
}

/** The party of a "Print name" blank that is next to a signature, if that names a party. */
function findSigner({ blank, party, attribute }: Reading, readings: Reading[]): Party | undefined {
  if (attribute !== 'name' || !/\bprint/i.test(blank.label?.text ?? '')) return undefined;
  const { x, y } = getBoundsCenter(blank.bounds);
  const signers = readings
    .filter(({ reservation }) => reservation === 'signature')
    .map((signature) => signature.blank)
    .filter(
      ({ bounds }) =>
        isSameRow(bounds, blank.bounds) ||
        (x > bounds.minX && x < bounds.maxX && Math.abs(bounds.maxY - y) < MAX_SIGNATURE_GAP),
    )
    .map(({ label }) => parseLabel(label?.text.replace(/signature/i, '') ?? '')?.party ?? party);
  const [signer] = signers;
  const isAmbiguous = signers.some((other) => other !== (party ?? signer));
  // The contractor's name is usually a company's, and a person signs.
  return isAmbiguous || signer === 'contractor' ? 'other' : signer;
}

/** `pageReadings` with their reservations, and with each printed name given to its signer. */
export function assignReservations(pageReadings: Reading[]): Reading[] {
  const readings = pageReadings.map((reading) => ({
    ...reading,
    reservation: findReservation(reading, pageReadings),
  }));
  return readings.map((reading): Reading => {
    if (reading.reservation) return reading;
    if (isBareDate(reading))
      return { ...reading, reservation: findDateReservation(reading, readings) };
    const signer = findSigner(reading, readings);
    return signer ? { ...reading, party: signer, partySource: 'signature' } : reading;
  });
}
