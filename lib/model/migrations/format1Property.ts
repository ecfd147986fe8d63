import type { Property } from '../property';
import { EMPTY_SITE, type Site } from '../site';
import { migrateCity } from './format1City';
import type { Format1Job } from './format1Schema';

function migrateSite({ lot, ...site }: Format1Job['plan']['site']): Site {
  const source = lot?.source === 'recorded' ? 'county' : 'applicant';
  return { ...EMPTY_SITE, ...site, lot: lot && { ...lot, source, streets: [] } };
}

function migrateParcel({ parcel, plan }: Format1Job): Property['parcel'] {
  if (!parcel) return null;
  const hasBuildings =
    parcel.buildingCredit !== null ||
    plan.site.structures.some(({ source }) => source === 'recorded');
  return { ...parcel, streetCredit: null, hasBuildings, chosenLotRequest: null };
}

/** Format 1 did not tell a failed lookup from an uncovered address. One more lookup settles it. */
function listMissingData({ addressText, city }: Format1Job): Property['missingData'] {
  return addressText !== '' && !city ? ['lot'] : [];
}

/** A job that moved to another lot kept its edits to the neighbors of the previous one. */
function listCurrentRecipientEdits({ plan, packet }: Format1Job): Property['recipientEdits'] {
  const { lot } = plan.site;
  if (lot?.source !== 'recorded') return packet.recipientEdits;
  const neighborIds = lot.lotLines.flatMap(({ adjoiningAddresses }) =>
    adjoiningAddresses.map((address) => `lot:${address}`),
  );
  return packet.recipientEdits.filter(
    ({ id }) => !id.startsWith('lot:') || neighborIds.includes(id),
  );
}

export function migrateProperty(job: Format1Job): Property {
  const { plan, ruleInputs, packet, permit } = job;
  const recipientEdits = listCurrentRecipientEdits(job);
  const hasStaleNeighbors = recipientEdits.length < packet.recipientEdits.length;
  return {
    addressText: job.addressText,
    city: job.city && migrateCity(job.city),
    origin: job.origin,
    parcel: migrateParcel(job),
    missingData: listMissingData(job),
    site: migrateSite(plan.site),
    limits: ruleInputs.limits,
    isLetterConfirmed: ruleInputs.isLetterConfirmed && !hasStaleNeighbors,
    answers: {},
    checkedItemMessages: [],
    recipientEdits,
    parcelNumber: permit.parcelNumber,
    isReplacement: permit.isReplacement,
    isRemovingFence: permit.isRemovingFence,
    isFenceOwnershipKnown: permit.isFenceOwnershipKnown,
    isNextToWater: permit.isNextToWater,
  };
}
