// What the job list says about each job.
import type { Job } from '@/lib/model/job';
import { getStreetLine, listAddressLines } from '@/lib/text/address';
import { cleanText } from '@/lib/text/cleanText';
import { groupValues } from '@/lib/utils/groupValues';

function getClientName({ people }: Job): string {
  return (
    cleanText(people.applicantRole === 'tenant' ? people.tenant.name : '') ||
    cleanText(people.owner.name)
  );
}

/** The client, and the part of the address that the job's title does not show. */
export function getJobSubtitle(job: Job): string {
  const { addressText } = job.property;
  const name = job.name.trim();
  const isStreetShown = name === '' || name.includes(getStreetLine(addressText));
  const location = isStreetShown ? listAddressLines(addressText).at(1) : getStreetLine(addressText);
  return [getClientName(job), addressText ? location : 'No address'].filter(Boolean).join(' · ');
}

/** What the job got from its lookup. */
export function describeCoverage({ property: { city, parcel } }: Job): string {
  if (!city) return 'Grid only';
  return parcel ? 'Lot and rules' : 'City rules';
}

/** Numbers the jobs that share an address and a name, oldest first, by job id. */
export function numberOptions(jobs: Job[]): Map<string, number> {
  const addressedJobs = jobs
    .filter(({ name, property }) => property.addressText !== '' || name !== '')
    .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
  const groups = groupValues(
    addressedJobs,
    ({ name, property }) => `${name}\n${property.addressText}`,
  );
  return new Map(
    groups
      .filter((group) => group.length > 1)
      .flatMap((group) => group.map(({ id }, index) => [id, index + 1])),
  );
}
