import { skipToken, useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getJobFormDirectory, readFormPages } from '@/lib/formFill/cityFormFiles';
import type { Job } from '@/lib/model/job';
import { loadFormFont } from '@/lib/pdf/formFont';
import { getCityForm } from '@/lib/permit/formSelection';
import { useServices } from '@/lib/services/context';

import { CityFormEditor, EditorHeader } from './CityFormEditor';

/** The iOS back swipe would compete with panning the page. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export function CityFormScreen({ job }: { job: Job }): ReactElement {
  const { files, fonts } = useServices();
  const form = getCityForm(job);
  const directory = form && getJobFormDirectory(job.id, form);
  const { data, isError } = useQuery({
    queryKey: ['cityForm', directory],
    queryFn: directory
      ? async () => ({
          pages: await readFormPages(files, directory),
          font: await loadFormFont(fonts),
        })
      : skipToken,
    staleTime: Infinity,
  });

  if (form && data) {
    return (
      <>
        <Stack.Screen options={SCREEN_OPTIONS} />
        <CityFormEditor job={job} form={form} {...data} />
      </>
    );
  }
  return (
    <Screen header={<EditorHeader jobId={job.id} />}>
      {form && !isError ? (
        <LoadingState message="Opening the form…" />
      ) : (
        <EmptyState
          icon={FileX}
          title="The city’s form isn’t here"
          message={
            form
              ? 'Its file is missing or damaged. Remove the form, then choose its PDF again.'
              : 'Download it from the city, then add it to this job.'
          }
        >
          <Button
            label="Choose a form"
            onPress={() => router.dismissTo(getJobHref(job.id, 'permit-form'))}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
