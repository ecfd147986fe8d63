import { router } from 'expo-router';

import { getJobHref } from '@/components/navigation/routes';
import { useAction } from '@/components/ui/useAction';
import { getRememberedFormPreference } from '@/lib/formFill/rememberedForm';
import { addCityForm, copyRememberedForm, removeCityForm } from '@/lib/jobs/cityForms';
import { updateJobPart } from '@/lib/jobs/store';
import type { CityForm } from '@/lib/model/cityForm';
import type { Job } from '@/lib/model/job';
import { getCityForm } from '@/lib/permit/formSelection';
import { useServices } from '@/lib/services/context';
import { usePreference } from '@/lib/storage/preferences';

export type CityFormActions = {
  /** The job's form, else the one remembered for its city. */
  form: CityForm | null;
  isBusy: boolean;
  failure?: typeof STORAGE_FAILURE;
  pickForm: () => void;
  selectForm: () => void;
  openEditor: () => void;
  removeForm: () => void;
};

const STORAGE_FAILURE = {
  title: 'Couldn’t use that form',
  message: 'It couldn’t be opened or saved. Free up some space, then try again.',
};

export function useCityFormActions(job: Job, cityId: string): CityFormActions {
  const { files, pickers } = useServices();
  const rememberedForm = usePreference(getRememberedFormPreference(cityId));
  const jobForm = getCityForm(job);
  const form = jobForm ?? rememberedForm;
  const { pendingName, failure, runAction } = useAction({ form: STORAGE_FAILURE });
  const isBusy = pendingName !== undefined;
  const createHandler = (action: () => Promise<void>) => (): void => {
    if (!isBusy) void runAction('form', action);
  };

  const pickForm = async (): Promise<void> => {
    const document = await pickers.pickPdf();
    if (!document) return;
    await addCityForm(job, { cityId, document }, files);
    router.navigate(getJobHref(job.id, 'city-form'));
  };
  const selectForm = async (): Promise<void> => {
    if (jobForm) updateJobPart(job.id, 'documents', () => ({ isCityFormSelected: true }));
    else if (rememberedForm) await copyRememberedForm(job, rememberedForm, files);
    else await pickForm();
  };

  return {
    form,
    isBusy,
    failure,
    pickForm: createHandler(pickForm),
    selectForm: createHandler(selectForm),
    openEditor: createHandler(async () => {
      await selectForm();
      router.navigate(getJobHref(job.id, 'city-form'));
    }),
    removeForm: createHandler(async () => {
      if (form) removeCityForm(job, form);
    }),
  };
}
