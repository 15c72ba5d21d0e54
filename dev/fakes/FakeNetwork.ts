import type { NetworkMonitor } from '../../src/platform/PlatformServices';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { Emitter } from './Emitter';

export interface RecordedRequest {
  url: string;
  body: string;
}

/** Returns the reply to `request`. `send` forwards the request to the emulators. */
export type RequestInterceptor = (
  request: RecordedRequest,
  send: () => Promise<Response>,
) => Promise<Response>;

/** Wraps the global `fetch`, through which the Firebase SDKs send every request. */
export class FakeNetwork implements NetworkMonitor {
  requests: RecordedRequest[] = [];
  pendingRequestCount = 0;
  interceptor: RequestInterceptor | null = null;
  private isConnected = true;
  private readonly connectionChanges = new Emitter<boolean>();

  install(): void {
    const originalFetch = globalThis.fetch;
    globalThis.fetch = async (input, init) => {
      if (!this.isConnected) throw new TypeError('Network request failed');
      const request = { url: String(input), body: String(init?.body ?? '') };
      const send = (): Promise<Response> => {
        this.pendingRequestCount += 1;
        return originalFetch(input, init).finally(() => (this.pendingRequestCount -= 1));
      };
      this.requests.push(request);
      return this.interceptor === null ? send() : this.interceptor(request, send);
    };
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.connectionChanges.emit(isConnected);
  }

  async fetchIsConnected(): Promise<boolean> {
    return this.isConnected;
  }

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.connectionChanges.subscribe(listener);
  }
}
