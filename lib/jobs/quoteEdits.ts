import { getOptionJob } from '@/lib/materials/quote/snapshot';
import { isSameOffer, setStatus } from '@/lib/materials/quote/status';
import type { Quote, QuoteOption } from '@/lib/model/quote';
import type { FileService } from '@/lib/services/types';
import { getPreference, setPreference } from '@/lib/storage/preferences';
import { createId } from '@/lib/utils/createId';

import { COMPANY_LOGO, getCompany, getCompanyFilePath, SAVED_CONTRACTOR } from './company';
import { importFiles } from './files';
import { editJob } from './history';
import { updateJob, updateJobPart } from './store';

/**
 * Saves `quote` in the job, with the saved company if the job names none. A quote whose offer has
 * changed becomes a draft, since that is not what was sent or accepted.
 */
export function saveQuote(jobId: string, quote: Quote): void {
  updateJob(jobId, (job) => {
    const { people, documents } = job;
    const isRevised = documents.quote !== null && !isSameOffer(documents.quote, quote);
    const contractor = getCompany(job, getPreference(SAVED_CONTRACTOR));
    return {
      people: contractor === people.contractor ? people : { ...people, contractor },
      documents: { ...documents, quote: isRevised ? setStatus(quote, 'draft', new Date()) : quote },
    };
  });
}

export function deleteQuote(jobId: string): void {
  updateJobPart(jobId, 'documents', () => ({ quote: null }));
}

/** Makes the job's fence the one that `option` quotes, as one undo step. */
export function applyOption(jobId: string, option: QuoteOption): void {
  editJob(jobId, (job) => {
    const { quote } = job.documents;
    return quote ? { ...job, fence: getOptionJob(job, quote, option.substitution).fence } : job;
  });
}

/** Replaces the company's logo. Null removes it. */
export function saveLogo(
  jobId: string,
  jpeg: Uint8Array | null,
  files: FileService,
): Promise<void> {
  return importFiles(jobId, files, async () => {
    const fileName = `logo-${createId()}.jpg`;
    if (jpeg) await files.writeBytes(getCompanyFilePath(fileName), jpeg);
    setPreference(COMPANY_LOGO, jpeg && { fileName });
  });
}
