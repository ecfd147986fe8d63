import type { Preference } from '@/lib/storage/preferences';

import { coverageSchema } from './responses';
import type { Coverage } from './types';

export const CACHED_COVERAGE: Preference<Coverage | undefined> = {
  name: 'coverage',
  schema: coverageSchema,
  defaultValue: undefined,
};
