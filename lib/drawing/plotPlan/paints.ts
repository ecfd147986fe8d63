import type { Structure } from '@/lib/model/site';

import { PRINT_COLORS } from '../printColors';
import type { Paint } from '../shapes';

const { ink, muted, faint, building, tint, water, fence } = PRINT_COLORS;

/** Each line differs in weight or dash, so none depends on color. */
export const PAINTS = {
  fence: { stroke: fence, strokeWidth: 2.2 },
  oldFence: { stroke: ink, strokeWidth: 0.6 },
  gate: { stroke: ink, strokeWidth: 0.7, strokeLinejoin: 'round' },
  oldGate: { stroke: muted, strokeWidth: 0.5, strokeDasharray: [1.5, 1.2] },
  canopy: { stroke: muted, strokeWidth: 0.5, strokeLinejoin: 'round' },
  trunk: { fill: muted },
  lotLine: { stroke: ink, strokeWidth: 1, strokeDasharray: [13, 2.5, 2, 2.5, 2, 2.5] },
  easement: { stroke: muted, strokeWidth: 0.6, strokeDasharray: [2.5, 2] },
  yardLine: { stroke: muted, strokeWidth: 0.6, strokeDasharray: [6, 3.5] },
  sightTriangle: { stroke: ink, strokeWidth: 0.6, strokeDasharray: [1, 1.5] },
  context: { stroke: faint, strokeWidth: 0.5 },
  dimension: { stroke: ink, strokeWidth: 0.45 },
  building: { fill: building, stroke: ink, strokeWidth: 0.9 },
} satisfies Record<string, Paint>;

export const STRUCTURE_PAINTS: Record<Structure['kind'], Paint> = {
  house: PAINTS.building,
  garage: PAINTS.building,
  shed: PAINTS.building,
  driveway: { ...PAINTS.context, fill: tint },
  pool: { fill: water, stroke: muted, strokeWidth: 0.7 },
};
