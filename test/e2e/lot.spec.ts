import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { PIE_CALLS, PIE_PICTURE } from '@/test/fixtures/plats';

import { fillField, openApp, tapButton, tapControl } from './support/app';
import { submitAddress } from './support/lookup';
import { readPageTexts } from './support/packet';
import { choosePlat, markPixels } from './support/survey';

async function startUncoveredJob(page: Page) {
  await openApp(page, '/new-job');
  await submitAddress(page, '1 Uncovered Rd');
  await tapButton(page, /^Enter (my|your) lot/);
}

async function buildPacketTexts(page: Page) {
  await tapButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Fence the back yard' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Fit to plan' })).toBeHidden();
  await tapButton(page, 'Fence the back yard');
  await tapButton(page, /^From the back of the house/);
  await tapButton(page, 'Packet');
  await tapButton(page, 'Build PDF');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Share');
  return readPageTexts(new Uint8Array(await readFile(await (await download).path())));
}

function expectTruePlotPlan(pageTexts: string[]) {
  const plotPlan = pageTexts.find((text) => text.includes('entered from a survey'));
  for (const length of [/110\.0/, /165\.[23]/, /120\.0/, /R ?= ?(49\.9|50\.[01])/])
    expect(plotPlan).toMatch(length);
}

test('a pie-shaped lot goes from its bearings to the plot plan', async ({ page }) => {
  await startUncoveredJob(page);
  await tapButton(page, /^From a plat/);
  for (const [index, call] of PIE_CALLS.entries()) {
    await fillField(page, new RegExp(`^Side ${index + 1}`), call);
  }
  await page.getByRole('radio', { name: 'Into the lot' }).tap();
  await page.getByRole('radio', { name: 'South' }).tap();
  await tapButton(page, 'Save');
  await tapButton(page, 'Add the house');
  await tapButton(page, 'Size and position');
  await fillField(page, 'Width', '40');
  await fillField(page, 'Depth', '28');
  await fillField(page, 'Distance from the front lot line', '28');
  await page.getByRole('tab', { name: 'Left' }).tap();
  await fillField(page, 'Distance from the left lot line', '21.68');
  await tapButton(page, 'Save');

  expectTruePlotPlan(await buildPacketTexts(page));
});

test('a pie-shaped lot goes from a photo to the plot plan and a marked survey', async ({
  page,
}) => {
  const { frontLeft, frontMiddle, frontRight, rearRight, rearLeft, house } = PIE_PICTURE;
  await startUncoveredJob(page);
  await tapButton(page, /^Trace a survey/);
  await choosePlat(page, 'photo');
  await markPixels(page, [rearLeft, rearRight, frontRight]);
  await fillField(page, 'Corner 1 to corner 2', '165.23');
  await fillField(page, 'Corner 2 to corner 3', '120');
  await tapButton(page, 'Save');
  await page.getByText('Trace the lot').waitFor();
  await markPixels(page, [frontLeft]);
  await markPixels(page, [frontMiddle], 'Mark curve');
  await markPixels(page, [frontRight, rearRight, rearLeft]);
  await tapButton(page, 'Finish');
  await tapButton(page, 'Trace the house');
  await markPixels(page, house);
  await tapButton(page, 'Finish');
  await tapButton(page, 'Set north');
  await tapControl(page.getByRole('radio', { name: 'North is straight up' }));
  await tapButton(page, 'Save');

  const pageTexts = await buildPacketTexts(page);
  expectTruePlotPlan(pageTexts);
  expect(pageTexts.filter((text) => text.includes('RED: proposed fence'))).toHaveLength(1);
});
