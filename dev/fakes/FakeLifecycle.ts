import type { AppLifecycle } from '../../src/platform/PlatformServices';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { Emitter } from './Emitter';

export class FakeLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private isBackgrounded = false;
  private readonly foregroundEvents = new Emitter();

  isInBackground(): boolean {
    return this.isBackgrounded;
  }

  subscribeToForeground(listener: () => void): Unsubscribe {
    return this.foregroundEvents.subscribe(listener);
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  enterBackground(): void {
    this.isBackgrounded = true;
  }

  enterForeground(): void {
    this.isBackgrounded = false;
    this.foregroundEvents.emit();
  }
}
