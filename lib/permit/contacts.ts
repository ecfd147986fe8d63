import type { Job } from '@/lib/model/job';
import { type Contractor, EMPTY_PEOPLE } from '@/lib/model/people';
import { cleanText } from '@/lib/text/cleanText';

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

export function getOwner(job: Job): Contact {
  const { owner } = job.people;
  const { addressText } = job.property;
  return formatContact({ ...owner, address: owner.isAtSite ? addressText : owner.address });
}

/** Empty unless the tenant is the applicant. */
export function getTenant(job: Job): Contact {
  const { addressText } = job.property;
  return job.people.applicantRole === 'tenant'
    ? formatContact({ ...job.people.tenant, address: addressText })
    : EMPTY_CONTACT;
}

/** Whether the owner or tenant builds the fence. A contractor who applies always builds it. */
export function isSelfBuilt(job: Job): boolean {
  return job.people.isSelfBuilt && job.people.applicantRole !== 'contractor';
}

/** Empty when the owner or tenant builds the fence. */
export function getContractor(job: Job): Contractor {
  const { contractor } = isSelfBuilt(job) ? EMPTY_PEOPLE : job.people;
  return { ...contractor, ...formatContact(contractor) };
}

const CONTACT_GETTERS = { owner: getOwner, tenant: getTenant, contractor: getContractor };

/** The person who applies: the owner, unless the user has named another role. */
export function getApplicant(job: Job): Contact {
  return CONTACT_GETTERS[job.people.applicantRole ?? 'owner'](job);
}

/** The recorded parcel number, else the one that the user typed. */
export function getParcelNumber(job: Job): string {
  const { parcel } = job.property;
  return parcel?.parcelId ?? cleanText(job.property.parcelNumber);
}
