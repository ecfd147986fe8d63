import { type EnteredLimits, enteredLimitsSchema } from '@/lib/model/property';
import type { Preference } from '@/lib/storage/preferences';

/** The last value entered for each limit of each city. It is offered, never applied unasked. */
export const REMEMBERED_LIMITS: Preference<EnteredLimits> = {
  name: 'ruleLimits',
  schema: enteredLimitsSchema,
  defaultValue: {},
};
