import type { AnalyzedPage } from './analyzePage';
import { getClaimedKey, selectClaims } from './claims';
import { readFormKind } from './formKind';
import { listEvidence, type Reading, readPage, type Reservation } from './meanings';
import { assignParties } from './parties';
import type { LabeledBlank } from './printedLayout';
import { assignReservations } from './reservations';
import { assignSiteAddress } from './siteAddress';
import { mentionsThirdParty } from './vocabulary';

export type Recognition = { valueKey?: string; reservation?: Reservation };

/** A third party's blanks remain, because they start a block. */
function listContactCandidates(readings: Reading[]): Reading[] {
  return readings.flatMap((reading): Reading | [] => {
    if (reading.reservation === 'thirdParty')
      return { ...reading, party: 'other', valueKey: undefined };
    return reading.reservation ? [] : reading;
  });
}

/** Whether the form says that the blank is someone else's, as opposed to not saying whose it is. */
function isThirdParty({ blank, party, partySource }: Reading): boolean {
  if (party !== 'other') return false;
  return partySource
    ? !['default', 'signature'].includes(partySource)
    : listEvidence(blank).some(mentionsThirdParty);
}

/** The value of each blank whose meaning is beyond doubt, and the blanks that are for someone else. */
export function recognizeBlanks(pages: AnalyzedPage[]): Map<LabeledBlank, Recognition> {
  const formKind = readFormKind(pages);
  const allReadings = pages.flatMap((page) => assignReservations(readPage(page, formKind)));
  const readings = assignSiteAddress(
    assignParties(listContactCandidates(allReadings), formKind),
    formKind,
  );
  const claims = selectClaims(readings);

  const recognitions = new Map<LabeledBlank, Recognition>();
  for (const { blank, reservation } of allReadings) recognitions.set(blank, { reservation });
  for (const { blank } of readings.filter(isThirdParty))
    recognitions.set(blank, { reservation: 'thirdParty' });
  for (const claim of claims)
    recognitions.set(claim.blank, { valueKey: getClaimedKey(claim, claims) });
  return recognitions;
}
