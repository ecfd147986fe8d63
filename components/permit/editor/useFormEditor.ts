import { useMemo, useState } from 'react';

import { showUndoToast } from '@/components/ui/undoToast';
import {
  createFreeBlank,
  type EditableBlank,
  fillBlank,
  isStep,
  listEditableBlanks,
} from '@/lib/formFill/editableBlanks';
import { putEntry, removeEntry, setEntryBounds } from '@/lib/formFill/entryEdits';
import { layOutPreview } from '@/lib/formFill/fill/entryLayout';
import { getBackgroundPath } from '@/lib/formFill/formFiles';
import { findNearest } from '@/lib/formFill/pageBounds';
import type { Bounds } from '@/lib/geometry/bounds';
import type { PagePoint } from '@/lib/geometry/point';
import { saveForm } from '@/lib/jobs/forms';
import { recordEdit, type UndoEdit } from '@/lib/jobs/history';
import type { EntryContent, Form, FormEntry, FormPage } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';
import type { FormFont } from '@/lib/pdf/formFont';
import { useServices } from '@/lib/services/context';

/** Without `attachmentId`, `form` is the city's. */
export type EditorSource = {
  job: Job;
  attachmentId?: string;
  name: string;
  form: Form;
  pages: FormPage[];
  font: FormFont;
};

export type FormEditor = EditorSource & {
  pdfPath: string;
  page: FormPage;
  pageIndex: number;
  pageCount: number;
  /** Of every page. */
  blanks: EditableBlank[];
  pageBlanks: EditableBlank[];
  selectedBlank?: EditableBlank;
  /** The blank after the selected one, or else the first of the page. */
  nextBlank?: EditableBlank;
  /** The blank whose content is being chosen. */
  openedBlank?: EditableBlank;
  canUndo: boolean;
  showPage: (pageIndex: number) => void;
  handleTap: (point: PagePoint, tolerance: number) => void;
  selectBlank: (blank?: EditableBlank) => void;
  /** Without `blank`, closes the sheet. */
  openBlank: (blank?: EditableBlank) => void;
  setContent: (blank: EditableBlank, content: EntryContent) => void;
  moveEntry: (entry: FormEntry, bounds: Bounds) => void;
  deleteEntry: (entry: FormEntry) => void;
  /** Saves `form` as one undo step. `message` says what it removed or replaced. */
  changeForm: (form: Form, message?: string) => void;
  undoEdit: () => void;
};

export function useFormEditor(source: EditorSource): FormEditor {
  const { job, attachmentId, form, pages } = source;
  const { files } = useServices();
  const blanks = useMemo(() => listEditableBlanks(pages, form.entries), [pages, form.entries]);
  // A form may start with a cover page.
  const [pageIndex, setPageIndex] = useState(blanks.find(isStep)?.pageIndex ?? 0);
  const [selectedId, setSelectedId] = useState<string>();
  const [openedBlank, setOpenedBlank] = useState<EditableBlank>();
  const [undoSteps, setUndoSteps] = useState<UndoEdit[]>([]);
  const page = pages[pageIndex];
  const pageBlanks = blanks.filter((blank) => blank.pageIndex === pageIndex);
  const selectedBlank = pageBlanks.find(({ id }) => id === selectedId);
  const nextBlank = selectedBlank
    ? blanks.slice(blanks.indexOf(selectedBlank) + 1).find(isStep)
    : (pageBlanks.find(isStep) ?? blanks.find(isStep));

  const runUndoStep = (step: UndoEdit): void => {
    step();
    setUndoSteps((steps) => steps.filter((other) => other !== step));
  };
  const changeForm = (nextForm: Form, message?: string): void => {
    const step = recordEdit(job.id, () => saveForm(job.id, attachmentId, nextForm));
    setUndoSteps((steps) => [step, ...steps]);
    if (message) showUndoToast(message, () => runUndoStep(step));
  };
  const selectBlank = (blank?: EditableBlank): void => {
    setSelectedId(blank?.id);
    if (blank) setPageIndex(blank.pageIndex);
  };
  const setContent = (blank: EditableBlank, content: EntryContent): void => {
    const nextForm = fillBlank(form, pages, blank, content);
    changeForm(nextForm);
    setSelectedId(nextForm.entries.at(-1)?.id);
    setOpenedBlank(undefined);
  };
  // Nothing shows how far a free entry's bounds extend, so only its ink takes a tap.
  const getTapBounds = ({ bounds, entry, isFree }: EditableBlank): Bounds =>
    isFree && entry ? layOutPreview(entry, job).inkBounds : bounds;

  return {
    ...source,
    pdfPath: getBackgroundPath(job.id, form, files),
    page,
    pageIndex,
    pageCount: pages.length,
    blanks,
    pageBlanks,
    selectedBlank,
    nextBlank,
    openedBlank,
    canUndo: undoSteps.length > 0,
    showPage: setPageIndex,
    selectBlank,
    openBlank: setOpenedBlank,
    setContent,
    changeForm,
    undoEdit: () => runUndoStep(undoSteps[0]),
    moveEntry: (entry, bounds) => changeForm(putEntry(form, setEntryBounds(entry, page, bounds))),
    deleteEntry: (entry) => changeForm(removeEntry(form, entry.id), 'Removed from the form'),

    handleTap(point, tolerance) {
      const tapAreas = pageBlanks.map((blank) => ({ blank, bounds: getTapBounds(blank) }));
      const blank = findNearest(tapAreas, point, tolerance)?.blank;
      // On a page without blanks, such as a scan, the next value always goes on empty space.
      const isDeselecting = !blank && selectedBlank && page.blanks.length > 0;
      if (blank?.entry && blank !== selectedBlank) selectBlank(blank);
      else if (isDeselecting) selectBlank();
      else if (blank?.isCheckbox && !blank.entry) setContent(blank, { kind: 'check' });
      else setOpenedBlank(blank ?? createFreeBlank(page, pageIndex, point, form.entries));
    },
  };
}
