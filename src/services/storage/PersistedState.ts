import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from './JsonStorage';

/** An observable object that is stored under one key. Subscribers see an update before its write. */
export class PersistedState<State extends object> {
  readonly store: StoreApi<State>;
  private readonly storage: JsonStorage;
  private readonly key: string;
  /** What storage holds. Null while that is unknown, as during a write. */
  private storedState: State | null = null;
  private updateCount = 0;
  /** The value of `updateCount` after the last `update` of each field. */
  private readonly updateCountByField = new Map<string, number>();

  constructor(storage: JsonStorage, key: string, initialState: State) {
    this.storage = storage;
    this.key = key;
    this.store = createStore(() => initialState);
  }

  /** A field that the stored value lacks keeps its initial value. */
  async load(): Promise<void> {
    const storedState = await this.storage.read<State>(this.key);
    if (storedState !== null) this.store.setState(storedState);
    this.storedState = storedState;
  }

  get(): State {
    return this.store.getState();
  }

  update(changes: Partial<State>): Promise<void> {
    this.updateCount += 1;
    for (const field of Object.keys(changes)) this.updateCountByField.set(field, this.updateCount);
    this.store.setState(changes);
    return this.writeIfChanged();
  }

  /**
   * Call it before requesting the server's values. The returned function stores them, except in
   * fields that `update` has set since, because the reply may be older than that update.
   */
  beginRefresh(): (serverValues: Partial<State>) => Promise<void> {
    const { updateCount } = this;
    return (serverValues) => {
      const currentEntries = Object.entries(serverValues).filter(
        ([field]) => (this.updateCountByField.get(field) ?? 0) <= updateCount,
      );
      const state = { ...this.get(), ...Object.fromEntries(currentEntries) };
      // Equal values keep their identity, so an unchanged reply notifies no subscriber.
      this.store.setState(replaceEqualDeep(this.get(), state), true);
      return this.writeIfChanged();
    };
  }

  reset(): Promise<void> {
    this.store.setState(this.store.getInitialState(), true);
    this.storedState = null;
    return this.storage.remove(this.key);
  }

  private async writeIfChanged(): Promise<void> {
    const state = this.get();
    if (replaceEqualDeep(this.storedState, state) === this.storedState) return;
    this.storedState = null;
    await this.storage.write(this.key, state);
    if (state === this.get()) this.storedState = state;
  }
}
