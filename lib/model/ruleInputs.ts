import { z } from 'zod';

/** What the user has told the rules engine: entered limits and the consent confirmation. */
export const ruleInputsSchema = z.object({
  /** Feet or dollars by `RuleCheck.limitKey`, which includes the city's id. */
  limits: z.record(z.string(), z.number().nonnegative()),
  isLetterConfirmed: z.boolean(),
});
export type RuleInputs = z.infer<typeof ruleInputsSchema>;

export const DEFAULT_RULE_INPUTS: RuleInputs = { limits: {}, isLetterConfirmed: false };
