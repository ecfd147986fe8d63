import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { MaterialId, TakeoffInputs } from '@/lib/model/takeoffInputs';
import { formatInches, roundUpToMultiple, selectStockLength } from '@/lib/text/sizes';
import { roundUpCount } from '@/lib/utils/numbers';

import { getPostDepth, type TakeoffSettings } from './postDepth';

/** Three or more spans meet at a `junction`. A straight fence changes height at a `transition`. */
export const POST_ROLES = ['line', 'corner', 'junction', 'transition', 'end', 'gate'] as const;
export type PostRole = (typeof POST_ROLES)[number];

/** What decides the size of a post. */
export type PostSite = {
  style: FenceStyle;
  role: PostRole;
  /** The height of the tallest span or gate on the post. */
  heightFt: number;
  /** The part above the ground: `heightFt`, plus any step and any gap that raises the fence. */
  exposedFt: number;
};

type PostProfile = {
  sizeText: string;
  widthIn: number;
  areaSqIn: number;
  stockLengthsFt: readonly number[];
};

export type PostSpecification = Omit<PostProfile, 'stockLengthsFt'> & {
  lengthFt: number;
  isSpecialOrder: boolean;
  depthIn: number;
  holeDiameterIn: number;
  hasFooting: boolean;
};

const WOOD_LENGTHS_FT = [6, 8, 10, 12, 14, 16];
const EXTRUSION_LENGTHS_FT = [5, 6, 7, 8, 9, 10, 12];
const PIPE_LENGTHS_FT = [5, 6, 7, 8, 9, 10.5, 12, 21];
const SPLIT_RAIL_LENGTHS_FT = [5, 6, 7, 8];

const AUGER_STEP_IN = 2;
const VINYL_HOLE_DIAMETER_IN = 12;
const BAG_YIELD_CU_FT = { 50: 0.375, 60: 0.45, 80: 0.6 };

function createSquareProfile(
  sizeText: string,
  widthIn: number,
  stockLengthsFt: readonly number[],
): PostProfile {
  return { sizeText, widthIn, areaSqIn: widthIn ** 2, stockLengthsFt };
}

function getCircleArea(diameter: number): number {
  return (Math.PI * diameter ** 2) / 4;
}

function createPipeProfile(widthIn: number): PostProfile {
  const areaSqIn = getCircleArea(widthIn);
  return { sizeText: formatInches(widthIn), widthIn, areaSqIn, stockLengthsFt: PIPE_LENGTHS_FT };
}

function getPostProfile(materialId: MaterialId, heightFt: number, role: PostRole): PostProfile {
  switch (materialId) {
    case 'wood_privacy':
    case 'wood_picket':
    case 'wood_panel':
      return heightFt > 8
        ? createSquareProfile('6×6', 5.5, WOOD_LENGTHS_FT)
        : createSquareProfile('4×4', 3.5, WOOD_LENGTHS_FT);
    case 'vinyl':
      return createSquareProfile('5×5', 5, EXTRUSION_LENGTHS_FT);
    case 'aluminum':
      return role === 'gate' || heightFt > 6
        ? createSquareProfile('2½ in', 2.5, EXTRUSION_LENGTHS_FT)
        : createSquareProfile('2 in', 2, EXTRUSION_LENGTHS_FT);
    case 'chain_link':
      if (heightFt > 6) return createPipeProfile(role === 'line' ? 2.375 : 2.875);
      return createPipeProfile(role === 'line' ? 1.625 : 2.375);
    case 'split_rail':
      return { sizeText: '3×4', widthIn: 4, areaSqIn: 12, stockLengthsFt: SPLIT_RAIL_LENGTHS_FT };
  }
}

/** The `holeDiameterIn` setting is raised to twice `widthIn`, so that the post always fits. */
function getHoleDiameter(materialId: MaterialId, inputs: TakeoffInputs, widthIn: number): number {
  if (inputs.holeDiameterIn !== null)
    return Math.max(inputs.holeDiameterIn, Math.ceil(2 * widthIn));
  if (materialId === 'vinyl') return VINYL_HOLE_DIAMETER_IN;
  return roundUpToMultiple(3 * widthIn, AUGER_STEP_IN);
}

/** The width in inches of an end post. */
export function getPostWidth({ materialId }: FenceStyle, heightFt: number): number {
  return getPostProfile(materialId, heightFt, 'end').widthIn;
}

export function getPostSpecification(
  { style: { materialId }, role, heightFt, exposedFt }: PostSite,
  settings: TakeoffSettings,
): PostSpecification {
  const { sizeText, widthIn, areaSqIn, stockLengthsFt } = getPostProfile(
    materialId,
    heightFt,
    role,
  );
  const depthIn = getPostDepth(settings, heightFt);
  const stock = selectStockLength(exposedFt + depthIn / INCHES_PER_FOOT, stockLengthsFt);
  return {
    sizeText,
    widthIn,
    areaSqIn,
    lengthFt: stock.lengthFt,
    isSpecialOrder: stock.isSpecialOrder,
    depthIn,
    holeDiameterIn: getHoleDiameter(materialId, settings, widthIn),
    hasFooting: materialId !== 'split_rail' || role !== 'line' || settings.hasSplitRailFootings,
  };
}

/** The hole's volume less the post's, plus waste, in bags, rounded up to a hundredth. */
export function calculateBagsPerPost(post: PostSpecification, inputs: TakeoffInputs): number {
  const volumeCuIn = (getCircleArea(post.holeDiameterIn) - post.areaSqIn) * post.depthIn;
  const bagCount = volumeCuIn / INCHES_PER_FOOT ** 3 / BAG_YIELD_CU_FT[inputs.bagSizeLb];
  return roundUpCount(bagCount * (100 + inputs.concreteWastePercent)) / 100;
}
