import { openSheet } from '@/components/plan/editor';
import type { CanvasTouch } from '@/components/plan/canvas/useCanvasGesture';
import { showToast } from '@/components/ui/Toast';
import { findLabelAt } from '@/lib/drawing/canvasLabels';
import type { CanvasLabel } from '@/lib/drawing/canvasLabels/label';
import { createToCanvas } from '@/lib/drawing/viewport';
import { getDistance } from '@/lib/geometry/point';
import { getPlan } from '@/lib/model/job';
import { findStyle, type Plan, type Post, type Run } from '@/lib/model/plan';
import { placeGate, proposeGate } from '@/lib/plan/gates';
import { hitTestFence, hitTestLotLine, hitTestSegment } from '@/lib/plan/hitTesting';
import { createPost, extendRun, isRunEnd, startRun } from '@/lib/plan/postEdits';
import { canCloseRun } from '@/lib/plan/runEdits';
import { changeSegments } from '@/lib/plan/segmentEdits';
import { findPost, findSegment, listNewSegments, type PlanSegment } from '@/lib/plan/segments';
import { snapPoint } from '@/lib/plan/snapping';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { applyEdit, fenceLotLine, openLotLine, setSelection } from './commands';
import { getActivePost } from './selection';
import type { Editor, Selection, Tool } from './store';

/** `label` is the one under the touch. */
type Touch = CanvasTouch & { label?: CanvasLabel };

/** Around the post that is being drawn from, targets shrink by this factor, to about their marks. */
const DRAWING_PRECISION = 2.2;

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
  const { point, scale } = touch;
  const activePost = getActivePost(plan, 'post', selection);
  const endPost = activePost && isRunEnd(plan, activePost.id) ? activePost : undefined;
  const isNearEnd = endPost && getDistance(endPost, point) * scale < MIN_TOUCH_SIZE;
  const hit = hitTestFence(plan, point, isNearEnd ? scale * DRAWING_PRECISION : scale);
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
    setSelection(editor, { kind: 'segment', id: hit.segment.id, point });
  } else if (endPost) {
    addPost(editor, touch, endPost.id);
  } else if (selection) {
    setSelection(editor, null);
  } else if (listNewSegments(plan).length === 0) {
    addPost(editor, touch);
  } else {
    showToast('To add fence, tap an end post or New run.');
  }
}

function findTappedSegment(plan: Plan, { point, scale, label }: Touch): PlanSegment | null {
  return (
    (label?.segmentId && findSegment(plan, label.segmentId)) || hitTestSegment(plan, point, scale)
  );
}

function handleGateToolTap(editor: Editor, touch: Touch): void {
  const plan = getPlan(editor.job);
  const { selection } = editor.store.getState();
  const movingGate = plan.gates.find((gate) => gate.id === selection?.id);
  const hit = hitTestFence(plan, touch.point, touch.scale);
  const segment = findTappedSegment(plan, touch);
  if (hit?.kind === 'gate' && !movingGate) {
    openSheet(editor, { kind: 'gate', gate: hit.gate });
  } else if (segment) {
    const gate = movingGate
      ? placeGate(plan, movingGate, segment, touch.point)
      : proposeGate(plan, segment, touch.point);
    editor.store.setState({ sheet: { kind: 'gate', gate }, selection: null });
  } else {
    showToast('A gate goes on the fence. Tap an orange line.');
  }
}

function handleLotLineToolTap(editor: Editor, { point, scale, label }: Touch): void {
  const index = label?.lotLineIndex ?? hitTestLotLine(getPlan(editor.job), point, scale);
  if (index !== null) fenceLotLine(editor, index);
}

function handleStyleToolTap(editor: Editor, touch: Touch): void {
  const plan = getPlan(editor.job);
  const segment = findTappedSegment(plan, touch);
  const { brush } = editor.store.getState();
  if (!segment) return;
  // Undo can take away the brush's style.
  const canPaint = brush && (brush.constructionStatus !== 'new' || findStyle(plan, brush.styleId));
  if (canPaint) applyEdit(editor, changeSegments(plan, [segment.id], brush));
  else openSheet(editor, { kind: 'segment', segmentId: segment.id });
}

const TAP_HANDLERS: Record<Tool, (editor: Editor, touch: Touch) => void> = {
  post: handlePostToolTap,
  gate: handleGateToolTap,
  run: (editor, touch) => addPost(editor, touch),
  lotLine: handleLotLineToolTap,
  style: handleStyleToolTap,
};

export function handleTap(editor: Editor, touch: CanvasTouch, labels: CanvasLabel[]): void {
  const { tool, selection } = editor.store.getState();
  const { point, scale } = touch;
  // A label's target extends past its box only where it takes no tap from the fence or a new post.
  const isExact = selection?.kind === 'post' || hitTestFence(getPlan(editor.job), point, scale);
  const label = findLabelAt(labels, createToCanvas(scale)(point), isExact ? 0 : MIN_TOUCH_SIZE);
  if (label?.lotLineIndex !== undefined && tool !== 'lotLine') {
    openLotLine(editor, label.lotLineIndex);
  } else {
    TAP_HANDLERS[tool](editor, { ...touch, label });
  }
}
