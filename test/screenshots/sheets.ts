import type { Page } from '@playwright/test';

import { tapButton } from '@/test/e2e/support/app';

/** Taps a button that closes the open sheet, and waits for its backdrop to go. */
export async function leaveSheet(page: Page, buttonName: string | RegExp = 'Close') {
  await tapButton(page, buttonName);
  await page.getByRole('button', { name: 'Close', exact: true }).waitFor({ state: 'detached' });
}

export async function scrollSheetToEnd(page: Page) {
  // A sheet locks its scroll position while it is moving.
  await page.waitForTimeout(700);
  await page.getByTestId('sheet-content').evaluate((content) => {
    const scrollView = content.parentElement!.parentElement!;
    scrollView.scrollTop = scrollView.scrollHeight;
  });
}
