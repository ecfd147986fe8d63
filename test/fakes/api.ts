import { createCity } from '@/test/fixtures/jobs';
import { COVERAGE } from '@/test/fixtures/lookups';

/** A lookup reply that never arrives; the request fails only when it is aborted. */
export const NO_REPLY = Symbol('NO_REPLY');

export function createErrorReply(status: number, code: string, message = '') {
  return new Response(JSON.stringify({ code, message }), { status });
}

/** A `fetch` that serves the fixture coverage and city, and answers lookups with `replies` in order. */
export function createFakeApi(...replies) {
  const lookupRequests: unknown[] = [];
  const fetch = jest.fn(async (request: Request): Promise<Response> => {
    if (request.url.endsWith('/coverage')) return new Response(JSON.stringify(COVERAGE));
    if (request.url.includes('/cities/')) return new Response(JSON.stringify(createCity()));
    lookupRequests.push(await request.json());
    const reply = replies.shift();
    if (reply === NO_REPLY) {
      return new Promise((_, reject) => request.signal.addEventListener('abort', reject));
    }
    return reply instanceof Response ? reply : new Response(JSON.stringify(reply));
  });
  return { fetch, lookupRequests };
}
