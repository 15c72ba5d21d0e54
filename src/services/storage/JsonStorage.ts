import { Mutex } from 'async-mutex';
import type { PlainStorage } from '../../platform/PlatformServices';
import { OperationError } from '../backend/failure';

/** Increment it, and migrate in `read`, when the shape of any stored value changes. */
const FORMAT_VERSION = 1;

interface Envelope<Value> {
  formatVersion: number;
  value: Value;
}

function parseEnvelope<Value>(json: string): Envelope<Value> | null {
  try {
    const envelope = JSON.parse(json) as Envelope<Value> | null;
    return typeof envelope?.formatVersion === 'number' ? envelope : null;
  } catch {
    // The parser's error is not passed on, because its message can quote health values.
    return null;
  }
}

/** Versioned JSON values under one key prefix. Writes are applied in call order. */
export class JsonStorage {
  private readonly storage: PlainStorage;
  private readonly prefix: string;
  private readonly onMalformedValue?: (key: string) => void;
  private readonly writeMutex = new Mutex();
  private isClosed = false;

  constructor(storage: PlainStorage, prefix: string, onMalformedValue?: (key: string) => void) {
    this.storage = storage;
    this.prefix = prefix;
    this.onMalformedValue = onMalformedValue;
  }

  /** A malformed value counts as missing: no retry can read it, so it must not block the launch. */
  async read<Value>(key: string): Promise<Value | null> {
    const json = await this.storage.getItem(this.prefix + key);
    if (json === null) return null;
    const envelope = parseEnvelope<Value>(json);
    if (envelope === null) {
      this.onMalformedValue?.(key);
      return null;
    }

    const { formatVersion, value } = envelope;
    if (formatVersion !== FORMAT_VERSION) {
      throw new Error(`${key} has formatVersion ${formatVersion}, expected ${FORMAT_VERSION}`);
    }
    return value;
  }

  write(key: string, value: unknown): Promise<void> {
    return this.writeText(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
  }

  /** Copies the stored text, valid or not. Returns false when `sourceKey` has none. */
  async copy(sourceKey: string, targetKey: string): Promise<boolean> {
    const text = await this.storage.getItem(this.prefix + sourceKey);
    if (text === null) return false;
    await this.writeText(targetKey, text);
    return true;
  }

  remove(key: string): Promise<void> {
    return this.writeMutex.runExclusive(() => this.storage.removeItem(this.prefix + key));
  }

  async listKeys(): Promise<string[]> {
    await this.writeMutex.waitForUnlock();
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Rejects all later writes, so that a late reply cannot store data of a closed account. */
  close(): void {
    this.isClosed = true;
  }

  async removeAll(keptKeys: string[] = []): Promise<void> {
    const keys = (await this.listKeys()).filter((key) => !keptKeys.includes(key));
    await Promise.all(keys.map((key) => this.remove(key)));
  }

  private async writeText(key: string, text: string): Promise<void> {
    if (this.isClosed) throw new OperationError('storage_failed', `${key} written after close`);
    try {
      await this.writeMutex.runExclusive(() => this.storage.setItem(this.prefix + key, text));
    } catch (cause) {
      throw new OperationError('storage_failed', `write of ${key} failed`, { cause });
    }
  }
}
