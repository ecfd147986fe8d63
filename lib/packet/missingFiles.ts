import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { isSectionEnabled } from '@/lib/model/sections';
import type { FileService } from '@/lib/services/types';

import type { ChecklistItem } from './checklist';

/** `job` with only the photos and attachments that can be printed, and a warning for each lost file. */
export function omitMissingFiles(
  job: Job,
  files: FileService,
): { printableJob: Job; warnings: ChecklistItem[] } {
  const warnings: ChecklistItem[] = [];
  function filterStored<Item extends { fileName: string }>(
    sectionId: 'photos' | 'attachments',
    items: Item[],
    getName: (item: Item, index: number) => string,
  ): Item[] {
    if (!isSectionEnabled(job, sectionId)) return [];
    return items.filter((item, index) => {
      if (files.hasFile(getJobFilePath(job.id, item.fileName))) return true;
      const message = `${getName(item, index)} is missing from this device`;
      warnings.push({ message, screenName: sectionId });
      return false;
    });
  }

  const photos = filterStored('photos', job.documents.photos, (_, index) => `Photo ${index + 1}`);
  const attachments = filterStored(
    'attachments',
    job.documents.attachments,
    ({ name }) => `“${name}”`,
  );
  return {
    printableJob: { ...job, documents: { ...job.documents, photos, attachments } },
    warnings,
  };
}
