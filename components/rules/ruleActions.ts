import { changeJobWithUndo, showUndoToast } from '@/components/ui/undoToast';
import {
  changeJobLimits,
  removeRememberedLimits,
  replaceAnswers,
  replaceFence,
} from '@/lib/jobs/ruleEdits';
import type { Job } from '@/lib/model/job';
import type { Fix } from '@/lib/rules/fixes/listFixes';
import { describeAnswerEffect, type RuleQuestion, setAnswer } from '@/lib/rules/questions';
import type { LimitChanges } from '@/lib/rules/userLimits';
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
  changeJobWithUndo(jobId, message, () => changeJobLimits(jobId, changes));
}

export function forgetLimits(limitKeys: readonly string[]): void {
  const restoreLimits = removeRememberedLimits(limitKeys);
  showUndoToast(`Forgot ${formatCount(limitKeys.length, 'saved answer')}`, restoreLimits);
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
    replaceAnswers(job.id, answeredJob.property.answers),
  );
}

export function applyFix(jobId: string, { fence, message, notes, warnings }: Fix): void {
  changeJobWithUndo(jobId, [`${message}.`, ...notes, ...warnings].join(' '), () =>
    replaceFence(jobId, fence),
  );
}
