import type { CityForm } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';

/** The job's copy of its city's form. Null also after the job has moved to another city. */
export function getCityForm(job: Job): CityForm | null {
  const { city } = job.property;
  return job.documents.cityForm?.cityId === city?.id ? job.documents.cityForm : null;
}

/** Null when the packet uses Cornerpost's application page. */
export function getSelectedCityForm(job: Job): CityForm | null {
  return job.documents.isCityFormSelected ? getCityForm(job) : null;
}
