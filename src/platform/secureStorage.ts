import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from './PlatformServices';

// The background task reads the session while the phone is locked, and a backup must not copy the
// session to a second phone. Overwriting an item keeps the accessibility of its first write.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
