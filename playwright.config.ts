import { availableParallelism } from 'node:os';

import { defineConfig, type LaunchOptions } from '@playwright/test';

import { LAUNCH_OPTIONS } from './dev/chromium';
import { getPreviewEnvironment, PYTHON_PATH, SERVER_ENVIRONMENT } from './dev/environment';

const PORTS = { api: 18000, preview: 18082, pdf: 18083 };

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };
const TABLET = { viewport: { width: 1180, height: 820 } };

function addLaunchArgument(argument: string): LaunchOptions {
  return { ...LAUNCH_OPTIONS, args: [...(LAUNCH_OPTIONS.args ?? []), argument] };
}

const SCREENSHOT_DEVICES = {
  'phone-light': PHONE,
  'phone-dark': { ...PHONE, colorScheme: 'dark' },
  'tablet-light': TABLET,
  'tablet-dark': { ...TABLET, colorScheme: 'dark' },
  'phone-small': { ...PHONE, viewport: { width: 320, height: 640 } },
  'phone-large-text': {
    ...PHONE,
    launchOptions: addLaunchArgument('--blink-settings=defaultFontSize=32'),
  },
} as const;

const SERVERS = [
  {
    command: `"${PYTHON_PATH}" dev/api_server.py --offline --port ${PORTS.api}`,
    env: SERVER_ENVIRONMENT,
    port: PORTS.api,
  },
  { command: `tsx dev/pdfServer.ts ${PORTS.pdf}`, port: PORTS.pdf },
  {
    // Metro's default is a single worker on 2 cores.
    command: `expo export --platform web --max-workers ${availableParallelism()} && sirv dist --single --quiet --host 127.0.0.1 --port ${PORTS.preview}`,
    cwd: 'dev/preview',
    env: getPreviewEnvironment(PORTS),
    port: PORTS.preview,
    timeout: 600_000,
  },
];

// PREVIEW_URL selects a preview that `npm run dev` already serves.
export default defineConfig({
  outputDir: '.artifacts/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  webServer: process.env.PREVIEW_URL ? [] : SERVERS,
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PORTS.preview}`,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    viewport: PHONE.viewport,
    hasTouch: true,
    isMobile: true,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'benchmark',
      testDir: 'test/benchmarks',
      testMatch: '*.bench.ts',
      workers: 1,
      use: { launchOptions: addLaunchArgument('--js-flags=--jitless') },
    },
    { name: 'packets', testDir: 'test/screenshots', testMatch: '*.packets.ts' },
    ...Object.entries(SCREENSHOT_DEVICES).map(([name, use]) => ({
      name,
      use,
      testDir: 'test/screenshots',
      testMatch: '*.screens.ts',
    })),
  ],
});
