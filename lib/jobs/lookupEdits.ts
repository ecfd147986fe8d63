import type { Job } from '@/lib/model/job';
import type { FileService } from '@/lib/services/types';

import { applyRememberedForm } from './forms';
import { getJob, saveJob, updateJob } from './store';

/** Saves `job` with its city's remembered form. Returns false if its id is in use or it is invalid. */
export function saveNewJob(job: Job, files: FileService): boolean {
  if (getJob(job.id) || !saveJob(job)) return false;
  void applyRememberedForm(job, files);
  return true;
}

/** Saves `changedJob`, the result of a lookup. If the city changed, adds its remembered form. */
export function saveLookupChange(changedJob: Job, files: FileService): void {
  const previousCityId = getJob(changedJob.id)?.property.city?.id;
  const isSaved = updateJob(changedJob.id, () => changedJob);
  if (isSaved && changedJob.property.city?.id !== previousCityId) {
    void applyRememberedForm(changedJob, files);
  }
}
