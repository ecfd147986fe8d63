import type { MaterialId, TakeoffInputs } from '@/lib/model/takeoffInputs';
import { roundUpCount } from '@/lib/utils/numbers';

const MAX_TWO_RAIL_HEIGHTS_FT: Partial<Record<MaterialId, number>> = {
  wood_picket: 6,
  split_rail: 3,
};
const DEFAULT_MAX_TWO_RAIL_HEIGHT_FT = 4;

/** The user's setting; else two on a low fence, and one for every 2 ft on a taller one. */
export function countRailsPerBay(
  materialId: MaterialId,
  inputs: TakeoffInputs,
  heightFt: number,
): number {
  const maxTwoRailHeightFt = MAX_TWO_RAIL_HEIGHTS_FT[materialId] ?? DEFAULT_MAX_TWO_RAIL_HEIGHT_FT;
  const derivedCount = heightFt <= maxTwoRailHeightFt ? 2 : Math.max(3, roundUpCount(heightFt / 2));
  return inputs.picketLayouts[materialId]?.railCount ?? derivedCount;
}
