import type { Page } from '@playwright/test';

import { tapButton } from './app';

export async function chooseCityForm(
  page: Page,
  bytes: Uint8Array,
  buttonLabel = 'Choose the PDF',
) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonLabel);
  const file = {
    name: 'Fence Permit.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(bytes),
  };
  await (await chooser).setFiles(file);
}

/** Waits for the page image, then gives the window position of a point on a Letter page. */
export async function locateFormPoint(page: Page, x: number, y: number) {
  const image = (await page.getByTestId('form-viewport').locator('img[src]').boundingBox())!;
  const scale = image.width / 612;
  return { x: image.x + x * scale, y: image.y + y * scale };
}

export async function tapFormPoint(page: Page, x: number, y: number) {
  const point = await locateFormPoint(page, x, y);
  await page.touchscreen.tap(point.x, point.y);
}
