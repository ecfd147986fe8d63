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

/** The takeoff settings and quantity overrides saved with a job. */
export const takeoffInputsSchema = z.object({});
export type TakeoffInputs = z.infer<typeof takeoffInputsSchema>;

export const DEFAULT_TAKEOFF_INPUTS: TakeoffInputs = {};
