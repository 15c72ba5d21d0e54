import type { PlatformServices } from '../platform/PlatformServices';
import { coalesceCalls } from './account/coalesceCalls';

interface Job {
  run: () => Promise<void>;
  /** Null until the job has reported. */
  hasWork: boolean | null;
}

/**
 * Keeps the background task registered only while a job has work, because Android starts the whole
 * app for every run of a registered task.
 */
export class BackgroundJobs {
  private readonly platform: PlatformServices;
  private readonly jobs: Job[] = [];

  constructor(platform: PlatformServices) {
    this.platform = platform;
  }

  /**
   * Returns the function through which the job reports whether it has work. Every run of the task
   * calls `run`, which must return without a request when it has none.
   */
  addJob(run: () => Promise<void>): (hasWork: boolean) => void {
    const job: Job = { run, hasWork: null };
    this.jobs.push(job);
    return (hasWork) => {
      if (hasWork === job.hasWork) return;
      job.hasWork = hasWork;
      void this.updateRegistration();
    };
  }

  async runJobs(): Promise<void> {
    await Promise.all(this.jobs.map(({ run }) => run()));
  }

  private readonly updateRegistration = coalesceCalls(async () => {
    const { backgroundTask, crashReporter } = this.platform;
    try {
      if (this.jobs.some(({ hasWork }) => hasWork)) await backgroundTask.register();
      else if (this.jobs.every(({ hasWork }) => hasWork === false)) {
        await backgroundTask.unregister();
      }
    } catch (error) {
      crashReporter.reportError(error);
    }
  });
}
