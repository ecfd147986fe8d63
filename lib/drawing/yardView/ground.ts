import { getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { offsetPath } from '@/lib/geometry/offset';
import { type CanvasPoint, type Point, translatePoint } from '@/lib/geometry/point';
import { getSignedArea, listRingEdges } from '@/lib/geometry/polygon';
import { getPointAtOffset, type Segment } from '@/lib/geometry/segment';
import { getOpenPercent } from '@/lib/model/catalog';
import type { Lot, LotLineRole, Site, Structure } from '@/lib/model/site';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';
import { isBuilding } from '@/lib/site/structures';
import { getChord, listFrontages } from '@/lib/site/yards/frontages';

import { isLandlockedFront } from '../siteGeometry';
import { formatCanvasPath, formatPath, formatSegmentsPath, type ToCanvas } from '../paths';
import type { PathShape } from '../shapes';
import { listRoofPoints } from './buildings';
import type { Camera } from './camera';
import type { FencePiece } from './fencePieces';
import type { YardPalette } from './palette';

/** The usual distances from a lot line to the near and far edges of the pavement. */
const PAVEMENT_OFFSETS_FT: Partial<Record<LotLineRole, number[]>> = {
  front: [7, 33],
  street_side: [7, 33],
  alley: [1, 15],
};
/** A street runs on this far past the lot, which is out of the picture. */
const STREET_OVERRUN_FT = 2000;
/** A shadow's offset on the ground for each foot of height, in the camera's frame. */
const SHADOW_VECTOR = { x: -0.45, y: -0.1 };
const MAX_SHADING_OPEN_PERCENT = 40;

/** Rings of one winding merge into one path without cancelling where they overlap. */
function formatRings(rings: CanvasPoint[][]): string {
  return rings
    .map((ring) => formatCanvasPath(getSignedArea(ring) < 0 ? ring.reverse() : ring, true))
    .join('');
}

/** How far the street continues past `endEdge`. It stops where it would run into the lot. */
function getOverrun(lot: Lot, endEdge: Segment, nearOffsetFt: number): number {
  const frame = getSegmentFrame(endEdge);
  return lot.ring.every((point) => toFrame(frame, point).y > -nearOffsetFt) ? STREET_OVERRUN_FT : 0;
}

function listStreetRings(lot: Lot): Point[][] {
  const isLandlocked = lot.lotLines.some(isLandlockedFront);
  return listFrontages(lot).flatMap(({ role, path }) => {
    const offsetsFt = PAVEMENT_OFFSETS_FT[role];
    if (!offsetsFt || (role === 'front' && isLandlocked)) return [];
    const [startOverrunFt, endOverrunFt] = [path.slice(0, 2), path.slice(-2)].map((ends) =>
      getOverrun(lot, getChord(ends), offsetsFt[0]),
    );
    const [nearEdge, farEdge] = offsetsFt.map((offsetFt) => {
      const edge = offsetPath(path, -offsetFt);
      return [
        getPointAtOffset(getChord(edge.slice(0, 2)), -startOverrunFt),
        ...edge,
        getPointAtOffset(getChord(edge.slice(-2).reverse()), -endOverrunFt),
      ];
    });
    return [[...nearEdge, ...farEdge.reverse()]];
  });
}

function listShadowRings(
  site: Site,
  pieces: FencePiece[],
  inputs: TakeoffInputs,
  camera: Camera,
): CanvasPoint[][] {
  const projectShadow = (point: Point, heightFt: number): CanvasPoint =>
    camera.projectPoint(translatePoint(toFrame(camera.frame, point), SHADOW_VECTOR, heightFt), 0);
  const castShadow = (
    { start, end }: Segment,
    startHeightFt: number,
    endHeightFt: number,
  ): CanvasPoint[] => [
    projectShadow(start, 0),
    projectShadow(end, 0),
    projectShadow(end, endHeightFt),
    projectShadow(start, startHeightFt),
  ];
  const wallShadows = site.structures.filter(isBuilding).flatMap((building) => {
    const points = listRoofPoints(building);
    return listRingEdges(points).map((wall, index) =>
      castShadow(wall, points[index].z, points[(index + 1) % points.length].z),
    );
  });
  const fenceShadows = pieces
    .filter(({ style }) => getOpenPercent(style, inputs) <= MAX_SHADING_OPEN_PERCENT)
    .map((piece) => castShadow(piece, piece.heightFt, piece.heightFt));
  return [...wallShadows, ...fenceShadows];
}

type GroundOptions = {
  camera: Camera;
  palette: YardPalette;
  inputs: TakeoffInputs;
  highlightedPieces: FencePiece[];
};

/** Everything flat: streets, the lot, driveways, pools and shadows. */
export function drawGround(
  site: Site,
  pieces: FencePiece[],
  { camera, palette, inputs, highlightedPieces }: GroundOptions,
): PathShape[] {
  const { lot, structures } = site;
  const toCanvas: ToCanvas = (point) => camera.projectPoint(toFrame(camera.frame, point), 0);
  const projectRings = (rings: Point[][]): string =>
    formatRings(rings.map((ring) => ring.map(toCanvas)));
  const projectKind = (kind: Structure['kind']): string =>
    projectRings(structures.filter((structure) => structure.kind === kind).map(({ ring }) => ring));
  const shapes: Omit<PathShape, 'kind'>[] = [
    { d: projectRings(lot ? listStreetRings(lot) : []), fill: palette.street },
    {
      d: formatPath(lot?.ring ?? [], toCanvas, true),
      fill: palette.lawn,
      stroke: palette.lotLine,
      strokeWidth: 0.8,
      strokeDasharray: [7, 2.5, 1.5, 2.5],
    },
    { d: projectKind('driveway'), fill: palette.pavement },
    {
      d: projectKind('pool'),
      fill: palette.water,
      stroke: palette.deck,
      strokeWidth: 1.5 * camera.scale,
    },
    {
      d: formatRings(listShadowRings(site, pieces, inputs, camera)),
      fill: palette.shadow,
      opacity: 0.16,
    },
    {
      d: formatSegmentsPath(highlightedPieces, toCanvas),
      stroke: palette.highlight,
      strokeWidth: 5,
      strokeLinecap: 'round',
    },
  ];
  return shapes.filter(({ d }) => d !== '').map((shape) => ({ kind: 'path', ...shape }));
}
