import { expandBounds, getBounds } from '@/lib/geometry/bounds';
import { type Frame, toFrame } from '@/lib/geometry/frame';
import { type CanvasPoint, type Point, rotatePoint } from '@/lib/geometry/point';
import { getSignedArea, listRingEdges } from '@/lib/geometry/polygon';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Structure } from '@/lib/model/site';
import { getStructureBox } from '@/lib/site/structures';
import { splitIntoChunks } from '@/lib/utils/splitIntoChunks';
import { memoizeByReference } from '@/lib/utils/memoize';

import { formatCanvasPath } from '../paths';
import type { Paint } from '../shapes';
import type { Camera, RaisedPoint } from './camera';
import { getDepthAt, type Mark, orderLeftToRight, type Solid } from './depthOrder';
import type { YardPalette } from './palette';

/** The ridge is the x axis of `ridgeFrame`, and the roof falls by `pitch` to each side of it. */
type Roof = { ridgeFrame: Frame; ridgeHeightFt: number; pitch: number };

/** A part of a footprint between two lines of sight. Both edges run left to right. */
type Slab = { front: Segment; back: Segment; wall: Segment };

/** Typical heights, since no source gives a building's own. */
const EAVE_HEIGHTS_FT: Partial<Record<Structure['kind'], number>> = { house: 12, garage: 8.5 };
const DEFAULT_EAVE_HEIGHT_FT = 7;
const ROOF_PITCH = 7 / 12;
const MAX_ROOF_RISE_FT = 10;
/** A footprint that fills less of its bounding box, or is wider, gets a flat roof. */
const GABLE_LIMITS = { minFill: 0.66, maxSpanFt: 50 };
const MIN_SLAB_WIDTH_FT = 1e-4;
const SEAM_WIDTH = 1;
const STAGES = { wall: 0, roof: 1, edge: 2 };

const getRoof = memoizeByReference((structure: Structure): Roof => {
  const { frame, corners, widthFt, depthFt } = getStructureBox(structure);
  const spanFt = Math.min(widthFt, depthFt);
  const fill = Math.abs(getSignedArea(structure.ring)) / (widthFt * depthFt);
  const hasGable = fill >= GABLE_LIMITS.minFill && spanFt <= GABLE_LIMITS.maxSpanFt;
  const riseFt = hasGable ? Math.min((ROOF_PITCH * spanFt) / 2, MAX_ROOF_RISE_FT) : 0;
  return {
    ridgeFrame: {
      origin: getPointAtFraction({ start: corners[0], end: corners[2] }, 0.5),
      xAxis: widthFt >= depthFt ? frame.xAxis : rotatePoint(frame.xAxis, Math.PI / 2),
    },
    ridgeHeightFt: (EAVE_HEIGHTS_FT[structure.kind] ?? DEFAULT_EAVE_HEIGHT_FT) + riseFt,
    pitch: hasGable ? riseFt / (spanFt / 2) : 0,
  };
});

function getRoofHeight({ ridgeFrame, ridgeHeightFt, pitch }: Roof, point: Point): number {
  return ridgeHeightFt - pitch * Math.abs(toFrame(ridgeFrame, point).y);
}

/** `path` with a vertex added wherever it passes under the ridge. */
function insertRidgeVertices({ ridgeFrame }: Roof, path: Point[]): Point[] {
  return path.flatMap((end, index) => {
    const start = path[Math.max(index - 1, 0)];
    const [startOffset, endOffset] = [start, end].map((point) => toFrame(ridgeFrame, point).y);
    if (startOffset * endOffset >= 0) return [end];
    return [getPointAtFraction({ start, end }, startOffset / (startOffset - endOffset)), end];
  });
}

/** The outline of the roof, in the plane. */
export function listRoofPoints(structure: Structure): RaisedPoint[] {
  const roof = getRoof(structure);
  return insertRidgeVertices(roof, [...structure.ring, structure.ring[0]]).map((point) => ({
    ...point,
    z: getRoofHeight(roof, point),
  }));
}

/** Cuts `ring` at each vertex's x. A slab is convex, so it has one place in the depth order. */
function splitIntoSlabs(ring: Point[]): Slab[] {
  const walls = listRingEdges(ring).map(({ start, end }) => orderLeftToRight(start, end));
  const cuts = ring.map(({ x }) => x).sort((a, b) => a - b);
  return cuts.slice(1).flatMap((right, index) => {
    const left = cuts[index];
    if (right - left < MIN_SLAB_WIDTH_FT) return [];
    const middle = (left + right) / 2;
    const clipWall = (wall: Segment): Segment => ({
      start: { x: left, y: getDepthAt(wall, left) },
      end: { x: right, y: getDepthAt(wall, right) },
    });
    const crossedWalls = walls
      .filter(({ start, end }) => start.x < middle && middle < end.x)
      .sort((a, b) => getDepthAt(a, middle) - getDepthAt(b, middle));
    return splitIntoChunks(crossedWalls, 2).map(([wall, backWall]) => ({
      wall,
      front: clipWall(wall),
      back: clipWall(backWall),
    }));
  });
}

/** The outline in the fill's own color closes the antialiasing seams between slabs. */
function createFacePaint(color: string): Paint {
  return { fill: color, stroke: color, strokeWidth: SEAM_WIDTH, strokeLinejoin: 'round' };
}

const getPaints = memoizeByReference((palette: YardPalette) => ({
  walls: palette.walls.map(createFacePaint),
  roofs: palette.roofs.map(createFacePaint),
  flatRoof: createFacePaint(palette.flatRoof),
  edge: { stroke: palette.buildingEdge, strokeWidth: 0.7, strokeLinecap: 'round' } satisfies Paint,
}));

function drawSlab(
  { front, back, wall }: Slab,
  roof: Roof,
  camera: Camera,
  palette: YardPalette,
): Solid {
  const paints = getPaints(palette);
  const projectTop = (point: Point): CanvasPoint =>
    camera.projectPoint(point, getRoofHeight(roof, point));
  const listTopPoints = ({ start, end }: Segment): CanvasPoint[] =>
    insertRidgeVertices(roof, [start, end]).map(projectTop);
  const [frontTop, backTop] = [front, back].map(listTopPoints);
  const base = [front.end, front.start].map((point) => camera.projectPoint(point, 0));

  const outline = insertRidgeVertices(roof, [
    front.start,
    front.end,
    back.end,
    back.start,
    front.start,
  ]);
  const roofMarks = [1, -1].map((side): Mark => {
    const face = outline.filter(
      (point) => side * toFrame(roof.ridgeFrame, point).y > -MIN_SLAB_WIDTH_FT,
    );
    // The light comes from the viewer's right.
    const isLit = -side * roof.ridgeFrame.xAxis.y > 0;
    return {
      stage: STAGES.roof,
      paint: roof.pitch === 0 ? paints.flatRoof : paints.roofs[isLit ? 0 : 1],
      d: formatCanvasPath(face.map(projectTop), true),
    };
  });
  const cornerEdges = [wall.start, wall.end]
    .filter(({ x }) => x === front.start.x || x === front.end.x)
    .map((corner) => [camera.projectPoint(corner, 0), projectTop(corner)]);
  const edges = [frontTop, backTop, base, ...cornerEdges];
  return {
    groundLine: front,
    bounds: expandBounds(getBounds([...base, ...outline.map(projectTop)]), SEAM_WIDTH),
    marks: [
      {
        stage: STAGES.wall,
        paint: paints.walls[wall.end.y > wall.start.y ? 0 : 1],
        d: formatCanvasPath([...frontTop, ...base], true),
      },
      ...roofMarks,
      {
        stage: STAGES.edge,
        paint: paints.edge,
        d: edges.map((edge) => formatCanvasPath(edge)).join(''),
      },
    ],
  };
}

/** The building on its true footprint, as convex solids. */
export function drawBuilding(structure: Structure, camera: Camera, palette: YardPalette): Solid[] {
  const { frame } = camera;
  const { ridgeFrame, ...heights } = getRoof(structure);
  const roof = {
    ...heights,
    ridgeFrame: {
      origin: toFrame(frame, ridgeFrame.origin),
      xAxis: toFrame(frame, ridgeFrame.xAxis),
    },
  };
  const ring = structure.ring.map((point) => toFrame(frame, point));
  return splitIntoSlabs(ring).map((slab) => drawSlab(slab, roof, camera, palette));
}
