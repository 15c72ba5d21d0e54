import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '../../../src/domain/dates';
import { deleteRecord, saveRecord } from '../../../src/services/records/recordService';
import { delayNextRequest } from '../../support/phone/delayNextRequest';
import { isFirestoreWrite, network, waitForIdleNetwork } from '../../support/phone/network';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { readRecords } from '../../support/records/storedRecords';
import { WEIGHT } from '../../support/records/testRecords';
import { readDailySteps } from '../../support/steps/storedSteps';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

/** Lets the pending entry's write time out, and returns a function that delivers it afterwards. */
async function timeOutWrite() {
  const delayedWrite = delayNextRequest(isFirestoreWrite);
  const sync = phone.account.sync.syncAllEntries();
  const sendWrite = await delayedWrite;
  phone.clock.advanceTime(15 * SECOND_MS);
  await sync;

  return async () => {
    sendWrite();
    await waitForIdleNetwork();
  };
}

describe('a record write that arrives after its timeout', () => {
  let record;
  let deliverLateWrite;

  beforeEach(async () => {
    const draft = { id: randomUUID(), recordedAt: phone.clock.getTime(), ...WEIGHT };
    record = await saveRecord(phone.account, draft);
    deliverLateWrite = await timeOutWrite();
  });

  it('does not undo a later edit', async () => {
    await saveRecord(phone.account, { ...record, weightKg: 70 });
    await phone.account.sync.syncAllEntries();

    await deliverLateWrite();

    expect(await readRecords(phone.server)).toMatchObject([{ weightKg: 70 }]);
  });

  it('does not undo a later deletion', async () => {
    await deleteRecord(phone.account, record);
    await phone.account.sync.syncAllEntries();

    await deliverLateWrite();

    expect(await readRecords(phone.server)).toMatchObject([{ deleted: true, weightKg: null }]);
  });

  it('causes no request when the record is unchanged', async () => {
    await phone.account.sync.syncAllEntries();
    network.requests = [];

    await deliverLateWrite();

    expect(network.requests).toEqual([]);
  });
});

it('keeps the later steps when an earlier write arrives after its timeout', async () => {
  const date = phone.getDate();
  await phone.account.steps.saveManualSteps(date, 3000);
  const deliverLateWrite = await timeOutWrite();
  await phone.account.steps.saveManualSteps(date, 8200);
  await phone.account.sync.syncAllEntries();

  await deliverLateWrite();

  expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 8200 }]);
});
