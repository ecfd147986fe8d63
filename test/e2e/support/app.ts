import { expect, type Locator, type Page } from '@playwright/test';

import type { Job } from '@/lib/model/job';

/** Opens the preview at `url`. `jobs` are put in storage once, so a reload keeps later edits. */
export async function openApp(page: Page, url = '/', jobs: Job[] = []) {
  await page.addInitScript(
    (entries) => {
      if (sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    jobs.map((job) => [`job:${job.id}`, JSON.stringify(job)]),
  );
  // Against a development server, Fast Refresh would reload the page in the middle of a test.
  await page.routeWebSocket(/.*/, () => {});
  await page.goto(url);
}

function isInEnteringSheet(element: Element) {
  const sheet = element.closest('[data-testid^="sheet-"]');
  return sheet !== null && sheet.getBoundingClientRect().top >= innerHeight;
}

/**
 * Taps `control` once it is at rest. A new sheet waits below the window for a few frames, which
 * Playwright takes for a stable position. Chromium hit-tests a tap again for its click, so a tap
 * on a sheet that has just started to slide can click another control.
 */
export async function tapControl(control: Locator) {
  await expect.poll(() => control.evaluate(isInEnteringSheet)).toBe(false);
  await control.tap();
}

export function tapButton(page: Page, name: string | RegExp) {
  return tapControl(page.getByRole('button', { name, exact: true }));
}

export async function fillField(page: Page, name: string | RegExp, text: string) {
  const field = page.getByRole('textbox', { name, exact: true });
  await tapControl(field);
  await field.fill(text);
}

export async function readStoredJobs(page: Page): Promise<Job[]> {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return entries.filter(([key]) => key.startsWith('job:')).map(([, value]) => JSON.parse(value));
}
