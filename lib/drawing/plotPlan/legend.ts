import type { CanvasPoint } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';
import { describeStyle } from '@/lib/model/catalog';
import type { Plan } from '@/lib/model/plan';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { listNewStyles } from '@/lib/plan/segments';
import { isBuilding } from '@/lib/site/structures';

import { buildFenceGeometry } from '../fenceGeometry';
import { PRINT_COLORS } from '../printColors';
import type { Paint, Shape } from '../shapes';
import { drawNewFence, drawOldFence, drawPosts } from './fenceSymbols';
import { listOldFenceStatuses, OLD_FENCE_NAMES } from './fenceText';
import { PAINTS } from './paints';
import { listYards } from './siteLayer';

export const SWATCH_WIDTH = 28;

/** Takes the middle of the swatch's left edge. */
type DrawSwatch = (origin: CanvasPoint) => Shape[];
type LegendEntry = { name: string; drawSwatch: DrawSwatch };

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

function listFenceEntries(plan: Plan): LegendEntry[] {
  const newEntries = listNewStyles(plan).map((style, index): LegendEntry => ({
    name: `Proposed ${describeStyle(style).toLowerCase()}`,
    drawSwatch: (origin) => [...drawNewFence([getSwatchLine(origin)], index), drawPosts([origin])],
  }));
  const oldEntries = listOldFenceStatuses(plan).map((status): LegendEntry => ({
    name: OLD_FENCE_NAMES[status],
    drawSwatch: (origin) => drawOldFence([getSwatchLine(origin)], status),
  }));
  return [...newEntries, ...oldEntries];
}

/** The symbols that the plan uses. */
export function listLegendEntries(plan: Plan, hasSightTriangles: boolean): LegendEntry[] {
  const { site } = plan;
  const newGateCount = listGateSummaries(plan).length;
  const gateCount = buildFenceGeometry(plan).flatMap(({ gates }) => gates).length;
  const lotLinePaint = { ...PAINTS.lotLine, strokeDasharray: [8.5, 2.5, 2, 2, 2, 2.5] };
  const easementPaint = { ...PAINTS.easement, fill: PRINT_COLORS.easement };
  const entries: [isUsed: boolean, name: string, drawSwatch: DrawSwatch][] = [
    [newGateCount > 0, 'Proposed gate', createGateSwatch(PAINTS.gate, PAINTS.fence)],
    [gateCount > newGateCount, 'Existing gate', createGateSwatch(PAINTS.oldGate, PAINTS.oldFence)],
    [site.lot !== null, 'Lot line', createLineSwatch(lotLinePaint)],
    [site.structures.some(isBuilding), 'Building', createAreaSwatch(PAINTS.building)],
    [site.easements.length > 0, 'Easement', createAreaSwatch(easementPaint)],
    [listYards(site).length > 0, 'Yard line', createLineSwatch(PAINTS.yardLine)],
    [hasSightTriangles, 'Corner visibility', createAreaSwatch(PAINTS.sightTriangle)],
    [site.trees.length > 0, 'Tree', drawTreeSwatch],
  ];
  return [
    ...listFenceEntries(plan),
    ...entries.filter(([isUsed]) => isUsed).map(([, name, drawSwatch]) => ({ name, drawSwatch })),
  ];
}
