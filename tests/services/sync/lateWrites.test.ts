import { DAY_MS } from '../../../src/domain/dates';
import { deleteRecord, saveRecord } from '../../../src/services/records/recordService';
import { delayNextRequest } from '../../support/phone/delayNextRequest';
import { isFirestoreWrite, waitForIdleNetwork } from '../../support/phone/network';
import { reinstallApp } from '../../support/phone/reinstallApp';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { uploadRecord } from '../../support/records/phoneRecords';
import { readRecords } from '../../support/records/storedRecords';
import { createTestRecord, DENTAL_CHECKUP, WEIGHT } from '../../support/records/testRecords';
import { readDailySteps } from '../../support/steps/storedSteps';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

/** Restarts the app during the pending entry's write. Returns a function that delivers that write. */
async function restartDuringWrite() {
  const delayedWrite = delayNextRequest(isFirestoreWrite);
  void phone.account.sync.syncAllEntries();
  const sendWrite = await delayedWrite;
  await phone.startApp();

  return async () => {
    sendWrite();
    await waitForIdleNetwork();
  };
}

describe('a record write that arrives after a restart', () => {
  let record;
  let deliverLateWrite;

  beforeEach(async () => {
    record = createTestRecord(phone.clock.getTime(), DENTAL_CHECKUP);
    await phone.account.localStore.saveEntries([{ kind: 'record', value: record }]);
    deliverLateWrite = await restartDuringWrite();
  });

  it('does not undo a later edit', async () => {
    await saveRecord(phone.account, { ...record, checkupKind: 'cancer' });
    await phone.account.sync.syncAllEntries();

    await deliverLateWrite();

    expect(await readRecords(phone.server)).toMatchObject([{ checkupKind: 'cancer' }]);
  });

  it('earns nothing after a later deletion', async () => {
    await deleteRecord(phone.account, record);
    await phone.account.sync.syncAllEntries();

    await deliverLateWrite();

    await phone.account.sync.syncAllEntries();
    expect(phone.account.user.get().pointsBalance).toBe(0);
  });
});

it.each([8200, 0])('keeps %d steps when an earlier write arrives later', async (steps) => {
  await phone.account.steps.saveManualSteps(phone.getDate(), 3000);
  const deliverLateWrite = await restartDuringWrite();
  await phone.account.steps.saveManualSteps(phone.getDate(), steps);
  await phone.account.sync.syncAllEntries();

  await deliverLateWrite();

  expect(await readDailySteps(phone.server)).toMatchObject([{ steps }]);
});

describe('when the clock is behind the stored revision', () => {
  let record;

  beforeEach(async () => {
    record = await uploadRecord(phone, WEIGHT);
    phone.clock.setTime(phone.clock.getTime() - DAY_MS);
  });

  it('uploads the undoing of a deletion', async () => {
    await deleteRecord(phone.account, record);
    await phone.account.sync.syncAllEntries();

    await uploadRecord(phone, record);

    expect(await readRecords(phone.server)).toMatchObject([{ deleted: false }]);
  });

  it('uploads an edit after a reinstall', async () => {
    await reinstallApp(phone);

    await uploadRecord(phone, { ...record, weightKg: 70 });

    expect(await readRecords(phone.server)).toMatchObject([{ weightKg: 70 }]);
  });
});
