import { useMemo, useState } from 'react';

import { showToast } from '@/components/ui/Toast';
import { getJobFormDirectory } from '@/lib/formFill/cityFormFiles';
import { layOutPreview } from '@/lib/formFill/fill/entryPreview';
import {
  createFreeSlot,
  findNearest,
  getEntryBox,
  listSlots,
  narrowOverlappingEntries,
  type Slot,
} from '@/lib/formFill/slots';
import { type Box, constrainBox } from '@/lib/geometry/box';
import type { PagePoint } from '@/lib/geometry/point';
import { removeEntry, saveEntry } from '@/lib/jobs/cityForms';
import type { CityForm, EntryContent, FormEntry, FormPage } from '@/lib/model/cityForm';
import type { Job } from '@/lib/model/job';
import type { FormFont } from '@/lib/pdf/formFont';
import { createId } from '@/lib/utils/createId';

export type EditorSource = { job: Job; form: CityForm; pages: FormPage[]; font: FormFont };

export type FormEditor = Pick<EditorSource, 'job' | 'font'> & {
  directory: string;
  page: FormPage;
  pageIndex: number;
  pageCount: number;
  /** Of the current page. */
  entries: FormEntry[];
  slots: Slot[];
  selectedEntry?: FormEntry;
  /** The slot whose content is being chosen, as it was when its sheet opened. */
  openedSlot?: Slot;
  showPage: (pageIndex: number) => void;
  handleTap: (point: PagePoint, tolerance: number) => void;
  selectEntry: (entry?: FormEntry) => void;
  openSlot: (slot?: Slot) => void;
  closeSlot: () => void;
  /** Null empties the opened slot. */
  setSlotContent: (content: EntryContent | null) => void;
  setEntryBox: (entry: FormEntry, box: Box) => void;
  deleteEntry: (entry: FormEntry) => void;
  /** Fills each empty slot that has a suggestion. */
  applySuggestions: () => void;
};

export function useFormEditor({ job, form, pages, font }: EditorSource): FormEditor {
  const [pageIndex, setPageIndex] = useState(0);
  // For an empty slot, `entryId` is the id that its entry will get.
  const [{ entryId, openedSlot }, setSelection] = useState<{ entryId?: string; openedSlot?: Slot }>(
    {},
  );
  const page = pages[pageIndex];
  const entries = useMemo(
    () => form.entries.filter((entry) => entry.pageIndex === pageIndex),
    [form.entries, pageIndex],
  );
  const slots = useMemo(() => listSlots(page, entries), [page, entries]);
  const selectedEntry = entries.find(({ id }) => id === entryId);

  const selectEntry = (entry?: FormEntry): void => setSelection({ entryId: entry?.id });
  const openSlot = (slot?: Slot): void =>
    setSelection({ entryId: slot?.entry?.id ?? createId(), openedSlot: slot });
  const setEntryBox = (entry: FormEntry, box: Box): void =>
    saveEntry(job.id, { ...entry, box: constrainBox(box, page) });
  // Nothing shows how far a free entry's box extends, so only its ink takes a tap.
  const getTapBox = ({ box, entry, isFree }: Slot): Box =>
    isFree && entry ? layOutPreview(entry, job, font).inkBox : box;

  return {
    job,
    font,
    directory: getJobFormDirectory(job.id, form),
    page,
    pageIndex,
    pageCount: pages.length,
    entries,
    slots,
    selectedEntry,
    openedSlot,
    showPage: setPageIndex,
    selectEntry,
    openSlot,
    closeSlot: () => setSelection({ entryId }),
    setEntryBox,

    handleTap(point, tolerance) {
      const tapTargets = slots.map((slot) => ({ slot, box: getTapBox(slot) }));
      const slot = findNearest(tapTargets, point, tolerance)?.slot;
      // On a page without targets, such as a scan, the next value always goes on empty space.
      const isDeselecting = !slot && selectedEntry && page.targets.length > 0;
      if (slot?.entry && slot.entry !== selectedEntry) selectEntry(slot.entry);
      else if (isDeselecting) selectEntry();
      else openSlot(slot ?? createFreeSlot(page, point, entries));
    },

    setSlotContent(content) {
      if (!openedSlot || !entryId) return;
      if (!content) return removeEntry(job.id, entryId);
      const box = constrainBox(getEntryBox(openedSlot, content), page);
      if (!selectedEntry) {
        narrowOverlappingEntries(slots, box).forEach((entry) => setEntryBox(entry, entry.box));
      }
      saveEntry(job.id, { id: entryId, pageIndex, box, content });
    },

    applySuggestions() {
      for (const { box, entry, suggestedValueKey: valueKey } of slots) {
        if (entry || !valueKey) continue;
        saveEntry(job.id, { id: createId(), pageIndex, box, content: { kind: 'value', valueKey } });
      }
    },

    deleteEntry(entry) {
      removeEntry(job.id, entry.id);
      selectEntry();
      showToast('Removed from the form', {
        label: 'Undo',
        onPress: () => saveEntry(job.id, entry),
      });
    },
  };
}
