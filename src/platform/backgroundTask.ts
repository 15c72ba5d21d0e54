import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './PlatformServices';

const TASK_NAME = 'upload-pending-entries';
const MINIMUM_INTERVAL_MINUTES = 30;

export const backgroundTask: BackgroundTask = {
  define(task) {
    defineTask(TASK_NAME, async () => {
      try {
        await task();
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      }
    });
  },
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
