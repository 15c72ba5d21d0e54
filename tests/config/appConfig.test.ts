import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from '../../scripts/runExpo';
import { listLibraryPermissions } from './listLibraryPermissions';

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;

function readLocale(language) {
  return JSON.parse(readFileSync(path.join(PROJECT_ROOT, config.locales[language]), 'utf8'));
}

function getName(element) {
  return element.$['android:name'];
}

it.each([
  ['さんポイント', 'ja'],
  ['Sanpoint', 'en'],
])('names the app %s in the language %s', (expected, language) => {
  expect(readLocale(language)).toMatchObject({
    android: { app_name: expected },
    ios: { CFBundleDisplayName: expected },
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  function listIntentHandlers(actionName) {
    return [...application.activity, ...application['activity-alias']]
      .filter((activity) =>
        activity['intent-filter'].some(({ action }) => action.map(getName).includes(actionName)),
      )
      .map((activity) => activity.$);
  }

  it('holds only the required permissions after library manifests are merged', async () => {
    const elements = manifest['uses-permission'];
    const declared = [...elements.map(getName), ...(await listLibraryPermissions())];
    const removed = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);

    expect(new Set(declared.filter((name) => !removed.includes(name)))).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.CAMERA',
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.VIBRATE',
        'android.permission.health.READ_STEPS',
      ]),
    );
  });

  it('opens sanpoint:// links in MainActivity', () => {
    const mainActivity = application.activity.find(
      (activity) => getName(activity) === '.MainActivity',
    );
    const linkFilters = mainActivity['intent-filter'].flatMap(({ data = [] }) => data);
    expect(linkFilters).toContainEqual({ $: { 'android:scheme': 'sanpoint' } });
  });

  it('sets minSdkVersion to 26', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.minSdkVersion',
      value: '26',
    });
  });

  it('applies the backup rules of expo-secure-store', () => {
    expect(application.$).toMatchObject({
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('routes the privacy intent of Android 13 only to PrivacyPolicyActivity', () => {
    expect(listIntentHandlers('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')).toMatchObject([
      { 'android:name': '.PrivacyPolicyActivity', 'android:exported': 'true' },
    ]);
  });

  it('routes the privacy intent of Android 14 only to PrivacyPolicyActivity', () => {
    expect(listIntentHandlers('android.intent.action.VIEW_PERMISSION_USAGE')).toMatchObject([
      {
        'android:targetActivity': '.PrivacyPolicyActivity',
        'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      },
    ]);
  });

  it("stores the URL of the Firebase project's privacy policy", () => {
    const resource = android.strings.resources.string.find(
      ({ $ }) => $.name === 'privacy_policy_url',
    );

    expect(resource._).toBe(
      'https://asia-northeast1-demo-sanpoint.cloudfunctions.net/serveStaticPage/privacy',
    );
  });
});

describe('iOS', () => {
  it('opens sanpoint:// links', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('sanpoint');
  });

  const purposeKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  it('declares the scene life cycle', () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  it('holds only the HealthKit and notification entitlements', () => {
    expect(ios.entitlements).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.healthkit': true,
    });
  });

  it('declares purpose strings only for adding calendar events, the camera and HealthKit', () => {
    expect(purposeKeys).toEqual([
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
      'NSCameraUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
    ]);
  });

  it.each(purposeKeys)('uses the English %s by default', (key) => {
    expect(ios.infoPlist[key]).toBe(readLocale('en').ios[key]);
  });

  it.each(purposeKeys)('translates %s into Japanese', (key) => {
    expect(readLocale('ja').ios[key]).toMatch(/\p{Script=Hiragana}/u);
  });

  it('permits the background processing task', () => {
    expect(ios.infoPlist).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });
});
