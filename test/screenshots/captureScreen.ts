import { type Page, test } from '@playwright/test';

const ANIMATION_DURATION_MS = 700;

/** Waits for `visibleText`, then writes .artifacts/screenshots/<device>/<name>.png. */
export async function captureScreen(page: Page, name: string, visibleText: string | RegExp) {
  await page.getByText(visibleText).filter({ visible: true }).first().waitFor();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `.artifacts/screenshots/${test.info().project.name}/${name}.png` });
}
