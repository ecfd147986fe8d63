import { z } from 'zod';

import { splitAddress } from '@/lib/text/postalAddress';

import type { Contractor, People } from '../people';
import type { Format1Job } from './format1Schema';

const format1ContractorSchema = z.object({
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  address: z.string(),
  licenseNumber: z.string(),
  licenseExpiry: z.string(),
  insurer: z.string(),
});

/** Throws unless `value` is a format 1 contractor. */
export function migrateContractor(value: unknown): Contractor {
  const contractor = format1ContractorSchema.parse(value);
  return { ...contractor, address: splitAddress(contractor.address) };
}

export function migratePeople(job: Format1Job): People {
  const { applicantRole, owner, tenant, contractor, isSelfBuilt } = job.permit;
  const hasContractor = Object.values(contractor).some((text) => text !== '');
  return {
    applicantRole,
    owner: { ...owner, address: splitAddress(owner.address) },
    tenant,
    contractor: migrateContractor(contractor),
    // In format 1, false also meant unanswered.
    isSelfBuilt: isSelfBuilt || hasContractor ? isSelfBuilt : null,
  };
}
