import { type Route, test } from '@playwright/test';

import { EMPTY_PEOPLE } from '@/lib/model/people';
import { openApp, tapButton } from '@/test/e2e/support/app';
import { submitAddress } from '@/test/e2e/support/lookup';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createLookupResponse } from '@/test/fixtures/lookups';

import { captureScreen } from './captureScreen';

const RESULTS = [
  ['1 Uncovered Rd', 'lookup-uncovered', 'aren’t available here'],
  ['1 Ambiguous Rd', 'lookup-choose-address', 'Which address is yours?'],
  ['100 Sampel St', 'lookup-address-changed', 'Did you mean'],
  ['1 Outage Rd', 'lookup-parcel-outage', 'The lot map isn’t answering'],
];

const OTHER_CITY = {
  kind: 'other_city',
  typedLocality: 'Exampleton',
  municipality: 'Sampleton',
} as const;

/** Replies that no sample address gives. */
const REPLIES = [
  [
    { json: createLookupResponse({ status: 'no_parcel', parcel: null }) },
    'lookup-no-lot',
    'No lot lines on file',
  ],
  [
    { json: createLookupResponse({ localityDifference: OTHER_CITY }) },
    'lookup-other-city',
    'not in Exampleton',
  ],
  [
    { status: 502, json: { code: 'geocoder_unavailable', message: '' } },
    'lookup-unreachable',
    'The lookup isn’t answering',
  ],
] as const;

test('address form', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openApp(page, '/new-job');
  await captureScreen(page, 'lookup-form', 'Where is the fence going?');
  await tapButton(page, 'Find my lot');
  await tapButton(page, 'Use my location');
  await captureScreen(page, 'lookup-location-denied', 'Location is off');
  await context.setOffline(true);
  await submitAddress(page, '100 Sample St, Grosse Pointe Park, MI');
  await captureScreen(page, 'lookup-offline', 'You’re offline');
});

test('lookup results', async ({ page }) => {
  await openApp(page, '/new-job');
  for (const [address, name, visibleText] of RESULTS) {
    await submitAddress(page, address);
    await captureScreen(page, name, visibleText);
    await tapButton(page, 'Edit the address');
  }
  await submitAddress(page, '150 Sample St, Duluth, MN');
  await page
    .getByRole('button', { name: /Sample St/ })
    .first()
    .tap();
  await page.getByRole('button', { name: 'Edit the address' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'lookup-choose-lot', 'Which lot is yours?');
  await tapButton(page, /^Use \d/);
  await captureScreen(page, 'lookup-print-address', 'Which address goes on the packet?');
});

test('other lookup replies', async ({ page }) => {
  await openApp(page, '/new-job');
  for (const [reply, name, visibleText] of REPLIES) {
    await page.route('**/lookup', (route) => route.fulfill(reply), { times: 1 });
    await submitAddress(page, '100 Sample St, Exampleton, MI');
    await captureScreen(page, name, visibleText);
    await tapButton(page, 'Edit the address');
  }
});

test('lookup failures', async ({ page }) => {
  await openApp(page, '/new-job');
  await submitAddress(page, '1 Delayed Rd');
  await captureScreen(page, 'lookup-progress', 'Finding the lot');
  await captureScreen(page, 'lookup-timeout', 'taking too long');
  await tapButton(page, 'Edit the address');
  await submitAddress(page, '1 Missing Rd');
  await captureScreen(page, 'lookup-not-found', 'Address not found');
  await tapButton(page, 'Choose my city');
  await captureScreen(page, 'lookup-choose-city', 'Arizona');
});

test('a saved job at another address', async ({ page }) => {
  const owner = { ...EMPTY_PEOPLE.owner, name: 'Sample Owner' };
  const job = createCoveredJob({ owner, missingData: ['neighbors'] });
  await openApp(page, `/jobs/${job.id}/lookup`, [job]);
  await captureScreen(page, 'lookup-saved-job', 'didn’t load');
  await submitAddress(page, '1 Uncovered Rd');
  await tapButton(page, 'Continue in grid mode');
  await page.getByRole('radio', { name: 'Another property' }).tap();
  await page.getByRole('radio', { name: 'New client' }).tap();
  await captureScreen(page, 'lookup-review', 'Goes');
});

test('a fence drawn offline', async ({ page }) => {
  const job = createGridJob({ addressText: '100 Sample St, Duluth, MN', missingData: ['lot'] });
  await openApp(page, `/jobs/${job.id}/lookup?action=repeat`, [job]);
  await captureScreen(page, 'lookup-place', 'in a building');
  await page.getByRole('button', { name: 'Move left 1 ft' }).click({ clickCount: 13 });
  await page.getByRole('button', { name: 'Move up 1 ft' }).click({ clickCount: 28 });
  await captureScreen(page, 'lookup-place-moved', 'On the lot');
  await tapButton(page, 'Place it here');
  await captureScreen(page, 'lookup-placed', 'Your fence is placed');
});

test('Sources', async ({ page }) => {
  const heldRoute = new Promise<Route>((resolve) =>
    page.route('**/coverage', resolve, { times: 1 }),
  );
  await openApp(page, '/sources');
  await captureScreen(page, 'sources-loading', 'Loading cities');
  await (await heldRoute).abort();
  await captureScreen(page, 'sources-error', 'Couldn’t load the list');
  await tapButton(page, 'Retry');
  await captureScreen(page, 'sources-offices', 'Arizona');
  await page.getByRole('tab', { name: /cities/ }).tap();
  await captureScreen(page, 'sources-cities', 'Goodyear');
  await page.getByLabel('Search cities').fill('Atlantis');
  await captureScreen(page, 'sources-no-match', 'No covered city matches');
});
