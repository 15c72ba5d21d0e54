import type { IncomingLinks } from '../../src/platform/PlatformServices';
import { Emitter } from './Emitter';

/** `emit` opens a link in the running app. */
export class FakeIncomingLinks extends Emitter<string> implements IncomingLinks {
  /** The link that starts the app at its next launch. */
  launchUrl: string | null = null;

  async getLaunchUrl(): Promise<string | null> {
    const { launchUrl } = this;
    this.launchUrl = null;
    return launchUrl;
  }
}
