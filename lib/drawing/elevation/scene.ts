import type { PostSpecification } from '@/lib/materials/posts';
import { formatInches } from '@/lib/materials/sizes';
import { formatFeet } from '@/lib/text/format';
import { sumNumbers } from '@/lib/utils/numbers';

import type { Drawing, Shape } from '../shapes';
import { drawHorizontalDimension, drawLabel, drawVerticalDimension } from './dimensions';
import type { ElevationPalette } from './palette';
import { drawPost } from './post';
import {
  type Box,
  drawLines,
  type FenceStyle,
  formatBox,
  formatPolyline,
  getCenterX,
  scaleInches,
} from './primitives';

/** The space between two posts. A `label` dimensions it. */
export type Bay = {
  widthFt: number;
  label?: string;
  /** The bay is dimensioned between the faces of its posts, and its hardware overlaps them. */
  isOpening?: boolean;
  draw(box: Box): Shape[];
};

/** `posts` has one more entry than `bays`. All posts have the same depth. */
type Scene = {
  width: number;
  palette: ElevationPalette;
  style: FenceStyle;
  bays: Bay[];
  posts: PostSpecification[];
  caption: string;
};

/** Room around the centers of the outer posts for footings, dimensions and the caption. */
export const SCENE_MARGINS = { top: 30, right: 66, bottom: 26, left: 18 };

const GROUND_PADDING = 7;
const GROUND_CLEARANCE_IN = 2;

function drawHole({ palette, style }: Scene, post: PostSpecification, box: Box): Shape {
  const centerX = getCenterX(box);
  // An unusually wide hole is drawn narrower, so that it stays inside the ground.
  const radius = Math.min(scaleInches(style, post.holeDiameterIn) / 2, SCENE_MARGINS.left - 2);
  return {
    kind: 'path',
    d: formatBox({ ...box, left: centerX - radius, right: centerX + radius }),
    stroke: palette.line,
    strokeWidth: 0.4,
    ...(post.hasFooting ? { fill: palette.footing } : { strokeDasharray: [2, 2] }),
  };
}

function layOutPosts({ width, style, bays, posts }: Scene, top: number, bottom: number): Box[] {
  const bayWidths = bays.map(({ widthFt }) => widthFt * style.scale);
  const firstX = (width + SCENE_MARGINS.left - SCENE_MARGINS.right - sumNumbers(bayWidths)) / 2;
  return posts.map((post, index) => {
    const centerX = firstX + sumNumbers(bayWidths.slice(0, index));
    const halfWidth = scaleInches(style, post.widthIn, 2) / 2;
    return { left: centerX - halfWidth, right: centerX + halfWidth, top, bottom };
  });
}

function drawBay(scene: Scene, bay: Bay, [start, end]: Box[], gradeY: number): Shape[] {
  const bottom = gradeY - scaleInches(scene.style, GROUND_CLEARANCE_IN);
  const box = { left: start.right, right: end.left, top: start.top, bottom };
  if (bay.label === undefined) return bay.draw(box);
  const centers = { left: getCenterX(start), right: getCenterX(end) };
  const line = { ...(bay.isOpening ? box : centers), y: box.top - 12 };
  return [...bay.draw(box), ...drawHorizontalDimension(scene.palette, bay.label, line)];
}

/** Draws bays and posts in a section of the ground, with height and depth dimensions. */
export function drawScene(scene: Scene): Drawing {
  const { width, palette, style, bays, posts, caption } = scene;
  const { depthIn } = posts[0];
  const { top } = SCENE_MARGINS;
  const gradeY = top + style.heightFt * style.scale;
  const bottom = gradeY + scaleInches(style, depthIn);
  const postBoxes = layOutPosts(scene, top, bottom);
  const left = getCenterX(postBoxes[0]) - SCENE_MARGINS.left;
  const right = width - left - SCENE_MARGINS.right + SCENE_MARGINS.left;
  const x = right + 7;
  const drawBays = (isOpening: boolean): Shape[] =>
    bays.flatMap((bay, index) =>
      Boolean(bay.isOpening) === isOpening
        ? drawBay(scene, bay, postBoxes.slice(index), gradeY)
        : [],
    );

  const groundHeight = bottom - gradeY + GROUND_PADDING;
  const ground = { x: left, y: gradeY, width: right - left, height: groundHeight };
  const height = bottom + SCENE_MARGINS.bottom;
  const shapes: Shape[] = [
    { kind: 'rect', ...ground, rx: 6, fill: palette.ground },
    { kind: 'rect', ...ground, height: GROUND_PADDING, fill: palette.ground },
    ...posts.map((post, index) => drawHole(scene, post, { ...postBoxes[index], top: gradeY })),
    drawLines(palette.line, 0.75, formatPolyline([left, gradeY], [right, gradeY])),
    ...drawBays(false),
    ...postBoxes.flatMap((box) => drawPost(style, box)),
    ...drawBays(true),
    ...drawVerticalDimension(palette, formatFeet(style.heightFt), { top, bottom: gradeY, x }),
    ...drawVerticalDimension(palette, formatInches(depthIn), { top: gradeY, bottom, x }),
    drawLabel(palette, caption, [(left + right) / 2, height - 4], { isBold: false }),
  ];
  return { width, height, shapes };
}
