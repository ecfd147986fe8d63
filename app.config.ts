import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.cornerpost.mobile';
const LIGHT_BACKGROUND = '#F6F4EE';
const DARK_BACKGROUND = '#111613';
const BRAND_GREEN = '#1E5B43';

/** Android caps AsyncStorage at 6 MB by default, which a few hundred jobs would fill. */
const ASYNC_STORAGE_SIZE_MB = 256;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });

/** The app crashes at launch without the first, and both stores reject it without the second. */
const RELEASE_URL_VARIABLES = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_PRIVACY_POLICY_URL'];

/** EAS names its profile, and the Expo CLI sets NODE_ENV for a local release build. */
function validateReleaseEnvironment(): void {
  const profile = process.env.EAS_BUILD_PROFILE ?? 'development';
  if (profile === 'development' && process.env.NODE_ENV !== 'production') return;
  for (const name of RELEASE_URL_VARIABLES) {
    if (!process.env[name]?.startsWith('https://')) {
      throw new Error(`${name} must be an https:// URL in a release build.`);
    }
  }
}

validateReleaseEnvironment();

const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Cornerpost',
  slug: 'cornerpost',
  scheme: 'cornerpost',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // The app uses the system's HTTPS, and standard PDF decryption. See docs/stores.md.
    config: { usesNonExemptEncryption: false },
    // AsyncStorage opts out of backups by default, so a restored or new iPhone would have no jobs.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: BRAND_GREEN,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // An app built with the iOS 27 SDK is terminated at launch without a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Cornerpost uses your location once, to fill in the address of your fence.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links Core Motion, so App Store Connect requires the string (ITMS-90683).
        motionUsagePermission:
          'Cornerpost does not use your motion activity, and never asks for it.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Cornerpost uses the camera to add photos of your yard to the packet.',
        photosPermission: 'Cornerpost adds the photos you choose to the packet.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
  extra: {
    hasMapKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
  },
};

export default withAsyncStorageSize(config);
