import type { CanvasPoint } from '@/lib/geometry/point';
import type { Plan } from '@/lib/model/plan';
import { computeTotals } from '@/lib/plan/layout';
import { listSegments } from '@/lib/plan/segments';
import { isBuilding } from '@/lib/site/structures';
import { computeYardZones } from '@/lib/site/yardZones';

import { PRINT_COLORS } from '../printColors';
import type { Paint, Shape } from '../shapes';
import { drawExistingFence, drawPosts } from './fenceLayer';
import { PAINTS } from './paints';

export const SWATCH_WIDTH = 30;

/** `drawSwatch` takes the middle of the swatch's left edge. */
type LegendEntry = { name: string; drawSwatch: (origin: CanvasPoint) => Shape[] };

function createLineSwatch(paint: Paint): LegendEntry['drawSwatch'] {
  return ({ x, y }) => [{ kind: 'path', d: `M${x} ${y}h${SWATCH_WIDTH}`, ...paint }];
}

function createAreaSwatch(paint: Paint): LegendEntry['drawSwatch'] {
  return ({ x, y }) => [{ kind: 'rect', x, y: y - 4, width: SWATCH_WIDTH, height: 8, ...paint }];
}

function drawFenceSwatch({ x, y }: CanvasPoint): Shape[] {
  return [...createLineSwatch(PAINTS.fence)({ x, y }), drawPosts([{ x: x + SWATCH_WIDTH / 2, y }])];
}

function drawGateSwatch({ x, y }: CanvasPoint): Shape[] {
  return [
    { kind: 'path', d: `M${x} ${y + 4}h11m8 0h11`, ...PAINTS.fence },
    { kind: 'path', d: `M${x + 11} ${y + 4}v-8a8 8 0 0 1 8 8`, ...PAINTS.gate },
  ];
}

/** The symbols that the plan uses. */
export function listLegendEntries(plan: Plan, hasSightTriangles: boolean): LegendEntry[] {
  const { site } = plan;
  const lotLineName = site.lot?.source === 'applicant' ? 'Entered lot line' : 'Recorded lot line';
  const entries: [isUsed: boolean, name: string, drawSwatch: LegendEntry['drawSwatch']][] = [
    [true, 'Proposed fence', drawFenceSwatch],
    [computeTotals(plan).gateCount > 0, 'Gate and swing', drawGateSwatch],
    [
      listSegments(plan).some(({ isNew }) => !isNew),
      'Existing fence',
      (start) => [drawExistingFence([{ start, end: { ...start, x: start.x + SWATCH_WIDTH } }])],
    ],
    [
      site.lot !== null,
      lotLineName,
      createLineSwatch({ ...PAINTS.lotLine, strokeDasharray: [9.5, 2.5, 2, 2, 2, 2.5] }),
    ],
    [site.structures.some(isBuilding), 'Building', createAreaSwatch(PAINTS.building)],
    [
      site.easements.length > 0,
      'Easement',
      createAreaSwatch({ ...PAINTS.easement, fill: PRINT_COLORS.easement }),
    ],
    [
      computeYardZones(site).frontYards.length > 0,
      'Front yard line',
      createLineSwatch(PAINTS.yardLine),
    ],
    [hasSightTriangles, 'Corner visibility', createAreaSwatch(PAINTS.sightTriangle)],
  ];
  return entries.filter(([isUsed]) => isUsed).map(([, name, drawSwatch]) => ({ name, drawSwatch }));
}
