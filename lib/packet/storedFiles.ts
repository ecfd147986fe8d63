import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import type { FileService } from '@/lib/services/types';

import type { ChecklistItem } from './checklist';

type FileSectionId = 'photos' | 'attachments';

/** The section's items whose files exist, and a warning for each of the others. */
export function findStoredFiles<Id extends FileSectionId>(
  job: Job,
  sectionId: Id,
  files: FileService,
): { items: Job['documents'][Id][number][]; warnings: ChecklistItem[] } {
  const allItems: Job['documents'][Id][number][] = job.documents[sectionId];
  const items = allItems.filter(({ fileName }) => files.hasFile(getJobFilePath(job.id, fileName)));
  const warnings = allItems.flatMap((item, index): ChecklistItem[] => {
    if (items.includes(item)) return [];
    const name = 'name' in item ? `“${item.name}”` : `Photo ${index + 1}`;
    return [{ message: `${name} is missing from this device`, screenName: sectionId }];
  });
  return { items, warnings };
}
