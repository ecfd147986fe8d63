import { cleanText } from '@/lib/text/cleanText';
import type { Job } from '@/lib/model/job';
import { type Contractor, DEFAULT_PERMIT_INPUTS } from '@/lib/model/permit';

import { parsePhone } from './phone';

/** Ready to print. An unknown value is an empty string. */
export type Contact = { name: string; address: string; phone: string; email: string };

export const EMPTY_CONTACT: Contact = { name: '', address: '', phone: '', email: '' };

function formatContact({ name, address, phone, email }: Contact): Contact {
  return {
    name: cleanText(name),
    address: cleanText(address),
    phone: parsePhone(phone) ?? cleanText(phone),
    email: cleanText(email),
  };
}

export function getOwner({ permit: { owner }, addressText }: Job): Contact {
  return formatContact({ ...owner, address: owner.isAtSite ? addressText : owner.address });
}

/** Empty unless the tenant is the applicant. */
export function getTenant({ permit, addressText }: Job): Contact {
  return permit.applicantRole === 'tenant'
    ? formatContact({ ...permit.tenant, address: addressText })
    : EMPTY_CONTACT;
}

/** Whether the owner or tenant builds the fence. A contractor who applies always builds it. */
export function isSelfBuilt({ permit }: Job): boolean {
  return permit.isSelfBuilt && permit.applicantRole !== 'contractor';
}

/** Empty when the owner or tenant builds the fence. */
export function getContractor(job: Job): Contractor {
  const { contractor } = isSelfBuilt(job) ? DEFAULT_PERMIT_INPUTS : job.permit;
  return { ...contractor, ...formatContact(contractor) };
}

const CONTACT_GETTERS = { owner: getOwner, tenant: getTenant, contractor: getContractor };

/** The person who applies: the owner, unless the user has named another role. */
export function getApplicant(job: Job): Contact {
  return CONTACT_GETTERS[job.permit.applicantRole ?? 'owner'](job);
}

/** The recorded parcel number, else the one that the user typed. */
export function getParcelNumber({ parcel, permit }: Job): string {
  return parcel?.parcelId ?? cleanText(permit.parcelNumber);
}
