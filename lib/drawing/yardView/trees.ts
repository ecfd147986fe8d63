import { createBox } from '@/lib/geometry/bounds';
import { toFrame } from '@/lib/geometry/frame';
import type { Site } from '@/lib/model/site';
import { memoizeByReference } from '@/lib/utils/memoize';

import { formatCanvasPath, formatCircle } from '../paths';
import type { Camera } from './camera';
import type { Solid } from './depthOrder';
import type { YardPalette } from './palette';

const TRUNK = { widthFt: 1, heightFt: 7 };
/** A canopy is translucent, so that it never hides the fence. */
const CANOPY_OPACITY = 0.62;

const getCanopyPaints = memoizeByReference(({ foliage }: YardPalette) =>
  foliage.map((fill) => ({ fill, opacity: CANOPY_OPACITY })),
);

export function drawTree(
  { point, canopyWidthFt }: Site['trees'][number],
  camera: Camera,
  palette: YardPalette,
): Solid {
  const { x, y } = toFrame(camera.frame, point);
  const radiusFt = canopyWidthFt / 2;
  const radius = radiusFt * camera.scale;
  const base = camera.projectPoint({ x, y }, 0);
  const crownBase = camera.projectPoint({ x, y }, TRUNK.heightFt);
  const center = { x: base.x, y: crownBase.y - 0.8 * radius };
  const [lit, shaded] = getCanopyPaints(palette);
  const trunkPaint = { stroke: palette.trunk, strokeWidth: TRUNK.widthFt * camera.scale };
  return {
    groundLine: { start: { x: x - radiusFt, y }, end: { x: x + radiusFt, y } },
    bounds: { ...createBox(center, 2 * radius, 2 * radius), maxY: base.y },
    marks: [
      { stage: 0, paint: trunkPaint, d: formatCanvasPath([base, crownBase]) },
      { stage: 1, paint: shaded, d: formatCircle(center, radius) },
      {
        stage: 2,
        paint: lit,
        d: formatCircle(
          { x: center.x + 0.15 * radius, y: center.y - 0.15 * radius },
          0.72 * radius,
        ),
      },
    ],
  };
}
