import { dehydrate } from '@tanstack/react-query';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { DAY_MS } from '../../domain/dates';
import { createQueryClient } from '../queryCache';
import { startQueryPersistence } from './queryPersistence';

/** 600 KB in UTF-8. */
const LARGE_TEXT = 'あ'.repeat(200_000);

let plainStorage;
let queryClient;

/** Waits for the pending writes, then replaces `queryClient` with a restored one. */
async function restartClient() {
  await jest.runAllTimersAsync();
  queryClient = createQueryClient();
  await startQueryPersistence(queryClient, { plainStorage });
}

function setData(queryKey, data, ageDays = 0) {
  queryClient.setQueryData(queryKey, data, { updatedAt: Date.now() - ageDays * DAY_MS });
}

function listQueryKeys() {
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

beforeEach(async () => {
  jest.useFakeTimers();
  plainStorage = new FakeStorage();
  await restartClient();
});

afterEach(() => jest.useRealTimers());

it('does not rewrite the shops when another query changes', async () => {
  setData(['shops'], ['Bakery']);
  await restartClient();
  const setItem = jest.spyOn(plainStorage, 'setItem');

  setData(['events'], ['Walk']);
  await jest.runAllTimersAsync();

  expect(setItem.mock.calls).toEqual([['queryCache', expect.not.stringContaining('Bakery')]]);
});

it('writes nothing for a launch and a failed refetch', async () => {
  setData(['shops'], ['Bakery']);
  await jest.runAllTimersAsync();
  const setItem = jest.spyOn(plainStorage, 'setItem');

  await restartClient();
  const queryFn = () => Promise.reject(new Error('offline'));
  await queryClient.prefetchQuery({ queryKey: ['shops'], queryFn, staleTime: 0 });
  await jest.runAllTimersAsync();

  expect(setItem).not.toHaveBeenCalled();
});

it('omits the oldest non-permanent query above 1.5 MB', async () => {
  setData(['tiers'], ['Gold'], 9);
  for (const ageDays of [1, 3, 2]) setData(['events', ageDays], LARGE_TEXT, ageDays);
  await restartClient();
  expect(listQueryKeys()).toEqual([['events', 1], ['events', 2], ['tiers']]);
});

it('keeps only permanent queries for more than 30 days', async () => {
  setData(['tiers'], ['Gold'], 31);
  setData(['events'], ['Walk'], 31);
  await restartClient();
  expect(listQueryKeys()).toEqual([['tiers']]);
});

it('removes every value when the cache is cleared during a write', async () => {
  setData(['notices', 'user'], ['Private message']);
  await restartClient();
  setData(['events', 1], ['Walk']);
  setData(['events', 2], ['Class']);

  queryClient.clear();
  await jest.runAllTimersAsync();

  expect(await plainStorage.getAllKeys()).toEqual([]);
});

it('keeps the tiers that app version 1.0.0 stored in the shared value', async () => {
  const legacyClient = createQueryClient();
  legacyClient.setQueryData(['tiers'], ['Gold']);
  const value = { buster: '', timestamp: Date.now(), clientState: dehydrate(legacyClient) };
  await plainStorage.setItem('queryCache', JSON.stringify(value));

  await restartClient();
  setData(['events'], ['Walk']);
  await restartClient();

  expect(queryClient.getQueryData(['tiers'])).toEqual(['Gold']);
});
