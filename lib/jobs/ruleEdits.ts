import { type EnteredLimits, enteredLimitsSchema, type Property } from '@/lib/model/property';
import type { Fix } from '@/lib/rules/fixes/listFixes';
import { applyLimitChanges, type LimitChanges } from '@/lib/rules/userLimits';
import { getPreference, type Preference, updatePreference } from '@/lib/storage/preferences';

import { setSectionEnabled } from './documentEdits';
import { updateJobPart } from './store';

/** The last value entered for each limit of each city. It is offered, never applied unasked. */
export const REMEMBERED_LIMITS: Preference<EnteredLimits> = {
  name: 'ruleLimits',
  schema: enteredLimitsSchema,
  defaultValue: {},
};

/** An answer that `changes` removes stays remembered. */
export function rememberLimits(changes: LimitChanges): void {
  const entries = Object.entries(changes).filter(([, value]) => value !== null);
  if (entries.length === 0) return;
  updatePreference(REMEMBERED_LIMITS, (limits) =>
    applyLimitChanges(limits, Object.fromEntries(entries)),
  );
}

/** Returns a function that remembers the removed values again. */
export function removeRememberedLimits(limitKeys: readonly string[]): () => void {
  const previousLimits = getPreference(REMEMBERED_LIMITS);
  const removals = Object.fromEntries(limitKeys.map((key) => [key, null]));
  updatePreference(REMEMBERED_LIMITS, (limits) => applyLimitChanges(limits, removals));
  return () =>
    rememberLimits(Object.fromEntries(limitKeys.map((key) => [key, previousLimits[key]])));
}

export function changeJobLimits(jobId: string, changes: LimitChanges): void {
  updateJobPart(jobId, 'property', ({ limits }) => ({
    limits: applyLimitChanges(limits, changes),
  }));
}

export function replaceAnswers(jobId: string, answers: Property['answers']): void {
  updateJobPart(jobId, 'property', () => ({ answers }));
}

export function replaceFence(jobId: string, fence: Fix['fence']): void {
  updateJobPart(jobId, 'fence', () => fence);
}

/** Confirming also puts the letter back into a packet that excludes it. */
export function setLetterConfirmation(jobId: string, isLetterConfirmed: boolean): void {
  if (isLetterConfirmed) setSectionEnabled(jobId, 'neighborLetter', true);
  updateJobPart(jobId, 'property', () => ({ isLetterConfirmed }));
}
