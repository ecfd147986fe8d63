import { z } from 'zod';

export const materialIdSchema = z.enum([
  'wood_privacy',
  'wood_picket',
  'wood_panel',
  'vinyl',
  'aluminum',
  'chain_link',
  'split_rail',
]);
export type MaterialId = z.infer<typeof materialIdSchema>;

export const BAG_SIZES_LB = [50, 60, 80] as const;

const picketLayoutSchema = z.object({
  widthIn: z.number().positive(),
  /** Between two boards of one face. Negative where they overlap. */
  gapIn: z.number(),
  /** Rails in each bay. When absent, the count is derived from the fence height. */
  railCount: z.int().min(2).optional(),
});
export type PicketLayout = z.infer<typeof picketLayoutSchema>;

const quantityOverrideSchema = z.object({
  quantity: z.int().nonnegative(),
  /** The line's computed quantity when the override was saved. */
  computedQuantity: z.int().nonnegative(),
  /** Set when the override covers only the share of these fence heights in its line. */
  heightsFt: z.array(z.number()).optional(),
});
export type QuantityOverride = z.infer<typeof quantityOverrideSchema>;

/** Names the material too, so that an override never applies to another material. */
export function getLineId(styleId: string, materialId: string, productId: string): string {
  return `${styleId}/${materialId}/${productId}`;
}

/** The takeoff settings and quantity overrides saved with a job. */
export const takeoffInputsSchema = z.object({
  /** Null derives the depth from the fence height and the place. */
  postDepthIn: z.number().positive().nullable(),
  /** False leaves the place out of a derived depth, as format 1 did. */
  usesLocalPostDepth: z.boolean(),
  /** Null derives the diameter from the post width. */
  holeDiameterIn: z.number().positive().nullable(),
  bagSizeLb: z.literal(BAG_SIZES_LB),
  concreteWastePercent: z.number().nonnegative(),
  /** Applies to pickets and fasteners. */
  wastePercent: z.number().nonnegative(),
  /** False sets the line posts of a split rail fence without concrete. */
  hasSplitRailFootings: z.boolean(),
  /** By `getPicketLayoutKey`. A style without an entry uses the catalog's layout. */
  picketLayouts: z.record(z.string(), picketLayoutSchema),
  /** By `getLineId`. */
  overrides: z.record(z.string(), quantityOverrideSchema),
});
export type TakeoffInputs = z.infer<typeof takeoffInputsSchema>;

export const DEFAULT_TAKEOFF_INPUTS: TakeoffInputs = {
  postDepthIn: null,
  usesLocalPostDepth: true,
  holeDiameterIn: null,
  bagSizeLb: 80,
  concreteWastePercent: 10,
  wastePercent: 5,
  hasSplitRailFootings: false,
  picketLayouts: {},
  overrides: {},
};
