import { getReactNativePersistence, type Auth, type Persistence } from 'firebase/auth';
import type { SecureStorage } from '../../platform/PlatformServices';
import { writeSecureItem } from '../storage/writeSecureItem';

// The React Native build exports this function, but the package's default typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: SecureStorage): Persistence;
}

/** Auth's keys have the form `firebase:<name>:<apiKey>:<appName>`. */
function toStorageKey(authKey: string): string {
  // Without the API key, a release that replaces it still finds the anonymous user.
  const key = authKey.replace(/^(firebase:[^:]+):[^:]+/, '$1');
  // Secure storage rejects `:` and brackets.
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}`);
}

/** If its start-up probe write fails, Auth silently keeps every later sign-in in memory only. */
function isProbeKey(authKey: string): boolean {
  return !authKey.startsWith('firebase:');
}

/** Returns false when secure storage cannot be read. */
export async function hasStoredSignIn(auth: Auth, secureStorage: SecureStorage): Promise<boolean> {
  const key = toStorageKey(`firebase:authUser:${auth.config.apiKey}:${auth.name}`);
  return (await secureStorage.getItem(key).catch(() => null)) !== null;
}

export function createAuthPersistence(secureStorage: SecureStorage): Persistence {
  return getReactNativePersistence({
    getItem: (key) => secureStorage.getItem(toStorageKey(key)),
    async setItem(key, value) {
      if (!isProbeKey(key)) await writeSecureItem(secureStorage, toStorageKey(key), value);
    },
    async removeItem(key) {
      if (!isProbeKey(key)) await secureStorage.removeItem(toStorageKey(key));
    },
  });
}
