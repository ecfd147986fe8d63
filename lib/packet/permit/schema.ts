import { z } from 'zod';

const contactSchema = z.object({ name: z.string(), phone: z.string() });

/** The people and facts that a permit application asks for and the plan does not hold. */
export const permitInputsSchema = z.object({ owner: contactSchema, contractor: contactSchema });
export type PermitInputs = z.infer<typeof permitInputsSchema>;

export const DEFAULT_PERMIT_INPUTS: PermitInputs = {
  owner: { name: '', phone: '' },
  contractor: { name: '', phone: '' },
};
