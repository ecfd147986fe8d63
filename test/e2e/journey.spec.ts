import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createGridJob } from '@/test/fixtures/jobs';

import { openApp, tapButton } from './support/app';
import { beginTouch } from './support/canvas';
import { submitAddress } from './support/lookup';
import { readPageTexts } from './support/packet';

test('first launch to a shared PDF of a back yard fence with a gate takes at most 8 taps', async ({
  page,
}) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.addInitScript('addEventListener("touchstart", () => countTap(), true)');
  await openApp(page);

  await tapButton(page, 'New job');
  await expect(page.getByRole('textbox', { name: 'Address' })).toBeFocused();
  await submitAddress(page, '100 Sample St, Grosse Pointe Park, MI');
  await tapButton(page, 'Fence the back yard');
  await tapButton(page, /^From the back of the house/);
  await tapButton(page, 'Packet');
  await tapButton(page, 'Build PDF');
  const downloadPromise = page.waitForEvent('download');
  await tapButton(page, 'Share');

  const pdf = await readFile(await (await downloadPromise).path());
  expect((await readPageTexts(new Uint8Array(pdf))).join(' ')).toMatch(/G1.*4 ft single/);
  expect(tapCount).toBeLessThanOrEqual(8);
});

test('a swipe asks for confirmation, then deletes the job', async ({ page }) => {
  await openApp(page, '/', [createGridJob({ name: 'Dog run' })]);
  const { y } = (await page.getByText('No address').boundingBox())!;

  const touch = await beginTouch(page, { x: 320, y });
  await touch.moveTo({ x: 120, y });
  // The finger rests before it lifts, since Chromium ignores a tap that follows a fling.
  await page.waitForTimeout(200);
  await touch.release();
  await tapButton(page, 'Delete job');

  await expect(page.getByText('No fence plans yet')).toBeVisible();
});

test('a lot tapped on the map of nearby lots opens on the plan', async ({ page }) => {
  await openApp(page, '/new-job');
  await submitAddress(page, '150 Sample St, Duluth, MN');

  await page.locator('polygon').first().tap({ force: true });
  await tapButton(page, /^Use \d+/);
  await tapButton(page, '150 Sample St');

  await expect(page.getByTestId('lot-outline')).toBeVisible();
});
