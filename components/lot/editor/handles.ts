import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { getSweepThrough } from '@/lib/geometry/arc';
import { fromFrame } from '@/lib/geometry/frame';
import { addPoints, getDistance, type Point, subtractPoints } from '@/lib/geometry/point';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { getDistanceToSegment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Structure } from '@/lib/model/site';
import { listOutlineCorners, moveCorner } from '@/lib/plan/cornerEdits';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import { bendLotLine } from '@/lib/plan/lotEdits';
import { saveNote, saveTree } from '@/lib/plan/markerEdits';
import { setFrontYardDepth } from '@/lib/plan/siteEdits';
import { dragStructureCorner, moveStructure, rotateStructure } from '@/lib/plan/structureEdits';
import { describeSideDistances } from '@/lib/site/structureDistances';
import { getStructureAngle, getStructureBox, getStructureCenter } from '@/lib/site/structures';
import { getChord } from '@/lib/site/yards/frontages';
import { computeYardZones, getFrontYardDepthAt } from '@/lib/site/yardZones';
import { formatFeet, formatLength, formatNumber } from '@/lib/text/format';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { findMinimum } from '@/lib/utils/findMinimum';

import type { Drag, DragFrame, Selection } from './store';

/** Something that a finger can drag. A `marker` is a tree or a note, which draws itself. */
export type Handle = Drag & {
  kind: 'corner' | 'resize' | 'turn' | 'bend' | 'yard' | 'marker';
  point: Point;
  radiusFt: number;
};

/** `scale` is in points per foot. */
type Context = { plan: Plan; scale: number };

/** From a structure to its turn handle, in points. The first that clears every note is used. */
const TURN_HANDLE_GAPS = [30, 56, 82];
const NOTE_CLEARANCE = 25;
/** A curve dragged to within this many points of its chord becomes straight. */
const STRAIGHT_SNAP_DISTANCE = 6;
const SQUARE_SNAP_DEG = 3;

function getTouchRadius({ scale }: Context): number {
  return MIN_TOUCH_SIZE / 2 / scale;
}

/** Whole feet when zoomed out, and tenths when close or over a survey. */
function roundDelta({ plan, scale }: Context, { x, y }: Point): Point {
  const stepFt = plan.site.survey || scale >= 12 ? 0.1 : scale >= 4 ? 0.5 : 1;
  return { x: Math.round(x / stepFt) * stepFt, y: Math.round(y / stepFt) * stepFt };
}

function createFrame(result: EditResult, describe: (plan: Plan) => string): DragFrame {
  return { result, readout: isRefusal(result) ? 'Not here' : describe(result) };
}

function describePosition({ site: { lot } }: Plan, ring: Point[], delta: Point): string {
  const distances = lot ? describeSideDistances(lot, ring) : '';
  return distances || `Moved ${formatLength(Math.hypot(delta.x, delta.y))}`;
}

function listCornerHandles(context: Context, structureId?: string): Handle[] {
  const { plan } = context;
  const corners = listOutlineCorners(plan.site, structureId);
  const describeSides = ({ site }: Plan, index: number): string => {
    const ring = listOutlineCorners(site, structureId);
    const sideIndexes = [(index + ring.length - 1) % ring.length, index];
    const getLength = (sideIndex: number): number =>
      structureId
        ? getDistance(ring[sideIndex], ring[(sideIndex + 1) % ring.length])
        : buildSiteGeometry(site).lotLines[sideIndex].lengthFt;
    const [firstFt, secondFt] = sideIndexes.map(getLength);
    return `${formatNumber(firstFt, 1)} · ${formatLength(secondFt)}`;
  };
  return corners.map((point, index) => ({
    kind: 'corner',
    point,
    radiusFt: getTouchRadius(context),
    selection: { kind: 'corner', structureId, index },
    getFrame(delta) {
      const anchor = addPoints(point, roundDelta(context, delta));
      const result = moveCorner(plan, { structureId, index }, anchor);
      return createFrame(result, (draft) => describeSides(draft, index));
    },
  }));
}

function createBendHandle(context: Context, lotLineIndex: number): Handle[] {
  const { plan, scale } = context;
  const geometry = buildSiteGeometry(plan.site).lotLines.at(lotLineIndex);
  if (!geometry) return [];
  const chord = getChord(geometry.path);
  const describeCurve = ({ site }: Plan): string => {
    const { lotLine, lengthFt } = buildSiteGeometry(site).lotLines[lotLineIndex];
    const shape = lotLine.radiusFt ? `Radius ${formatLength(lotLine.radiusFt)}` : 'Straight';
    return `${shape} · ${formatLength(lengthFt)}`;
  };
  const getFrame = (delta: Point): DragFrame => {
    const anchor = addPoints(geometry.midpoint, delta);
    const isStraight = getDistanceToSegment(chord, anchor) * scale < STRAIGHT_SNAP_DISTANCE;
    const result = bendLotLine(plan, lotLineIndex, isStraight ? 0 : getSweepThrough(chord, anchor));
    return createFrame(result, describeCurve);
  };
  const selection: Selection = { kind: 'lotLine', lotLineIndex };
  const radiusFt = getTouchRadius(context);
  return [{ kind: 'bend', point: geometry.midpoint, radiusFt, selection, getFrame }];
}

function listBoxHandles(context: Context, structure: Structure): Handle[] {
  const { plan, scale } = context;
  const { id } = structure;
  const selection: Selection = { kind: 'item', id };
  const { corners, frame, widthFt, depthFt } = getStructureBox(structure);
  const findDraft = ({ site }: Plan): Structure =>
    site.structures.find((other) => other.id === id) ?? structure;
  const describeSize = (draft: Plan): string => {
    const box = getStructureBox(findDraft(draft));
    return `${formatNumber(box.widthFt, 1)} × ${formatLength(box.depthFt)}`;
  };
  const resizeHandles = corners.map((point, cornerIndex): Handle => ({
    kind: 'resize',
    point,
    // The middle of a small structure must still move it.
    radiusFt: Math.min(getTouchRadius(context), Math.hypot(widthFt, depthFt) / 3),
    selection,
    getFrame(delta) {
      const anchor = addPoints(point, delta);
      return createFrame(dragStructureCorner(plan, id, cornerIndex, anchor), describeSize);
    },
  }));

  const turnPoints = TURN_HANDLE_GAPS.map((gap) =>
    fromFrame(frame, { x: widthFt / 2, y: depthFt + gap / scale }),
  );
  const isClearOfNotes = (candidate: Point): boolean =>
    plan.site.notes.every((note) => getDistance(note.point, candidate) * scale >= NOTE_CLEARANCE);
  const point = turnPoints.find(isClearOfNotes) ?? turnPoints[0];
  const getTurnFrame = (delta: Point): DragFrame => {
    const anchor = addPoints(point, delta);
    const { x, y } = subtractPoints(anchor, getStructureCenter(structure));
    const exactDeg = Math.atan2(x, y) / RADIANS_PER_DEGREE;
    const squareDeg = Math.round(exactDeg / 90) * 90;
    const angleDeg =
      Math.abs(exactDeg - squareDeg) < SQUARE_SNAP_DEG ? squareDeg : Math.round(exactDeg);
    const turnRad = (getStructureAngle(structure) - angleDeg) * RADIANS_PER_DEGREE;
    return { result: rotateStructure(plan, id, turnRad), readout: `${angleDeg + 0}°` };
  };
  const radiusFt = getTouchRadius(context);
  return [...resizeHandles, { kind: 'turn', point, radiusFt, selection, getFrame: getTurnFrame }];
}

function createMoveDrag(
  context: Context,
  { id, ring }: { id: string; ring: Point[] },
  move: (delta: Point) => EditResult,
): Drag {
  return {
    selection: { kind: 'item', id },
    getFrame(rawDelta) {
      const delta = roundDelta(context, rawDelta);
      const movedRing = ring.map((point) => addPoints(point, delta));
      return createFrame(move(delta), (draft) => describePosition(draft, movedRing, delta));
    },
  };
}

export function createStructureDrag(context: Context, structure: Structure): Drag {
  return createMoveDrag(context, structure, (delta) =>
    moveStructure(context.plan, structure.id, delta),
  );
}

function listMarkerHandles(context: Context): Handle[] {
  const { plan } = context;
  return [...plan.site.trees, ...plan.site.notes].map((marker) => {
    const { id, point } = marker;
    const move = (delta: Point): EditResult => {
      const moved = { ...marker, point: addPoints(point, delta) };
      return 'text' in moved ? saveNote(plan, moved) : saveTree(plan, moved);
    };
    const drag = createMoveDrag(context, { id, ring: [point] }, move);
    return { kind: 'marker', point, radiusFt: getTouchRadius(context), ...drag };
  });
}

function listYardHandles(context: Context): Handle[] {
  const { plan } = context;
  const line = computeYardZones(plan.site).frontYards.at(0)?.line ?? [];
  return [...line.slice(0, 1), ...line.slice(-1)].map((point) => ({
    kind: 'yard',
    point,
    radiusFt: getTouchRadius(context),
    selection: null,
    getFrame(delta) {
      const anchor = addPoints(point, delta);
      const depthFt = Math.max(1, Math.round(getFrontYardDepthAt(plan.site, anchor) ?? 0));
      const readout = `Front yard ${formatFeet(depthFt)} deep`;
      return createFrame(setFrontYardDepth(plan, depthFt), () => readout);
    },
  }));
}

/** The structure that `selection` or its corner belongs to. */
export function findSelectedStructure(
  plan: Plan,
  selection: Selection | null,
): Structure | undefined {
  if (!selection || selection.kind === 'lotLine') return undefined;
  const structureId = selection.kind === 'corner' ? selection.structureId : selection.id;
  return plan.site.structures.find(({ id }) => id === structureId);
}

/** While a structure is selected, only its own handles show. */
export function listHandles(context: Context, selection: Selection | null): Handle[] {
  const structure = findSelectedStructure(context.plan, selection);
  if (structure) {
    return selection?.kind === 'item'
      ? listBoxHandles(context, structure)
      : listCornerHandles(context, structure.id);
  }
  return [
    ...listCornerHandles(context),
    ...(selection?.kind === 'lotLine'
      ? createBendHandle(context, selection.lotLineIndex)
      : listYardHandles(context)),
    ...listMarkerHandles(context),
  ];
}

export function findHandle(handles: Handle[], point: Point): Handle | undefined {
  return findMinimum(handles, (handle) => getDistance(handle.point, point) / handle.radiusFt, 1);
}
