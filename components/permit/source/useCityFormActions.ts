import { router } from 'expo-router';

import { getJobHref } from '@/components/navigation/routes';
import { changeJobWithUndo, showUndoToast } from '@/components/ui/undoToast';
import { useAction } from '@/components/ui/useAction';
import { getRememberedForm, getRememberedFormPreference } from '@/lib/formFill/rememberedForm';
import { addCityForm } from '@/lib/jobs/formImports';
import { copyRememberedForm, saveForm, setCityFormSelected } from '@/lib/jobs/forms';
import type { Job } from '@/lib/model/job';
import { getCityForm } from '@/lib/permit/formSelection';
import { useServices } from '@/lib/services/context';
import { setPreference, usePreference } from '@/lib/storage/preferences';

export type CityFormActions = {
  hasSavedForm: boolean;
  isBusy: boolean;
  failure?: typeof STORAGE_FAILURE;
  pickForm: () => void;
  selectForm: () => void;
  /** Leaves the packet's choice of form as it is. */
  openEditor: () => void;
};

export const STORAGE_FAILURE = {
  title: 'Couldn’t use that form',
  message: 'It couldn’t be opened or saved. Free up some space, then try again.',
};

export function removeFormWithUndo(jobId: string): void {
  changeJobWithUndo(jobId, 'Removed the form and its answers', () =>
    saveForm(jobId, undefined, null),
  );
}

export function forgetFormWithUndo(cityId: string): void {
  const preference = getRememberedFormPreference(cityId);
  const remembered = getRememberedForm(cityId);
  setPreference(preference, null);
  showUndoToast('Deleted your saved form', () => setPreference(preference, remembered));
}

export function useCityFormActions(job: Job, cityId: string): CityFormActions {
  const { files, pickers } = useServices();
  const remembered = usePreference(getRememberedFormPreference(cityId));
  const { pendingName, failure, runAction } = useAction({ form: STORAGE_FAILURE });
  const isBusy = pendingName !== undefined;
  const createHandler = (action: () => Promise<void>) => (): void => {
    if (!isBusy) void runAction('form', action);
  };
  const showEditor = (): void => router.navigate(getJobHref(job.id, 'form'));

  const pickForm = async (): Promise<void> => {
    const document = await pickers.pickPdf();
    if (!document) return;
    await addCityForm(job, { cityId, document }, files);
    showEditor();
  };
  /** Calls `onReady` once the job has a form, unless the user first has to pick or check one. */
  const prepareForm = async (onReady: () => void): Promise<void> => {
    if (getCityForm(job)) return onReady();
    if (!remembered) return pickForm();
    if (!remembered.isConfirmedBlank)
      return router.navigate(getJobHref(job.id, 'blank-check', { source: 'saved' }));
    await copyRememberedForm(job.id, cityId, files);
    onReady();
  };

  return {
    hasSavedForm: remembered !== null,
    isBusy,
    failure,
    pickForm: createHandler(pickForm),
    selectForm: createHandler(() => prepareForm(() => setCityFormSelected(job.id, true))),
    openEditor: createHandler(() => prepareForm(showEditor)),
  };
}
