import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type City, citySchema } from '@/lib/model/city';
import { useServices } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';
import { getPreference } from '@/lib/storage/preferences';

import type { ApiError } from './client';
import { CACHED_COVERAGE, callApiAndCacheCoverage, fetchCoverage } from './coverageCache';
import { lookupResponseSchema } from './responses';
import type { Coverage, LookupRequest, LookupResponse } from './types';

const CITY_STALE_TIME_MS = 60 * 60 * 1000;

function getCityQueryKey(cityId: string | undefined): unknown[] {
  return ['city', cityId];
}

/** Runs once for each mount and `request`. Unmounting cancels it, and no result is cached. */
export function useLookupQuery(
  request: LookupRequest,
  isEnabled: boolean,
): UseQueryResult<LookupResponse, ApiError> {
  const services = useServices();
  return useQuery({
    queryKey: ['lookup', request],
    queryFn: async (context) => {
      const response = await callApiAndCacheCoverage(
        services,
        lookupResponseSchema,
        (client, signal) => client.POST('/lookup', { body: request, signal }),
        context.signal,
      );
      const { city } = response;
      if (city) context.client.setQueryData(getCityQueryKey(city.id), city);
      return response;
    },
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
    queryFn: () => fetchCoverage(services),
    initialData: () => getPreference(CACHED_COVERAGE),
  });
}

function fetchCity(services: Services, cityId: string): Promise<City> {
  return callApiAndCacheCoverage(services, citySchema, (client, signal) =>
    client.GET('/cities/{cityId}', { params: { path: { cityId } }, signal }),
  );
}

/** A city's current rules and form template. Idle without a `cityId`. */
export function useCityQuery(cityId: string | undefined): UseQueryResult<City, ApiError> {
  const services = useServices();
  return useQuery({
    queryKey: getCityQueryKey(cityId),
    queryFn: cityId ? () => fetchCity(services, cityId) : skipToken,
    staleTime: CITY_STALE_TIME_MS,
  });
}

/** Fetches a city that the user picks. */
export function useCityRequest(): UseMutationResult<City, ApiError, string> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (cityId) => fetchCity(services, cityId),
    onSuccess: (city) => void queryClient.setQueryData(getCityQueryKey(city.id), city),
  });
}
