import type { PlainStorage, SecureStorage } from '../../src/platform/PlatformServices';

const SECURE_KEY_PATTERN = /^[\w.-]+$/;

export class FakeStorage implements PlainStorage {
  readonly items = new Map<string, string>();
  shouldFailWrite: (key: string) => boolean = () => false;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.shouldFailWrite(key)) throw new Error(`simulated write failure for ${key}`);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }
}

/** Rejects the same keys as expo-secure-store. */
export function createFakeSecureStorage(storage: PlainStorage): SecureStorage {
  function toStorageKey(key: string): string {
    if (!SECURE_KEY_PATTERN.test(key)) throw new Error(`invalid secure storage key ${key}`);
    return `secure/${key}`;
  }
  return {
    getItem: async (key) => storage.getItem(toStorageKey(key)),
    setItem: async (key, value) => storage.setItem(toStorageKey(key), value),
    removeItem: async (key) => storage.removeItem(toStorageKey(key)),
  };
}
