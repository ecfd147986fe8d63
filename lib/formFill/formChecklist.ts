import type { Form, FormEntry } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';
import { listIncludedSections } from '@/lib/model/sections';
import { hasContractor } from '@/lib/permit/contacts';
import { getCityForm, getSelectedCityForm } from '@/lib/permit/formSelection';
import { getContentGroup, getContentLabel, resolveContent } from '@/lib/permit/values';
import { formatCount, formatList } from '@/lib/text/format';

import { describeOverflow } from './fill/entryProblems';
import { hasCenterIn } from './pageBounds';
import { getRememberedForm } from './rememberedForm';

export type FormItem = {
  message: string;
  screenName: 'form' | 'permit-form';
  params?: Record<string, string>;
  isCheckable?: boolean;
};

/** `title` completes a sentence. `params` are those of the editor's route. */
type IncludedForm = { form: Form; title: string; params: Record<string, string> };

const MAX_NAMED_LABEL_COUNT = 3;

function listIncludedForms(job: Job): IncludedForm[] {
  const sectionIds = listIncludedSections(job);
  const cityForm = sectionIds.includes('permitForm') && getSelectedCityForm(job);
  const attachments = sectionIds.includes('attachments') ? job.documents.attachments : [];
  return [
    ...(cityForm ? [{ form: cityForm, title: 'the city’s form', params: {} }] : []),
    ...attachments.flatMap(({ id, name, form }) =>
      form && form.entries.length + form.expectedBlanks.length > 0
        ? { form, title: `“${name}”`, params: { attachmentId: id } }
        : [],
    ),
  ];
}

/** A value of a party that the job does not have is rightly empty. */
function isAnswered({ content }: FormEntry, job: Job): boolean {
  const group = getContentGroup(content);
  if (group === 'contractor' && !hasContractor(job)) return true;
  if (group === 'tenant' && job.people.applicantRole !== 'tenant') return true;
  return resolveContent(content, job) !== '';
}

function listEmptyLabels({ entries, expectedBlanks }: Form, job: Job): string[] {
  const isIn = (entry: FormEntry, { pageIndex, bounds }: Form['expectedBlanks'][number]): boolean =>
    entry.pageIndex === pageIndex && hasCenterIn(entry.bounds, bounds);
  const answeredEntries = entries.filter((entry) => isAnswered(entry, job));
  return [
    ...expectedBlanks
      .filter((blank) => !answeredEntries.some((entry) => isIn(entry, blank)))
      .map(({ label }) => label),
    ...entries
      .filter(
        (entry) =>
          !answeredEntries.includes(entry) && !expectedBlanks.some((blank) => isIn(entry, blank)),
      )
      .map(({ content }) => getContentLabel(content)),
  ];
}

function listItems({ form, title, params }: IncludedForm, job: Job): FormItem[] {
  const createItem = (message: string, isCheckable?: boolean): FormItem => ({
    message,
    screenName: 'form',
    params,
    isCheckable,
  });
  if (form.fileAnswers === 'undecided')
    return [createItem(`Check the answers that came in ${title}`)];
  if (form.entries.length === 0 && form.fileAnswers === 'none')
    return [createItem(`Fill in ${title}`, true)];
  const labels = listEmptyLabels(form, job);
  const examples =
    labels.length > MAX_NAMED_LABEL_COUNT
      ? `${labels.slice(0, MAX_NAMED_LABEL_COUNT).join(', ')} and more`
      : formatList(labels);
  const overflowCount = form.entries.filter((entry) => describeOverflow(entry, job)).length;
  return [
    ...(overflowCount > 0
      ? [
          createItem(
            `${formatCount(overflowCount, 'value doesn’t', 'values don’t')} fit on ${title}`,
          ),
        ]
      : []),
    ...(labels.length > 0
      ? [createItem(`${formatCount(labels.length, 'empty blank')} on ${title}: ${examples}`, true)]
      : []),
  ];
}

function listSavedFormItems(job: Job): FormItem[] {
  const { city } = job.property;
  if (!city?.formTemplate || getCityForm(job) || !getRememberedForm(city.id)) return [];
  return [
    {
      message: `Use your saved form for ${city.name}`,
      screenName: 'permit-form',
      isCheckable: true,
    },
  ];
}

/** What is open on the forms that the packet includes. */
export function listFormItems(job: Job): FormItem[] {
  return [
    ...listSavedFormItems(job),
    ...listIncludedForms(job).flatMap((included) => listItems(included, job)),
  ];
}

/** One task for each form in the packet, naming the signatures that it needs. */
export function listSignatureTasks(job: Job): string[] {
  const tasks = listIncludedForms(job).map(({ form: { signatureLabels }, title }) =>
    signatureLabels.length > 0
      ? `Sign ${title} at ${formatList(signatureLabels.map((label) => `“${label}”`))}`
      : `Sign ${title} wherever it asks`,
  );
  if (!listIncludedSections(job).includes('permitForm') || getSelectedCityForm(job)) return tasks;
  const { applicantRole } = job.people;
  const signers = {
    owner: 'the owner',
    tenant: 'the tenant and the owner',
    contractor: 'the contractor and the owner',
    unknown: 'the applicant, and the owner if someone else applies',
  };
  return [`Have the permit form signed by ${signers[applicantRole ?? 'unknown']}`, ...tasks];
}
