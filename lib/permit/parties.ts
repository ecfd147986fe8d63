import type { Job } from '@/lib/model/job';

import { type Contact, getContractor, getOwner, getTenant } from './contacts';

/** The people on the job whose names are known. */
export function listParties(job: Job): { role: string; contact: Contact }[] {
  const parties = [
    { role: 'Owner', contact: getOwner(job) },
    { role: 'Tenant', contact: getTenant(job) },
    { role: 'Contractor', contact: getContractor(job) },
  ];
  return parties.filter(({ contact }) => contact.name !== '');
}
