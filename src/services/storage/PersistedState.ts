import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from './JsonStorage';

/** An observable object that is stored under one key. Subscribers see an update before its write. */
export class PersistedState<State extends object> {
  readonly store: StoreApi<State>;
  private readonly storage: JsonStorage;
  private readonly key: string;

  constructor(storage: JsonStorage, key: string, initialState: State) {
    this.storage = storage;
    this.key = key;
    this.store = createStore(() => initialState);
  }

  /** A field that the stored value lacks keeps its initial value. */
  async load(): Promise<void> {
    const storedState = await this.storage.read<State>(this.key);
    if (storedState !== null) this.store.setState(storedState);
  }

  get(): State {
    return this.store.getState();
  }

  update(changes: Partial<State>): Promise<void> {
    this.store.setState(changes);
    return this.storage.write(this.key, this.get());
  }

  reset(): Promise<void> {
    this.store.setState(this.store.getInitialState(), true);
    return this.storage.remove(this.key);
  }
}
