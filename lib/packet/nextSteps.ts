import { listSignatureTasks } from '@/lib/formFill/formChecklist';
import type { Job } from '@/lib/model/job';
import { getPermitRequirement } from '@/lib/rules/permit';
import { formatCount } from '@/lib/text/format';

import type { DocumentKind } from './documentKinds';
import { isConsentFiled, listLetterCopies } from './letter/recipients';

function listFilingSteps(job: Job): string[] {
  const { city } = job.property;
  if (!city) return ['Ask your city or county whether you need a permit, and how to apply.'];
  const status = getPermitRequirement(job)?.status;
  if (status === 'not_required')
    return [`${city.name} needs no permit for a fence like this. Keep this for your records.`];
  return [
    status === 'required'
      ? 'File it with the permit office. Cornerpost submits nothing.'
      : 'Ask the permit office whether you need a permit. Cornerpost submits nothing.',
    'Wait for the city’s answer before you build.',
  ];
}

/** What to do, in order, after a document has been shared or printed. */
export function listNextSteps(job: Job, kind: DocumentKind): string[] {
  if (kind === 'neighbor') {
    return [
      'Ask your neighbor to sign and return it.',
      isConsentFiled(job)
        ? 'File the signed letter with your application.'
        : 'Keep the signed letter for your records.',
    ];
  }
  if (kind !== 'everything' && kind !== 'city') return [];
  const letterText = formatCount(listLetterCopies(job).length, 'neighbor letter');
  return [
    ...listSignatureTasks(job).map((task) => `${task}.`),
    ...(isConsentFiled(job) ? [`Get ${letterText} signed.`] : []),
    ...listFilingSteps(job),
    'Call 811 a few working days before you dig.',
  ];
}
