import { expect, type Page, test } from '@playwright/test';

import { createGridJob } from '@/test/fixtures/jobs';

import { fillField, openApp, readStoredJobs, tapButton } from './support/app';
import { beginTouch } from './support/canvas';

async function swipeSheetDown(page: Page) {
  const { x, y } = (await page.getByRole('heading', { name: 'Rename job' }).boundingBox())!;
  const touch = await beginTouch(page, { x, y });
  await touch.moveTo({ x, y: page.viewportSize()!.height - 1 });
  await touch.release();
}

const DISMISSALS = {
  'a swipe': swipeSheetDown,
  'a tap on the backdrop': (page: Page) => page.touchscreen.tap(200, 400),
};

for (const [name, dismissSheet] of Object.entries(DISMISSALS)) {
  test(`${name} closes a sheet and discards its draft`, async ({ page }) => {
    const job = createGridJob({ name: 'Dog run' });
    await openApp(page, '/', [job]);
    await tapButton(page, 'Options for Dog run');
    await tapButton(page, 'Rename');
    await fillField(page, 'Job name', 'Garden');

    await dismissSheet(page);

    await expect(page.getByTestId('sheet-content')).toHaveCount(0);
    expect(await readStoredJobs(page)).toEqual([job]);
  });
}
