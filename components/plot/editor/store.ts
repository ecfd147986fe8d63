import { createStore, type StoreApi } from 'zustand';

import type { Readout } from '@/components/plan/canvas/readoutLayout';
import type { CanvasView } from '@/components/plan/canvas/useCanvasLayout';
import { getFitBounds, type PlanEditor } from '@/components/plan/editor';
import type { Point } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';
import type { Gate, Plan } from '@/lib/model/plan';
import type { YardProposal } from '@/lib/plan/backYard';

import type { Brush, StyleBrush } from '../styles/brushes';

export type Tool = 'post' | 'gate' | 'run' | 'lotLine' | 'style';

export type ViewMode = 'plan' | 'yard';

export type Selection = {
  kind: 'post' | 'segment' | 'run' | 'gate';
  /** An edit can remove the selected item, so this may match nothing. */
  id: string;
  /** Where a segment was tapped, which is where an inserted post goes. */
  point?: Point;
};

export type SheetRequest =
  | { kind: 'menu' | 'settings' | 'addSegment' | 'offset' }
  | { kind: 'segments'; segmentId?: string }
  | { kind: 'segment'; segmentId: string; isFromList?: boolean }
  | { kind: 'moveRun'; runId: string }
  | { kind: 'gate'; gate: Gate }
  | { kind: 'style'; brush?: StyleBrush }
  | { kind: 'proposals'; proposals: YardProposal[] };

/** One frame of a drag. Its `plan` is a draft, saved when the drag ends. */
type DragFrame = Readout & {
  plan: Plan;
  guides?: Segment[];
  /** A change of this value plays the snap haptic. */
  snapKey?: string;
};

/** `getFrame` returns null for a refused position, which keeps the previous frame. */
export type Drag = { selection: Selection | null; getFrame: (delta: Point) => DragFrame | null };

export type EditorState = {
  viewMode: ViewMode;
  tool: Tool;
  selection: Selection | null;
  sheet: SheetRequest | null;
  /** What the Style tool paints. With null, its tap opens the segment's sheet. */
  brush: Brush | null;
  /** The rule check or site check that is highlighted. */
  checkId: string | null;
  /** Null uses the offset that clears the city's setback. */
  lotLineOffsetFt: number | null;
  /** What the current touch would move, and where that touch began. */
  drag: (Drag & { start: Point }) | null;
  dragFrame: DragFrame | null;
  /** The post or gate under a resting finger, which is deleted when the finger lifts. */
  heldItem: (Readout & { kind: 'post' | 'gate'; id: string }) | null;
  view: CanvasView;
};

export type Editor = PlanEditor<EditorState>;
export type EditorProps = { editor: Editor };

export function createEditorStore(plan: Plan): StoreApi<EditorState> {
  return createStore<EditorState>(() => ({
    viewMode: 'plan',
    tool: 'post',
    selection: null,
    sheet: null,
    brush: null,
    checkId: null,
    lotLineOffsetFt: null,
    drag: null,
    dragFrame: null,
    heldItem: null,
    view: { kind: 'fitted', bounds: getFitBounds(plan) },
  }));
}
