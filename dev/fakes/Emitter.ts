import type { Unsubscribe } from '../../src/platform/Unsubscribe';

export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  get hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(value: Value): void {
    this.listeners.forEach((listener) => listener(value));
  }
}
