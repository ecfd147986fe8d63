import { getPostWidth } from '@/lib/materials/posts';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { DEFAULT_TAKEOFF_INPUTS } from '@/lib/model/takeoffInputs';

import { drawInfill } from './elevation/infill';
import { getStyleColors } from './elevation/palette';
import { drawPost } from './elevation/post';
import { type ElevationStyle, scaleInches } from './elevation/primitives';
import type { Drawing, Shape } from './shapes';

const SIZE = 64;
const GRADE_Y = 55;
const POST_CENTERS_X = [7, 57];
const SCALE = 16;
const HEIGHT_FT = 4;

/** Sky, shrubs and lawn. The shrubs show how much an open material hides. */
const BACKDROP: Shape[] = [
  { kind: 'rect', x: 0, y: 0, width: SIZE, height: SIZE, fill: '#DCEAEC' },
  { kind: 'circle', cx: 16, cy: 50, r: 15, fill: '#BFD8B4' },
  { kind: 'circle', cx: 44, cy: 48, r: 21, fill: '#B2D0A8' },
  { kind: 'rect', x: 0, y: 51, width: SIZE, height: SIZE - 51, fill: '#8DB57F' },
];

/** A square picture of one short bay, the same in both color schemes. */
export function drawSwatch(fenceStyle: FenceStyle): Drawing {
  const { materialId, variantId } = fenceStyle;
  const inputs = DEFAULT_TAKEOFF_INPUTS;
  const colors = getStyleColors(fenceStyle, 'light');
  const style: ElevationStyle = {
    ...fenceStyle,
    inputs,
    heightFt: HEIGHT_FT,
    scale: SCALE,
    colors,
  };
  const halfWidth = scaleInches(style, getPostWidth(style, HEIGHT_FT)) / 2;
  const isLow =
    materialId === 'wood_picket' || materialId === 'split_rail' || variantId === 'picket';
  const minY = isLow ? 19 : 14;
  const posts = POST_CENTERS_X.map((x) => ({
    minX: x - halfWidth,
    maxX: x + halfWidth,
    minY,
    maxY: GRADE_Y + 1,
  }));
  const bay = { minX: posts[0].maxX, maxX: posts[1].minX, minY, maxY: GRADE_Y - 1 };
  return {
    width: SIZE,
    height: SIZE,
    shapes: [
      ...BACKDROP,
      ...drawInfill(style, bay),
      ...posts.flatMap((box) => drawPost(style, box)),
    ],
  };
}
