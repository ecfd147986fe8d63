import { router } from 'expo-router';
import { useEffect } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useCityQuery } from '@/lib/api/queries';
import { refreshCity } from '@/lib/jobs/refreshCity';
import type { Job } from '@/lib/model/job';
import type { Verdict } from '@/lib/rules/types';
import { useIsOnline } from '@/lib/services/useIsOnline';

import { getJobHref } from './routes';

const VERDICT_PHRASES: Record<Verdict, string> = {
  fail: 'now fails',
  check: 'now needs a check',
  pass: 'now passes',
};

/** Keeps an open job's rules current, and announces a verdict that changes. Failures are silent. */
export function useCityRefresh(job: Job | undefined): void {
  const jobId = job?.id;
  const cachedCity = job?.property.city;
  const { data: city } = useCityQuery(useIsOnline() ? cachedCity?.id : undefined);
  useEffect(() => {
    if (!jobId || !city) return;
    const changedChecks = refreshCity(jobId, city);
    const [worstCheck] = Object.keys(VERDICT_PHRASES).flatMap((verdict) =>
      changedChecks.filter((check) => check.verdict === verdict),
    );
    if (!worstCheck) return;
    const others = changedChecks.length > 1 ? `, and ${changedChecks.length - 1} more changed` : '';
    showToast(
      `Rules updated for ${city.name}. ${worstCheck.title} ${VERDICT_PHRASES[worstCheck.verdict]}${others}.`,
      { label: 'See rules', onPress: () => router.navigate(getJobHref(jobId, 'rules')) },
    );
  }, [jobId, cachedCity, city]);
}
