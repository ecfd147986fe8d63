import type { Job } from '@/lib/model/job';
import type { CityForm } from '@/lib/model/permit';

/** The job's copy of its city's form. Null also after the job has moved to another city. */
export function getCityForm({ city, permit }: Job): CityForm | null {
  return permit.cityForm?.cityId === city?.id ? permit.cityForm : null;
}

/** Null when the packet uses Cornerpost's application page. */
export function getSelectedCityForm(job: Job): CityForm | null {
  return job.permit.isCityFormSelected ? getCityForm(job) : null;
}
