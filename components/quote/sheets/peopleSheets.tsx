import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  AddressFields,
  ContactFields,
  VERBATIM_INPUT,
} from '@/components/permit/applicant/ContactFields';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/components/ui/useAction';
import { getCompany, getLogoPath, isSavedCompany, SAVED_CONTRACTOR } from '@/lib/jobs/company';
import { savePeople } from '@/lib/jobs/documentEdits';
import { saveLogo } from '@/lib/jobs/quoteEdits';
import {
  type ApplicantInputs,
  applicantInputsSchema,
  getApplicantInputs,
} from '@/lib/model/applicantInputs';
import { getClientRole } from '@/lib/permit/contacts';
import { contactFormSchema, contractorFormSchema, textSchema } from '@/lib/permit/validation';
import { useServices } from '@/lib/services/context';
import { getPreference, setPreference } from '@/lib/storage/preferences';
import { cleanText } from '@/lib/text/cleanText';

import type { QuoteSheetProps } from '../useQuoteEditor';
import { LogoField } from './LogoField';

// Each sheet checks only the fields that it shows.
const CLIENT_SCHEMAS = {
  owner: applicantInputsSchema.extend({
    owner: applicantInputsSchema.shape.owner.extend(contactFormSchema.shape),
  }),
  tenant: applicantInputsSchema.extend({ tenant: contactFormSchema }),
};
const companySchema = applicantInputsSchema.extend({
  contractor: contractorFormSchema.extend({
    name: textSchema.refine(
      (name) => cleanText(name) !== '',
      'Enter the name that heads your quotes.',
    ),
    licenseExpiry: z.string(),
    insurer: z.string(),
  }),
});

const FAILURES = {
  save: {
    title: 'Couldn’t save the logo',
    message: 'Free some space on this device, then try again.',
  },
};

export function ClientSheet({ editor: { job }, onClose }: QuoteSheetProps): ReactElement {
  const role = getClientRole(job);
  const form = useForm<ApplicantInputs>({
    resolver: zodResolver(CLIENT_SCHEMAS[role]),
    // The role keeps the phone from offering the user's own details for these fields.
    defaultValues: { ...getApplicantInputs(job), applicantRole: 'contractor' },
  });
  const submitForm = form.handleSubmit((values) => {
    savePeople(job.id, { [role]: values[role] });
    onClose();
  });
  return (
    <Sheet title="Client" onSave={submitForm} onClose={onClose}>
      <ContactFields form={form} role={role} subject="Client’s" isLast />
    </Sheet>
  );
}

export function CompanySheet({ editor: { job }, onClose }: QuoteSheetProps): ReactElement {
  const { files } = useServices();
  const savedContractor = getPreference(SAVED_CONTRACTOR);
  const company = getCompany(job, savedContractor);
  const form = useForm<ApplicantInputs>({
    resolver: zodResolver(companySchema),
    // The role makes the phone offer the user's own details for these fields.
    defaultValues: { ...getApplicantInputs(job), applicantRole: 'contractor', contractor: company },
  });
  // Another company, as in a job that was sent here, replaces the saved one only if the user asks.
  const isOtherCompany = savedContractor !== null && !isSavedCompany(company);
  const [isRemembered, setIsRemembered] = useState(!isOtherCompany);
  /** Undefined while unchanged. Null removes the logo. */
  const [logo, setLogo] = useState<Uint8Array | null | undefined>(
    isOtherCompany ? null : undefined,
  );
  const { failure, runAction } = useAction(FAILURES);
  const logoPath = getLogoPath(company);

  const submitForm = form.handleSubmit(({ contractor }) =>
    runAction('save', async () => {
      if (isRemembered && logo !== undefined) await saveLogo(job.id, logo, files);
      if (isRemembered) setPreference(SAVED_CONTRACTOR, contractor);
      savePeople(job.id, { contractor });
      onClose();
    }),
  );
  return (
    <Sheet title="Your company" onSave={submitForm} saveFailure={failure} onClose={onClose}>
      {isOtherCompany && (
        <SwitchRow
          title="Save for my next jobs"
          detail={`In place of ${savedContractor.name}`}
          value={isRemembered}
          onChange={setIsRemembered}
        />
      )}
      {isRemembered && (
        <LogoField savedUri={logoPath && files.getUri(logoPath)} onChange={setLogo} />
      )}
      <ContactFields form={form} role="contractor" subject="Company" />
      <FormField
        {...VERBATIM_INPUT}
        control={form.control}
        name="contractor.licenseNumber"
        label="License number"
        autoCapitalize="characters"
      />
      <AddressFields form={form} role="contractor" subject="Company" />
    </Sheet>
  );
}
