import type { CanvasHandlers, CanvasTouch } from '@/components/plan/canvas/useCanvasGesture';
import { findLabelAt } from '@/lib/drawing/canvasLabels';
import type { CanvasLabel } from '@/lib/drawing/canvasLabels/label';
import { createToCanvas } from '@/lib/drawing/viewport';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { subtractPoints } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import { getPlan } from '@/lib/model/job';
import { hitTestLotLine, hitTestStructure } from '@/lib/plan/hitTesting';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { addCorner, applyEdit, openSheet, setSelection } from './commands';
import { createStructureDrag, findHandle, findSelectedStructure, type Handle } from './handles';
import type { LotEditor } from './store';

type Scene = { handles: Handle[]; labels: CanvasLabel[] };

function handleTap(editor: LotEditor, { handles, labels }: Scene, touch: CanvasTouch): void {
  const { point, scale } = touch;
  const plan = getPlan(editor.job);
  const { selection } = editor.store.getState();
  const label = findLabelAt(labels, createToCanvas(scale)(point), 0);
  if (label?.lotLineIndex !== undefined) {
    return openSheet(editor, { kind: 'lotLine', lotLineIndex: label.lotLineIndex });
  }
  const handle = findHandle(handles, point);
  if (handle?.kind === 'yard') return openSheet(editor, { kind: 'frontYard' });
  if (handle) return setSelection(editor, handle.selection);

  const outlined = selection?.kind === 'item' ? undefined : findSelectedStructure(plan, selection);
  const walls = listRingEdges(outlined?.ring ?? []);
  const wall = getClosestPathPoint(walls, point, MIN_TOUCH_SIZE / 2 / scale)?.edge;
  if (wall) return addCorner(editor, { structureId: outlined?.id, index: walls.indexOf(wall) }, point);

  const structure = hitTestStructure(plan, point, scale);
  if (structure) return setSelection(editor, { kind: 'item', id: structure.id });
  const lotLineIndex = hitTestLotLine(plan, point, scale);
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
        (structure && createStructureDrag({ plan, scale }, structure, point));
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
