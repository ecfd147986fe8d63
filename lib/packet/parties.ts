import type { Job } from '@/lib/jobs/schema';

import { type Contact, getContractor, getOwner, getTenant } from './permit/contacts';

/** The people on the job whose names are known. */
export function listParties(job: Job): { role: string; contact: Contact }[] {
  const parties = [
    { role: 'Owner', contact: getOwner(job) },
    { role: 'Tenant', contact: getTenant(job) },
    { role: 'Contractor', contact: getContractor(job) },
  ];
  return parties.filter(({ contact }) => contact.name !== '');
}
