import { showToast } from '@/components/ui/Toast';
import type { CanvasLabel } from '@/lib/drawing/canvasLabels/label';
import type { Point } from '@/lib/geometry/point';
import { getPlan } from '@/lib/model/job';
import type { Plan, Post, Run } from '@/lib/model/plan';
import { deleteGate, placeGate, proposeGate } from '@/lib/plan/gates';
import {
  hitTestFence,
  hitTestLotLine,
  hitTestSegment,
  hitTestStructure,
} from '@/lib/plan/hitTesting';
import { addLotLineFence } from '@/lib/plan/lotLineFence';
import { createPost, deletePost, extendRun, isRunEnd, startRun } from '@/lib/plan/postEdits';
import { canCloseRun } from '@/lib/plan/runEdits';
import { findPost, findSegment } from '@/lib/plan/segments';
import { snapPoint } from '@/lib/plan/snapping';
import { getClearOffset } from '@/lib/rules/limits';

import { applyDeletion, applyEdit, openSheet, setSelection } from './commands';
import { getActivePost } from './selection';
import type { Editor, Selection, Tool } from './store';

/** A touch in plan coordinates. `scale` is in points per foot; `label` is the one under it. */
export type Touch = { point: Point; scale: number; label?: CanvasLabel };

function addPost(editor: Editor, { point, scale }: Touch, fromPostId?: string): void {
  const plan = getPlan(editor.job);
  const post = createPost(snapPoint(plan, point, { pointsPerFoot: scale, fromPostId }).point);
  const result = fromPostId ? extendRun(plan, fromPostId, post) : startRun(plan, post);
  if (!applyEdit(editor, result)) return;
  // Closing a loop adds no post.
  const isAdded = findPost(result, post.id) !== undefined;
  editor.store.setState({
    tool: 'post',
    selection: isAdded ? { kind: 'post', id: post.id } : null,
  });
}

/** A tap on `post` connects to it if the selected end is its run's other end, or in another run. */
function canConnect(plan: Plan, selection: Selection | null, run: Run, post: Post): boolean {
  if (selection?.kind !== 'post' || !isRunEnd(plan, selection.id)) return false;
  if (findPost(plan, selection.id)?.run !== run) return true;
  return post.id !== selection.id && isRunEnd(plan, post.id) && canCloseRun(run);
}

function handlePostToolTap(editor: Editor, touch: Touch): void {
  const plan = getPlan(editor.job);
  const { selection } = editor.store.getState();
  const hit = hitTestFence(plan, touch.point, touch.scale);
  const activePost = getActivePost(plan, 'post', selection);
  if (touch.label?.segmentId) {
    setSelection(editor, { kind: 'segment', id: touch.label.segmentId });
    openSheet(editor, { kind: 'segment', segmentId: touch.label.segmentId });
  } else if (hit?.kind === 'post' && canConnect(plan, selection, hit.run, hit.post)) {
    addPost(editor, { ...touch, point: hit.post }, selection?.id);
  } else if (hit?.kind === 'post') {
    const isSelected = selection?.kind === 'post' && selection.id === hit.post.id;
    setSelection(editor, isSelected ? null : { kind: 'post', id: hit.post.id });
  } else if (hit?.kind === 'gate') {
    openSheet(editor, { kind: 'gate', gate: hit.gate });
  } else if (hit?.kind === 'segment') {
    setSelection(editor, { kind: 'segment', id: hit.segment.id, point: touch.point });
  } else if (activePost && isRunEnd(plan, activePost.id)) {
    addPost(editor, touch, activePost.id);
  } else if (selection) {
    setSelection(editor, null);
  } else {
    addPost(editor, touch);
  }
}

function handleGateToolTap(editor: Editor, { point, scale, label }: Touch): void {
  const plan = getPlan(editor.job);
  const { selection } = editor.store.getState();
  const movingGate = plan.gates.find((gate) => gate.id === selection?.id);
  const hit = hitTestFence(plan, point, scale);
  const segment = label?.segmentId
    ? findSegment(plan, label.segmentId)
    : hitTestSegment(plan, point, scale);
  if (hit?.kind === 'gate' && !movingGate) {
    openSheet(editor, { kind: 'gate', gate: hit.gate });
  } else if (segment) {
    const gate = movingGate
      ? placeGate(plan, movingGate, segment, point)
      : proposeGate(plan, segment, point);
    editor.store.setState({ sheet: { kind: 'gate', gate }, selection: null });
  } else {
    showToast('A gate goes on the fence. Tap an orange line.');
  }
}

function handleLotLineToolTap(editor: Editor, { point, scale, label }: Touch): void {
  const { job, store } = editor;
  const { lot } = job.property.site;
  const index = label?.lotLineIndex ?? hitTestLotLine(getPlan(job), point, scale);
  if (!lot || index === null) return;
  const offsetFt =
    store.getState().lotLineOffsetFt ?? getClearOffset(job, lot.lotLines[index].role);
  applyEdit(editor, addLotLineFence(getPlan(job), index, offsetFt));
}

function handleSiteToolTap(editor: Editor, { point, scale }: Touch): void {
  const plan = getPlan(editor.job);
  // A fence often hides its lot line, which stays reachable through its label.
  const segment = hitTestSegment(plan, point, scale);
  const structure = hitTestStructure(plan, point, scale);
  const lotLineIndex = hitTestLotLine(plan, point, scale);
  if (structure) {
    setSelection(editor, { kind: 'structure', id: structure.id });
  } else if (segment) {
    setSelection(editor, { kind: 'run', id: segment.runId });
  } else {
    setSelection(editor, null);
    if (lotLineIndex !== null) openSheet(editor, { kind: 'lotLine', lotLineIndex });
  }
}

const TAP_HANDLERS: Record<Tool, (editor: Editor, touch: Touch) => void> = {
  post: handlePostToolTap,
  gate: handleGateToolTap,
  run: addPost,
  lotLine: handleLotLineToolTap,
  site: handleSiteToolTap,
};

export function handleTap(editor: Editor, touch: Touch): void {
  const { tool } = editor.store.getState();
  const lotLineIndex = touch.label?.lotLineIndex;
  if (lotLineIndex !== undefined && tool !== 'lotLine') {
    openSheet(editor, { kind: 'lotLine', lotLineIndex });
  } else {
    TAP_HANDLERS[tool](editor, touch);
  }
}

/** Deletes the post or the gate under the touch. */
export function handleLongPress(editor: Editor, { point, scale }: Touch): void {
  if (editor.store.getState().tool === 'site') return;
  const plan = getPlan(editor.job);
  const hit = hitTestFence(plan, point, scale);
  if (hit?.kind === 'post') applyDeletion(editor, deletePost(plan, hit.post.id), 'Post deleted');
  if (hit?.kind === 'gate') applyDeletion(editor, deleteGate(plan, hit.gate.id), 'Gate deleted');
}
