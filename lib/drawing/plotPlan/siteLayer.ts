import { buildEdgeTree, getDistanceToEdges } from '@/lib/geometry/edgeTree';
import type { Point } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import { getPointAtOffset, getSegmentLength, type Segment } from '@/lib/geometry/segment';
import type { Lot, Site } from '@/lib/model/site';
import { listLotEdges } from '@/lib/site/lotLines';
import { isBuilding } from '@/lib/site/structures';
import { computeYardZones } from '@/lib/site/yardZones';

import { formatPath } from '../paths';
import { PRINT_COLORS } from '../printColors';
import type { Paint, Shape } from '../shapes';
import { buildSiteGeometry, clipYardLine } from '../siteGeometry';
import type { Annotator } from './annotator';
import { PAINTS, STRUCTURE_PAINTS } from './paints';
import type { View } from './view';

const TRUNK_RADIUS = 1.6;
const STREET_ROLES = ['front', 'street_side'];
/** More yard lines than this cross each other and explain nothing. */
const MAX_YARD_COUNT = 8;
const STUB_LENGTH = 20;
const MAX_CONTACT_GAP_FT = 1;

/** The first `lengthFt` of each neighbor's lot line that leads away from `lot`. */
function listAdjoiningStubs(lot: Lot, lengthFt: number): Segment[] {
  const boundary = buildEdgeTree(listLotEdges(lot));
  const isOnBoundary = (point: Point): boolean =>
    getDistanceToEdges(boundary, { start: point, end: point }, MAX_CONTACT_GAP_FT) <
    MAX_CONTACT_GAP_FT;
  return lot.neighbors
    .flatMap(({ ring }) => listRingEdges(ring))
    .flatMap((edge) => [edge, { start: edge.end, end: edge.start }])
    .filter(({ start }) => isOnBoundary(start))
    .map((edge) => ({
      ...edge,
      end: getPointAtOffset(edge, Math.min(lengthFt, getSegmentLength(edge))),
    }))
    .filter(({ end }) => !isOnBoundary(end));
}

type NamedYard = { name: string; area: Point[]; line: Point[]; labelPoint: Point };

export function listYards(site: Site): NamedYard[] {
  const streetLines = site.lot?.lotLines.filter(({ role }) => STREET_ROLES.includes(role)) ?? [];
  if (streetLines.length > MAX_YARD_COUNT) return [];
  const { frontYards, streetSideYards } = computeYardZones(site);
  return [
    ...frontYards.map((yard) => ({ ...yard, name: 'FRONT YARD' })),
    ...streetSideYards.map((yard) => ({
      ...yard,
      name: 'STREET-SIDE YARD',
    })),
  ].filter(({ area }) => area.length > 0);
}

/** Draws the lot and what stands on it, and makes each line an obstacle for labels. */
export function drawSite(
  site: Site,
  sightTriangles: Point[][],
  { toCanvas, pointsPerFoot }: View,
  annotator: Annotator,
): Shape[] {
  const drawRing = (ring: Point[], paint: Paint): Shape => {
    if (paint.stroke) annotator.avoidRing(ring.map(toCanvas));
    return { kind: 'path', d: formatPath(ring, toCanvas, true), ...paint };
  };
  const drawPath = (path: Point[], paint: Paint): Shape => {
    annotator.avoidPath(path.map(toCanvas));
    return { kind: 'path', d: formatPath(path, toCanvas), ...paint };
  };
  const drawStructures = (areBuildings: boolean): Shape[] =>
    site.structures
      .filter((structure) => isBuilding(structure) === areBuildings)
      .map(({ ring, kind }) => drawRing(ring, STRUCTURE_PAINTS[kind]));

  const { lot } = site;
  const lotRings = lot ? [lot.ring, ...lot.holes, ...lot.otherParts] : [];
  const stubs = lot ? listAdjoiningStubs(lot, STUB_LENGTH / pointsPerFoot) : [];
  const { easements, trees } = buildSiteGeometry(site);
  return [
    ...stubs.map(({ start, end }) => drawPath([start, end], PAINTS.context)),
    ...lotRings.map((ring) => drawRing(ring, { fill: PRINT_COLORS.paper })),
    ...easements.map(({ ring }) => drawRing(ring, { fill: PRINT_COLORS.easement })),
    ...drawStructures(false),
    ...easements.map(({ innerPath }) => drawPath(innerPath, PAINTS.easement)),
    ...listYards(site)
      .flatMap(({ line }) => clipYardLine(site, line))
      .map((path) => drawPath(path, PAINTS.yardLine)),
    ...sightTriangles.map((ring) => drawRing(ring, PAINTS.sightTriangle)),
    ...trees.flatMap(({ tree, ring }): Shape[] => {
      const { x, y } = toCanvas(tree.point);
      return [
        drawRing(ring, PAINTS.canopy),
        { kind: 'circle', cx: x, cy: y, r: TRUNK_RADIUS, ...PAINTS.trunk },
      ];
    }),
    ...drawStructures(true),
    ...lotRings.map((ring) => drawRing(ring, PAINTS.lotLine)),
  ];
}
