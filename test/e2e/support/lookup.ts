import type { Page } from '@playwright/test';

import { tapButton } from './app';

export async function submitAddress(page: Page, address: string) {
  await page.getByRole('textbox', { name: 'Address' }).fill(address);
  await tapButton(page, 'Find my lot');
}
