import type { Attachment } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { SECTION_TITLES } from '@/lib/model/sections';
import { DocumentError } from '@/lib/pdf/documentError';
import type { Services } from '@/lib/services/types';

import { listIncludedCitySections } from './citySections';
import type { DocumentRequest } from './documentKinds';
import { getAttachmentFileName } from './fileName';
import { getRecipientTitle, listLetterCopies } from './letter/recipients';

export type SeparateFile = { id: string; title: string; detail?: string } & (
  { request: DocumentRequest } | { attachment: Attachment }
);

/** The city's copy as one file for each section, letter and attachment. */
export function listSeparateFiles(job: Job): SeparateFile[] {
  return listIncludedCitySections(job).flatMap((sectionId): SeparateFile[] => {
    if (sectionId === 'attachments') {
      return job.documents.attachments.flatMap((attachment) => {
        const { id, name, form } = attachment;
        const original = { id, title: name, detail: 'Your original', attachment };
        const request = { kind: 'city', sectionId, attachmentId: id } as const;
        return form
          ? [{ id: `filled:${id}`, title: name, detail: 'Filled in', request }, original]
          : [original];
      });
    }
    if (sectionId === 'neighborLetter') {
      return listLetterCopies(job).map((recipient) => ({
        id: `letter:${recipient.id}`,
        title: getRecipientTitle(recipient),
        detail: SECTION_TITLES.neighborLetter,
        request: { kind: 'neighbor', recipientId: recipient.id },
      }));
    }
    const request = { kind: 'city', sectionId } as const;
    return [{ id: sectionId, title: SECTION_TITLES[sectionId], request }];
  });
}

/** Copies the picked file's bytes to the cache, so a digital seal stays valid. Returns the path. */
export async function exportAttachment(
  job: Job,
  attachment: Attachment,
  { files, cache }: Pick<Services, 'files' | 'cache'>,
): Promise<string> {
  const sourcePath = getJobFilePath(job.id, attachment.fileName);
  if (!files.hasFile(sourcePath))
    throw new DocumentError(`“${attachment.name}” is missing from this device. Attach it again.`);
  const fileName = getAttachmentFileName(attachment.name);
  const path = getJobFilePath(job.id, `${attachment.id}/${fileName}`);
  await cache.writeBytes(path, await files.readBytes(sourcePath));
  return path;
}
