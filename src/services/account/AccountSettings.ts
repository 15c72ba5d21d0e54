import type { JsonStorage } from '../storage/JsonStorage';
import { PersistedState } from '../storage/PersistedState';
import { USER_KEYS } from '../storage/storageKeys';

/** A small JSON value of one account on this phone. Each feature declares its own as constants. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

export class AccountSettings {
  readonly state: PersistedState<Record<string, unknown>>;

  constructor(storage: JsonStorage) {
    this.state = new PersistedState(storage, USER_KEYS.settings, {});
  }

  get<Value>({ key, defaultValue }: Setting<Value>): Value {
    const values = this.state.get();
    return key in values ? (values[key] as Value) : defaultValue;
  }

  set<Value>({ key }: Setting<Value>, value: Value): Promise<void> {
    return this.state.update({ [key]: value });
  }
}
