import { readMinimumVersion } from '../../../functions/src/account/readMinimumVersion';
import { createIsolatedContext, setContextTime } from '../../support/server/contexts';

jest.mock('firebase-functions/logger');

let context;

beforeEach(() => {
  context = createIsolatedContext();
});

it('returns null without config/app', async () => {
  expect(await readMinimumVersion(context)).toBeNull();
});

it.each([
  [{ minimumVersion: '1.10.0' }, '1.10.0'],
  [{ minimumVersion: '2.0' }, '2.0'],
  [{ minimumVersion: 2 }, null],
  [{ minimumVersion: 'latest' }, null],
  [{ minimumVersion: '' }, null],
  [{}, null],
])('for %j returns %p', async (appConfig, expected) => {
  await context.firestore.doc('config/app').set(appConfig);
  expect(await readMinimumVersion(context)).toBe(expected);
});

it.each([
  ['12:04', null],
  ['12:05', '2.0.0'],
])('after a change at 12:00 returns at %s %p', async (time, expected) => {
  await readMinimumVersion(context);
  await context.firestore.doc('config/app').set({ minimumVersion: '2.0.0' });
  expect(await readMinimumVersion(setContextTime(context, `2027-01-08T${time}`))).toBe(expected);
});
