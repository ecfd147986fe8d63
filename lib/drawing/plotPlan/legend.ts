import { listBoundsCorners } from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import type { CanvasPoint, Point } from '@/lib/geometry/point';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import { describeStyle } from '@/lib/model/catalog';
import type { Plan } from '@/lib/model/plan';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { listNewStyles, listSegments } from '@/lib/plan/segments';
import { listLotEdges } from '@/lib/site/lotLines';
import { isBuilding } from '@/lib/site/structures';

import { buildFenceGeometry } from '../fenceGeometry';
import { PRINT_COLORS } from '../printColors';
import type { Paint, Shape } from '../shapes';
import { buildSiteGeometry, clipYardLine } from '../siteGeometry';
import { isInViewport } from './annotator';
import { drawNewFence, drawOldFence, drawPosts } from './fenceSymbols';
import { listOldFenceStatuses, OLD_FENCE_NAMES } from './fenceText';
import { PAINTS } from './paints';
import { SIDEBAR_LEFT, TITLE_BLOCK_TOP, VIEWPORT } from './sheetLayout';
import { listYards } from './siteLayer';
import type { View } from './view';

export const SWATCH_WIDTH = 28;

/** Takes the middle of the swatch's left edge. */
type DrawSwatch = (origin: CanvasPoint) => Shape[];
export type LegendEntry = { name: string; drawSwatch: DrawSwatch };

function getSwatchLine(start: CanvasPoint): Segment<'canvas'> {
  return { start, end: { x: start.x + SWATCH_WIDTH, y: start.y } };
}

function createLineSwatch(paint: Paint): DrawSwatch {
  return ({ x, y }) => [{ kind: 'path', d: `M${x} ${y}h${SWATCH_WIDTH}`, ...paint }];
}

function createAreaSwatch(paint: Paint): DrawSwatch {
  return ({ x, y }) => [{ kind: 'rect', x, y: y - 4, width: SWATCH_WIDTH, height: 8, ...paint }];
}

function createGateSwatch(paint: Paint, fencePaint: Paint): DrawSwatch {
  return ({ x, y }) => [
    { kind: 'path', d: `M${x} ${y + 4}h10m8 0h10`, ...fencePaint },
    { kind: 'path', d: `M${x + 10} ${y + 4}v-8a8 8 0 0 1 8 8`, ...paint },
  ];
}

function drawTreeSwatch({ x, y }: CanvasPoint): Shape[] {
  const center = { kind: 'circle', cx: x + SWATCH_WIDTH / 2, cy: y } as const;
  return [
    { ...center, r: 4.5, ...PAINTS.canopy },
    { ...center, r: 1.2, ...PAINTS.trunk },
  ];
}

/** Whether the sheet's frame leaves any part of `edges` visible. */
function isAnyEdgeVisible(edges: Segment[], { toCanvas }: View): boolean {
  const visibleRing = listBoundsCorners<'canvas'>({
    ...VIEWPORT,
    maxX: SIDEBAR_LEFT,
    maxY: TITLE_BLOCK_TOP,
  });
  return edges.some((edge) => {
    const line = { start: toCanvas(edge.start), end: toCanvas(edge.end) };
    return isInViewport(line.start) || splitSegmentByRing(line, visibleRing).inside.length > 0;
  });
}

function listOutlineEdges(areas: { ring: Point[] }[]): Segment[] {
  return areas.flatMap(({ ring }) => listRingEdges(ring));
}

function listFenceEntries(plan: Plan, view: View): LegendEntry[] {
  const newEntries = listNewStyles(plan).map((style, index): LegendEntry => ({
    name: `Proposed ${describeStyle(style).toLowerCase()}`,
    drawSwatch: (origin) => [...drawNewFence([getSwatchLine(origin)], index), drawPosts([origin])],
  }));
  const oldEntries = listOldFenceStatuses(plan)
    .filter((status) =>
      isAnyEdgeVisible(
        listSegments(plan).filter(({ constructionStatus }) => constructionStatus === status),
        view,
      ),
    )
    .map((status): LegendEntry => ({
      name: OLD_FENCE_NAMES[status],
      drawSwatch: (origin) => drawOldFence([getSwatchLine(origin)], status),
    }));
  return [...newEntries, ...oldEntries];
}

/** The symbols that `view` shows. Every view has all of the new fence. */
export function listLegendEntries(
  plan: Plan,
  sightTriangles: Point[][],
  view: View,
): LegendEntry[] {
  const { site } = plan;
  const { easements, trees } = buildSiteGeometry(site);
  const gates = buildFenceGeometry(plan).flatMap((geometry) => geometry.gates);
  const newGates = new Set(listGateSummaries(plan).map(({ gate }) => gate));
  const listGates = (areNew: boolean): Segment[] =>
    gates.filter(({ gate }) => newGates.has(gate) === areNew);
  const yardEdges = listYards(site)
    .flatMap(({ line }) => clipYardLine(site, line))
    .flatMap((path) => listPathEdges(path));
  const triangleEdges = sightTriangles.flatMap((ring) => listRingEdges(ring));
  const lotLinePaint = { ...PAINTS.lotLine, strokeDasharray: [8.5, 2.5, 2, 2, 2, 2.5] };
  const easementPaint = { ...PAINTS.easement, fill: PRINT_COLORS.easement };
  const entries: [edges: Segment[], name: string, drawSwatch: DrawSwatch][] = [
    [listGates(true), 'Proposed gate', createGateSwatch(PAINTS.gate, PAINTS.fence)],
    [listGates(false), 'Existing gate', createGateSwatch(PAINTS.oldGate, PAINTS.oldFence)],
    [site.lot ? listLotEdges(site.lot) : [], 'Lot line', createLineSwatch(lotLinePaint)],
    [
      listOutlineEdges(site.structures.filter(isBuilding)),
      'Building',
      createAreaSwatch(PAINTS.building),
    ],
    [listOutlineEdges(easements), 'Easement', createAreaSwatch(easementPaint)],
    [yardEdges, 'Yard line', createLineSwatch(PAINTS.yardLine)],
    [triangleEdges, 'Corner visibility', createAreaSwatch(PAINTS.sightTriangle)],
    [listOutlineEdges(trees), 'Tree', drawTreeSwatch],
  ];
  return [
    ...listFenceEntries(plan, view),
    ...entries
      .filter(([edges]) => isAnyEdgeVisible(edges, view))
      .map(([, name, drawSwatch]) => ({ name, drawSwatch })),
  ];
}
