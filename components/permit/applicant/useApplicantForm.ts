import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type FieldPath, useForm, type UseFormReturn } from 'react-hook-form';

import { updatePermit } from '@/lib/jobs/updatePermit';
import type { Job } from '@/lib/model/job';
import {
  type ApplicantInputs,
  applicantInputsSchema,
  type Contractor,
  contractorSchema,
} from '@/lib/model/permit';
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
export function useApplicantForm({ id: jobId, permit }: Job): ApplicantForm {
  const form = useForm<ApplicantInputs>({
    defaultValues: applicantInputsSchema.parse(permit),
    resolver: zodResolver(applicantFormSchema),
    mode: 'onTouched',
  });
  const { subscribe, trigger, getFieldState } = form;

  useEffect(() => {
    void trigger();
    return subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        // Parsing makes a copy; react-hook-form mutates `values` in place.
        const inputs = applicantInputsSchema.parse(values);
        updatePermit(jobId, inputs);
        if (name?.startsWith('contractor') && inputs.contractor.name.trim() !== '') {
          setPreference(LAST_CONTRACTOR, inputs.contractor);
        }
        // An error found on opening belongs to an untouched field, which `mode` does not recheck.
        const path = name as FieldPath<ApplicantInputs> | undefined;
        if (path && getFieldState(path).invalid) void trigger(path);
      },
    });
  }, [jobId, subscribe, trigger, getFieldState]);

  return form;
}
