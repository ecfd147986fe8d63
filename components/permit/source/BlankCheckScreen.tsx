import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { navigateBack } from '@/components/ui/navigateBack';
import { showToast } from '@/components/ui/Toast';
import { showUndoToast } from '@/components/ui/undoToast';
import { getBarePdfPath, getJobFormDirectory } from '@/lib/formFill/formFiles';
import {
  getRememberedDirectory,
  getRememberedForm,
  getRememberedFormPreference,
} from '@/lib/formFill/rememberedForm';
import { copyRememberedForm, rememberForm, setCityFormSelected } from '@/lib/jobs/forms';
import type { CityForm } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';
import { getCityForm } from '@/lib/permit/formSelection';
import { useServices } from '@/lib/services/context';
import { setPreference } from '@/lib/storage/preferences';

import { FormQuestion } from './FormQuestion';
import { forgetFormWithUndo } from './useCityFormActions';

/**
 * Shows the pages that later jobs would get, and asks whether they are blank: those of the job's
 * form, or with the route's `source=saved`, those of a form that was remembered without asking.
 */
export function BlankCheckScreen({ job }: { job: Job }): ReactElement {
  const { files } = useServices();
  const isSaved = useLocalSearchParams<{ source?: string }>().source === 'saved';
  const cityId = job.property.city?.id ?? '';
  const [remembered] = useState(() => getRememberedForm(cityId));
  const form = isSaved ? remembered?.form : getCityForm(job);
  const directory =
    form && (isSaved ? getRememberedDirectory(form) : getJobFormDirectory(job.id, form));
  const preference = getRememberedFormPreference(cityId);

  const confirmSavedForm = async (blankForm: CityForm): Promise<void> => {
    setPreference(preference, { form: blankForm, isConfirmedBlank: true });
    await copyRememberedForm(job.id, cityId, files);
    setCityFormSelected(job.id, true);
    router.replace(getJobHref(job.id, 'form'));
  };
  const saveJobForm = async (blankForm: CityForm): Promise<void> => {
    await rememberForm(job.id, blankForm, files);
    navigateBack();
    showUndoToast(remembered ? 'Replaced your saved form' : 'Saved for your next jobs', () =>
      setPreference(preference, remembered),
    );
  };
  const confirmForm = async (): Promise<void> => {
    if (form) await (isSaved ? confirmSavedForm(form) : saveJobForm(form));
  };
  const rejectForm = (): void => {
    navigateBack();
    if (isSaved) forgetFormWithUndo(cityId);
    else showToast('Not saved. It stays with this job only.');
  };

  return (
    <FormQuestion
      title="Is this form blank?"
      message="Check every page. A name or signature would print on other jobs."
      pdfPath={directory ? getBarePdfPath(directory) : undefined}
      rejectLabel="It has writing"
      confirmLabel="It’s blank"
      onReject={rejectForm}
      onConfirm={confirmForm}
    />
  );
}
