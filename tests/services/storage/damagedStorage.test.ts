import { getDayRange, toMonthKey } from '../../../src/domain/dates';
import { selectSteps } from '../../../src/services/storage/localDataSelectors';
import { HAS_LOST_ENTRIES } from '../../../src/services/sync/loadOutbox';
import { createEstablishedPhone } from '../../support/phone/establishedPhone';
import { dropReplies, dropRequests, isFirestoreWrite, network } from '../../support/phone/network';
import { createSignedInPhone } from '../../support/phone/TestPhone';

let phone;
let userPrefix;
let monthKey;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await phone.account.steps.saveManualSteps(phone.getDate(), 4200);
  await phone.account.sync.syncAllEntries();
  await phone.account.steps.saveManualSteps(phone.getDate(-1), 3100);
  userPrefix = `users/${phone.server.userId}/`;
  monthKey = `${userPrefix}months/${toMonthKey(phone.getDate())}`;
  await phone.killApp();
});

function truncateValue(key) {
  const { items } = phone.plainStorage;
  items.set(key, items.get(key).slice(0, -5));
}

async function startAndRefresh() {
  await phone.startApp();
  await phone.account.refresh();
}

function getLocalSteps(dayOffset = 0) {
  const date = phone.getDate(dayOffset);
  return selectSteps(phone.account.localStore.getData(), getDayRange(date)).get(date)?.steps;
}

it.each(['user', 'settings', 'manifest', 'outbox'])(
  'shows the uploaded steps when %s is malformed',
  async (key) => {
    truncateValue(userPrefix + key);
    await startAndRefresh();
    expect(getLocalSteps()).toBe(4200);
  },
);

it('reports a malformed value without its content', async () => {
  truncateValue(`${userPrefix}outbox`);
  await phone.startApp();
  expect(phone.crashReporter.reportFailure.mock.calls).toEqual([
    ['malformed_stored_value', { key: 'outbox' }],
  ]);
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"value":[{"kind":"rec'],
  ['no envelope', '{}'],
  ['an entry without a value', '{"formatVersion":1,"value":[{"kind":"record"}]}'],
])('an outbox with %s', (_name, damagedText) => {
  beforeEach(async () => {
    phone.plainStorage.items.set(`${userPrefix}outbox`, damagedText);
    await startAndRefresh();
  });

  it('is kept under another key', () => {
    const copies = [...phone.plainStorage.items].filter(([key]) => key.includes('damagedOutbox'));
    expect(copies.map(([, text]) => text)).toEqual([damagedText]);
  });

  it('sets hasLostEntries, also for the next launch', async () => {
    await phone.startApp();
    expect(phone.account.settings.get(HAS_LOST_ENTRIES)).toBe(true);
  });
});

describe('after the loss of the outbox', () => {
  async function corruptOutbox() {
    truncateValue(`users/${phone.server.userId}/outbox`);
    network.interceptor = null;
    await startAndRefresh();
  }

  it('reads 30 days of steps again', async () => {
    phone = await createEstablishedPhone();
    phone.healthStore.stepsByDate = { [phone.getDate(-20)]: 8200 };
    dropRequests(isFirestoreWrite);
    await phone.account.refresh();

    await corruptOutbox();

    expect(getLocalSteps(-20)).toBe(8200);
  });

  it('downloads an entry whose write had reached the server', async () => {
    dropReplies(isFirestoreWrite);
    await startAndRefresh();

    await corruptOutbox();

    expect(getLocalSteps(-1)).toBe(3100);
  });
});

describe('a malformed month', () => {
  beforeEach(() => truncateValue(monthKey));

  it('is downloaded again', async () => {
    await startAndRefresh();
    expect(getLocalSteps()).toBe(4200);
  });

  it('loses no pending entry', async () => {
    await startAndRefresh();
    expect(getLocalSteps(-1)).toBe(3100);
  });

  it('is downloaded again when the first download could not be stored', async () => {
    phone.plainStorage.shouldFailWrite = (key) => key === monthKey;
    await startAndRefresh();
    phone.plainStorage.shouldFailWrite = () => false;

    await startAndRefresh();

    expect(getLocalSteps()).toBe(4200);
  });
});

describe('when storage rejects a read', () => {
  function failReads(failingKey) {
    const { plainStorage } = phone;
    jest.spyOn(plainStorage, 'getItem').mockImplementation(async (key) => {
      if (key === failingKey) throw new Error('simulated read failure');
      return plainStorage.items.get(key) ?? null;
    });
  }

  it('downloads a month again', async () => {
    failReads(monthKey);
    await startAndRefresh();
    expect(getLocalSteps()).toBe(4200);
  });

  it('does not open the account without its outbox', async () => {
    failReads(`${userPrefix}outbox`);
    await phone.startApp();
    expect(phone.services.session.store.getState().status).toBe('unavailable');
  });
});
