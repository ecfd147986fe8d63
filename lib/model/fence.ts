import { z } from 'zod';

import { EMPTY_FENCE_DESIGN, fenceDesignSchema } from './plan';
import { DEFAULT_TAKEOFF_INPUTS, takeoffInputsSchema } from './takeoffInputs';

/** The part of a job that says what is built. It holds nothing about a client or an address. */
export const fenceSchema = z.object({
  design: fenceDesignSchema,
  takeoffInputs: takeoffInputsSchema,
  isFinishedSideOut: z.boolean(),
});
export type Fence = z.infer<typeof fenceSchema>;

export const EMPTY_FENCE: Fence = {
  design: EMPTY_FENCE_DESIGN,
  takeoffInputs: DEFAULT_TAKEOFF_INPUTS,
  isFinishedSideOut: true,
};
