import { MINUTE_MS } from '../../../src/domain/dates';
import {
  dropReplies,
  dropRequests,
  isCallTo,
  isFirestoreWrite,
  network,
  replyWithError,
} from '../../support/phone/network';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { readDailySteps } from '../../support/steps/storedSteps';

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
    expect(getOutbox()).toMatchObject([{ syncState: 'failed', failureReason: 'unreachable' }]);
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

it('uploads from the background task without any screen', async () => {
  dropRequests(isFirestoreWrite);
  await saveAndSync(4200);
  network.interceptor = null;
  await phone.startApp();

  await phone.backgroundTask.runTask();

  expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 4200 }]);
});

it('rejects a save that storage cannot write', async () => {
  phone.plainStorage.shouldFailWrite = () => true;
  await expect(saveSteps(4200)).rejects.toMatchObject({ reason: 'storage_failed' });
});
