import { createStore, type StoreApi } from 'zustand';

import type { CanvasView } from '@/components/plan/canvas/useCanvasLayout';
import { getFitBounds, type PlanEditor } from '@/components/plan/editor';
import type { Point } from '@/lib/geometry/point';
import { getPlan, type Job } from '@/lib/model/job';
import type { Note, Tree } from '@/lib/model/site';
import type { CornerReference } from '@/lib/plan/cornerEdits';
import type { EditResult } from '@/lib/plan/editResult';

export type Selection =
  /** `point` is where the line was tapped, which is where a new corner goes. */
  | { kind: 'lotLine'; lotLineIndex: number; point?: Point }
  | ({ kind: 'corner' } & CornerReference)
  /** A structure, a tree or a note. */
  | { kind: 'item'; id: string }
  /** A structure whose corners are being edited. */
  | { kind: 'outline'; id: string };

export type LotShape = 'rectangle' | 'corner' | 'pie';

export type SheetRequest =
  | { kind: 'lotLines' | 'add' | 'list' | 'frontYard' | 'north' | 'survey' | 'traceStructure' }
  | { kind: 'shape'; shape: LotShape }
  | { kind: 'lotLine'; lotLineIndex: number }
  | { kind: 'corners'; structureId?: string }
  | { kind: 'corner'; corner: CornerReference }
  | { kind: 'structure'; structureId: string }
  | { kind: 'tree'; tree: Tree }
  | { kind: 'note'; note: Note };

/** `result` is saved when the drag ends. While it is a refusal, the saved plan is shown. */
export type DragFrame = { result: EditResult; readout: string };

export type Drag = { selection: Selection | null; getFrame: (delta: Point) => DragFrame };

type LotEditorState = {
  selection: Selection | null;
  sheet: SheetRequest | null;
  drag: (Drag & { start: Point }) | null;
  dragFrame: DragFrame | null;
  view: CanvasView;
};

export type LotEditor = PlanEditor<LotEditorState>;
export type LotEditorProps = { editor: LotEditor };

export function createLotEditorStore(job: Job): StoreApi<LotEditorState> {
  return createStore<LotEditorState>(() => ({
    selection: null,
    sheet: null,
    drag: null,
    dragFrame: null,
    view: { kind: 'fitted', bounds: getFitBounds(getPlan(job)) },
  }));
}
