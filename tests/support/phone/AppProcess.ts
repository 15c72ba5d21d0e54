import type { PlainStorage, PlatformServices } from '../../../src/platform/PlatformServices';

/** One run of the app. After `kill`, its timers, listeners and storage calls never continue. */
export class AppProcess {
  private isAlive = true;

  kill() {
    this.isAlive = false;
  }

  bindPlatform(platform: PlatformServices): PlatformServices {
    const { clock, network, lifecycle, incomingLinks } = platform;
    return {
      ...platform,
      plainStorage: this.bindStorage(platform.plainStorage),
      secureStorage: this.bindStorage(platform.secureStorage),
      clock: {
        getTime: () => clock.getTime(),
        getUtcOffsetMinutes: (time) => clock.getUtcOffsetMinutes(time),
        setTimer: (callback, delayMs) => clock.setTimer(this.bindFunction(callback), delayMs),
      },
      network: {
        fetchIsConnected: () => network.fetchIsConnected(),
        subscribe: (listener) => network.subscribe(this.bindFunction(listener)),
      },
      incomingLinks: {
        getLaunchUrl: () => incomingLinks.getLaunchUrl(),
        subscribe: (listener) => incomingLinks.subscribe(this.bindFunction(listener)),
      },
      lifecycle: {
        isInBackground: () => lifecycle.isInBackground(),
        hideSplashScreen: () => lifecycle.hideSplashScreen(),
        subscribeToForeground: (listener) =>
          lifecycle.subscribeToForeground(this.bindFunction(listener)),
      },
    };
  }

  private bindFunction(target) {
    return (...callArguments) => (this.isAlive ? target(...callArguments) : new Promise(() => {}));
  }

  private bindStorage(storage): PlainStorage {
    return {
      getItem: this.bindFunction((key) => storage.getItem(key)),
      setItem: this.bindFunction((key, value) => storage.setItem(key, value)),
      removeItem: this.bindFunction((key) => storage.removeItem(key)),
      getAllKeys: this.bindFunction(() => storage.getAllKeys()),
    };
  }
}
