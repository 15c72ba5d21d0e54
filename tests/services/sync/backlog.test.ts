import { DAY_MS, SECOND_MS } from '../../../src/domain/dates';
import { isFirestoreWrite, network, stallRequests } from '../../support/phone/network';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { BLOOD_PRESSURE, createTestRecord } from '../../support/records/testRecords';
import { waitUntil } from '../../support/waitUntil';

const ENTRIES_PER_DAY = 7;

let phone;
let setItem;

async function createPhoneWithBacklog(entryCount) {
  phone = await createSignedInPhone();
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const recordedAt = phone.clock.getTime() - Math.floor(index / ENTRIES_PER_DAY) * DAY_MS;
    return { kind: 'record', value: createTestRecord(recordedAt, BLOOD_PRESSURE) };
  });
  await phone.account.localStore.saveEntries(entries);
  setItem = jest.spyOn(phone.plainStorage, 'setItem');
  network.requests = [];
}

function countOutboxWrites() {
  return setItem.mock.calls.filter(([key]) => key.endsWith('/outbox')).length;
}

function countSentWrites() {
  return network.requests.filter(isFirestoreWrite).length;
}

function waitForSentWrites(writeCount) {
  return waitUntil(() => expect(countSentWrites()).toBeGreaterThanOrEqual(writeCount));
}

it('stores an outbox of 630 entries once in an offline run', async () => {
  await createPhoneWithBacklog(630);
  network.setConnected(false);

  await phone.account.sync.syncAllEntries();

  expect(countOutboxWrites()).toBe(1);
});

describe('when the writes of 630 entries get no reply', () => {
  beforeEach(async () => {
    await createPhoneWithBacklog(630);
    stallRequests(isFirestoreWrite);
    const sync = phone.account.sync.syncAllEntries();
    await waitForSentWrites(4);
    phone.clock.advanceTime(15 * SECOND_MS);
    await sync;
  });

  it('sends only four of them', () => {
    expect(countSentWrites()).toBe(4);
  });

  it('reports one failure', () => {
    expect(phone.crashReporter.reportFailure.mock.calls).toEqual([
      ['upload_failed', { reason: 'timeout' }],
    ]);
  });
});

describe('when 12 writes take 3 seconds each, one after another', () => {
  beforeEach(async () => {
    await createPhoneWithBacklog(12);
    network.interceptor = (request, send) => {
      if (isFirestoreWrite(request)) phone.clock.advanceTime(3 * SECOND_MS);
      return send();
    };
    await phone.account.sync.syncAllEntries();
  });

  it('times none of them out', () => {
    expect(phone.account.localStore.getData().outbox).toEqual([]);
  });

  it('stores the outbox once', () => {
    expect(countOutboxWrites()).toBe(1);
  });
});
