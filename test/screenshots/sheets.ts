import type { Page } from '@playwright/test';

import { tapButton } from '@/test/e2e/support/app';

/** Taps a button that closes the open sheet, and waits for its backdrop to go. */
export async function leaveSheet(page: Page, buttonName: string | RegExp = 'Close') {
  await tapButton(page, buttonName);
  await page.getByRole('button', { name: 'Close', exact: true }).waitFor({ state: 'detached' });
}

/** Also resets the sheet's clipped ancestors, which Playwright can scroll and a finger cannot. */
export async function scrollSheetToEnd(page: Page) {
  // A sheet locks its scroll position while it is moving.
  await page.waitForTimeout(700);
  await page.getByTestId('sheet-content').evaluate((content) => {
    const scrollView = content.parentElement!.parentElement!;
    scrollView.scrollTop = scrollView.scrollHeight;
    for (let element = scrollView.parentElement; element; element = element.parentElement) {
      element.scrollTop = 0;
    }
  });
}
