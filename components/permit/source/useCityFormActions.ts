import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getJobHref } from '@/components/navigation/routes';
import type { Job } from '@/lib/jobs/schema';
import { PacketError } from '@/lib/packet/packetError';
import { getCityForm } from '@/lib/packet/permit/cityForm';
import {
  addCityForm,
  copyRememberedForm,
  getRememberedFormPreference,
  removeCityForm,
  updatePermit,
} from '@/lib/packet/permit/cityFormStore';
import type { CityForm } from '@/lib/packet/permit/schema';
import { useServices } from '@/lib/services/context';
import { usePreference } from '@/lib/storage/preferences';

export type CityFormActions = {
  /** The job's form, else the one remembered for its city. */
  form: CityForm | null;
  isBusy: boolean;
  errorMessage?: string;
  pickForm: () => void;
  selectForm: () => void;
  openEditor: () => void;
  removeForm: () => void;
};

const STORAGE_MESSAGE = 'It couldn’t be opened or saved. Free up some space, then try again.';

export function useCityFormActions(job: Job, cityId: string): CityFormActions {
  const { files, pickers } = useServices();
  const rememberedForm = usePreference(getRememberedFormPreference(cityId));
  const jobForm = getCityForm(job);
  const form = jobForm ?? rememberedForm;
  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
  });
  const createHandler = (action: () => Promise<void>) => (): void => {
    if (!isPending) mutate(action);
  };

  const pickForm = async (): Promise<void> => {
    const document = await pickers.pickPdf();
    if (!document) return;
    await addCityForm(job, { cityId, document }, files);
    router.navigate(getJobHref(job.id, 'city-form'));
  };
  const selectForm = async (): Promise<void> => {
    if (jobForm) updatePermit(job.id, { isCityFormSelected: true });
    else if (rememberedForm) await copyRememberedForm(job, rememberedForm, files);
    else await pickForm();
  };

  const errorMessage = error instanceof PacketError ? error.message : STORAGE_MESSAGE;
  return {
    form,
    isBusy: isPending,
    errorMessage: error ? errorMessage : undefined,
    pickForm: createHandler(pickForm),
    selectForm: createHandler(selectForm),
    openEditor: createHandler(async () => {
      await selectForm();
      router.navigate(getJobHref(job.id, 'city-form'));
    }),
    removeForm: createHandler(async () => {
      if (form) await removeCityForm(job, form, files);
    }),
  };
}
