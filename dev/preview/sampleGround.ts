/** An illustrated aerial view around a lot, in feet with y downward. */
import { formatCircle, formatPath, formatPoint } from '@/lib/drawing/paths';
import type { Shape } from '@/lib/drawing/shapes';
import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { createToCanvas } from '@/lib/drawing/viewport';
import { getDistance, type Point, translatePoint } from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import { getDistanceToSegment, getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Site, Structure } from '@/lib/model/site';
import { getStructureBox } from '@/lib/site/structures';
import { roundNumber } from '@/lib/utils/numbers';

export const LAWN_COLOR = '#55703F';
const LAWN_PATCH_COLORS = ['#648049', '#496336', '#74844C'];
const ROOF_COLORS = ['#6B655F', '#5E5954', '#8A837B', '#7C756E'];
const SHADOW_COLOR = '#16230F';
/** From the ground up. `radiusScale` and `sunwardShift` are fractions of a tree's radius. */
const CANOPY_LAYERS = [
  { fill: SHADOW_COLOR, opacity: 0.35, radiusScale: 1, sunwardShift: -0.22 },
  { fill: '#2F4C2A', radiusScale: 1, sunwardShift: 0 },
  { fill: '#38582F', radiusScale: 0.72, sunwardShift: 0.11 },
  { fill: '#456836', radiusScale: 0.44, sunwardShift: 0.22 },
];
const SUN_DIRECTION = { x: -1, y: 1 };
const LOBE_COUNT = 9;
const EXTENT_FT = 260;
const CELL_SIZE_FT = 40;

type Road = Segment & { widthFt: number };
type Tree = { center: Point; radiusFt: number; lobeDirections: Point[] };

const toCanvas = createToCanvas(1);

/** A repeatable pseudo-random number from 0 to 1. */
function hashPoint({ x, y }: Point, seed: number): number {
  return Math.abs(Math.sin(x * 12.9898 + y * 78.233 + seed * 37.719) * 43758.5453) % 1;
}

function scatterPoints(seed: number): Point[] {
  const points: Point[] = [];
  for (let x = -EXTENT_FT; x < EXTENT_FT; x += CELL_SIZE_FT) {
    for (let y = -EXTENT_FT; y < EXTENT_FT; y += CELL_SIZE_FT) {
      const jitter = { x: hashPoint({ x, y }, seed), y: hashPoint({ x, y }, seed + 1) };
      points.push(translatePoint({ x, y }, jitter, CELL_SIZE_FT));
    }
  }
  return points;
}

function drawLawnPatches(): Shape[] {
  const patches = scatterPoints(1).map((center) =>
    formatCircle(toCanvas(center), Math.round(14 + 18 * hashPoint(center, 3))),
  );
  return LAWN_PATCH_COLORS.map((fill, colorIndex) => {
    const d = patches
      .filter((_, index) => index % LAWN_PATCH_COLORS.length === colorIndex)
      .join('');
    return { kind: 'path', d, fill, opacity: 0.16 };
  });
}

function listRoads(site: Site): Road[] {
  return buildSiteGeometry(site)
    .lotLines.filter(({ lotLine }) => lotLine.role !== 'side_rear' && lotLine.role !== 'unknown')
    .map(({ lotLine, midpoint, outwardNormal }) => {
      const widthFt = lotLine.role === 'alley' ? 16 : 50;
      const center = translatePoint(midpoint, outwardNormal, widthFt / 2 + 1);
      const direction = { x: -outwardNormal.y, y: outwardNormal.x };
      const start = translatePoint(center, direction, -2 * EXTENT_FT);
      return { start, end: translatePoint(center, direction, 2 * EXTENT_FT), widthFt };
    });
}

/** Sidewalks, verges and asphalt are strokes of decreasing width, so that roads join cleanly. */
function drawRoads(roads: Road[]): Shape[] {
  const bands = [
    { stroke: '#A6A397', share: 1 },
    { stroke: LAWN_COLOR, share: 0.84 },
    { stroke: '#8E8D85', share: 0.64 },
    { stroke: '#54575A', share: 0.61 },
  ];
  return bands.flatMap(({ stroke, share }) =>
    roads.map(({ start, end, widthFt }): Shape => {
      const d = formatPath([start, end], toCanvas);
      return { kind: 'path', d, stroke, strokeWidth: widthFt * share };
    }),
  );
}

function drawRoof(structure: Structure): Shape[] {
  const { corners } = getStructureBox(structure);
  const apex = getPointAtFraction({ start: corners[0], end: corners[2] }, 0.5);
  const shadow = corners.map(({ x, y }) => ({ x: x + 2.5, y: y - 2.5 }));
  return [
    { kind: 'path', d: formatPath(shadow, toCanvas, true), fill: SHADOW_COLOR, opacity: 0.4 },
    ...corners.map((corner, index): Shape => {
      const face = [corner, corners[(index + 1) % corners.length], apex];
      return { kind: 'path', d: formatPath(face, toCanvas, true), fill: ROOF_COLORS[index] };
    }),
  ];
}

function createTree(center: Point): Tree {
  const lobeDirections = Array.from({ length: LOBE_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * (index + hashPoint(center, index) / 2)) / LOBE_COUNT;
    return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
  });
  return { center, radiusFt: 7 + 6 * hashPoint(center, 5), lobeDirections };
}

function formatCanopy({ center, radiusFt, lobeDirections }: Tree): string {
  const lobeRadiusFt = roundNumber(radiusFt / 2, 1);
  const tips = lobeDirections.map((direction) =>
    formatPoint(toCanvas(translatePoint(center, direction, radiusFt))),
  );
  return `M${[...tips, tips[0]].join(`A${lobeRadiusFt} ${lobeRadiusFt} 0 0 0 `)}`;
}

function drawTrees(trees: Tree[]): Shape[] {
  return CANOPY_LAYERS.map(({ radiusScale, sunwardShift, ...paint }) => {
    const canopies = trees.map(({ center, radiusFt, lobeDirections }) =>
      formatCanopy({
        center: translatePoint(center, SUN_DIRECTION, radiusFt * sunwardShift),
        radiusFt: radiusFt * radiusScale,
        lobeDirections,
      }),
    );
    return { kind: 'path', d: canopies.join(''), ...paint };
  });
}

/** Lawn patches and canopies of one color share a path, because every shape is a component. */
export function drawSampleGround(site: Site): Shape[] {
  const roads = listRoads(site);
  const roofs = site.structures.filter((structure) => structure.source === 'recorded');
  const hasRoomForTree = (point: Point): boolean =>
    !(site.lot && isPointInRing(site.lot.ring, point)) &&
    roads.every((road) => getDistanceToSegment(road, point) > road.widthFt / 2 + 4) &&
    roofs.every(({ ring }) => ring.every((corner) => getDistance(corner, point) > 20));
  const trees = scatterPoints(7)
    .filter((point) => hashPoint(point, 9) < 0.55 && hasRoomForTree(point))
    .map(createTree);
  return [
    ...drawLawnPatches(),
    ...drawRoads(roads),
    { kind: 'path', d: formatPath(site.lot?.ring ?? [], toCanvas, true), fill: LAWN_COLOR },
    ...roofs.flatMap(drawRoof),
    ...drawTrees(trees),
  ];
}
