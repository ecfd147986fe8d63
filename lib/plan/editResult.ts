import type { Plan } from '@/lib/model/plan';

/** Why an edit was not applied, worded for the user. */
export type Refusal = { message: string };

/** An edit that changes nothing returns the plan that it was given. */
export type EditResult = Plan | Refusal;

export function isRefusal<Failure extends Refusal>(result: Plan | Failure): result is Failure {
  return 'message' in result;
}
