import { createStore, type StoreApi } from 'zustand';

import { getPlanBounds } from '@/lib/drawing/fenceGeometry';
import type { Viewport } from '@/lib/drawing/viewport';
import type { Bounds } from '@/lib/geometry/bounds';
import type { Point } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';
import type { Job } from '@/lib/model/job';
import type { Gate, Plan } from '@/lib/model/plan';

export type Tool = 'post' | 'gate' | 'run' | 'lotLine' | 'site';

export type Selection = {
  kind: 'post' | 'segment' | 'run' | 'gate' | 'structure';
  /** An edit can remove the selected item, so this may match nothing. */
  id: string;
  /** Where a segment was tapped, which is where an inserted post goes. */
  point?: Point;
};

export type SheetRequest =
  | { kind: 'menu' | 'settings' | 'height' | 'addSegment' | 'offset' }
  | { kind: 'site' | 'addStructure' | 'addHouse' | 'frontYard' }
  | { kind: 'lotSize'; isForBackYard?: boolean }
  | { kind: 'segments'; segmentId?: string }
  | { kind: 'segment'; segmentId: string; isFromList?: boolean }
  | { kind: 'gate'; gate: Gate }
  | { kind: 'lotLine' | 'easement'; lotLineIndex: number }
  | { kind: 'structure'; structureId: string };

/** One frame of a drag. Its `plan` is a draft, saved when the drag ends. */
type DragFrame = {
  plan: Plan;
  /** The position that the readout refers to. */
  anchor: Point;
  readout: string;
  readoutDetail?: string;
  guides?: Segment[];
  /** A change of this value plays the snap haptic. */
  snapKey?: string;
};

/** `getFrame` returns null for a refused position, which keeps the previous frame. */
export type Drag = { selection: Selection | null; getFrame: (delta: Point) => DragFrame | null };

/** A fitted view follows layout changes until the canvas is touched. */
type ViewState =
  | { kind: 'fitted'; bounds: Bounds }
  | { kind: 'zoomed'; viewport: Viewport }
  | { kind: 'manual'; viewport: Viewport; settledViewport: Viewport };

export type EditorState = {
  tool: Tool;
  selection: Selection | null;
  sheet: SheetRequest | null;
  /** The rule check that is highlighted. */
  checkId: string | null;
  /** Null uses the offset that clears the city's setback. */
  lotLineOffsetFt: number | null;
  /** What the current touch would move, and where that touch began. */
  drag: (Drag & { start: Point }) | null;
  dragFrame: DragFrame | null;
  view: ViewState;
};

/** The saved job, and the state of its Plot screen, which is not saved. */
export type Editor = { job: Job; store: StoreApi<EditorState> };
export type EditorProps = { editor: Editor };

const EMPTY_PLAN_BOUNDS: Bounds = { minX: -10, minY: -10, maxX: 50, maxY: 60 };

export function getFitBounds(plan: Plan): Bounds {
  return getPlanBounds(plan) ?? EMPTY_PLAN_BOUNDS;
}

export function createEditorStore(plan: Plan): StoreApi<EditorState> {
  return createStore<EditorState>(() => ({
    tool: 'post',
    selection: null,
    sheet: null,
    checkId: null,
    lotLineOffsetFt: null,
    drag: null,
    dragFrame: null,
    view: { kind: 'fitted', bounds: getFitBounds(plan) },
  }));
}
