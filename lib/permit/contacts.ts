import type { Job } from '@/lib/model/job';
import { type Contractor, EMPTY_PEOPLE } from '@/lib/model/people';
import { cleanText } from '@/lib/text/cleanText';
import {
  EMPTY_ADDRESS,
  formatPostalAddress,
  type PostalAddress,
  splitAddress,
} from '@/lib/text/postalAddress';

import { parsePhone } from './phone';

/** Ready to print. An unknown value is an empty string. */
export type Contact = {
  name: string;
  address: string;
  addressParts: PostalAddress;
  phone: string;
  email: string;
};

type TypedContact = Pick<Contractor, 'name' | 'phone' | 'email'>;

export function formatContact(
  { name, phone, email }: TypedContact,
  address: PostalAddress,
): Contact {
  return {
    name: cleanText(name),
    address: formatPostalAddress(address),
    addressParts: address,
    phone: parsePhone(phone) ?? cleanText(phone),
    email: cleanText(email),
  };
}

export const EMPTY_CONTACT = formatContact(EMPTY_PEOPLE.tenant, EMPTY_ADDRESS);

export function getSiteAddress(job: Job): PostalAddress {
  return splitAddress(job.property.addressText);
}

export function getOwner(job: Job): Contact {
  const { owner } = job.people;
  return formatContact(owner, owner.isAtSite ? getSiteAddress(job) : owner.address);
}

/** Empty unless the tenant is the applicant. */
export function getTenant(job: Job): Contact {
  return job.people.applicantRole === 'tenant'
    ? formatContact(job.people.tenant, getSiteAddress(job))
    : EMPTY_CONTACT;
}

/** Who the fence is for: the tenant when the tenant applies, else the owner. */
export function getClientRole({ people }: Job): 'owner' | 'tenant' {
  return people.applicantRole === 'tenant' ? 'tenant' : 'owner';
}

export function getClient(job: Job): Contact {
  return getClientRole(job) === 'tenant' ? getTenant(job) : getOwner(job);
}

/** Whether the owner or tenant builds the fence. A contractor who applies always builds it. */
export function isSelfBuilt(job: Job): boolean {
  return job.people.isSelfBuilt === true && job.people.applicantRole !== 'contractor';
}

export function hasContractor({ people }: Job): boolean {
  if (people.applicantRole === 'contractor') return true;
  return people.isSelfBuilt === null ? people.contractor.name !== '' : !people.isSelfBuilt;
}

/** Empty when the owner or tenant builds the fence. */
export function getContractor(job: Job): Contact & Omit<Contractor, 'address'> {
  const { contractor } = hasContractor(job) ? job.people : EMPTY_PEOPLE;
  return { ...contractor, ...formatContact(contractor, contractor.address) };
}

const CONTACT_GETTERS = { owner: getOwner, tenant: getTenant, contractor: getContractor };

/** The person who applies: the owner, unless the user has named another role. */
export function getApplicant(job: Job): Contact {
  return CONTACT_GETTERS[job.people.applicantRole ?? 'owner'](job);
}

/** The people on the job whose names are known. */
export function listParties(job: Job): { role: string; contact: Contact }[] {
  const parties = [
    { role: 'Owner', contact: getOwner(job) },
    { role: 'Tenant', contact: getTenant(job) },
    { role: 'Contractor', contact: getContractor(job) },
  ];
  return parties.filter(({ contact }) => contact.name !== '');
}

/** The recorded parcel number, else the one that the user typed. */
export function getParcelNumber(job: Job): string {
  const { parcel } = job.property;
  return parcel?.parcelId ?? cleanText(job.property.parcelNumber);
}
