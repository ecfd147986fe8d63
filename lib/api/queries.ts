import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type City, citySchema } from '@/lib/model/city';
import { useServices } from '@/lib/services/context';
import { getPreference, setPreference } from '@/lib/storage/preferences';

import { type ApiError, callApi } from './client';
import { CACHED_COVERAGE } from './coverageCache';
import { coverageSchema, lookupResponseSchema } from './responses';
import type { Coverage, LookupRequest, LookupResponse } from './types';

/** Runs once for each mount and `request`. Unmounting cancels it, and no result is cached. */
export function useLookupQuery(
  request: LookupRequest,
  isEnabled: boolean,
): UseQueryResult<LookupResponse, ApiError> {
  const services = useServices();
  return useQuery({
    queryKey: ['lookup', request],
    queryFn: (context) =>
      callApi(
        services,
        lookupResponseSchema,
        (client, signal) => client.POST('/lookup', { body: request, signal }),
        context.signal,
      ),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Starts from the copy stored on the device, so it works offline once it has loaded. */
export function useCoverageQuery(): UseQueryResult<Coverage, ApiError> {
  const services = useServices();
  return useQuery({
    queryKey: ['coverage'],
    queryFn: async () => {
      const coverage = await callApi(services, coverageSchema, (client, signal) =>
        client.GET('/coverage', { signal }),
      );
      setPreference(CACHED_COVERAGE, coverage);
      return coverage;
    },
    initialData: () => getPreference(CACHED_COVERAGE),
  });
}

/** Fetches a city's current rules and form template by its id. */
export function useCityRequest(): UseMutationResult<City, ApiError, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (cityId) =>
      callApi(services, citySchema, (client, signal) =>
        client.GET('/cities/{cityId}', { params: { path: { cityId } }, signal }),
      ),
  });
}
