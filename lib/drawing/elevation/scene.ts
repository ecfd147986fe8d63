import type { Bounds } from '@/lib/geometry/bounds';
import type { PostSpecification } from '@/lib/materials/posts';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getRaisedHeight } from '@/lib/plan/segments';
import { formatDrawnHeight, formatInches } from '@/lib/text/sizes';
import { sumNumbers } from '@/lib/utils/numbers';

import type { Drawing, Shape } from '../shapes';
import { drawHorizontalDimension, drawLabel, drawVerticalDimension } from './dimensions';
import type { ElevationPalette } from './palette';
import { drawPost } from './post';
import {
  drawLines,
  type ElevationStyle,
  formatBox,
  formatPolygon,
  formatPolyline,
  getCenterX,
  scaleInches,
  shearShape,
  type Vertex,
} from './primitives';

/** The space between two posts. A `label` dimensions it. */
export type Bay = {
  widthFt: number;
  label?: string;
  /** The bay is dimensioned between the faces of its posts, and its hardware overlaps them. */
  isOpening?: boolean;
  draw(box: Bounds): Shape[];
};

export type ScenePost = { style: ElevationStyle; specification: PostSpecification };

/** The ground drops by `grade` for each unit to the right. */
export type Slope = { grade: number; isStepped: boolean };

/** `posts` has one more entry than `bays`. All posts have the same depth. */
type Scene = {
  width: number;
  palette: ElevationPalette;
  /** The subject's, which sets the scale, the height and the gap below. */
  style: ElevationStyle;
  slope: Slope;
  bays: Bay[];
  posts: ScenePost[];
  caption: string;
};

/** `box` runs from the post's top to its foot, and the ground crosses it at `gradeY`. */
type PlacedPost = ScenePost & { box: Bounds; gradeY: number };

/** Room around the centers of the outer posts for footings, dimensions and the caption. */
export const SCENE_MARGINS = { minY: 30, maxX: 70, maxY: 26, minX: 18 };

const GROUND_PADDING = 7;
/** Without a gap, a bay is still drawn clear of the grade line. */
const MIN_DRAWN_GAP_IN = 1;

/** From the ground to the top of a bay, at its uphill end. */
export function getBayHeight(style: FenceStyle & { heightFt: number }): number {
  return style.heightFt + getRaisedHeight(style);
}

function placePosts({ width, style, slope, bays, posts }: Scene): PlacedPost[] {
  const bayWidths = bays.map(({ widthFt }) => widthFt * style.scale);
  const firstX = (width + SCENE_MARGINS.minX - SCENE_MARGINS.maxX - sumNumbers(bayWidths)) / 2;
  const bayHeight = getBayHeight(style) * style.scale;
  return posts.map((post, index) => {
    const offset = sumNumbers(bayWidths.slice(0, index));
    const gradeY = SCENE_MARGINS.minY + bayHeight + offset * slope.grade;
    const step = slope.isStepped && index > 0 ? bayWidths[index - 1] * slope.grade : 0;
    const halfWidth = scaleInches(style, post.specification.widthIn, 2) / 2;
    const box = {
      minX: firstX + offset - halfWidth,
      maxX: firstX + offset + halfWidth,
      minY: gradeY - bayHeight - step,
      maxY: gradeY + scaleInches(style, post.specification.depthIn),
    };
    return { ...post, box, gradeY };
  });
}

function drawHole({ palette, style }: Scene, { specification, box, gradeY }: PlacedPost): Shape {
  const centerX = getCenterX(box);
  // An unusually wide hole is drawn narrower, so that it stays inside the ground.
  const radius = Math.min(
    scaleInches(style, specification.holeDiameterIn) / 2,
    SCENE_MARGINS.minX - 2,
  );
  return {
    kind: 'path',
    d: formatBox({ minX: centerX - radius, maxX: centerX + radius, minY: gradeY, maxY: box.maxY }),
    stroke: palette.line,
    strokeWidth: 0.4,
    ...(specification.hasFooting ? { fill: palette.footing } : { strokeDasharray: [2, 2] }),
  };
}

function drawBay({ palette, style, slope }: Scene, bay: Bay, [start, end]: PlacedPost[]): Shape[] {
  const box = {
    minX: start.box.maxX,
    maxX: end.box.minX,
    minY: start.gradeY - getBayHeight(style) * style.scale,
    maxY: start.gradeY - scaleInches(style, Math.max(style.groundGapIn, MIN_DRAWN_GAP_IN)),
  };
  const centers = { minX: getCenterX(start.box), maxX: getCenterX(end.box) };
  const grade = slope.isStepped ? 0 : slope.grade;
  const shapes = bay.draw(box).map((shape) => shearShape(shape, centers.minX, grade));
  if (bay.label === undefined) return shapes;
  const line = { ...(bay.isOpening ? box : centers), y: box.minY - 12 };
  return [...shapes, ...drawHorizontalDimension(palette, bay.label, line)];
}

/** The ground in `bounds`. It slopes between the outer posts, and is level beyond them. */
function drawGround(palette: ElevationPalette, posts: PlacedPost[], bounds: Bounds): Shape[] {
  const { minX, maxX, minY, maxY } = bounds;
  const [first, last] = [posts[0], posts[posts.length - 1]];
  const surface: Vertex[] = [
    [minX, first.gradeY],
    [getCenterX(first.box), first.gradeY],
    [getCenterX(last.box), last.gradeY],
    [maxX, last.gradeY],
  ];
  const fill = palette.ground;
  const lowerY = minY + GROUND_PADDING;
  return [
    { kind: 'rect', x: minX, y: minY, width: maxX - minX, height: maxY - minY, rx: 6, fill },
    { kind: 'path', d: formatPolygon(...surface, [maxX, lowerY], [minX, lowerY]), fill },
    drawLines(palette.line, 0.75, formatPolyline(...surface)),
  ];
}

/** Draws bays and posts in a section of the ground, and dimensions the last post. */
export function drawScene(scene: Scene): Drawing {
  const { width, palette, style, bays, caption } = scene;
  const posts = placePosts(scene);
  const { box, gradeY, specification } = posts[posts.length - 1];
  const minX = getCenterX(posts[0].box) - SCENE_MARGINS.minX;
  const maxX = getCenterX(box) + SCENE_MARGINS.minX;
  const x = maxX + 7;
  const drawBays = (isOpening: boolean): Shape[] =>
    bays.flatMap((bay, index) =>
      Boolean(bay.isOpening) === isOpening ? drawBay(scene, bay, posts.slice(index)) : [],
    );

  const heightText = formatDrawnHeight((gradeY - box.minY) / style.scale);
  const depthText = formatInches(specification.depthIn);
  const height = box.maxY + SCENE_MARGINS.maxY;
  const shapes: Shape[] = [
    ...drawGround(palette, posts, { minX, maxX, minY: gradeY, maxY: box.maxY + GROUND_PADDING }),
    ...posts.map((post) => drawHole(scene, post)),
    ...drawBays(false),
    ...posts.flatMap((post) => drawPost(post.style, post.box)),
    ...drawBays(true),
    ...drawVerticalDimension(palette, heightText, { minY: box.minY, maxY: gradeY, x }),
    ...drawVerticalDimension(palette, depthText, { minY: gradeY, maxY: box.maxY, x }),
    drawLabel(palette, caption, [(minX + maxX) / 2, height - 4], { isBold: false }),
  ];
  return { width, height, shapes };
}
