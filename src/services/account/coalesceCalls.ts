import { Mutex } from 'async-mutex';

/** Returns a function that runs `task` serially. Calls made during a run share the next run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;

  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
