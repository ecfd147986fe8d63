import type { Property } from '../property';
import type { Format1Job } from './format1Schema';

export function migrateProperty(job: Format1Job): Property {
  const { plan, ruleInputs, packet, permit } = job;
  return {
    addressText: job.addressText,
    city: job.city,
    origin: job.origin,
    parcel: job.parcel,
    site: plan.site,
    limits: ruleInputs.limits,
    isLetterConfirmed: ruleInputs.isLetterConfirmed,
    recipientEdits: packet.recipientEdits,
    parcelNumber: permit.parcelNumber,
    isReplacement: permit.isReplacement,
    isRemovingFence: permit.isRemovingFence,
    isFenceOwnershipKnown: permit.isFenceOwnershipKnown,
    isNextToWater: permit.isNextToWater,
  };
}
