import { z } from 'zod';

import { CACHED_COVERAGE, callApiAndCacheCoverage } from '@/lib/api/coverageCache';
import { getPreference } from '@/lib/storage/preferences';
import { createErrorReply, createFakeApi } from '@/test/fakes/api';
import { COVERAGE } from '@/test/fixtures/lookups';
import { clearStorage } from '@/test/lib/jobs/support';

async function sendLookup(fetch) {
  const services: any = { apiBaseUrl: 'https://api.test', fetch };
  await callApiAndCacheCoverage(services, z.unknown(), (client) =>
    client.POST('/lookup', { body: { address: '1 Oak St' } }),
  ).catch(() => undefined);
  await new Promise((resolve) => setTimeout(resolve, 20));
}

beforeEach(clearStorage);

test.each([
  ['a match', {}],
  ['an unknown address', createErrorReply(404, 'address_not_found')],
])('%s stores the coverage', async (_, reply) => {
  await sendLookup(createFakeApi(reply).fetch);

  expect(getPreference(CACHED_COVERAGE)).toEqual(COVERAGE);
});

test('stored coverage is not fetched again', async () => {
  const { fetch } = createFakeApi({}, {});

  await sendLookup(fetch);
  await sendLookup(fetch);

  expect(fetch.mock.calls.filter(([{ url }]) => url.endsWith('/coverage'))).toHaveLength(1);
});

test('an unreachable server gets no second request', async () => {
  const fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));

  await sendLookup(fetch);

  expect(fetch).toHaveBeenCalledTimes(1);
});
