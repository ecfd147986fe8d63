import type { EditedLetter } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';

export const MAX_MESSAGE_LENGTH = 10_000;

/** It holds no figure from the plan, so it cannot go out of date. */
const STANDARD_MESSAGE = [
  'I am planning a fence, and I want you to see the plan before any work starts. It is described below. The drawing is approximate, so please tell me if you think the lot line is somewhere else.',
  'If you agree, please sign and return this letter to me. If you have a question or a concern, I would be glad to talk it over first.',
].join('\n\n');

/** The body of every letter, without its salutation and signature. */
export function getLetterMessage(job: Job): string {
  return job.documents.editedLetter?.text ?? STANDARD_MESSAGE;
}

/** The record of `text` as the user's wording, or null when it is the standard message. */
export function editLetterMessage(job: Job, text: string): EditedLetter | null {
  const hasUncheckedFigures = job.documents.editedLetter?.hasUncheckedFigures ?? false;
  return text === STANDARD_MESSAGE ? null : { text, hasUncheckedFigures };
}
