import type { Bounds } from '@/lib/geometry/bounds';
import type { PostSpecification } from '@/lib/materials/posts';
import { formatFeet } from '@/lib/text/format';
import { formatInches } from '@/lib/text/sizes';
import { sumNumbers } from '@/lib/utils/numbers';

import type { Drawing, Shape } from '../shapes';
import { drawHorizontalDimension, drawLabel, drawVerticalDimension } from './dimensions';
import type { ElevationPalette } from './palette';
import { drawPost } from './post';
import {
  drawLines,
  type ElevationStyle,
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
  draw(box: Bounds): Shape[];
};

/** `posts` has one more entry than `bays`. All posts have the same depth. */
type Scene = {
  width: number;
  palette: ElevationPalette;
  style: ElevationStyle;
  bays: Bay[];
  posts: PostSpecification[];
  caption: string;
};

/** Room around the centers of the outer posts for footings, dimensions and the caption. */
export const SCENE_MARGINS = { minY: 30, maxX: 66, maxY: 26, minX: 18 };

const GROUND_PADDING = 7;
const GROUND_CLEARANCE_IN = 2;

function drawHole({ palette, style }: Scene, post: PostSpecification, box: Bounds): Shape {
  const centerX = getCenterX(box);
  // An unusually wide hole is drawn narrower, so that it stays inside the ground.
  const radius = Math.min(scaleInches(style, post.holeDiameterIn) / 2, SCENE_MARGINS.minX - 2);
  return {
    kind: 'path',
    d: formatBox({ ...box, minX: centerX - radius, maxX: centerX + radius }),
    stroke: palette.line,
    strokeWidth: 0.4,
    ...(post.hasFooting ? { fill: palette.footing } : { strokeDasharray: [2, 2] }),
  };
}

function layOutPosts({ width, style, bays, posts }: Scene, minY: number, maxY: number): Bounds[] {
  const bayWidths = bays.map(({ widthFt }) => widthFt * style.scale);
  const firstX = (width + SCENE_MARGINS.minX - SCENE_MARGINS.maxX - sumNumbers(bayWidths)) / 2;
  return posts.map((post, index) => {
    const centerX = firstX + sumNumbers(bayWidths.slice(0, index));
    const halfWidth = scaleInches(style, post.widthIn, 2) / 2;
    return { minX: centerX - halfWidth, maxX: centerX + halfWidth, minY, maxY };
  });
}

function drawBay(scene: Scene, bay: Bay, [start, end]: Bounds[], gradeY: number): Shape[] {
  const maxY = gradeY - scaleInches(scene.style, GROUND_CLEARANCE_IN);
  const box = { minX: start.maxX, maxX: end.minX, minY: start.minY, maxY };
  if (bay.label === undefined) return bay.draw(box);
  const centers = { minX: getCenterX(start), maxX: getCenterX(end) };
  const line = { ...(bay.isOpening ? box : centers), y: box.minY - 12 };
  return [...bay.draw(box), ...drawHorizontalDimension(scene.palette, bay.label, line)];
}

/** Draws bays and posts in a section of the ground, with height and depth dimensions. */
export function drawScene(scene: Scene): Drawing {
  const { width, palette, style, bays, posts, caption } = scene;
  const { depthIn } = posts[0];
  const { minY } = SCENE_MARGINS;
  const gradeY = minY + style.heightFt * style.scale;
  const maxY = gradeY + scaleInches(style, depthIn);
  const postBoxes = layOutPosts(scene, minY, maxY);
  const minX = getCenterX(postBoxes[0]) - SCENE_MARGINS.minX;
  const maxX = width - minX - SCENE_MARGINS.maxX + SCENE_MARGINS.minX;
  const x = maxX + 7;
  const drawBays = (isOpening: boolean): Shape[] =>
    bays.flatMap((bay, index) =>
      Boolean(bay.isOpening) === isOpening
        ? drawBay(scene, bay, postBoxes.slice(index), gradeY)
        : [],
    );

  const groundHeight = maxY - gradeY + GROUND_PADDING;
  const ground = { x: minX, y: gradeY, width: maxX - minX, height: groundHeight };
  const height = maxY + SCENE_MARGINS.maxY;
  const shapes: Shape[] = [
    { kind: 'rect', ...ground, rx: 6, fill: palette.ground },
    { kind: 'rect', ...ground, height: GROUND_PADDING, fill: palette.ground },
    ...posts.map((post, index) => drawHole(scene, post, { ...postBoxes[index], minY: gradeY })),
    drawLines(palette.line, 0.75, formatPolyline([minX, gradeY], [maxX, gradeY])),
    ...drawBays(false),
    ...postBoxes.flatMap((box) => drawPost(style, box)),
    ...drawBays(true),
    ...drawVerticalDimension(palette, formatFeet(style.heightFt), { minY, maxY: gradeY, x }),
    ...drawVerticalDimension(palette, formatInches(depthIn), { minY: gradeY, maxY, x }),
    drawLabel(palette, caption, [(minX + maxX) / 2, height - 4], { isBold: false }),
  ];
  return { width, height, shapes };
}
