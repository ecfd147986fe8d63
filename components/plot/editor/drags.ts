import { type Point, subtractPoints } from '@/lib/geometry/point';
import { getPlan } from '@/lib/model/job';

import { dismissDrawingHint } from '../preferences';
import { applyEdit } from './commands';
import { findFenceDrag } from './fenceDrags';
import { findSiteDrag } from './siteDrags';
import type { Editor } from './store';
import type { Touch } from './taps';

/** Finds what a drag from `touch` would move. Returns false if it would pan the view instead. */
export function prepareDrag({ job, store }: Editor, touch: Touch): boolean {
  const state = store.getState();
  const drag =
    findFenceDrag(getPlan(job), state, touch) ??
    (state.tool === 'site' ? findSiteDrag(getPlan(job), state.selection, touch) : null);
  store.setState({ drag: drag && { ...drag, start: touch.point } });
  return drag !== null;
}

/** Shows the draft for a finger at `point`. Nothing is saved. */
export function updateDrag({ store }: Editor, point: Point, onSnap: () => void): void {
  const { drag, dragFrame: previousFrame, tool } = store.getState();
  const dragFrame = drag?.getFrame(subtractPoints(point, drag.start));
  if (!drag || !dragFrame) return;
  if (dragFrame.snapKey && dragFrame.snapKey !== previousFrame?.snapKey) onSnap();
  const canSelect = tool === 'post' || tool === 'site';
  store.setState({ dragFrame, selection: canSelect ? drag.selection : null });
}

export function cancelDrag({ store }: Editor): void {
  store.setState({ drag: null, dragFrame: null });
}

/** Saves the last draft as one undo step. */
export function finishDrag(editor: Editor): void {
  const { dragFrame } = editor.store.getState();
  if (dragFrame) {
    applyEdit(editor, dragFrame.plan);
    if (editor.store.getState().tool === 'post') dismissDrawingHint();
  }
  cancelDrag(editor);
}
