import type { Bounds } from '@/lib/geometry/bounds';
import type { Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { isBuilding } from '@/lib/site/structures';

import { buildFenceGeometry, getPlanBounds, type SegmentGeometry } from './fenceGeometry';
import { drawFenceLines } from './fenceStrokes';
import { createCenteredToCanvas, getFitScale } from './fit';
import { formatPath, type ToCanvas } from './paths';
import type { Drawing, PathShape } from './shapes';

/** The theme's colors satisfy this type. Without `gridMinor` no grid is drawn. */
type ThumbnailPalette = {
  fence: string;
  lotFill: string;
  buildingFill: string;
  textMuted: string;
  gridMinor?: string;
};

type ThumbnailOptions = {
  width: number;
  height: number;
  palette: ThumbnailPalette;
};

const PADDING_FRACTIONS = { withLot: 0.1, withoutLot: 0.2 };
const MIN_EXTENT_FT = 20;
const GRID_CELL_COUNT = 8;
const FENCE_WEIGHT = 0.6;

function fitToCanvas(
  bounds: Bounds,
  paddingFraction: number,
  { width, height }: ThumbnailOptions,
): ToCanvas {
  const padding = Math.min(width, height) * paddingFraction;
  const size = { width: width - 2 * padding, height: height - 2 * padding };
  const maxScale = Math.min(size.width, size.height) / MIN_EXTENT_FT;
  const scale = Math.min(getFitScale(bounds, size), maxScale);
  return createCenteredToCanvas(bounds, scale, { x: width / 2, y: height / 2 });
}

function drawGrid({ width, height, palette }: ThumbnailOptions): PathShape[] {
  if (!palette.gridMinor) return [];
  const cellSize = Math.max(width, height) / GRID_CELL_COUNT;
  const lines = Array.from({ length: GRID_CELL_COUNT }, (_, index) => {
    const offset = (index + 0.5) * cellSize;
    return `M${offset} 0V${height}M0 ${offset}H${width}`;
  });
  return [{ kind: 'path', d: lines.join(''), stroke: palette.gridMinor, strokeWidth: 1 }];
}

function drawSite({ site }: Plan, toCanvas: ToCanvas, palette: ThumbnailPalette): PathShape[] {
  const lotShape: PathShape = {
    kind: 'path',
    d: formatPath(site.lot?.ring ?? [], toCanvas, true),
    fill: palette.lotFill,
    stroke: palette.textMuted,
    strokeWidth: 1,
    strokeDasharray: [3, 2],
  };
  const buildingShapes = site.structures.filter(isBuilding).map(({ ring }): PathShape => ({
    kind: 'path',
    d: formatPath(ring, toCanvas, true),
    fill: palette.buildingFill,
  }));
  return [lotShape, ...buildingShapes];
}

/** A gate is drawn as its open leaves. */
function listLines({ spans, gates }: SegmentGeometry): Segment[] {
  return [...spans, ...gates.flatMap(({ leaves }) => leaves)];
}

function drawFence(plan: Plan, toCanvas: ToCanvas, options: ThumbnailOptions): PathShape[] {
  const { palette } = options;
  const parts = buildFenceGeometry(plan).map((geometry) => ({
    segment: geometry.segment,
    lines: listLines(geometry).map(({ start, end }) => ({
      start: toCanvas(start),
      end: toCanvas(end),
    })),
  }));
  return drawFenceLines(parts, {
    styles: plan.styles,
    colors: { ink: palette.fence, muted: palette.textMuted, paper: palette.lotFill },
    weight: FENCE_WEIGHT,
  });
}

/** A small unlabeled plan: the lot, its buildings and the fence. */
export function drawPlanThumbnail(plan: Plan, options: ThumbnailOptions): Drawing {
  const shapes = drawGrid(options);
  const bounds = getPlanBounds(plan);
  if (bounds) {
    const paddingFraction = PADDING_FRACTIONS[plan.site.lot ? 'withLot' : 'withoutLot'];
    const toCanvas = fitToCanvas(bounds, paddingFraction, options);
    shapes.push(
      ...drawSite(plan, toCanvas, options.palette),
      ...drawFence(plan, toCanvas, options),
    );
  }
  return {
    width: options.width,
    height: options.height,
    shapes: shapes.filter(({ d }) => d !== ''),
  };
}
