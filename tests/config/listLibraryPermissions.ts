import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { packages } from '../../package-lock.json';
import { PROJECT_ROOT } from '../../scripts/runExpo';

/** Lists the permissions that Gradle merges in from the manifests of installed npm packages. */
export async function listLibraryPermissions() {
  const manifestPaths = Object.keys(packages)
    .map((directory) => path.join(PROJECT_ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return manifests.flatMap(AndroidConfig.Permissions.getPermissions);
}
