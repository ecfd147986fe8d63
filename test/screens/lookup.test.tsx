import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import { getPlan } from '@/lib/model/job';
import { EMPTY_PEOPLE } from '@/lib/model/people';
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

async function readStoredProperties() {
  return (await readStoredJobs()).map(({ property }) => property);
}

async function readStoredJobs() {
  await advanceTime(10);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('job:'));
  return Promise.all(keys.map((key) => readStoredJob(key.slice('job:'.length))));
}

describe('a new job', () => {
  test('a covered address opens its lot over satellite imagery', async () => {
    await startLookup(createLookupResponse());

    const [property] = await readStoredProperties();
    expect(screen.getByTestId('map-view')).toBeOnTheScreen();
    expect(screen.getByTestId('lot-outline')).toBeOnTheScreen();
    expect(property).toMatchObject({
      addressText: SAMPLE_ADDRESS,
      city: { name: 'Sampleton' },
      parcel: { parcelId: 'lot-0' },
    });
  });

  test('an uncovered address explains grid mode, then opens a grid job', async () => {
    await startLookup(createLookupResponse({ status: 'uncovered', city: null, parcel: null }));

    expect(await screen.findByText(GRID_MESSAGE)).toBeOnTheScreen();
    await pressControl('Continue in grid mode');
    expect(await readStoredProperties()).toMatchObject([
      { addressText: '100 sample st, sampleton', city: null },
    ]);
  });

  test('an uncovered address leads on to entering the lot', async () => {
    await startLookup(createLookupResponse({ status: 'uncovered', city: null, parcel: null }));

    await pressControl('Enter my lot');

    expect(screen).toHavePathname(`/jobs/${(await readStoredJobs())[0].id}/lot`);
  });

  test('a match in another city is questioned, and declining it takes none of its rules', async () => {
    const localityDifference = {
      kind: 'other_city',
      typedLocality: 'Exampleton',
      municipality: 'Sampleton',
    };
    await startLookup(createLookupResponse({ localityDifference }));

    await pressControl('Keep mine and use the grid');

    expect(await readStoredProperties()).toMatchObject([{ city: null, parcel: null }]);
  });

  test('a postal city that differs gets a sentence and no question', async () => {
    const localityDifference = {
      kind: 'postal_city',
      typedLocality: 'Exampleton',
      municipality: 'Sampleton',
    };

    await startLookup(createLookupResponse({ localityDifference }));

    expect(
      await screen.findByText('Your mail says Exampleton, but the lot is in Sampleton.'),
    ).toBeOnTheScreen();
    expect(await readStoredJobs()).toHaveLength(1);
  });

  test('an unknown status offers a way on', async () => {
    await startLookup(createLookupResponse({ status: 'choose_unit', parcel: null }));

    expect(await screen.findByRole('button', { name: 'Continue in grid mode' })).toBeOnTheScreen();
  });

  test('a found city is kept when the request for the chosen lot fails', async () => {
    await startLookup(CHOOSE_PARCEL_RESPONSE, createErrorReply(502, 'geocoder_unavailable'));
    await pressControl('102 Sample St');
    await pressControl('Use 102 Sample St');

    await pressControl('Continue in grid mode');

    expect(await readStoredProperties()).toMatchObject([
      { city: { name: 'Sampleton' }, missingData: ['lot'] },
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

    await pressControl(/Rules of Sampleton/);

    expect(api.lookupRequests[1]).toEqual({ address: SAMPLE_ADDRESS });
  });

  test('choosing a lot repeats the request with its candidateId', async () => {
    const api = await startLookup(CHOOSE_PARCEL_RESPONSE, NO_REPLY);

    await pressControl('102 Sample St');
    await pressControl('Use 102 Sample St');

    expect(api.lookupRequests[1]).toMatchObject({ candidateId: 'second' });
  });

  test('two lots with one address are told apart', async () => {
    const parcelCandidates = CHOOSE_PARCEL_RESPONSE.parcelCandidates.map((candidate, index) => ({
      ...candidate,
      siteAddress: '100 Sample St',
      parcelId: `7-${index}`,
      areaSquareFeet: 7200,
    }));

    await startLookup({ ...CHOOSE_PARCEL_RESPONSE, parcelCandidates });

    expect(
      await screen.findByRole('button', { name: '100 Sample St (2), Parcel 7-1 · 7,200 sq ft' }),
    ).toBeOnTheScreen();
  });

  test('after "Address not found", choosing a city gives its rules without a lot', async () => {
    await startLookup(createErrorReply(404, 'address_not_found'));
    await screen.findByText('Address not found');

    await pressControl('Choose my city');
    await pressControl(/^Sampleton/);

    expect(await readStoredProperties()).toMatchObject([{ city: createCity(), parcel: null }]);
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

    await pressControl('Continue in grid mode');

    expect(await readStoredProperties()).toMatchObject([
      { city: { name: 'Sampleton' }, parcel: null },
    ]);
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
  function openLookup(job, query, ...replies) {
    const { fetch } = createFakeApi(...replies);
    return renderApp({ url: `/jobs/${job.id}/lookup${query}`, jobs: [job], services: { fetch } });
  }

  describe('drawn offline with no lot', () => {
    const job = createGridJob({ addressText: SAMPLE_ADDRESS, missingData: ['lot'] });

    beforeEach(() => openLookup(job, '?action=repeat', createLookupResponse()));

    test('is moved and turned by the user when the lot arrives', async () => {
      await pressControl('Turn a quarter turn');
      await pressControl('Move up 1 ft');
      await pressControl('Place it here');

      const [plan] = (await readStoredJobs()).map(getPlan);
      expect(plan.runs[0].posts[0]).toMatchObject({
        x: expect.closeTo(-20),
        y: expect.closeTo(16),
      });
    });

    test('is unchanged by leaving the placement', async () => {
      await pressControl('Move up 1 ft');
      await pressControl('Back');

      expect(await readStoredJobs()).toEqual([job]);
    });

    test('returns to the grid on Undo', async () => {
      await pressControl('Place it here');
      await pressControl(/^Undo: Your fence is placed/);

      expect(await readStoredJobs()).toMatchObject([{ property: job.property, fence: job.fence }]);
    });
  });

  test('"Not my lot" asks which address to print', async () => {
    const parcel = { ...createParcel(60), siteAddress: '102 Sample St' };
    await openLookup(
      createCoveredJob(),
      '?action=choose-lot',
      CHOOSE_PARCEL_RESPONSE,
      createLookupResponse({ parcel }),
    );
    await pressControl('102 Sample St');
    await pressControl('Use 102 Sample St');

    await pressControl('102 Sample St');
    await pressControl('Use the new lot');

    expect(await readStoredProperties()).toMatchObject([
      { addressText: '102 Sample St, Sampleton, MI 48230', parcel: { parcelId: 'lot-60' } },
    ]);
  });

  test('repeating the lookup of a chosen lot asks nothing and keeps its address', async () => {
    const chosenLotRequest = { address: '98 Sample St', candidateId: 'second' };
    const job = createCoveredJob({
      parcel: { ...createCoveredJob().property.parcel, chosenLotRequest },
    });

    await openLookup(
      job,
      '?action=repeat',
      createLookupResponse({ matchedAddress: '98 Sample St' }),
    );

    expect(await screen.findByText('The lot is up to date.')).toBeOnTheScreen();
    expect(await readStoredProperties()).toMatchObject([{ addressText: SAMPLE_ADDRESS }]);
  });

  test('Back from "Not my lot" leaves the screen without showing the address form', async () => {
    await openLookup(createCoveredJob(), '?action=choose-lot', CHOOSE_PARCEL_RESPONSE);
    await screen.findByText('Which lot is yours?');

    await pressControl('Back');

    expect(screen).toHavePathname('/');
  });

  test('"Use the grid" says that the house goes, and Cancel changes nothing', async () => {
    const job = createCoveredJob();
    await openLookup(job, '?action=choose-lot', CHOOSE_PARCEL_RESPONSE);

    await pressControl('None of these');
    expect(screen.getByText('The lot lines and the house')).toBeOnTheScreen();
    await pressControl('Cancel');

    expect(await readStoredJobs()).toEqual([job]);
  });

  test.each([
    ['Same client', 'Sample Owner'],
    ['New client', ''],
  ])('another address with the answer "%s" has the owner %p', async (answer, name) => {
    const job = createCoveredJob({ owner: { ...EMPTY_PEOPLE.owner, name: 'Sample Owner' } });
    await openLookup(
      job,
      '',
      createLookupResponse({ matchedAddress: '5 Other Rd', parcel: createParcel(300) }),
    );
    await submitAddress('5 Other Rd');

    await pressControl(answer, 'radio');
    await pressControl('Change the address');
    await pressControl('Place it here');

    expect(await readStoredJobs()).toMatchObject([
      { property: { addressText: '5 Other Rd' }, people: { owner: { name } } },
    ]);
  });

  test('opening it online refreshes its rules and announces a changed verdict', async () => {
    const rules = createCity().rules.map((rule) =>
      rule.category === 'height_side_rear' ? { ...rule, limitValue: 4 } : rule,
    );

    await openLookup(createCoveredJob({ city: createCity({ rules }) }), '');

    expect(
      await screen.findByText(/^Rules updated for Sampleton\..* now passes/),
    ).toBeOnTheScreen();
  });
});
