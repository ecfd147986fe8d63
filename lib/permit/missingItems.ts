import type { Form } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';
import { listIncludedSections } from '@/lib/model/sections';
import { formatList } from '@/lib/text/format';

import { getContractor, getOwner, getTenant, hasContractor } from './contacts';
import { getSelectedCityForm } from './formSelection';
import { describeExpiryProblem } from './licenseExpiry';
import { addressFormSchema, contactFormSchema } from './validation';
import { getBuilder, isRemovingFence } from './values/questions';

export type MissingPermitItem = { message: string; screenName: 'applicant' };

const MAX_NAMED_QUESTION_COUNT = 2;

function describeEmptyValues(role: string, valuesByLabel: Record<string, string>): string[] {
  const labels = Object.keys(valuesByLabel).filter((label) => valuesByLabel[label].trim() === '');
  return labels.length > 0 ? [`Add the ${role}’s ${formatList(labels)}`] : [];
}

/** The typed values that a form would print wrongly. */
function listCorrectionMessages(job: Job): string[] {
  const { owner } = job.people;
  const { addressParts, licenseExpiry } = getContractor(job);
  const checks: [isValid: boolean, subject: string][] = [
    [owner.isAtSite || addressFormSchema.safeParse(owner.address).success, 'owner’s address'],
    [addressFormSchema.safeParse(addressParts).success, 'contractor’s address'],
    [!describeExpiryProblem(licenseExpiry), 'license’s expiration date'],
  ];
  return checks.flatMap(([isValid, subject]) => (isValid ? [] : `Check the ${subject}`));
}

function listContactMessages(job: Job, keys: string[]): string[] {
  const { applicantRole } = job.people;
  const contacts = { owner: getOwner(job), tenant: getTenant(job), contractor: getContractor(job) };
  return Object.entries(contacts).flatMap(([role, contact]) => {
    const isOnJob = role === 'contractor' ? hasContractor(job) : role === applicantRole;
    if (role !== 'owner' && !isOnJob) return [];
    if (!contactFormSchema.safeParse(contact).success) return [`Correct the ${role}’s details`];
    return describeEmptyValues(role, {
      name: contact.name,
      'phone number': contact.phone,
      ...(keys.some((key) => key === `${role}_address` || key === `${role}_street`) && {
        address: contact.address,
      }),
      ...(keys.includes('contractor_license') &&
        'licenseNumber' in contact && { 'license number': contacts.contractor.licenseNumber }),
    });
  });
}

function listEntryKeys(form: Form | undefined): string[] {
  return (
    form?.entries.flatMap(({ content }) => ('valueKey' in content ? content.valueKey : [])) ?? []
  );
}

function listPermitFormKeys(job: Job): string[] {
  const cityForm = getSelectedCityForm(job);
  if (cityForm) return listEntryKeys(cityForm);
  const fields = job.property.city?.formTemplate?.blocks.flatMap((block) => block.fields) ?? [];
  return fields.flatMap(({ valueKey }) => valueKey ?? []);
}

/** The value keys on the forms that the packet includes. */
function listRequestedKeys(job: Job): string[] {
  const sectionIds = listIncludedSections(job);
  const attachments = sectionIds.includes('attachments') ? job.documents.attachments : [];
  return [
    ...(sectionIds.includes('permitForm') ? listPermitFormKeys(job) : []),
    ...attachments.flatMap(({ form }) => listEntryKeys(form)),
  ];
}

function listAnswerMessages(job: Job, keys: string[]): string[] {
  const questions: [keyPattern: RegExp, isUnanswered: boolean, text: string][] = [
    [/^applicant_/, job.people.applicantRole === null, 'who is applying'],
    [/^(builder|contractor_)/, getBuilder(job) === null, 'who will build'],
    [/^work_type/, job.property.isReplacement === null, 'the type of work'],
    [/^work_value/, job.documents.workValue.trim() === '', 'the value of the work'],
    [/^removing_fence/, isRemovingFence(job) === null, 'whether a fence is removed'],
    [
      /^fence_ownership/,
      isRemovingFence(job) === true && job.property.isFenceOwnershipKnown === null,
      'who owns the old fence',
    ],
    [/^next_to_water/, job.property.isNextToWater === null, 'whether the lot is next to water'],
  ];
  const texts = questions
    .filter(
      ([keyPattern, isUnanswered]) => isUnanswered && keys.some((key) => keyPattern.test(key)),
    )
    .map(([, , text]) => text);
  if (texts.length > MAX_NAMED_QUESTION_COUNT) {
    return [`Answer the permit form’s ${texts.length} questions`];
  }
  return texts.length > 0 ? [`The permit form asks ${formatList(texts)}`] : [];
}

/** What a permit office would send the applicant back for. None of it blocks a build. */
export function listMissingPermitItems(job: Job): MissingPermitItem[] {
  const keys = listRequestedKeys(job);
  const messages = [
    ...listContactMessages(job, keys),
    ...(keys.length > 0 ? listCorrectionMessages(job) : []),
    ...listAnswerMessages(job, keys),
  ];
  return messages.map((message) => ({ message, screenName: 'applicant' }));
}
