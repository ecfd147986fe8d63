import { fitToPlan, openJobScreen, openSheet } from '@/components/plan/editor';
import { showToast } from '@/components/ui/Toast';
import { savePlanWithUndo } from '@/components/ui/undoToast';
import { editPlan } from '@/lib/jobs/history';
import { getPlan, replacePlan } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { listYardProposals } from '@/lib/plan/backYard';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import { describeChangedLengths } from '@/lib/plan/fixedLengths';
import { addLotLineFence } from '@/lib/plan/lotLineFence';
import { findPost } from '@/lib/plan/segments';
import { getLotLineOffset } from '@/lib/rules/limits';
import { getProposalLimits } from '@/lib/rules/proposalLimits';

import type { Editor, Selection, Tool, ViewMode } from './store';

/** Tools work on the plan, so this also leaves the yard view. */
export function selectTool(editor: Editor, tool: Tool): void {
  const { store } = editor;
  // The plan grows back into the room that the Style tool's palette took.
  if (store.getState().tool === 'style' && tool !== 'style') fitToPlan(editor);
  store.setState({ tool, viewMode: 'plan', selection: null, checkId: null });
}

export function selectViewMode({ store }: Editor, viewMode: ViewMode): void {
  store.setState({ tool: 'post', viewMode, selection: null, checkId: null });
}

export function setSelection({ store }: Editor, selection: Selection | null): void {
  store.setState({ selection });
}

export function openLotLine(editor: Editor, lotLineIndex: number): void {
  openJobScreen(editor, 'lot', { lotLineIndex: String(lotLineIndex) });
}

/** The one-finger alternative to a pinch. It centers the selected post or spot, if there is one. */
export function zoomIn({ job, store }: Editor): void {
  const { selection, view } = store.getState();
  const center = selection?.point ?? (selection && findPost(getPlan(job), selection.id)?.post);
  store.setState({
    view: { kind: 'zoomed', base: view, center: center ?? undefined },
    viewMode: 'plan',
    sheet: null,
  });
}

/** Saves `result` as one undo step, naming any typed length that it changes; or reports its refusal. */
export function applyEdit(
  editor: Editor,
  result: EditResult,
  onRefusal: (message: string) => void = showToast,
): result is Plan {
  if (isRefusal(result)) {
    onRefusal(result.message);
    return false;
  }
  const warning = describeChangedLengths(getPlan(editor.job), result);
  if (warning) savePlanWithUndo(editor.job.id, result, warning);
  else editPlan(editor.job.id, () => result);
  return true;
}

/** Saves `plan`, from which something was deleted, and offers to undo that deletion. */
export function applyDeletion(editor: Editor, plan: Plan, message: string): void {
  const warning = describeChangedLengths(getPlan(editor.job), plan);
  savePlanWithUndo(editor.job.id, plan, warning ? `${message}. ${warning}` : message);
  editor.store.setState({ selection: null, sheet: null });
}

export function fenceLotLine(editor: Editor, lotLineIndex: number): void {
  const { job, store } = editor;
  const offsetFt = store.getState().lotLineOffsetFt ?? getLotLineOffset(job, lotLineIndex);
  applyEdit(editor, addLotLineFence(getPlan(job), lotLineIndex, offsetFt));
}

/** Offers the ways to fence the yard, or asks for what they lack. */
export function fenceBackYard(editor: Editor, plan = getPlan(editor.job)): void {
  const result = listYardProposals(plan, getProposalLimits(replacePlan(editor.job, plan)));
  if (Array.isArray(result)) {
    openSheet(editor, { kind: 'proposals', proposals: result });
  } else if (result.reason === 'no_lot') {
    openJobScreen(editor, 'lot', { action: 'enterLot' });
  } else if (result.reason === 'no_house') {
    openJobScreen(editor, 'lot', { action: 'addHouse' });
  } else {
    if (result.reason === 'no_front') openJobScreen(editor, 'lot');
    showToast(result.message);
  }
}
