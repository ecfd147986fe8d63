import { PRICES } from '@/lib/jobs/prices';
import type { Job } from '@/lib/model/job';
import { type ChecklistItem, listChecklistItems, listLetterItems } from '@/lib/packet/checklist';
import type { DocumentKind } from '@/lib/packet/documentKinds';
import { useServices } from '@/lib/services/context';
import { usePreference } from '@/lib/storage/preferences';
import { formatCount } from '@/lib/text/format';

/** What is still open for a document of `kind`, apart from `shownItems`, and the checklist's title. */
export function useOpenItems(
  job: Job,
  kind: DocumentKind,
  shownItems: ChecklistItem[] = [],
): { title: string; items: ChecklistItem[] } {
  const { files } = useServices();
  const prices = usePreference(PRICES);
  if (kind === 'neighbor') {
    const items = listLetterItems(job);
    return { title: `${formatCount(items.length, 'thing')} before you send`, items };
  }
  const isFiled = kind === 'everything' || kind === 'city';
  const items = (isFiled ? listChecklistItems(job, files, prices) : []).filter(
    (item) => !shownItems.some(({ message }) => message === item.message),
  );
  return { title: `${formatCount(items.length, 'thing')} before you file`, items };
}
