import { execFileSync } from 'node:child_process';

import { EXPO_OFFLINE_ENVIRONMENT } from '@/dev/environment';
import fullJob from '@/test/fixtures/jobVersion1.json';

function introspectConfig(environment) {
  const output = execFileSync(
    'node_modules/.bin/expo',
    ['config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, ...environment },
      stdio: 'pipe',
    },
  );
  return JSON.parse(output.toString());
}

const RELEASE_URLS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.org/privacy',
};

const config = introspectConfig({
  ...RELEASE_URLS,
  EAS_BUILD_PROFILE: 'production',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: '',
});
const { ios, android } = config._internal.modResults;

test('iOS explains the camera, photos, foreground location and the linked motion API, and nothing else', () => {
  // The development client adds the local network entry and removes it from release builds.
  const descriptions = Object.entries(ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Cornerpost uses the camera/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Cornerpost adds the photos/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Cornerpost uses your location/),
    NSMotionUsageDescription: expect.stringMatching(/^Cornerpost does not use your motion/),
  });
});

test('iOS launches through a scene delegate', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('iOS declares only exempt encryption', () => {
  expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
});

test('iOS has no background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('Android asks for no microphone and no background location', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  // expo-image-picker needs the storage permissions to open the camera before Android 10.
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('saved jobs are included in the phone’s backup', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('true');
});

test('the router’s sitemap screen is disabled', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

test.each([
  ['an EAS', 'EXPO_PUBLIC_API_URL', { EAS_BUILD_PROFILE: 'preview' }],
  ['a local', 'EXPO_PUBLIC_PRIVACY_POLICY_URL', { NODE_ENV: 'production' }],
])('%s release build fails unless %s is HTTPS', (_, name, buildEnvironment) => {
  const environment = { ...RELEASE_URLS, ...buildEnvironment, [name]: 'http://example.org' };

  expect(() => introspectConfig(environment)).toThrow(`${name} must be an https:// URL`);
});

test('Metro’s cache key changes with an inlined environment variable', () => {
  const readCacheVersion = (apiUrl) =>
    execFileSync('node', ['--print', 'require("./dev/preview/metro.config").cacheVersion'], {
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    }).toString();

  expect(readCacheVersion('https://a.example.org')).not.toBe(
    readCacheVersion('https://b.example.org'),
  );
});

test('a map key from the environment reaches only its own platform', () => {
  expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  expect(config.extra.hasMapKey).toEqual({ ios: true, android: false });
});

test('1,000 full jobs fit in the Android storage cap, with room for SQLite overhead', () => {
  const { value } = android.gradleProperties.find(
    ({ key }) => key === 'AsyncStorage_db_size_in_MB',
  );
  const jobSizeBytes = Buffer.byteLength(JSON.stringify(fullJob));

  expect(1000 * jobSizeBytes * 2).toBeLessThan(Number(value) * 1024 * 1024);
});
