import { expandBounds, getBounds } from '@/lib/geometry/bounds';
import { toFrame } from '@/lib/geometry/frame';
import { type CanvasPoint, getDistance } from '@/lib/geometry/point';
import { INCHES_PER_FOOT } from '@/lib/geometry/units';

import { formatCanvasPath, formatPoint } from '../paths';
import type { Paint } from '../shapes';
import type { Camera } from './camera';
import { type Mark, orderLeftToRight, type Solid } from './depthOrder';
import type { FenceLook } from './fenceLook';
import type { FencePiece } from './fencePieces';

/** The face of a piece in the drawing. `along` and `up` are fractions of its length and height. */
type Face = {
  getPoint: (along: number, up: number) => CanvasPoint;
  lengthFt: number;
  heightFt: number;
  /** The length across the view, which is shorter for a piece that recedes. */
  widthFt: number;
};

/** A part with an outline takes two stages. */
const STAGES = { face: 0, rails: 2, infill: 4, gate: 6, posts: 7 };
const POST_RISE_FT = 0.25;
/** Line posts that would stand closer than this many drawing units are left out. */
const MIN_POST_GAP = 3.5;

function formatLine(start: CanvasPoint, end: CanvasPoint): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

/** The middles of `count` equal parts of the range from 0 to 1. */
function listMidFractions(count: number): number[] {
  return Array.from({ length: Math.round(count) }, (_, index) => (index + 0.5) / Math.round(count));
}

function formatMesh({ getPoint, lengthFt, heightFt }: Face, pitchFt: number): string {
  const run = heightFt / lengthFt;
  let path = '';
  for (let start = -run; start < 1; start += (1.5 * pitchFt) / lengthFt) {
    const [left, right] = [Math.max(start, 0), Math.min(start + run, 1)];
    const [low, high] = [(left - start) / run, (right - start) / run];
    path += formatLine(getPoint(left, low), getPoint(right, high));
    path += formatLine(getPoint(left, 1 - low), getPoint(right, 1 - high));
  }
  return path;
}

function formatInfill(face: Face, { infill, pitchFt }: FenceLook): string {
  const { getPoint, widthFt, heightFt } = face;
  switch (infill) {
    case 'verticalBoards':
    case 'pickets': {
      const rise = (getPoint(0, 1).y - getPoint(0, 0).y).toFixed(1);
      return listMidFractions(widthFt / pitchFt)
        .map((along) => `M${formatPoint(getPoint(along, 0))}v${rise}`)
        .join('');
    }
    case 'horizontalBoards':
      return listMidFractions(heightFt / pitchFt)
        .map((up) => formatLine(getPoint(0, up), getPoint(1, up)))
        .join('');
    case 'mesh':
      return formatMesh(face, pitchFt);
    case 'none':
      return '';
  }
}

/** Each leaf's frame, with a diagonal brace. */
function formatGate({ getPoint }: Face, leafCount: number): string {
  const leaves =
    leafCount === 1
      ? [[0.05, 0.95]]
      : [
          [0.03, 0.5],
          [0.97, 0.5],
        ];
  return leaves
    .map(([hinge, latch]) => {
      const corners = [
        [hinge, 0.08],
        [latch, 0.08],
        [latch, 0.94],
        [hinge, 0.94],
        [hinge, 0.08],
        [latch, 0.94],
      ];
      return formatCanvasPath(corners.map(([along, up]) => getPoint(along, up)));
    })
    .join('');
}

function formatPosts({ posts, heightFt }: FencePiece, camera: Camera): string {
  const bases = posts.map((post) => camera.projectPoint(toFrame(camera.frame, post), 0));
  const isCrowded =
    bases.length > 2 &&
    getDistance(bases[0], bases[bases.length - 1]) / (bases.length - 1) < MIN_POST_GAP;
  const rise = ((heightFt + POST_RISE_FT) * camera.verticalScale).toFixed(1);
  return (isCrowded ? [bases[0], bases[bases.length - 1]] : bases)
    .map((base) => `M${formatPoint(base)}v-${rise}`)
    .join('');
}

function listStrokeMarks(firstStage: number, strokes: Paint[], d: string): Mark[] {
  return strokes.map((paint, index) => ({ stage: firstStage + index, paint, d }));
}

export function drawFencePiece(piece: FencePiece, look: FenceLook, camera: Camera): Solid {
  const groundLine = orderLeftToRight(
    toFrame(camera.frame, piece.start),
    toFrame(camera.frame, piece.end),
  );
  const { start, end } = groundLine;
  const gapFt = piece.style.groundGapIn / INCHES_PER_FOOT;
  const [left, right] = [camera.projectPoint(start, gapFt), camera.projectPoint(end, gapFt)];
  const heightFt = piece.heightFt - gapFt;
  const rise = heightFt * camera.verticalScale;
  const getPoint: Face['getPoint'] = (along, up) => ({
    x: left.x + (right.x - left.x) * along,
    y: left.y + (right.y - left.y) * along - rise * up,
  });
  const face = { getPoint, heightFt, lengthFt: getDistance(start, end), widthFt: end.x - start.x };
  const corners = [left, right, getPoint(1, 1), getPoint(0, 1)];
  const rails = look.railLevels.map((up) => formatLine(getPoint(0, up), getPoint(1, up))).join('');
  // The rails of a solid fence cover its boards, and pickets cover their rails.
  const [railStage, infillStage] = look.faces
    ? [STAGES.infill, STAGES.rails]
    : [STAGES.rails, STAGES.infill];
  const gate = piece.gateKind ? formatGate(face, piece.gateKind === 'double' ? 2 : 1) : '';
  const facePaints = look.faces ? [look.faces[end.y > start.y ? 0 : 1]] : [];
  return {
    groundLine,
    bounds: expandBounds(getBounds(corners), POST_RISE_FT * camera.scale),
    marks: [
      ...listStrokeMarks(STAGES.face, facePaints, formatCanvasPath(corners, true)),
      ...listStrokeMarks(railStage, look.railStrokes, rails),
      ...listStrokeMarks(infillStage, look.infillStrokes, formatInfill(face, look)),
      ...listStrokeMarks(STAGES.gate, look.gateStrokes, gate),
      ...listStrokeMarks(STAGES.posts, look.postStrokes, formatPosts(piece, camera)),
    ],
  };
}
