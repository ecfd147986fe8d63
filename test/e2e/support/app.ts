import type { Page } from '@playwright/test';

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

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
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
