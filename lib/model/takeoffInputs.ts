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
  gapIn: z.number().nonnegative(),
  /** Rails in each bay. When absent, the count is derived from the fence height. */
  railCount: z.int().min(2).optional(),
});
export type PicketLayout = z.infer<typeof picketLayoutSchema>;

const quantityOverrideSchema = z.object({
  quantity: z.int().nonnegative(),
  /** The line's computed quantity when the override was saved. */
  computedQuantity: z.int().nonnegative(),
});
export type QuantityOverride = z.infer<typeof quantityOverrideSchema>;

/** The takeoff settings and quantity overrides saved with a job. */
export const takeoffInputsSchema = z.object({
  /** Null derives the depth from the fence height. */
  postDepthIn: z.number().positive().nullable(),
  /** Null derives the diameter from the post width. */
  holeDiameterIn: z.number().positive().nullable(),
  bagSizeLb: z.literal(BAG_SIZES_LB),
  concreteWastePercent: z.number().nonnegative(),
  /** Applies to pickets and fasteners. */
  wastePercent: z.number().nonnegative(),
  /** False sets the line posts of a split rail fence without concrete. */
  hasSplitRailFootings: z.boolean(),
  /** A material without an entry uses the catalog's layout. */
  picketLayouts: z.partialRecord(materialIdSchema, picketLayoutSchema),
  /** By line id, which includes the material id. */
  overrides: z.record(z.string(), quantityOverrideSchema),
});
export type TakeoffInputs = z.infer<typeof takeoffInputsSchema>;

export const DEFAULT_TAKEOFF_INPUTS: TakeoffInputs = {
  postDepthIn: null,
  holeDiameterIn: null,
  bagSizeLb: 80,
  concreteWastePercent: 10,
  wastePercent: 5,
  hasSplitRailFootings: false,
  picketLayouts: {},
  overrides: {},
};
