import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type FieldPath, useForm, type UseFormReturn } from 'react-hook-form';

import { saveApplicantInputs } from '@/lib/jobs/documentEdits';
import { type ApplicantInputs, getApplicantInputs } from '@/lib/model/applicantInputs';
import type { Job } from '@/lib/model/job';
import { hasContractor } from '@/lib/permit/contacts';
import { applicantFormSchema } from '@/lib/permit/validation';

export type ApplicantForm = UseFormReturn<ApplicantInputs>;

/** `hasPermitForm` is false for a job with no form to fill in, which is asked only the basics. */
export type SectionProps = { job: Job; form: ApplicantForm; hasPermitForm: boolean };

/** Saves every change to the job, valid or not, so that leaving the screen loses nothing. */
export function useApplicantForm(job: Job): ApplicantForm {
  const { id: jobId } = job;
  const form = useForm<ApplicantInputs>({
    defaultValues: {
      ...getApplicantInputs(job),
      ...(hasContractor(job) && { isSelfBuilt: false }),
    },
    resolver: zodResolver(applicantFormSchema),
    mode: 'onTouched',
  });
  const { subscribe, trigger, getFieldState } = form;

  useEffect(() => {
    void trigger();
    return subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        saveApplicantInputs(jobId, values);
        // An error found on opening belongs to an untouched field, which `mode` does not recheck.
        const path = name as FieldPath<ApplicantInputs> | undefined;
        if (path && getFieldState(path).invalid) void trigger(path);
      },
    });
  }, [jobId, subscribe, trigger, getFieldState]);

  return form;
}
