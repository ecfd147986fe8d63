import { roundUpCount } from '@/lib/utils/numbers';

import type { MaterialId } from './schema';

/** Rails in one bay: one for every 2 ft of height, and at least two. */
export function countRailsPerBay(materialId: MaterialId, heightFt: number): number {
  const minRailCount = materialId === 'split_rail' && heightFt > 3 ? 3 : 2;
  return Math.max(minRailCount, roundUpCount(heightFt / 2));
}
