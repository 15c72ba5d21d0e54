import { MINUTE_MS } from '../../../src/domain/dates';
import { toDeletedRecord } from '../../../src/domain/records/healthRecord';
import { createSignedInPhone, type TestPhone } from '../../support/phone/TestPhone';
import { readRecords, storeRecord } from '../../support/records/storedRecords';
import { createTestRecord } from '../../support/records/testRecords';
import { readDailySteps, storeDailySteps } from '../../support/steps/storedSteps';
import { issueTestCode, transferAccount } from '../../support/transfer/transferCodes';

let phone: TestPhone;
let server;
let queuedRecord;

beforeEach(async () => {
  phone = await createSignedInPhone();
  server = phone.server;
  queuedRecord = createTestRecord(phone.clock.getTime(), { type: 'weight', weightKg: 64.2 });
  await phone.account.localStore.saveEntries([{ kind: 'record', value: queuedRecord }]);
  phone.healthStore.stepsByDate = { [phone.getDate()]: 3000 };
  await phone.account.steps.importHealthSteps();

  await transferAccount(server);
  // Auth removes a revoked user at launch.
  phone.keychain.items.clear();
  await phone.startApp();
});

async function transferAccountBack() {
  await phone.services.session.restoreAccount(await issueTestCode({ ...server, tokenVersion: 1 }));
  await phone.account.refresh();
}

describe('an account that returns to a phone with its queued entries', () => {
  it('uploads a record that the server lacks', async () => {
    await transferAccountBack();
    expect(await readRecords(server)).toMatchObject([{ weightKg: 64.2 }]);
  });

  it('keeps the steps that the other phone uploaded', async () => {
    await storeDailySteps(server, phone.getDate(), 8200);
    await transferAccountBack();
    expect(await readDailySteps(server)).toMatchObject([{ steps: 8200 }]);
  });

  it('keeps an edit that the other phone made', async () => {
    const updatedAt = queuedRecord.updatedAt + MINUTE_MS;
    await storeRecord(server, { ...queuedRecord, weightKg: 70, updatedAt });
    await transferAccountBack();
    expect(await readRecords(server)).toMatchObject([{ weightKg: 70 }]);
  });

  it('keeps a deletion that the other phone made', async () => {
    await storeRecord(server, toDeletedRecord(queuedRecord, queuedRecord.updatedAt + MINUTE_MS));
    await transferAccountBack();
    expect(await readRecords(server)).toMatchObject([{ deleted: true }]);
  });
});
