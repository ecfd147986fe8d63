import type { Job } from '@/lib/jobs/schema';
import { formatList } from '@/lib/text/format';

import { listIncludedSections } from '../sectionList';
import { getSelectedCityForm } from './cityForm';
import { getContractor, getOwner, getTenant, isSelfBuilt } from './contacts';
import { contactFormSchema } from './validation';

export type MissingPermitItem = { message: string; screenName: 'applicant' | 'city-form' };

function describeEmptyValues(role: string, valuesByLabel: Record<string, string>): string[] {
  const labels = Object.keys(valuesByLabel).filter((label) => valuesByLabel[label].trim() === '');
  return labels.length > 0 ? [`Add the ${role}’s ${formatList(labels)}`] : [];
}

function listContactMessages(job: Job, hasForm: boolean): string[] {
  const { applicantRole } = job.permit;
  const contacts = { owner: getOwner(job), tenant: getTenant(job), contractor: getContractor(job) };
  return Object.entries(contacts).flatMap(([role, contact]) => {
    if (role !== 'owner' && role !== applicantRole && contact.name === '') return [];
    if (!contactFormSchema.safeParse(contact).success) return [`Correct the ${role}’s details`];
    return describeEmptyValues(role, {
      name: contact.name,
      'phone number': contact.phone,
      ...(hasForm && { address: contact.address }),
      ...(hasForm &&
        'licenseNumber' in contact && { 'license number': contacts.contractor.licenseNumber }),
    });
  });
}

function hasUnansweredQuestion(job: Job): boolean {
  const { permit } = job;
  const answers = [
    permit.applicantRole,
    permit.isReplacement,
    permit.isRemovingFence,
    permit.isNextToWater,
  ];
  if (permit.isRemovingFence) answers.push(permit.isFenceOwnershipKnown);
  const hasBuilder = isSelfBuilt(job) || getContractor(job).name !== '';
  return answers.includes(null) || !hasBuilder || permit.workValue.trim() === '';
}

/** What a permit office would send the applicant back for. None of it blocks a build. */
export function listMissingPermitItems(job: Job): MissingPermitItem[] {
  const hasForm = listIncludedSections(job).includes('permitForm');
  const cityForm = getSelectedCityForm(job);
  const items = listContactMessages(job, hasForm).map((message): MissingPermitItem => ({
    message,
    screenName: 'applicant',
  }));
  if (hasForm && !cityForm && hasUnansweredQuestion(job)) {
    items.push({ message: 'Answer the permit form’s questions', screenName: 'applicant' });
  }
  if (hasForm && cityForm?.entries.length === 0) {
    items.push({ message: 'Fill in the city’s form', screenName: 'city-form' });
  }
  return items;
}
