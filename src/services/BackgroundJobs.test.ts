import { setImmediate as flushPromises } from 'node:timers/promises';
import { BackgroundJobs } from './BackgroundJobs';

it.each([
  [[true, false], ['register']],
  [[true], ['register']],
  [[false, false], ['unregister']],
  [[false], []],
])('when two jobs have reported hasWork %j, calls %j', async (reports, expectedCalls) => {
  const calls = [];
  const backgroundTask = {
    register: async () => calls.push('register'),
    unregister: async () => calls.push('unregister'),
  };
  const jobs = new BackgroundJobs({ backgroundTask });
  const reporters = [jobs.addJob(jest.fn()), jobs.addJob(jest.fn())];

  reports.forEach((hasWork, index) => reporters[index](hasWork));
  await flushPromises();

  expect(calls).toEqual(expectedCalls);
});
