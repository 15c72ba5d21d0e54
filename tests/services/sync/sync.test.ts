import { getDayRange, MINUTE_MS } from '../../../src/domain/dates';
import { deleteRecord } from '../../../src/services/records/recordService';
import { selectRecords } from '../../../src/services/storage/localDataSelectors';
import {
  dropReplies,
  dropRequests,
  isCallTo,
  isFirestoreWrite,
  network,
  replyWithError,
} from '../../support/phone/network';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { uploadRecord } from '../../support/records/phoneRecords';
import { WEIGHT } from '../../support/records/testRecords';
import { readDailySteps } from '../../support/steps/storedSteps';
import { waitUntil } from '../../support/waitUntil';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  network.requests = [];
});

function getOutbox() {
  return phone.account.localStore.getData().outbox;
}

function saveSteps(steps, dayOffset = 0) {
  return phone.account.steps.saveManualSteps(phone.getDate(dayOffset), steps);
}

async function saveAndSync(steps) {
  await saveSteps(steps);
  await phone.account.sync.syncDueEntries();
}

/** Returns the minutes, counted from now, at which a timer started an upload. */
async function listRetryMinutes(minuteCount) {
  const retryMinutes = [];
  for (let minute = 1; minute <= minuteCount; minute += 1) {
    phone.clock.advanceTime(MINUTE_MS);
    await new Promise((resolve) => setTimeout(resolve));
    if (phone.account.sync.store.getState().isSyncing) retryMinutes.push(minute);
    await phone.account.sync.syncDueEntries();
  }
  return retryMinutes;
}

it('keeps one pending entry after an offline save and a restart', async () => {
  network.setConnected(false);
  await saveAndSync(4200);

  await phone.startApp();

  expect(getOutbox()).toMatchObject([{ syncState: 'pending', value: { steps: 4200 } }]);
});

describe('when the rules refuse one of seven entries', () => {
  beforeEach(async () => {
    for (const dayOffset of [-1, -2, -3, -4, -5, -6]) await saveSteps(4200, dayOffset);
    await saveAndSync(100_001);
  });

  it('uploads the other six', async () => {
    expect(await readDailySteps(phone.server)).toHaveLength(6);
  });

  it('keeps the refused entry with its reason', () => {
    expect(getOutbox()).toMatchObject([
      { syncState: 'failed', failureReason: 'permission_denied' },
    ]);
  });

  it('unregisters the background task', async () => {
    await waitUntil(() => expect(phone.backgroundTask.isRegistered).toBe(false));
  });

  it('reports the failure without personal data', () => {
    expect(phone.crashReporter.reportFailure.mock.calls).toEqual([
      ['upload_failed', { reason: 'permission_denied' }],
    ]);
  });
});

it('uploads an edit that was made during the upload', async () => {
  network.interceptor = async (_, send) => {
    network.interceptor = null;
    await saveSteps(5000);
    return send();
  };
  await saveAndSync(4200);

  await phone.account.sync.syncDueEntries();

  expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 5000 }]);
});

it('keeps an entry pending until awardPoints has replied', async () => {
  dropReplies(isCallTo('awardPoints'));
  await saveAndSync(4200);
  expect(getOutbox()).toMatchObject([{ syncState: 'pending' }]);
});

describe('when the server replies 503', () => {
  beforeEach(async () => {
    replyWithError(isFirestoreWrite, 503, 'UNAVAILABLE');
    await saveAndSync(4200);
  });

  it('retries after 1, 5 and 30 minutes', async () => {
    expect(await listRetryMinutes(70)).toEqual([1, 6, 36]);
  });

  it('marks the entry failed after the third retry', async () => {
    await listRetryMinutes(36);
    expect(getOutbox()).toMatchObject([{ syncState: 'failed', failureReason: 'server_error' }]);
  });

  it('uploads the failed entry at the next refresh', async () => {
    await listRetryMinutes(36);
    network.interceptor = null;
    await phone.account.refresh();
    expect(getOutbox()).toEqual([]);
  });
});

it('sends 40 dates in batches of 31', async () => {
  for (let index = 0; index < 40; index += 1) await saveSteps(4200, -index);

  await phone.account.sync.syncDueEntries();

  const calls = network.requests.filter(isCallTo('awardPoints'));
  expect(calls.map(({ body }) => JSON.parse(body).data.dates.length)).toEqual([31, 9]);
});

describe('the background task', () => {
  beforeEach(async () => {
    dropRequests(isFirestoreWrite);
    await saveAndSync(4200);
    network.interceptor = null;
    await phone.startApp();
  });

  it('uploads without any screen', async () => {
    await phone.backgroundTask.runTask();
    expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 4200 }]);
  });

  it('is unregistered once the outbox is empty', async () => {
    await phone.backgroundTask.runTask();
    await waitUntil(() => expect(phone.backgroundTask.isRegistered).toBe(false));
  });
});

it('retries after 1, 5 and 30 minutes when storage is full', async () => {
  await saveSteps(4200);
  phone.plainStorage.shouldFailWrite = () => true;
  await phone.account.sync.syncDueEntries();

  expect(await listRetryMinutes(70)).toEqual([1, 6, 36]);
});

describe('a deletion that the server refuses', () => {
  function listTodayRecords() {
    return selectRecords(phone.account.localStore.getData(), getDayRange(phone.getDate()));
  }

  beforeEach(async () => {
    const record = await uploadRecord(phone, WEIGHT);
    replyWithError(isFirestoreWrite, 403, 'PERMISSION_DENIED');
    await deleteRecord(phone.account, record);
    await phone.account.sync.syncDueEntries();
  });

  it('lists the record again, as failed', () => {
    expect(listTodayRecords()).toMatchObject([
      { weightKg: 64.2, syncState: 'failed', isDeletionFailed: true },
    ]);
  });

  it('is completed by a retry', async () => {
    network.interceptor = null;
    await phone.account.sync.syncAllEntries();
    expect(listTodayRecords()).toEqual([]);
  });
});

it('rejects a save that storage cannot write', async () => {
  phone.plainStorage.shouldFailWrite = () => true;
  await expect(saveSteps(4200)).rejects.toMatchObject({ reason: 'storage_failed' });
});
