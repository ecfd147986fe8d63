import { z } from 'zod';

/** What the user has told the rules engine: entered limits and the consent confirmation. */
export const ruleInputsSchema = z.object({});
export type RuleInputs = z.infer<typeof ruleInputsSchema>;

export const DEFAULT_RULE_INPUTS: RuleInputs = {};
