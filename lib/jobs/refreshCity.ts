import type { City } from '@/lib/model/city';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import type { RuleCheck } from '@/lib/rules/types';

import { getJob, saveJob } from './store';

/**
 * Replaces the job's cached copy of `city`, and returns the rows whose verdict that changes.
 * It is not the user's edit, so it has no undo step and leaves the job's date as it is.
 */
export function refreshCity(jobId: string, city: City): RuleCheck[] {
  const job = getJob(jobId);
  const cachedCity = job?.property.city;
  if (!job || cachedCity?.id !== city.id) return [];
  if (JSON.stringify(cachedCity) === JSON.stringify(city)) return [];
  const refreshedJob = { ...job, property: { ...job.property, city } };
  if (!saveJob(refreshedJob)) return [];

  const previousChecks = evaluateRules(job);
  return evaluateRules(refreshedJob).filter(({ id, title, verdict }) => {
    const previous =
      previousChecks.find((check) => check.id === id) ??
      previousChecks.find((check) => check.title === title);
    return verdict !== (previous?.verdict ?? 'pass');
  });
}
