import type { Job } from '@/lib/jobs/schema';

import type { CityForm } from './schema';

/** The job's copy of its city's form. Null also after the job has moved to another city. */
export function getCityForm({ city, permit }: Job): CityForm | null {
  return permit.cityForm?.cityId === city?.id ? permit.cityForm : null;
}

/** Null when the packet uses Cornerpost's application page. */
export function getSelectedCityForm(job: Job): CityForm | null {
  return job.permit.isCityFormSelected ? getCityForm(job) : null;
}
