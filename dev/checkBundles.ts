/** Exports the iOS and Android Hermes bundles, and fails if one holds a module of dev/ or test/. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_OFFLINE_ENVIRONMENT } from './environment';

const OUTPUT_DIRECTORY = '.artifacts/bundles';
const DEVICE_MODULE = '/lib/services/device/index.ts';

function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.hbc.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: {
    ...process.env,
    ...EXPO_OFFLINE_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: 'https://api.example.org',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.org/privacy',
  },
  stdio: 'inherit',
});

for (const platform of ['ios', 'android']) {
  const modules = listBundledModules(platform);
  if (!modules.includes(DEVICE_MODULE)) {
    throw new Error(`The ${platform} bundle lacks ${DEVICE_MODULE}.`);
  }
  const forbiddenModules = modules.filter((name) => /^\/(dev|test)\//.test(name));
  if (forbiddenModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenModules.join(', ')}.`);
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/ or test/`);
}
