import type { BackgroundTask } from '../../src/platform/PlatformServices';

export class FakeBackgroundTask implements BackgroundTask {
  isRegistered = false;
  private task: (() => Promise<void>) | null = null;

  define(task: () => Promise<void>): void {
    this.task = task;
  }

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  runTask(): Promise<void> {
    if (this.task === null || !this.isRegistered) throw new Error('no task is registered');
    return this.task();
  }
}
