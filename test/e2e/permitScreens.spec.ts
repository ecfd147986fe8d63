import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { selectSections } from '@/test/fixtures/packetJobs';
import { createSampleForm } from '@/test/fixtures/permitForms';
import { createPermitJob, DEFAULT_PERMIT_INPUTS } from '@/test/fixtures/permitJobs';

import { openApp, readStoredJobs, tapButton } from './support/app';
import { beginTouch } from './support/canvas';
import { chooseCityForm, locateFormPoint, tapFormPoint } from './support/cityForm';
import { readPageTexts } from './support/packet';

async function buildAndReadPacket(page: Page) {
  await tapButton(page, 'Build PDF');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Share');
  return readPageTexts(await readFile(await (await download).path()));
}

async function dragOnForm(page: Page, start: [number, number], end: [number, number]) {
  const endPoint = await locateFormPoint(page, ...end);
  const touch = await beginTouch(page, await locateFormPoint(page, ...start));
  // In a browser, gesture-handler ignores a move that leaves or enters the dragged view. The finger
  // slows down over its last pixel, as a real one does, so that such a move is never the last.
  await touch.moveTo({ x: endPoint.x, y: endPoint.y - 1 });
  await touch.moveTo(endPoint);
  await touch.release();
}

test('the typed owner is on the application page, with the server unreachable', async ({
  page,
}) => {
  const job = selectSections(createPermitJob(DEFAULT_PERMIT_INPUTS), ['cover', 'permitForm']);
  await page.route(
    ({ pathname }) => /^\/(lookup|cities|coverage)/.test(pathname),
    (route) => route.abort(),
  );
  await openApp(page, `/jobs/${job.id}/packet`, [job]);
  await tapButton(page, /before you file/);
  await tapButton(page, /Add the owner’s name/);
  await page.getByRole('textbox', { name: 'Owner’s name' }).fill('Sample Nguyễn');
  await tapButton(page, 'Done');

  expect((await buildAndReadPacket(page))[1]).toMatch(
    /Application for Fence Permit.*Sample Nguyễn/,
  );
});

test('the city’s filled pages replace the application page', async ({ page }) => {
  const job = selectSections(createPermitJob(), ['cover', 'permitForm']);
  await openApp(page, `/jobs/${job.id}/packet`, [job]);
  await tapButton(page, /Edit.*Permit form/i);
  await chooseCityForm(page, await createSampleForm());
  await tapButton(page, 'Fill in 1 blank for me');
  await tapButton(page, 'Back');
  await tapButton(page, 'Done');

  expect((await buildAndReadPacket(page)).slice(1)).toEqual([
    expect.stringMatching(/SAMPLE FENCE PERMIT.*Sample Nguyễn.*212\.0 ft/),
    expect.stringMatching(/Estimated cost.*6,400/),
  ]);
});

test('after a pinch, a value moves and resizes with the finger', async ({ page }) => {
  const job = createPermitJob();
  await openApp(page, `/jobs/${job.id}/permit-form`, [job]);
  await chooseCityForm(page, await createSampleForm());
  const { x, y } = await locateFormPoint(page, 100, 200);
  const pinch = await beginTouch(page, { x, y: y - 90 }, { x, y: y + 90 });
  await pinch.moveTo({ x, y: y - 55 }, { x, y: y + 55 });
  await pinch.release();
  await expect.poll(async () => (await locateFormPoint(page, 612, 0)).x).toBeLessThan(660);

  await tapFormPoint(page, 170, 292);
  await expect(page.getByLabel('Selected: Height of fence. 6 ft')).toBeVisible();
  await dragOnForm(page, [170, 292], [180, 392]);
  await dragOnForm(page, [302, 400], [262, 420]);

  const expectNear = (value: number) => expect.closeTo(value, -0.5);
  await expect
    .poll(async () => (await readStoredJobs(page))[0].documents.cityForm?.entries.at(-1)?.bounds)
    .toEqual({
      minX: expectNear(131),
      minY: expectNear(384.5),
      maxX: expectNear(252),
      maxY: expectNear(419.5),
    });
});
