import { createStore, type StoreApi } from 'zustand';

import type { CanvasView } from '@/components/plan/canvas/useCanvasLayout';
import { getPlanBounds } from '@/lib/drawing/fenceGeometry';
import { type Bounds, getBounds } from '@/lib/geometry/bounds';
import type { Point } from '@/lib/geometry/point';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import type { Note, Tree } from '@/lib/model/site';
import type { CornerReference } from '@/lib/plan/cornerEdits';
import type { EditResult } from '@/lib/plan/editResult';
import { listPageCorners } from '@/lib/site/survey';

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
export type DragFrame = { result: EditResult; anchor: Point; readout: string };

export type Drag = { selection: Selection | null; getFrame: (delta: Point) => DragFrame };

type LotEditorState = {
  selection: Selection | null;
  sheet: SheetRequest | null;
  drag: (Drag & { start: Point }) | null;
  dragFrame: DragFrame | null;
  view: CanvasView;
};

/** The saved job, and the state of its Lot screen, which is not saved. */
export type LotEditor = { job: Job; store: StoreApi<LotEditorState> };
export type LotEditorProps = { editor: LotEditor };

const EMPTY_PLAN_BOUNDS: Bounds = { minX: -30, minY: -50, maxX: 30, maxY: 50 };

export function getFitBounds(plan: Plan): Bounds {
  const { survey } = plan.site;
  const bounds = getPlanBounds(plan) ?? (survey && getBounds(listPageCorners(survey)));
  return bounds ?? EMPTY_PLAN_BOUNDS;
}

export function createLotEditorStore(job: Job): StoreApi<LotEditorState> {
  return createStore<LotEditorState>(() => ({
    selection: null,
    sheet: null,
    drag: null,
    dragFrame: null,
    view: { kind: 'fitted', bounds: getFitBounds(getPlan(job)) },
  }));
}
