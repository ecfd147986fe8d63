import type { JobScreenName } from '@/components/navigation/routes';
import { closeSheet, fitToPlan, openJobScreen as pushJobScreen } from '@/components/plan/editor';
import { showToast } from '@/components/ui/Toast';
import { savePlanWithUndo } from '@/components/ui/undoToast';
import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import type { Point } from '@/lib/geometry/point';
import { editPlan } from '@/lib/jobs/history';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import type { Site, Structure } from '@/lib/model/site';
import { addCornerAfter, type CornerReference, removeCorner } from '@/lib/plan/cornerEdits';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import { getDrawingCenter } from '@/lib/plan/lotReplacement';
import { removeSiteItem } from '@/lib/plan/markerEdits';
import { updateSite } from '@/lib/plan/siteEdits';
import { addStructure } from '@/lib/plan/structureEdits';
import { nameFrontStreet } from '@/lib/site/lotSource';
import { createStructure, STRUCTURE_NAMES } from '@/lib/site/structures';

import type { LotEditor, Selection, SheetRequest } from './store';

export function setSelection({ store }: LotEditor, selection: Selection | null): void {
  store.setState({ selection, sheet: null });
}

/** Fits the view first, because the screen may replace the lot, which only a fitted view follows. */
export function openJobScreen(
  editor: LotEditor,
  screenName: JobScreenName,
  params?: Record<string, string>,
): void {
  fitToPlan(editor);
  pushJobScreen(editor, screenName, params);
}

/** Saves `result` as one undo step and closes the sheet, or passes its message to `onRefusal`. */
export function applyEdit(
  editor: LotEditor,
  result: EditResult,
  onRefusal: (message: string) => void = showToast,
): result is Plan {
  if (isRefusal(result)) {
    onRefusal(result.message);
    return false;
  }
  closeSheet(editor);
  editPlan(editor.job.id, () => result);
  return true;
}

/** Saves `result`, which removes or replaces something, and says so with an offer to undo. */
export function applyReplacement(editor: LotEditor, result: EditResult, message: string): void {
  if (isRefusal(result)) return showToast(result.message);
  setSelection(editor, null);
  savePlanWithUndo(editor.job.id, result, message);
}

/** Saves a new outline for the lot. Replacing one offers to undo, and keeps its street names. */
export function saveLot({ id, property }: Job, plan: Plan): void {
  if (property.site.lot) return savePlanWithUndo(id, plan, 'Lot lines replaced');
  const lot = plan.site.lot && nameFrontStreet(plan.site.lot, property.addressText);
  editPlan(id, () => updateSite(plan, { lot }));
}

export function addCorner(editor: LotEditor, corner: CornerReference, point?: Point): void {
  if (applyEdit(editor, addCornerAfter(getPlan(editor.job), corner, point))) {
    setSelection(editor, {
      kind: 'corner',
      structureId: corner.structureId,
      index: corner.index + 1,
    });
  }
}

export function deleteCorner(editor: LotEditor, corner: CornerReference): void {
  applyReplacement(editor, removeCorner(getPlan(editor.job), corner), 'Corner removed');
  if (corner.structureId) setSelection(editor, { kind: 'outline', id: corner.structureId });
}

/** The structure, tree or note with `itemId`: its name, and the sheet that edits it. */
export function findItem(site: Site, itemId: string): { name: string; sheet: SheetRequest } | null {
  const hasId = ({ id }: { id: string }): boolean => id === itemId;
  const [structure, tree, note] = [
    site.structures.find(hasId),
    site.trees.find(hasId),
    site.notes.find(hasId),
  ];
  if (tree) return { name: 'Tree', sheet: { kind: 'tree', tree } };
  if (note) return { name: 'Note', sheet: { kind: 'note', note } };
  if (!structure) return null;
  return {
    name: STRUCTURE_NAMES[structure.kind],
    sheet: { kind: 'structure', structureId: itemId },
  };
}

export function deleteItem(editor: LotEditor, itemId: string): void {
  const plan = getPlan(editor.job);
  const name = findItem(plan.site, itemId)?.name;
  applyReplacement(editor, removeSiteItem(plan, itemId), `${name} removed`);
}

export function placeStructure(editor: LotEditor, kind: Structure['kind']): void {
  const plan = getPlan(editor.job);
  const structure = createStructure(plan.site, kind, getDrawingCenter(plan));
  const result = addStructure(plan, structure);
  closeSheet(editor);
  if (!applyEdit(editor, result)) return;
  setSelection(editor, { kind: 'item', id: structure.id });
  fitToPlan(editor, result);
}

const MARKER_CLEARANCE_FT = 6;

/** Where a new tree or note starts: in the back yard, clear of the others. */
export function findFreePoint(plan: Plan): Point {
  const { structures, trees, notes } = plan.site;
  const markers = [...trees, ...notes].map(({ id, point: { x, y } }): Structure => {
    const ring = [-1, 1].map((sign) => ({
      x: x + sign * MARKER_CLEARANCE_FT,
      y: y + sign * MARKER_CLEARANCE_FT,
    }));
    return { id, kind: 'shed', source: 'user', ring };
  });
  const site = { ...plan.site, structures: [...structures, ...markers] };
  return getBoundsCenter(getBounds(createStructure(site, 'pool', getDrawingCenter(plan)).ring));
}
