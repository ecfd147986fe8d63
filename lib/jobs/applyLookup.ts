import type { Parcel } from '@/lib/api/types';
import type { City } from '@/lib/model/city';
import { type Job, replacePlan } from '@/lib/model/job';
import { EMPTY_SITE } from '@/lib/model/site';

import { movePlanToParcel } from './movePlan';

/** What the user accepted at the end of a lookup. A null city or parcel was not obtained. */
export type LookupOutcome = {
  addressText: string;
  city: City | null;
  parcel: Parcel | null;
  /** The user picked `parcel` from the nearby lots. */
  isLotChosen?: boolean;
  /** The user said that none of the nearby lots is theirs. */
  isLotRejected?: boolean;
};

function applyParcel(job: Job, parcel: Parcel): Job {
  const { parcelId, siteAddress, sourceOfficeId, sourceOfficeName, credit, buildingCredit } =
    parcel;
  const fetchedAt = new Date().toISOString();
  const record = {
    parcelId,
    siteAddress,
    sourceOfficeId,
    sourceOfficeName,
    credit,
    buildingCredit,
    fetchedAt,
  };
  const { origin, plan } = movePlanToParcel(job, parcel);
  return replacePlan({ ...job, property: { ...job.property, origin, parcel: record } }, plan);
}

function removeParcel(job: Job): Job {
  if (!job.property.parcel) return job;
  const structures = job.property.site.structures.filter(({ source }) => source === 'user');
  const site = { ...EMPTY_SITE, structures };
  return { ...job, property: { ...job.property, origin: null, parcel: null, site } };
}

/**
 * Returns `job` with the outcome's address, city and lot. The fence is always kept.
 * A city or lot that was not obtained is kept for the same address and removed for another.
 */
export function applyLookup(job: Job, outcome: LookupOutcome): Job {
  const { addressText, city, parcel, isLotRejected } = outcome;
  const isSameAddress = addressText === job.property.addressText;
  const updatedJob = {
    ...job,
    property: {
      ...job.property,
      addressText,
      city: city ?? (isSameAddress ? job.property.city : null),
    },
  };
  if (parcel) return applyParcel(updatedJob, parcel);
  return isSameAddress && !isLotRejected ? updatedJob : removeParcel(updatedJob);
}
