import type { Services } from '@/lib/services/types';
import { getPreference, type Preference, setPreference } from '@/lib/storage/preferences';

import { ApiError, callApi } from './client';
import { coverageSchema } from './responses';
import type { Coverage } from './types';

export const CACHED_COVERAGE: Preference<Coverage | undefined> = {
  name: 'coverage',
  schema: coverageSchema,
  defaultValue: undefined,
};

export async function fetchCoverage(services: Services): Promise<Coverage> {
  const coverage = await callApi(services, coverageSchema, (client, signal) =>
    client.GET('/coverage', { signal }),
  );
  setPreference(CACHED_COVERAGE, coverage);
  return coverage;
}

function cacheMissingCoverage(services: Services): void {
  // After a failure, the next request tries again.
  if (!getPreference(CACHED_COVERAGE)) fetchCoverage(services).catch(() => undefined);
}

/** `callApi`. The server's first answer, even a refusal, also stores the coverage for offline use. */
export const callApiAndCacheCoverage: typeof callApi = async (services, ...request) => {
  try {
    const data = await callApi(services, ...request);
    cacheMissingCoverage(services);
    return data;
  } catch (error) {
    if (error instanceof ApiError && error.userMessage !== undefined)
      cacheMissingCoverage(services);
    throw error;
  }
};
