import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { Platform } from 'react-native';
import { readAppConfig, readSentryDsn } from './environment';

jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', android: { package: 'jp.sanpoint.app' } },
}));

beforeEach(() => {
  Object.assign(process.env, parseEnv(readFileSync('.env.example', 'utf8')));
  delete process.env.EXPO_PUBLIC_BLOOD_PRESSURE_PAGE_URL;
});

describe('readAppConfig', () => {
  it('reads the values of .env.example', () => {
    expect(readAppConfig()).toMatchObject({
      firebase: {
        apiKey: 'example-api-key',
        projectId: 'demo-sanpoint',
        appId: '1:000000000000:web:0000000000000000',
      },
      prefecture: { name: '山口県', nameEn: 'Yamaguchi Prefecture' },
      contactEmail: 'sanpoint@pref.example',
      bloodPressurePageUrl:
        'https://asia-northeast1-demo-sanpoint.cloudfunctions.net/serveStaticPage/blood-pressure',
      appVersion: '1.2.3',
    });
  });

  it.each([
    ['android', 'https://play.google.com/store/apps/details?id=jp.sanpoint.app'],
    ['ios', 'https://asia-northeast1-demo-sanpoint.cloudfunctions.net/serveStaticPage/app-store'],
  ] as const)('on %s derives the store address %s', (platformName, expected) => {
    const replacement = jest.replaceProperty(Platform, 'OS', platformName);
    const { storeUrl } = readAppConfig();
    replacement.restore();

    expect(storeUrl).toBe(expected);
  });

  it('prefers a configured blood pressure page', () => {
    process.env.EXPO_PUBLIC_BLOOD_PRESSURE_PAGE_URL = 'https://pref.example/bp';

    expect(readAppConfig().bloodPressurePageUrl).toBe('https://pref.example/bp');
  });

  it.each([
    'EXPO_PUBLIC_FIREBASE_API_KEY',
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    'EXPO_PUBLIC_FIREBASE_APP_ID',
    'EXPO_PUBLIC_PREFECTURE_NAME',
    'EXPO_PUBLIC_PREFECTURE_NAME_EN',
    'EXPO_PUBLIC_CONTACT_EMAIL',
  ])('throws an error that names %s when it is empty', (name) => {
    process.env[name] = '';

    expect(readAppConfig).toThrow(`${name} is missing`);
  });
});

describe('readSentryDsn', () => {
  it('reads the value of .env.example', () => {
    expect(readSentryDsn()).toBe('https://examplekey@sentry.example/1');
  });

  it('throws an error that names the variable when it is unset', () => {
    delete process.env.EXPO_PUBLIC_SENTRY_DSN;

    expect(readSentryDsn).toThrow('EXPO_PUBLIC_SENTRY_DSN is missing');
  });
});
