import { test } from '@playwright/test';

import { openApp } from '@/test/e2e/support/app';
import { createGridJob } from '@/test/fixtures/jobs';

import { captureScreen } from './captureScreen';

test('unknown route', async ({ page }) => {
  await openApp(page, '/no-such-route', [createGridJob()]);
  await captureScreen(page, 'not-found', 'This page isn’t here');
});
