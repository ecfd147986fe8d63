import { changeJobWithUndo, showUndoToast } from '@/components/ui/undoToast';
import { setSectionEnabled } from '@/lib/jobs/documentEdits';
import { REMEMBERED_LIMITS } from '@/lib/jobs/rememberedLimits';
import { updateJobPart } from '@/lib/jobs/store';
import type { Job } from '@/lib/model/job';
import type { Fix } from '@/lib/rules/fixes/listFixes';
import { describeAnswerEffect, type RuleQuestion, setAnswer } from '@/lib/rules/questions';
import { applyLimitChanges, type LimitChanges } from '@/lib/rules/userLimits';
import { getPreference, updatePreference } from '@/lib/storage/preferences';
import { formatCount } from '@/lib/text/format';

/** Changes this job only. */
export function saveLimits(jobId: string, changes: LimitChanges): void {
  const values = Object.values(changes);
  if (values.length === 0) return;
  const removedCount = values.filter((value) => value === null).length;
  const savedCount = values.length - removedCount;
  const message = [
    ...(savedCount > 0 ? [`Saved ${formatCount(savedCount, 'answer')}`] : []),
    ...(removedCount > 0 ? [`Removed ${formatCount(removedCount, 'answer')} from this job`] : []),
  ].join('. ');
  changeJobWithUndo(jobId, message, () =>
    updateJobPart(jobId, 'property', ({ limits }) => ({
      limits: applyLimitChanges(limits, changes),
    })),
  );
}

/** An answer that `changes` removes stays remembered. */
export function rememberLimits(changes: LimitChanges): void {
  const entries = Object.entries(changes).filter(([, value]) => value !== null);
  if (entries.length === 0) return;
  updatePreference(REMEMBERED_LIMITS, (limits) =>
    applyLimitChanges(limits, Object.fromEntries(entries)),
  );
}

export function forgetLimits(limitKeys: readonly string[]): void {
  const previousLimits = getPreference(REMEMBERED_LIMITS);
  const removals = Object.fromEntries(limitKeys.map((key) => [key, null]));
  updatePreference(REMEMBERED_LIMITS, (limits) => applyLimitChanges(limits, removals));
  showUndoToast(`Forgot ${formatCount(limitKeys.length, 'saved answer')}`, () =>
    rememberLimits(Object.fromEntries(limitKeys.map((key) => [key, previousLimits[key]]))),
  );
}

/** A null `answer` is "Not sure". */
export function saveAnswer(
  job: Job,
  question: RuleQuestion,
  answer: boolean | number | null,
): void {
  if (answer === question.answer) return;
  const answeredJob = setAnswer(job, question, answer);
  changeJobWithUndo(job.id, describeAnswerEffect(job, answeredJob), () =>
    updateJobPart(job.id, 'property', () => ({ answers: answeredJob.property.answers })),
  );
}

/** Confirming also puts the letter back into a packet that excludes it. */
export function setLetterConfirmation(jobId: string, isLetterConfirmed: boolean): void {
  if (isLetterConfirmed) setSectionEnabled(jobId, 'neighborLetter', true);
  updateJobPart(jobId, 'property', () => ({ isLetterConfirmed }));
}

export function applyFix(jobId: string, { fence, message, notes, warnings }: Fix): void {
  changeJobWithUndo(jobId, [`${message}.`, ...notes, ...warnings].join(' '), () =>
    updateJobPart(jobId, 'fence', () => fence),
  );
}
