import type { AppLifecycle, Unsubscribe } from '../../src/platform/PlatformServices';
import { Emitter } from './Emitter';

export class FakeLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private readonly foregroundEvents = new Emitter();

  subscribeToForeground(listener: () => void): Unsubscribe {
    return this.foregroundEvents.subscribe(listener);
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  enterForeground(): void {
    this.foregroundEvents.emit();
  }
}
