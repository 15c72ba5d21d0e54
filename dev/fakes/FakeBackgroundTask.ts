import type { BackgroundTask } from '../../src/platform/PlatformServices';

export class FakeBackgroundTask implements BackgroundTask {
  private task: (() => Promise<void>) | null = null;
  private isRegistered = false;

  define(task: () => Promise<void>): void {
    this.task = task;
  }

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  runTask(): Promise<void> {
    if (this.task === null || !this.isRegistered) throw new Error('no task is registered');
    return this.task();
  }
}
