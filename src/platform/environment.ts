import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AppConfig } from './AppConfig';
import { readCourse, readPrefectureMap } from './prefectureFiles';
import { requireSetting } from './requireSetting';
import { getStaticPageUrl } from './staticPageUrl';

// Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions, so no name is computed here.

function readFirebaseConfig(): AppConfig['firebase'] {
  return {
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireSetting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}

function readPrefecture(): AppConfig['prefecture'] {
  return {
    name: requireSetting('EXPO_PUBLIC_PREFECTURE_NAME', process.env.EXPO_PUBLIC_PREFECTURE_NAME),
    nameEn: requireSetting(
      'EXPO_PUBLIC_PREFECTURE_NAME_EN',
      process.env.EXPO_PUBLIC_PREFECTURE_NAME_EN,
    ),
  };
}

/** The App Store address is not derivable, so the functions redirect to their `APP_STORE_URL`. */
function getStoreUrl(projectId: string): string {
  if (Platform.OS === 'ios') return getStaticPageUrl(projectId, 'app-store');
  const applicationId = requireSetting(
    'expoConfig.android.package',
    Constants.expoConfig?.android?.package,
  );
  return `https://play.google.com/store/apps/details?id=${applicationId}`;
}

export function readAppConfig(): AppConfig {
  const firebase = readFirebaseConfig();
  return {
    firebase,
    prefecture: readPrefecture(),
    map: readPrefectureMap(),
    course: readCourse(),
    contactEmail: requireSetting(
      'EXPO_PUBLIC_CONTACT_EMAIL',
      process.env.EXPO_PUBLIC_CONTACT_EMAIL,
    ),
    bloodPressurePageUrl:
      process.env.EXPO_PUBLIC_BLOOD_PRESSURE_PAGE_URL ||
      getStaticPageUrl(firebase.projectId, 'blood-pressure'),
    invitationPageUrl: getStaticPageUrl(firebase.projectId, 'join'),
    appVersion: requireSetting('expoConfig.version', Constants.expoConfig?.version),
    storeUrl: getStoreUrl(firebase.projectId),
  };
}

export function readSentryDsn(): string {
  return requireSetting('EXPO_PUBLIC_SENTRY_DSN', process.env.EXPO_PUBLIC_SENTRY_DSN);
}
