import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface PrivacyPolicyOptions {
  packageName: string;
  url: string;
}

const ACTIVITY_CLASS = 'PrivacyPolicyActivity';
const URL_RESOURCE_NAME = 'privacy_policy_url';

/** Receives the privacy link on Android 13 and earlier. */
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': `.${ACTIVITY_CLASS}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.DeviceDefault.NoActionBar',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Receives the privacy link on Android 14 and later. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': '.ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': `.${ACTIVITY_CLASS}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

function createActivitySource(packageName: string): string {
  return `package ${packageName}

import android.app.Activity
import android.os.Bundle
import android.webkit.WebView
import android.widget.FrameLayout

class ${ACTIVITY_CLASS} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val webView = WebView(this)
    // A WebView ignores padding, so its parent applies the system bar insets.
    val container = FrameLayout(this)
    container.fitsSystemWindows = true
    container.addView(webView)
    setContentView(container)
    webView.loadUrl(getString(R.string.${URL_RESOURCE_NAME}))
  }
}
`;
}

/** Prebuild can run on an existing manifest, so an element of the same name is replaced. */
function upsertElement<Element extends { $?: { 'android:name': string } }>(
  elements: Element[] = [],
  element: Element,
): Element[] {
  const name = element.$?.['android:name'];
  return [...elements.filter(({ $ }) => $?.['android:name'] !== name), element];
}

const withManifestElements: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = upsertElement(application.activity, ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], ACTIVITY_ALIAS);
    return modConfig;
  });

const withUrlResource: ConfigPlugin<string> = (config, url) =>
  withStringsXml(config, (modConfig) => {
    const item = AndroidConfig.Resources.buildResourceItem({
      name: URL_RESOURCE_NAME,
      value: url,
      translatable: false,
    });
    modConfig.modResults = AndroidConfig.Strings.setStringItem([item], modConfig.modResults);
    return modConfig;
  });

const withActivitySource: ConfigPlugin<string> = (config, packageName) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const directory = path.join(
        platformProjectRoot,
        'app/src/main/java',
        ...packageName.split('.'),
      );
      await mkdir(directory, { recursive: true });
      await writeFile(
        path.join(directory, `${ACTIVITY_CLASS}.kt`),
        createActivitySource(packageName),
      );
      return modConfig;
    },
  ]);

/**
 * Shows `url` when the privacy link in Health Connect is tapped. It replaces the config plugin of
 * react-native-health-connect, whose only effect is to route that link to MainActivity.
 */
export const withPrivacyPolicyActivity: ConfigPlugin<PrivacyPolicyOptions> = (
  config,
  { packageName, url },
) => {
  config = withManifestElements(config);
  config = withUrlResource(config, url);
  return withActivitySource(config, packageName);
};
