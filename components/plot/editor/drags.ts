import type { CanvasTouch } from '@/components/plan/canvas/useCanvasGesture';
import { type Point, subtractPoints } from '@/lib/geometry/point';
import { getPlan } from '@/lib/model/job';
import { deleteGate } from '@/lib/plan/gates';
import { hitTestFence } from '@/lib/plan/hitTesting';
import { deletePost } from '@/lib/plan/postEdits';

import { dismissDrawingHint } from '../preferences';
import { applyDeletion, applyEdit } from './commands';
import { findFenceDrag } from './fenceDrags';
import type { Editor } from './store';

/** Finds what a drag from `touch` would move. */
export function beginDrag({ job, store }: Editor, touch: CanvasTouch): void {
  const drag = findFenceDrag(getPlan(job), store.getState().selection, touch);
  store.setState({ drag: drag && { ...drag, start: touch.point } });
}

/** Shows the draft for a finger at `point`. Nothing is saved. */
export function updateDrag({ store }: Editor, point: Point, onSnap: () => void): void {
  const { drag, dragFrame: previousFrame, heldItem, tool } = store.getState();
  if (heldItem) store.setState({ heldItem: null });
  const dragFrame = drag?.getFrame(subtractPoints(point, drag.start));
  if (!drag || !dragFrame) return;
  if (dragFrame.snapKey && dragFrame.snapKey !== previousFrame?.snapKey) onSnap();
  store.setState({ dragFrame, selection: tool === 'post' ? drag.selection : null });
}

/** A completed drag saves its last draft as one undo step. */
export function endDrag(editor: Editor, isCompleted: boolean): void {
  const { dragFrame, selection } = editor.store.getState();
  if (dragFrame && isCompleted) {
    applyEdit(editor, dragFrame.plan);
    dismissDrawingHint();
  }
  // A post that stayed selected would make the next tap add a segment from it.
  const isPostMoved = dragFrame !== null && selection?.kind === 'post';
  editor.store.setState({ drag: null, dragFrame: null, selection: isPostMoved ? null : selection });
}

/** Marks the post or the gate under a resting finger. Lifting deletes it, and moving drags it. */
export function beginHold({ job, store }: Editor, touch: CanvasTouch, onMark: () => void): void {
  const hit = hitTestFence(getPlan(job), touch.point, touch.scale);
  if (!hit || hit.kind === 'segment' || store.getState().dragFrame) return;
  const [id, anchor] =
    hit.kind === 'post' ? [hit.post.id, hit.post] : [hit.gate.id, hit.gate.lastCenter];
  const texts = { readout: 'Let go to delete', readoutDetail: 'or drag to move' };
  store.setState({ heldItem: { kind: hit.kind, id, anchor, ...texts } });
  onMark();
}

export function endHold(editor: Editor, isCompleted: boolean): void {
  const { heldItem } = editor.store.getState();
  editor.store.setState({ heldItem: null });
  if (!heldItem || !isCompleted) return;
  const plan = getPlan(editor.job);
  if (heldItem.kind === 'post')
    applyDeletion(editor, deletePost(plan, heldItem.id), 'Post deleted');
  else applyDeletion(editor, deleteGate(plan, heldItem.id), 'Gate deleted');
}
