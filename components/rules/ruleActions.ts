import { savePlanWithUndo } from '@/components/ui/undoToast';
import { setSectionEnabled } from '@/lib/jobs/documentEdits';
import { updateJobPart } from '@/lib/jobs/store';
import { type EnteredLimits, enteredLimitsSchema } from '@/lib/model/property';
import type { Fix } from '@/lib/rules/fixes/computeFix';
import { setLimitValue } from '@/lib/rules/userLimits';
import { type Preference, updatePreference } from '@/lib/storage/preferences';

/** The last value entered for each limit of each city. It is offered, never applied unasked. */
export const REMEMBERED_LIMITS: Preference<EnteredLimits> = {
  name: 'ruleLimits',
  schema: enteredLimitsSchema,
  defaultValue: {},
};

/** A null `value` removes the limit from the job and stops offering it. */
export function saveUserLimit(jobId: string, limitKey: string, value: number | null): void {
  updateJobPart(jobId, 'property', ({ limits }) => ({
    limits: setLimitValue(limits, limitKey, value),
  }));
  updatePreference(REMEMBERED_LIMITS, (limits) => setLimitValue(limits, limitKey, value));
}

/** Confirming also puts the letter back into a packet that excludes it. */
export function setLetterConfirmation(jobId: string, isLetterConfirmed: boolean): void {
  if (isLetterConfirmed) setSectionEnabled(jobId, 'neighborLetter', true);
  updateJobPart(jobId, 'property', () => ({ isLetterConfirmed }));
}

export function applyFix(jobId: string, { plan, message }: Fix): void {
  savePlanWithUndo(jobId, plan, message);
}
