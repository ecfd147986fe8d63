import createClient, { type Client } from 'openapi-fetch';
import type { z } from 'zod';

import type { Services } from '@/lib/services/types';

import type { paths } from './schema';
import type { ErrorResponse } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

export type FailureKind = 'not_found' | 'refused' | 'timeout' | 'unreachable' | 'unreadable';

export class ApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    /** The server's explanation, in words fit for the user. */
    readonly userMessage?: string,
  ) {
    super(`The API request failed with kind "${kind}".`);
  }
}

/** Keyed by the server's error code, not by status: a proxy's 404 is not "address not found". */
const FAILURE_KINDS: Partial<Record<ErrorResponse['code'], FailureKind>> = {
  address_not_found: 'not_found',
  city_not_found: 'not_found',
  invalid_request: 'refused',
  request_too_large: 'refused',
  rate_limited: 'refused',
  lookup_timeout: 'timeout',
};

type SendRequest = (
  client: Client<paths>,
  signal: AbortSignal,
) => Promise<{ data?: unknown; error?: ErrorResponse }>;

/** Sends one request with the client timeout, and parses the response. Every failure is thrown as an `ApiError`. */
export async function callApi<Data>(
  { apiBaseUrl, fetch }: Services,
  schema: z.ZodType<Data>,
  sendRequest: SendRequest,
  cancellationSignal?: AbortSignal,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  cancellationSignal?.addEventListener('abort', () => controller.abort());

  const client = createClient<paths>({ baseUrl: apiBaseUrl, fetch });
  const { data, error } = await sendRequest(client, controller.signal)
    .catch(() => {
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
    })
    .finally(() => clearTimeout(timer));
  if (!data) {
    throw new ApiError((error && FAILURE_KINDS[error.code]) || 'unreachable', error?.message);
  }
  const result = schema.safeParse(data);
  if (!result.success) throw new ApiError('unreadable');
  return result.data;
}
