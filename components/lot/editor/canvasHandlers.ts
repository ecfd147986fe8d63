import type { CanvasHandlers, CanvasTouch } from '@/components/plan/canvas/useCanvasGesture';
import { findLabelAt } from '@/lib/drawing/canvasLabels';
import { createToCanvas } from '@/lib/drawing/viewport';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { subtractPoints } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import { getPlan } from '@/lib/model/job';
import { hitTestLotLine, hitTestStructure } from '@/lib/plan/hitTesting';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { addCorner, applyEdit, setSelection } from './commands';
import { openSheet } from '@/components/plan/editor';
import { createStructureDrag, findHandle, findSelectedStructure } from './handles';
import type { Scene } from './scene';
import type { LotEditor } from './store';

function handleTap(editor: LotEditor, { handles, labels }: Scene, touch: CanvasTouch): void {
  const { point, scale } = touch;
  const plan = getPlan(editor.job);
  const { selection } = editor.store.getState();
  const handle = findHandle(handles, point);
  const structure = hitTestStructure(plan, point, scale);
  const lotLineIndex = hitTestLotLine(plan, point, scale);
  // A label's touch target extends past its box only where it takes nothing from the drawing.
  const minSize = handle || structure || lotLineIndex !== null ? 0 : MIN_TOUCH_SIZE;
  const label = findLabelAt(labels, createToCanvas(scale)(point), minSize);
  if (label?.lotLineIndex !== undefined) {
    return openSheet(editor, { kind: 'lotLine', lotLineIndex: label.lotLineIndex });
  }
  if (handle?.kind === 'yard') return openSheet(editor, { kind: 'frontYard' });
  if (handle) return setSelection(editor, handle.selection);

  const outlined = selection?.kind === 'item' ? undefined : findSelectedStructure(plan, selection);
  const walls = listRingEdges(outlined?.ring ?? []);
  const wall = getClosestPathPoint(walls, point, MIN_TOUCH_SIZE / 2 / scale)?.edge;
  if (wall)
    return addCorner(editor, { structureId: outlined?.id, index: walls.indexOf(wall) }, point);

  if (structure) return setSelection(editor, { kind: 'item', id: structure.id });
  setSelection(editor, lotLineIndex === null ? null : { kind: 'lotLine', lotLineIndex, point });
}

export function createCanvasHandlers(editor: LotEditor, scene: Scene): CanvasHandlers {
  const { job, store } = editor;
  const plan = getPlan(job);
  return {
    dragTargets: [
      ...scene.handles.map(({ point, radiusFt }) => ({ path: [point], radiusFt })),
      ...plan.site.structures.map(({ ring }) => ({ path: ring, radiusFt: 0, isArea: true })),
    ],
    onViewChange: (view) => store.setState({ view }),
    onTap(touch) {
      handleTap(editor, scene, touch);
      return store.getState().sheet !== null;
    },
    onDragBegin({ point, scale }) {
      const structure = hitTestStructure(plan, point, scale);
      const drag =
        findHandle(scene.handles, point) ??
        (structure && createStructureDrag({ plan, scale }, structure));
      store.setState({ drag: drag && { ...drag, start: point } });
    },
    onDrag(point) {
      const { drag } = store.getState();
      if (drag) store.setState({ dragFrame: drag.getFrame(subtractPoints(point, drag.start)) });
    },
    onDragEnd(isCompleted) {
      const { drag, dragFrame } = store.getState();
      store.setState({ drag: null, dragFrame: null });
      if (drag && dragFrame && isCompleted && applyEdit(editor, dragFrame.result)) {
        // A lot corner that stayed selected would hide the report of what is now outside.
        const isLotCorner = drag.selection?.kind === 'corner' && !drag.selection.structureId;
        setSelection(editor, isLotCorner ? null : drag.selection);
      }
    },
  };
}
