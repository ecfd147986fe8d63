import type { Job } from '@/lib/model/job';
import { DocumentError } from '@/lib/pdf/documentError';
import { loadFormFont } from '@/lib/pdf/formFont';
import { getSelectedCityForm } from '@/lib/permit/formSelection';
import { resolveContent } from '@/lib/permit/values';
import type { Services } from '@/lib/services/types';

import { getJobFormDirectory, readBlankPdf } from './cityFormFiles';
import { describeMissingCharacter } from './fill/entryProblems';
import { fillFormPdf } from './fill/fillFormPdf';

/** The selected city form with the job's current values. Throws `DocumentError` if it cannot be filled. */
export async function buildCityFormPdf(
  job: Job,
  { files, fonts }: Pick<Services, 'files' | 'fonts'>,
): Promise<Uint8Array | null> {
  const form = getSelectedCityForm(job);
  if (!form) return null;
  const font = await loadFormFont(fonts);
  const createError = (cause: string): DocumentError =>
    new DocumentError(`${cause} This packet has our application page instead.`);
  for (const { content } of form.entries) {
    const message = describeMissingCharacter(resolveContent(content, job), font);
    if (message) throw createError(message);
  }
  try {
    const blankPdf = await readBlankPdf(files, getJobFormDirectory(job.id, form));
    return await fillFormPdf(blankPdf, { job, entries: form.entries, font });
  } catch {
    throw createError('The file of the city’s form is missing or damaged.');
  }
}
