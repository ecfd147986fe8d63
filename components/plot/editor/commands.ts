import { router } from 'expo-router';

import { getJobHref, type JobScreenName } from '@/components/navigation/routes';
import { showToast } from '@/components/ui/Toast';
import { savePlanWithUndo } from '@/components/ui/undoToast';
import { getBoundsCenter } from '@/lib/geometry/bounds';
import { editPlan } from '@/lib/jobs/history';
import { getPlan } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import type { Structure } from '@/lib/model/site';
import { proposeBackYardFence } from '@/lib/plan/backYard';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import { addStructure, removeStructure } from '@/lib/plan/structureEdits';
import { getClearOffset } from '@/lib/rules/limits';
import { createStructure, STRUCTURE_NAMES } from '@/lib/site/structures';

import { type Editor, getFitBounds, type Selection, type SheetRequest, type Tool } from './store';

export function selectTool({ store }: Editor, tool: Tool): void {
  store.setState({ tool, selection: null, checkId: null });
}

export function setSelection({ store }: Editor, selection: Selection | null): void {
  store.setState({ selection });
}

export function openSheet({ store }: Editor, sheet: SheetRequest): void {
  store.setState({ sheet });
}

export function closeSheet({ store }: Editor): void {
  store.setState({ sheet: null });
}

export function fitToPlan({ store, job }: Editor, plan = getPlan(job)): void {
  store.setState({ view: { kind: 'fitted', bounds: getFitBounds(plan) } });
}

/** Resets the tool first, so that this screen does not consume Android's back action on the next. */
export function openJobScreen(
  editor: Editor,
  screenName: JobScreenName,
  params?: Record<string, string>,
): void {
  selectTool(editor, 'post');
  closeSheet(editor);
  router.navigate(getJobHref(editor.job.id, screenName, params));
}

/** Saves `result` as one undo step, or passes its message to `onRefusal`. */
export function applyEdit(
  editor: Editor,
  result: EditResult,
  onRefusal: (message: string) => void = showToast,
): result is Plan {
  if (isRefusal(result)) {
    onRefusal(result.message);
    return false;
  }
  editPlan(editor.job.id, () => result);
  return true;
}

/** Saves `plan`, from which something was deleted, and offers to undo that deletion. */
export function applyDeletion(editor: Editor, plan: Plan, message: string): void {
  savePlanWithUndo(editor.job.id, plan, message);
  editor.store.setState({ selection: null, sheet: null });
}

export function placeStructure(editor: Editor, kind: Structure['kind']): void {
  const center = getBoundsCenter(getFitBounds(getPlan(editor.job)));
  const structure = createStructure(editor.job.property.site, kind, center);
  const plan = addStructure(getPlan(editor.job), structure);
  applyEdit(editor, plan);
  const selection: Selection = { kind: 'structure', id: structure.id };
  editor.store.setState({ tool: 'site', selection, sheet: null });
  fitToPlan(editor, plan);
}

/** Draws the back yard fence on `plan`, or asks for what the proposal lacks. */
export function fenceBackYard(editor: Editor, plan = getPlan(editor.job)): void {
  const result = proposeBackYardFence(plan, (role) => getClearOffset(editor.job, role));
  if (!isRefusal(result)) {
    applyEdit(editor, result);
    selectTool(editor, 'post');
    fitToPlan(editor, result);
  } else if (result.reason === 'no_lot') {
    openSheet(editor, { kind: 'lotSize', isForBackYard: true });
  } else if (result.reason === 'no_house') {
    openSheet(editor, { kind: 'addHouse' });
  } else {
    if (result.reason === 'no_front') selectTool(editor, 'site');
    showToast(result.message);
  }
}

export function deleteStructure(editor: Editor, { id, kind }: Structure): void {
  applyDeletion(
    editor,
    removeStructure(getPlan(editor.job), id),
    `${STRUCTURE_NAMES[kind]} removed`,
  );
}
