import { type ApplicantInputs, replaceApplicantInputs } from '@/lib/model/applicantInputs';
import type { EditedLetter, SectionId } from '@/lib/model/documents';
import { getJobFilePath } from '@/lib/model/jobFiles';
import type { People } from '@/lib/model/people';
import type { RecipientEdit } from '@/lib/model/property';
import type { Recipient } from '@/lib/packet/letter/recipients';
import type { FileService } from '@/lib/services/types';
import { createId } from '@/lib/utils/createId';

import { importFiles } from './files';
import { updateJob, updateJobPart } from './store';

export const MAX_PHOTO_COUNT = 20;

export function setSectionEnabled(jobId: string, sectionId: SectionId, isEnabled: boolean): void {
  updateJobPart(jobId, 'documents', ({ excludedSectionIds }) => {
    const otherIds = excludedSectionIds.filter((id) => id !== sectionId);
    return { excludedSectionIds: isEnabled ? otherIds : [...otherIds, sectionId] };
  });
}

export function setPricesIncluded(jobId: string, includesPrices: boolean): void {
  updateJobPart(jobId, 'documents', () => ({ includesPrices }));
}

export function setFinishedSideOut(jobId: string, isFinishedSideOut: boolean): void {
  updateJobPart(jobId, 'fence', () => ({ isFinishedSideOut }));
}

/** Null restores the standard message. */
export function saveLetter(jobId: string, editedLetter: EditedLetter | null): void {
  updateJobPart(jobId, 'documents', () => ({ editedLetter }));
}

export function savePeople(jobId: string, changes: Partial<People>): void {
  updateJobPart(jobId, 'people', () => changes);
}

export function saveApplicantInputs(jobId: string, inputs: ApplicantInputs): void {
  updateJob(jobId, (job) => replaceApplicantInputs(job, inputs));
}

export function checkOffItem(jobId: string, message: string): void {
  updateJobPart(jobId, 'property', ({ checkedItemMessages }) => ({
    checkedItemMessages: [...checkedItemMessages, message],
  }));
}

export function saveRecipient(jobId: string, recipient: RecipientEdit): void {
  const { id, name, address, isIncluded } = recipient;
  const edit = { id, name, address, isIncluded };
  updateJobPart(jobId, 'property', ({ recipientEdits }) => ({
    recipientEdits: recipientEdits.some((other) => other.id === id)
      ? recipientEdits.map((other) => (other.id === id ? edit : other))
      : [...recipientEdits, edit],
  }));
}

/** Turning on a lapsed neighbor makes them one that the user added, whatever the fence does next. */
export function setRecipientIncluded(
  jobId: string,
  recipient: Recipient,
  isIncluded: boolean,
): void {
  const isLapsed = recipient.source === 'lapsed';
  if (isLapsed) removeRecipient(jobId, recipient.id);
  saveRecipient(jobId, { ...recipient, id: isLapsed ? createId() : recipient.id, isIncluded });
}

export function removeRecipient(jobId: string, recipientId: string): void {
  updateJobPart(jobId, 'property', ({ recipientEdits }) => ({
    recipientEdits: recipientEdits.filter(({ id }) => id !== recipientId),
  }));
}

export function addPhoto(jobId: string, bytes: Uint8Array, files: FileService): Promise<void> {
  const id = createId();
  const fileName = `photo-${id}.jpg`;
  return importFiles(jobId, files, async () => {
    await files.writeBytes(getJobFilePath(jobId, fileName), bytes);
    updateJobPart(jobId, 'documents', ({ photos }) => ({
      photos: [...photos, { id, fileName, caption: '' }],
    }));
    setSectionEnabled(jobId, 'photos', true);
  });
}

export function setPhotoCaption(jobId: string, photoId: string, caption: string): void {
  updateJobPart(jobId, 'documents', ({ photos }) => ({
    photos: photos.map((photo) => (photo.id === photoId ? { ...photo, caption } : photo)),
  }));
}

/** Removes the photo or attachment that is stored as `fileName`. */
export function removePacketFile(jobId: string, fileName: string): void {
  updateJobPart(jobId, 'documents', ({ photos, attachments }) => ({
    photos: photos.filter((photo) => photo.fileName !== fileName),
    attachments: attachments.filter((attachment) => attachment.fileName !== fileName),
  }));
}
