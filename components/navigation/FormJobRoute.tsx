import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { analyzeCityForm } from '@/lib/jobs/formImports';
import { useJob } from '@/lib/jobs/store';
import { useServices } from '@/lib/services/context';

import { JobRoute } from './JobRoute';

/**
 * `JobRoute` for a screen that edits or prints the city's form. It first analyzes a form imported
 * in format 1, which needs pdf-lib. If that fails, the form is used as it was stored.
 */
export function FormJobRoute(props: ComponentProps<typeof JobRoute>): ReactElement {
  const { files } = useServices();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const form = useJob(jobId)?.documents.cityForm;
  const { isLoading } = useQuery({
    queryKey: ['formAnalysis', jobId, form?.directoryName, form?.needsAnalysis],
    queryFn: form?.needsAnalysis ? () => analyzeCityForm(jobId, files).then(() => null) : skipToken,
    networkMode: 'always',
    retry: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });
  if (!isLoading) return <JobRoute {...props} />;
  return (
    <Screen header={<ScreenHeader />}>
      <LoadingState message="Reading the form…" />
    </Screen>
  );
}
