import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { SecureStorage } from '../../platform/PlatformServices';

// The React Native build exports this function, but the package's default typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: SecureStorage): Persistence;
}

/** Firebase keys contain `:` and brackets, which secure storage rejects. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}`);
}

export function createAuthPersistence(secureStorage: SecureStorage): Persistence {
  return getReactNativePersistence({
    getItem: (key) => secureStorage.getItem(encodeKey(key)),
    setItem: (key, value) => secureStorage.setItem(encodeKey(key), value),
    removeItem: (key) => secureStorage.removeItem(encodeKey(key)),
  });
}
