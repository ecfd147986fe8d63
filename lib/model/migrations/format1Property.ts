import type { Property } from '../property';
import { EMPTY_SITE, type Site } from '../site';
import type { Format1Job } from './format1Schema';

function migrateSite({ lot, ...site }: Format1Job['plan']['site']): Site {
  const source = lot?.source === 'recorded' ? 'county' : 'applicant';
  return { ...EMPTY_SITE, ...site, lot: lot && { ...lot, source, streets: [] } };
}

export function migrateProperty(job: Format1Job): Property {
  const { plan, ruleInputs, packet, permit } = job;
  return {
    addressText: job.addressText,
    city: job.city,
    origin: job.origin,
    parcel: job.parcel,
    site: migrateSite(plan.site),
    limits: ruleInputs.limits,
    isLetterConfirmed: ruleInputs.isLetterConfirmed,
    checkedItemMessages: [],
    recipientEdits: packet.recipientEdits,
    parcelNumber: permit.parcelNumber,
    isReplacement: permit.isReplacement,
    isRemovingFence: permit.isRemovingFence,
    isFenceOwnershipKnown: permit.isFenceOwnershipKnown,
    isNextToWater: permit.isNextToWater,
  };
}
