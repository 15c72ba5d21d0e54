// Expo transpiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import englishStrings from './locales/en.json';
import { version } from './package.json';
import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './plugins/androidPermissions';
import { withPrivacyPolicyActivity } from './plugins/withPrivacyPolicyActivity';
import { APP_URL_SCHEME } from './src/domain/groups/invitation';
import { LANGUAGES } from './src/domain/language';
import { requireSetting } from './src/platform/requireSetting';
import { getStaticPageUrl } from './src/platform/staticPageUrl';
import { COLORS } from './src/theme/colors';

const APPLICATION_ID = 'jp.sanpoint.app';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const HEALTH_CONNECT_MIN_SDK_VERSION = 26;

const projectId = requireSetting(
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
);
const backgroundColor = COLORS.dark.background;
const {
  NSCalendarsUsageDescription,
  NSCalendarsWriteOnlyAccessUsageDescription,
  NSCameraUsageDescription,
  NSHealthShareUsageDescription,
  NSHealthUpdateUsageDescription,
} = englishStrings.ios;

const config: ExpoConfig = {
  name: 'Sanpoint',
  slug: 'sanpoint',
  scheme: APP_URL_SCHEME,
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor,
  primaryColor: COLORS.light.primary,
  icon: './assets/icon.png',
  locales: { ja: './locales/ja.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor,
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      '@kingstinct/react-native-healthkit',
      { NSHealthShareUsageDescription, NSHealthUpdateUsageDescription, background: false },
    ],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: { minSdkVersion: HEALTH_CONNECT_MIN_SDK_VERSION },
        // Built with Xcode 27, an app without the scene life cycle crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: NSCalendarsUsageDescription,
        writeOnlyCalendarPermission: NSCalendarsWriteOnlyAccessUsageDescription,
        writeOnlyAccess: true,
        remindersPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.primary }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor }],
  ],
};

export default withPrivacyPolicyActivity(config, {
  packageName: APPLICATION_ID,
  url: getStaticPageUrl(projectId, 'privacy'),
});
