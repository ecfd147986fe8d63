import {
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getBoundsCenter,
  type Size,
} from '@/lib/geometry/bounds';
import { type Point, subtractPoints } from '@/lib/geometry/point';
import { getPlan, type Job } from '@/lib/model/job';
import type { Site } from '@/lib/model/site';
import { findHouse, isBuilding } from '@/lib/site/structures';

import type { Drawing, Shape } from '../shapes';
import { drawBuilding, listRoofPoints } from './buildings';
import { findDirectionIndex, fitCamera, type RaisedPoint } from './camera';
import { paintSolids } from './depthOrder';
import { drawFencePiece } from './fence';
import { createFenceLook, type FenceLook } from './fenceLook';
import { type FencePiece, listFencePieces } from './fencePieces';
import { drawGround } from './ground';
import { YARD_PALETTES, type YardViewScheme } from './palette';
import { drawTree } from './trees';

type YardViewOptions = Size & {
  scheme: YardViewScheme;
  /** Below `DIRECTION_COUNT`. Defaults to `getDefaultDirectionIndex`. */
  directionIndex?: number;
  /** The fence stays above this strip at the bottom, which still shows the ground. */
  bottomInset?: number;
  /** These segments are underlined on the ground. */
  highlightedSegmentIds?: readonly string[];
};

/** A building this close to the fence is kept whole in the picture. */
const MAX_FRAMED_BUILDING_GAP_FT = 8;
const EMPTY_YARD_POINTS: RaisedPoint[] = [-20, 20].map((x) => ({ x, y: x, z: 0 }));

function listFencePoints(pieces: FencePiece[]): RaisedPoint[] {
  return pieces.flatMap(({ start, end, heightFt }) => [
    { x: start.x, y: start.y, z: 0 },
    { x: end.x, y: end.y, z: 0 },
    { x: start.x, y: start.y, z: heightFt },
    { x: end.x, y: end.y, z: heightFt },
  ]);
}

/** The fence with the buildings beside it; with no fence, the whole site. */
function listFramedPoints(site: Site, pieces: FencePiece[]): RaisedPoint[] {
  const fencePoints = listFencePoints(pieces);
  const area =
    pieces.length > 0 ? expandBounds(getBounds(fencePoints), MAX_FRAMED_BUILDING_GAP_FT) : null;
  const buildings = site.structures
    .filter(isBuilding)
    .filter(({ ring }) => !area || doBoundsOverlap(area, getBounds(ring)));
  const groundPoints = [
    ...buildings.flatMap(({ ring }) => ring),
    ...(area ? [] : (site.lot?.ring ?? [])),
  ];
  const points = [
    ...fencePoints,
    ...buildings.flatMap(listRoofPoints),
    ...groundPoints.map(({ x, y }) => ({ x, y, z: 0 })),
  ];
  return points.length > 0 ? points : EMPTY_YARD_POINTS;
}

function getYardCenter(job: Job): Point {
  const points = listFencePoints(listFencePieces(getPlan(job)));
  return getBoundsCenter(getBounds(points.length > 0 ? points : EMPTY_YARD_POINTS));
}

/** The direction from which someone standing at `viewerPoint` sees the fence. */
export function getDirectionIndexFrom(job: Job, viewerPoint: Point): number {
  return findDirectionIndex(subtractPoints(viewerPoint, getYardCenter(job)));
}

/** Looks across the fenced yard toward the house, so that the house hides the least. */
export function getDefaultDirectionIndex(job: Job): number {
  const house = findHouse(job.property.site);
  if (!house) return 0;
  return findDirectionIndex(
    subtractPoints(getYardCenter(job), getBoundsCenter(getBounds(house.ring))),
  );
}

/** The finished yard in three dimensions, fitted to the fence. It fills the whole drawing. */
export function drawYardView(job: Job, options: YardViewOptions): Drawing {
  const {
    width,
    height,
    directionIndex = getDefaultDirectionIndex(job),
    highlightedSegmentIds = [],
  } = options;
  const { site } = job.property;
  const inputs = job.fence.takeoffInputs;
  const palette = YARD_PALETTES[options.scheme];
  const pieces = listFencePieces(getPlan(job));
  const camera = fitCamera(listFramedPoints(site, pieces), directionIndex, {
    width,
    height: height - (options.bottomInset ?? 0),
  });

  const looks = new Map<string, FenceLook>();
  const getLook = ({ style, isNew }: FencePiece): FenceLook => {
    const key = `${style.id}:${isNew}`;
    const look =
      looks.get(key) ??
      createFenceLook(style, inputs, camera.scale, isNew ? undefined : palette.existingFence);
    looks.set(key, look);
    return look;
  };
  const drawingBounds = { minX: 0, minY: 0, maxX: width, maxY: height };
  const solids = [
    ...pieces.map((piece) => drawFencePiece(piece, getLook(piece), camera)),
    ...site.structures
      .filter(isBuilding)
      .flatMap((building) => drawBuilding(building, camera, palette)),
    ...site.trees.map((tree) => drawTree(tree, camera, palette)),
  ].filter(({ bounds }) => doBoundsOverlap(bounds, drawingBounds));

  const highlightedPieces = pieces.filter(({ segmentId }) =>
    highlightedSegmentIds.includes(segmentId),
  );
  const ground = drawGround(site, pieces, { camera, palette, inputs, highlightedPieces });
  const backdrop: Shape = {
    kind: 'rect',
    x: 0,
    y: 0,
    width,
    height,
    fill: site.lot ? palette.ground : palette.lawn,
  };
  return { width, height, shapes: [backdrop, ...ground, ...paintSolids(solids)] };
}
