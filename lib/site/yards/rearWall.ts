import type { Site } from '@/lib/model/site';
import { memoizeByReference } from '@/lib/utils/memoize';

import { getFrontFrame } from '../lotLines';
import { findHouseOnLot, getStructureBox } from '../structures';
import { listStreetYards } from './streetYards';
import type { YardLine } from './yardLine';

/**
 * For each front, the line of the house's rearmost wall, extended across the lot. Its yard is all
 * land ahead of it. Empty without a house or a front lot line.
 */
export const listRearWallLines = memoizeByReference((site: Site): YardLine[] => {
  const house = findHouseOnLot(site);
  const mainFrame = site.lot && getFrontFrame(site.lot);
  if (!house || !mainFrame) return [];
  const frontYards = listStreetYards(site).filter(({ role }) => role === 'front');
  // `listYardProposals` aligns its fence with `mainFrame`, which differs on a bent frontage.
  const frontFrames =
    frontYards.length > 1 ? frontYards.map(({ street }) => street.frame) : [mainFrame];
  return frontFrames.map(({ xAxis }) => {
    const { frame, depthFt } = getStructureBox(house, xAxis);
    return { frame, profile: [{ x: 0, y: depthFt }], maxY: depthFt, depthFt };
  });
});
