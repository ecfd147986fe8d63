import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type FieldPath, useForm, type UseFormReturn } from 'react-hook-form';

import { updateJob } from '@/lib/jobs/store';
import {
  type ApplicantInputs,
  getApplicantInputs,
  replaceApplicantInputs,
} from '@/lib/model/applicantInputs';
import type { Job } from '@/lib/model/job';
import { type Contractor, contractorSchema } from '@/lib/model/people';
import { applicantFormSchema } from '@/lib/permit/validation';
import { type Preference, setPreference } from '@/lib/storage/preferences';

export type ApplicantForm = UseFormReturn<ApplicantInputs>;

/** `hasPermitForm` is false outside the cities with a form, where only the basics are asked. */
export type SectionProps = { job: Job; form: ApplicantForm; hasPermitForm: boolean };

export const LAST_CONTRACTOR: Preference<Contractor | null> = {
  name: 'lastContractor',
  schema: contractorSchema.nullable(),
  defaultValue: null,
};

/** Saves every change to the job, valid or not, so that leaving the screen loses nothing. */
export function useApplicantForm(job: Job): ApplicantForm {
  const { id: jobId } = job;
  const form = useForm<ApplicantInputs>({
    defaultValues: getApplicantInputs(job),
    resolver: zodResolver(applicantFormSchema),
    mode: 'onTouched',
  });
  const { subscribe, trigger, getFieldState } = form;

  useEffect(() => {
    void trigger();
    return subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        updateJob(jobId, (savedJob) => replaceApplicantInputs(savedJob, values));
        if (name?.startsWith('contractor') && values.contractor.name.trim() !== '') {
          setPreference(LAST_CONTRACTOR, values.contractor);
        }
        // An error found on opening belongs to an untouched field, which `mode` does not recheck.
        const path = name as FieldPath<ApplicantInputs> | undefined;
        if (path && getFieldState(path).invalid) void trigger(path);
      },
    });
  }, [jobId, subscribe, trigger, getFieldState]);

  return form;
}
