import { type Page, test } from '@playwright/test';

const ANIMATION_DURATION_MS = 700;

/** Playwright can scroll the clipped views around a sheet's scroll view, which a finger cannot. */
function resetSheetContainers(contents: Element[]) {
  for (const content of contents) {
    const scrollView = content.parentElement!.parentElement!;
    for (let element = scrollView.parentElement; element; element = element.parentElement) {
      element.scrollTop = 0;
    }
  }
}

/** Waits for `visibleText`, then writes .artifacts/screenshots/<device>/<name>.png. */
export async function captureScreen(page: Page, name: string, visibleText: string | RegExp) {
  await page.getByText(visibleText).filter({ visible: true }).first().waitFor();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.getByTestId('sheet-content').evaluateAll(resetSheetContainers);
  await page.screenshot({ path: `.artifacts/screenshots/${test.info().project.name}/${name}.png` });
}
