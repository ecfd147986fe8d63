import { QueryClient } from '@tanstack/react-query';

/**
 * Automatic retries would multiply the request timeout, so screens offer Retry instead.
 * `networkMode: 'always'` makes an offline request fail at once rather than pause.
 */
export function createQueryClient(): QueryClient {
  const options = { retry: false, networkMode: 'always' } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}
