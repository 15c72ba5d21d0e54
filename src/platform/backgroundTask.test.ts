import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundTask } from './backgroundTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runDefinedTask() {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

it('reports success when the task resolves', async () => {
  backgroundTask.define(() => Promise.resolve());

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the task rejects', async () => {
  backgroundTask.define(() => Promise.reject(new Error('Upload failed')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});

it('registers the defined task with a 30-minute interval', async () => {
  backgroundTask.define(jest.fn());
  const [taskName] = defineTask.mock.lastCall;

  await backgroundTask.register();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
});

it('unregisters the defined task', async () => {
  backgroundTask.define(jest.fn());
  const [taskName] = defineTask.mock.lastCall;

  await backgroundTask.unregister();

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
