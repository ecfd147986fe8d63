import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { getPicketLayout } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { MaterialId, PicketLayout, TakeoffInputs } from '@/lib/model/takeoffInputs';
import { roundUpCount } from '@/lib/utils/numbers';

const MAX_TWO_RAIL_HEIGHTS_FT: Partial<Record<MaterialId, number>> = {
  wood_picket: 6,
  split_rail: 3,
};
const DEFAULT_MAX_TWO_RAIL_HEIGHT_FT = 4;
/** Horizontal boards sag over a longer bay. */
const MAX_UNSTIFFENED_SPACING_FT = 6;

/** The user's setting; else two on a low fence, and one for every 2 ft on a taller one. */
export function countRailsPerBay(
  style: FenceStyle,
  inputs: TakeoffInputs,
  heightFt: number,
): number {
  const maxTwoRailHeightFt =
    MAX_TWO_RAIL_HEIGHTS_FT[style.materialId] ?? DEFAULT_MAX_TWO_RAIL_HEIGHT_FT;
  const derivedCount = heightFt <= maxTwoRailHeightFt ? 2 : Math.max(3, roundUpCount(heightFt / 2));
  return getPicketLayout(style, inputs)?.railCount ?? derivedCount;
}

/** The height that the boards of a wooden fence cover, above its ground gap. */
export function getBoardedHeight({ groundGapIn }: FenceStyle, heightFt: number): number {
  return heightFt - groundGapIn / INCHES_PER_FOOT;
}

/** The rows of a horizontal fence. The bottom one is ripped to fit. */
export function countBoardRows(style: FenceStyle, layout: PicketLayout, heightFt: number): number {
  const heightIn = getBoardedHeight(style, heightFt) * INCHES_PER_FOOT;
  return roundUpCount(heightIn / (layout.widthIn + layout.gapIn));
}

/** Whether each bay of a horizontal fence has an upright behind its middle. */
export function hasStiffeners({ postSpacingFt }: FenceStyle): boolean {
  return postSpacingFt > MAX_UNSTIFFENED_SPACING_FT;
}
