import { savePlanWithUndo } from '@/components/ui/undoToast';
import { setSectionEnabled } from '@/lib/jobs/documentEdits';
import { REMEMBERED_LIMITS } from '@/lib/jobs/rememberedLimits';
import { updateJobPart } from '@/lib/jobs/store';
import type { Fix } from '@/lib/rules/fixes/computeFix';
import { setLimitValue } from '@/lib/rules/userLimits';
import { updatePreference } from '@/lib/storage/preferences';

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
