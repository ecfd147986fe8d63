import { expect, type Page } from '@playwright/test';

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

/**
 * A new sheet rests below the window for a few frames before it slides in. Playwright takes that
 * for a stable position, scrolls the sheet's hidden container, and taps just as the sheet moves.
 */
function isInEnteringSheet(element: Element) {
  const sheet = element.closest('[data-testid^="sheet-"]');
  return sheet !== null && sheet.getBoundingClientRect().top >= innerHeight;
}

export async function tapButton(page: Page, name: string | RegExp) {
  const button = page.getByRole('button', { name, exact: true });
  await expect.poll(() => button.evaluate(isInEnteringSheet)).toBe(false);
  await button.tap();
}

/** Taps the field first, which waits until its sheet has stopped moving. */
export async function fillField(page: Page, name: string | RegExp, text: string) {
  const field = page.getByRole('textbox', { name, exact: true });
  await field.tap();
  await field.fill(text);
}

export async function readStoredJobs(page: Page): Promise<Job[]> {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return entries.filter(([key]) => key.startsWith('job:')).map(([, value]) => JSON.parse(value));
}
