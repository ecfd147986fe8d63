import { memoizeByReference } from '@/lib/utils/memoize';

import { getFrontFrame } from '../lotLines';
import type { Site } from '../schema';
import { findHouseOnLot, getStructureBox } from '../structures';
import type { YardLine } from './yardLine';

/**
 * The line of the house's rearmost wall, extended across the lot. Its yard is all land ahead of it.
 * Null without a house or a front lot line.
 */
export const getRearWallLine = memoizeByReference((site: Site): YardLine | null => {
  const house = findHouseOnLot(site);
  const frontFrame = site.lot && getFrontFrame(site.lot);
  if (!house || !frontFrame) return null;
  const { frame, depthFt } = getStructureBox(house, frontFrame.xAxis);
  return { frame, profile: [{ x: 0, y: depthFt }], maxY: depthFt, depthFt };
});
