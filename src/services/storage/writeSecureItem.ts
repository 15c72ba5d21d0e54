import type { SecureStorage } from '../../platform/PlatformServices';
import { OperationError } from '../backend/failure';

export async function writeSecureItem(
  secureStorage: SecureStorage,
  key: string,
  value: string,
): Promise<void> {
  try {
    await secureStorage.setItem(key, value);
  } catch (cause) {
    throw new OperationError('storage_failed', `secure write of ${key} failed`, { cause });
  }
}
