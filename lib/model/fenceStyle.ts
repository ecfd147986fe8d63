import { z } from 'zod';

import { materialIdSchema } from './takeoffInputs';

/** `standard` is a material's plain form. The catalog lists the variants of each material. */
export const variantIdSchema = z.enum([
  'standard',
  'board_on_board',
  'shadowbox',
  'horizontal',
  'picket',
]);
const colorIdSchema = z.enum([
  'natural',
  'cedar',
  'brown',
  'white',
  'tan',
  'gray',
  'black',
  'bronze',
  'green',
  'galvanized',
]);

const materialSettingsSchema = z.object({
  variantId: variantIdSchema,
  /** Null until the user chooses one, so that no document states a color that nobody chose. */
  colorId: colorIdSchema.nullable(),
  /** For panel materials this is the panel width. */
  postSpacingFt: z.number().positive(),
});

export const fenceStyleSchema = materialSettingsSchema.extend({
  id: z.string(),
  materialId: materialIdSchema,
  /** From the ground to the bottom of the boards, panels or fabric. */
  groundGapIn: z.number().nonnegative(),
  /** The settings of the materials that this style had before, restored by `changeMaterial`. */
  savedSettings: z.partialRecord(materialIdSchema, materialSettingsSchema),
});

export type VariantId = z.infer<typeof variantIdSchema>;
export type ColorId = z.infer<typeof colorIdSchema>;
export type MaterialSettings = z.infer<typeof materialSettingsSchema>;
export type FenceStyle = z.infer<typeof fenceStyleSchema>;

export const DEFAULT_STYLE: FenceStyle = {
  id: 'default',
  materialId: 'wood_privacy',
  variantId: 'standard',
  colorId: null,
  postSpacingFt: 8,
  groundGapIn: 0,
  savedSettings: {},
};
