import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import { getPlan } from '@/lib/model/job';
import { computeTotals } from '@/lib/plan/layout';
import { createErrorReply, createFakeApi, NO_REPLY } from '@/test/fakes/api';
import { createFakeNetwork } from '@/test/fakes/services';
import { createCity, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import {
  CHOOSE_PARCEL_RESPONSE,
  createLookupResponse,
  createParcel,
  SAMPLE_ADDRESS,
} from '@/test/fixtures/lookups';

import { tapPlan } from './canvas';
import { advanceTime, enterText, pressControl, readStoredJob, renderApp } from './renderApp';

const GRID_MESSAGE = 'Lot lines and city rules aren’t available here';

async function submitAddress(address = '100 sample st, sampleton') {
  await enterText('Address', address);
  await pressControl('Find my lot');
  await advanceTime(10);
}

async function startLookup(...replies) {
  const api = createFakeApi(...replies);
  await renderApp({ url: '/new-job', services: { fetch: api.fetch } });
  await submitAddress();
  return api;
}

async function readStoredJobs() {
  await advanceTime(10);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('job:'));
  return Promise.all(keys.map((key) => readStoredJob(key.slice('job:'.length))));
}

describe('a new job', () => {
  test('a covered address opens its lot over satellite imagery', async () => {
    await startLookup(createLookupResponse());

    const [job] = await readStoredJobs();
    expect(screen.getByTestId('map-view')).toBeOnTheScreen();
    expect(screen.getByTestId('lot-outline')).toBeOnTheScreen();
    expect(job).toMatchObject({
      addressText: SAMPLE_ADDRESS,
      city: { name: 'Sampleton' },
      parcel: { parcelId: 'lot-0' },
    });
  });

  test('an uncovered address explains grid mode, then opens a grid job', async () => {
    await startLookup(
      createLookupResponse({ status: 'uncovered', cityId: null, city: null, parcel: null }),
    );

    expect(await screen.findByText(GRID_MESSAGE)).toBeOnTheScreen();
    await pressControl('Continue in grid mode');
    expect(await readStoredJobs()).toMatchObject([
      { addressText: '100 sample st, sampleton', city: null },
    ]);
  });

  test('offline, the address gets the grid message and drafting still works', async () => {
    await renderApp({
      url: '/new-job',
      services: { subscribeToNetwork: createFakeNetwork(false) },
    });

    await submitAddress();

    expect(screen.getByText(GRID_MESSAGE)).toBeOnTheScreen();
    await pressControl('Continue in grid mode');
    await tapPlan([0, 0], [30, 0]);
    expect(screen.getByLabelText(/^Total 30.0 ft/)).toBeOnTheScreen();
  });

  test('an address that the geocoder changed is shown before any job exists', async () => {
    await startLookup(createLookupResponse({ addressChanged: true }));

    expect(await screen.findByText(`Did you mean ${SAMPLE_ADDRESS}?`)).toBeOnTheScreen();
    expect(await readStoredJobs()).toEqual([]);
  });

  test('choosing one of several addresses looks that address up', async () => {
    const addressCandidates = [{ matchedAddress: SAMPLE_ADDRESS, cityName: 'Sampleton' }];
    const api = await startLookup(
      createLookupResponse({
        status: 'choose_address',
        city: null,
        parcel: null,
        addressCandidates,
      }),
      NO_REPLY,
    );

    await pressControl(/Covered: Sampleton/);

    expect(api.lookupRequests[1]).toEqual({ address: SAMPLE_ADDRESS });
  });

  test('choosing a lot repeats the request with its candidateId', async () => {
    const api = await startLookup(CHOOSE_PARCEL_RESPONSE, NO_REPLY);

    await pressControl('102 Sample St');
    await pressControl('Use 102 Sample St');

    expect(api.lookupRequests[1]).toMatchObject({ candidateId: 'second' });
  });

  test('after "Address not found", choosing a city gives its rules without a lot', async () => {
    await startLookup(createErrorReply(404, 'address_not_found'));
    await screen.findByText('Address not found');

    await pressControl('Choose my city');
    await pressControl(/^Sampleton/);

    expect(await readStoredJobs()).toMatchObject([{ city: createCity(), parcel: null }]);
  });

  test.each([
    ['a geocoder outage', () => createErrorReply(502, 'geocoder_unavailable')],
    ['a 404 page from a proxy', () => new Response('<html>Not Found</html>', { status: 404 })],
    ['a captive portal page', () => new Response('<html>Sign in</html>')],
  ])('%s is reported as an outage', async (_name, createReply) => {
    await startLookup(createReply());

    expect(await screen.findByText('The lookup isn’t answering')).toBeOnTheScreen();
  });

  test('a rate limit shows the server message', async () => {
    await startLookup(createErrorReply(429, 'rate_limited', 'Wait a minute.'));

    expect(await screen.findByText(/^Wait a minute\./)).toBeOnTheScreen();
  });

  test('a timeout offers Retry, which opens the lot', async () => {
    await startLookup(NO_REPLY, createLookupResponse());
    await advanceTime(REQUEST_TIMEOUT_MS);

    await pressControl('Retry');

    expect(await readStoredJobs()).toHaveLength(1);
  });

  test('Cancel aborts the request and keeps the typed address', async () => {
    const api = await startLookup(NO_REPLY);

    await pressControl('Cancel');

    expect(api.fetch.mock.calls[0][0].signal.aborted).toBe(true);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('100 sample st, sampleton');
  });

  test('a parcel outage offers the grid with the city rules', async () => {
    await startLookup(createLookupResponse({ status: 'parcel_unavailable', parcel: null }));

    await pressControl('Use the grid, with city rules');

    expect(await readStoredJobs()).toMatchObject([{ city: { name: 'Sampleton' }, parcel: null }]);
  });

  test('an address of 100 characters after trimming is looked up', async () => {
    const { fetch } = createFakeApi(createLookupResponse());
    await renderApp({ url: '/new-job', services: { fetch } });

    await submitAddress(` ${'1'.repeat(100)} `);

    expect(await readStoredJobs()).toHaveLength(1);
  });

  test('an address over 100 characters is refused without a request', async () => {
    const services = await renderApp({ url: '/new-job' });

    await submitAddress('1'.repeat(101));

    expect(screen.getByText('An address can have up to 100 characters.')).toBeOnTheScreen();
    expect(services.fetch).not.toHaveBeenCalled();
  });

  test('a double tap on "Start without an address" creates one job', async () => {
    await renderApp({ url: '/new-job' });
    const button = screen.getByRole('button', { name: /Start without an address/ });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await readStoredJobs()).toHaveLength(1);
  });
});

describe('Use my location', () => {
  async function requestLocation(result) {
    const { fetch } = createFakeApi(createLookupResponse());
    await renderApp({
      url: '/new-job',
      services: { fetch, getCurrentAddress: async () => result },
    });
    await pressControl('Use my location');
  }

  test('the location is not read until the button is pressed', async () => {
    const services = await renderApp({ url: '/new-job' });

    expect(services.getCurrentAddress).not.toHaveBeenCalled();
  });

  test('a found address fills the field', async () => {
    await requestLocation({ status: 'found', address: SAMPLE_ADDRESS });

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(SAMPLE_ADDRESS);
  });

  test('a slow result does not replace an address typed in the meantime', async () => {
    let resolveLocation;
    await requestLocation(new Promise((resolve) => (resolveLocation = resolve)));
    await enterText('Address', '5 Other Rd');

    resolveLocation({ status: 'found', address: SAMPLE_ADDRESS });
    await advanceTime(10);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('5 Other Rd');
  });

  test('a denial is explained, and the address field still works', async () => {
    await requestLocation({ status: 'denied', canAskAgain: true });

    expect(await screen.findByText('Location is off for Cornerpost')).toBeOnTheScreen();
    await submitAddress();
    expect(await readStoredJobs()).toHaveLength(1);
  });

  test('a permanent denial offers Settings', async () => {
    await requestLocation({ status: 'denied', canAskAgain: false });

    expect(await screen.findByRole('link', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('an unavailable location is explained', async () => {
    await requestLocation({ status: 'unavailable' });

    expect(await screen.findByText('Couldn’t find your address from here')).toBeOnTheScreen();
  });
});

describe('a saved job', () => {
  test('a grid job that repeats its lookup gains the lot and keeps its fence', async () => {
    const job = createGridJob();
    const { fetch } = createFakeApi(createLookupResponse());
    await renderApp({ url: `/jobs/${job.id}/lookup`, jobs: [job], services: { fetch } });

    await submitAddress();

    const [plan] = (await readStoredJobs()).map(getPlan);
    expect(plan.site.lot?.source).toBe('county');
    expect(computeTotals(plan).lengthFt).toBeCloseTo(70);
  });

  test('"Not my lot" replaces the lot with the chosen one', async () => {
    const job = createCoveredJob();
    const { fetch } = createFakeApi(
      CHOOSE_PARCEL_RESPONSE,
      createLookupResponse({ parcel: createParcel(60) }),
    );
    await renderApp({
      url: `/jobs/${job.id}/lookup?action=choose-lot`,
      jobs: [job],
      services: { fetch },
    });

    await pressControl('102 Sample St');
    await pressControl('Use 102 Sample St');

    expect(await readStoredJobs()).toMatchObject([{ parcel: { parcelId: 'lot-60' } }]);
  });

  test('Back from "Not my lot" leaves the screen without showing the address form', async () => {
    const job = createCoveredJob();
    const { fetch } = createFakeApi(CHOOSE_PARCEL_RESPONSE);
    await renderApp({
      url: `/jobs/${job.id}/lookup?action=choose-lot`,
      jobs: [job],
      services: { fetch },
    });
    await screen.findByText('Which lot is yours?');

    await pressControl('Back');

    expect(screen).toHavePathname('/');
  });

  test('a repeated lookup asks before it replaces the saved lot', async () => {
    const job = createCoveredJob({ addressText: SAMPLE_ADDRESS });
    const { fetch } = createFakeApi(createLookupResponse({ parcel: createParcel(60) }));
    await renderApp({ url: `/jobs/${job.id}/lookup`, jobs: [job], services: { fetch } });

    await submitAddress();

    expect(await screen.findByText('Replace the saved lot?')).toBeOnTheScreen();
    expect(await readStoredJobs()).toEqual([job]);
  });

  test('refreshing the rules replaces the cached city and keeps the plan', async () => {
    const job = createCoveredJob({ city: createCity({ rules: [] }) });
    await renderApp({
      url: `/jobs/${job.id}/lookup`,
      jobs: [job],
      services: { fetch: createFakeApi().fetch },
    });

    await pressControl('Refresh the city’s rules');

    expect(await readStoredJobs()).toMatchObject([{ city: createCity(), plan: getPlan(job) }]);
  });

  test('a failed lookup of another address asks before it removes the saved lot', async () => {
    const job = createCoveredJob();
    await renderApp({ url: `/jobs/${job.id}/lookup`, jobs: [job] });
    await submitAddress('5 Other Rd');

    await pressControl('Continue in grid mode');

    expect(screen.getByText('Remove the saved lot and rules?')).toBeOnTheScreen();
    expect(await readStoredJobs()).toEqual([job]);
  });
});
