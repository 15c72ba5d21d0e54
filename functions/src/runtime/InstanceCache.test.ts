import { InstanceCache } from './InstanceCache';

const firestore = {};

let cache;
let loadValue;

function getValueAt(now, { key = 'key', version, database = firestore } = {}) {
  return cache.getValue({ firestore: database, now }, key, loadValue, version);
}

beforeEach(() => {
  cache = new InstanceCache(1000);
  loadValue = jest.fn(async () => loadValue.mock.calls.length);
});

it.each([
  [5999, 1],
  [6000, 2],
  [4999, 1],
  [4000, 2],
])('after a load at 5000, returns at %i the value of load %i', async (now, expectedValue) => {
  await getValueAt(5000);
  expect(await getValueAt(now)).toBe(expectedValue);
});

it('shares one load between concurrent callers', async () => {
  expect(await Promise.all([getValueAt(5000), getValueAt(5001)])).toEqual([1, 1]);
});

it.each([[{ key: 'other' }], [{ version: 7 }], [{ database: {} }]])(
  'loads again for %j',
  async (lookup) => {
    await getValueAt(5000);
    expect(await getValueAt(5000, lookup)).toBe(2);
  },
);

it('does not cache a failed load', async () => {
  loadValue.mockRejectedValueOnce(new Error('unavailable'));
  await expect(getValueAt(5000)).rejects.toThrow('unavailable');
  expect(await getValueAt(5000)).toBe(2);
});
