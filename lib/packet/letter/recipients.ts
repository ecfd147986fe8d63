import { getPlan, type Job } from '@/lib/model/job';
import type { RecipientEdit } from '@/lib/model/property';
import { isConsentRequired } from '@/lib/rules/checks/consentAndFees';
import { evaluateRules } from '@/lib/rules/evaluateRules';

import { getAddressKey } from './addressKeys';
import { type AdjoiningLot, listAdjoiningLots } from './adjoiningLots';

export type Recipient = RecipientEdit & {
  /** `lapsed` was proposed and then edited, and the fence no longer runs along that lot. */
  source: 'proposed' | 'added' | 'lapsed';
  /** Null when the address is not that of a lot on the parcel map. */
  lot: AdjoiningLot | null;
};

export const MAX_RECIPIENT_COUNT = 50;

const PROPOSED_ID_PREFIX = 'lot:';

export const BLANK_RECIPIENT: Recipient = {
  id: '',
  name: '',
  address: '',
  isIncluded: true,
  source: 'added',
  lot: null,
};

function findLot(lots: AdjoiningLot[], { id, address }: RecipientEdit): AdjoiningLot | null {
  // The user may have replaced a proposed address with the owner's mailing address.
  const lotAddress = id.startsWith(PROPOSED_ID_PREFIX) ? id.slice(PROPOSED_ID_PREFIX.length) : '';
  const key = getAddressKey(lotAddress || address);
  return lots.find(({ addresses }) => addresses.map(getAddressKey).includes(key)) ?? null;
}

function resolveEdit(edit: RecipientEdit, lots: AdjoiningLot[]): Recipient {
  const lot = findLot(lots, edit);
  if (lot?.stretches.length) return { ...edit, source: 'proposed', lot };
  return edit.id.startsWith(PROPOSED_ID_PREFIX)
    ? { ...edit, isIncluded: false, source: 'lapsed', lot }
    : { ...edit, source: 'added', lot };
}

/** The lots that the fence runs along, with the user's changes, then the user's other neighbors. */
export function listRecipients(job: Job): Recipient[] {
  const lots = listAdjoiningLots(getPlan(job));
  const proposals = lots
    .filter(({ stretches }) => stretches.length > 0)
    .map(({ addresses: [address] }) => ({
      id: PROPOSED_ID_PREFIX + address,
      name: '',
      address,
      isIncluded: true,
    }));
  const recipientsByHouse = new Map<AdjoiningLot | string, Recipient>();
  for (const edit of [...proposals, ...job.property.recipientEdits]) {
    const recipient = resolveEdit(edit, lots);
    const house = recipient.lot ?? (getAddressKey(edit.address) || edit.id);
    const name = edit.name || (recipientsByHouse.get(house)?.name ?? '');
    recipientsByHouse.set(house, { ...recipient, name });
  }
  return [...recipientsByHouse.values()];
}

/** One copy per included recipient, or a single unaddressed copy when there is none. */
export function listLetterCopies(job: Job): Recipient[] {
  const recipients = listRecipients(job).filter((recipient) => recipient.isIncluded);
  return recipients.length > 0 ? recipients : [BLANK_RECIPIENT];
}

export function getRecipientTitle({ name, address }: RecipientEdit): string {
  return name || address || 'Blank letter';
}

/** True where consent is required, or the user confirmed that the letters go with the application. */
export function isConsentFiled(job: Job): boolean {
  return job.property.isLetterConfirmed || evaluateRules(job).some(isConsentRequired);
}
