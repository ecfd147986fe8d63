import { skipToken, useQuery } from '@tanstack/react-query';

import { analyzeCityForm } from '@/lib/jobs/formImports';
import type { Job } from '@/lib/model/job';
import { useServices } from '@/lib/services/context';

/** Analyzes the form of an open job, if it was imported in format 1. After a failure it prints as before. */
export function useCityFormAnalysis(job: Job | undefined): void {
  const { files } = useServices();
  const form = job?.documents.cityForm;
  useQuery({
    queryKey: ['formAnalysis', job?.id, form?.directoryName, form?.needsAnalysis],
    queryFn:
      job && form?.needsAnalysis
        ? () => analyzeCityForm(job.id, files).then(() => null)
        : skipToken,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}
