import type { Prices } from '@/lib/materials/pricing';
import { getJobTitle, getPlan, type Job } from '@/lib/model/job';
import { getParcelNumber } from '@/lib/permit/contacts';
import { describeFence } from '@/lib/plan/fenceSummary';

/** Everything that the sections print. */
export type PacketContent = {
  job: Job;
  date: Date;
  prices: Prices;
};

/** Identifies the job in a page heading. */
export function getSubtitle(job: Job): string {
  return job.property.addressText || getJobTitle(job);
}

/** "New 6 ft wood privacy fence". It says neither new nor replacement until the user has. */
export function describeWork(job: Job): string {
  const { isReplacement } = job.property;
  const fenceText = `${describeFence(getPlan(job))} fence`;
  if (isReplacement === null) return fenceText;
  return `${isReplacement ? 'Replacement' : 'New'} ${fenceText}`;
}

/** "Parcel 00-000-00-0000"; empty when the number is unknown. */
export function describeParcel(job: Job): string {
  const parcelNumber = getParcelNumber(job);
  return parcelNumber && `Parcel ${parcelNumber}`;
}
