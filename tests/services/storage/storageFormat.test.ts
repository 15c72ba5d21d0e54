import { getDayRange } from '../../../src/domain/dates';
import { getReminderPreferences } from '../../../src/services/reminders/reminderSettings';
import {
  selectPointEntries,
  selectRecords,
  selectSteps,
} from '../../../src/services/storage/localDataSelectors';
import { network } from '../../support/phone/network';
import { startOfflineWithStorage } from '../../support/phone/startWithStorage';
import type { TestPhone } from '../../support/phone/TestPhone';
import { readRecords, storeRecord } from '../../support/records/storedRecords';
import storageVersion1 from './fixtures/storageVersion1.json';

function readVisibleData({ account, services }: TestPhone) {
  const data = account.localStore.getData();
  const range = getDayRange('2027-01-08');
  return {
    preferences: services.preferences.get(),
    user: account.user.get(),
    reminders: getReminderPreferences(account.settings),
    steps: [...selectSteps(data, range).values()],
    records: selectRecords(data, range),
    pointEntries: selectPointEntries(data, range),
    unsentValues: data.outbox.map(({ value }) => value),
  };
}

// Residents' phones hold this format. If the test fails, add a migration: never edit the fixture.
it('opens all data that format version 1 stored', async () => {
  const phone = await startOfflineWithStorage(storageVersion1);

  expect(readVisibleData(phone)).toMatchObject({
    preferences: { theme: 'light', language: 'ja' },
    user: { nickname: 'はる', pointsBalance: 10, dailyStepGoal: 7000, cardNumber: '123456789012' },
    reminders: { morning: { isEnabled: true, time: { hour: 6, minute: 30 } } },
    steps: [{ steps: 8200, source: 'health', syncState: 'uploaded' }],
    records: [
      { type: 'weight', weightKg: 64.2, syncState: 'pending' },
      { type: 'bp', systolic: 128, diastolic: 82, pulse: 66, syncState: 'uploaded' },
    ],
    pointEntries: [{ reason: 'steps', points: 10 }],
    unsentValues: [
      { type: 'weight', deleted: false },
      { type: 'diet', deleted: true },
    ],
  });
});

it('uploads the entries that format version 1 left unsent', async () => {
  const phone = await startOfflineWithStorage(storageVersion1);
  const [, uploadedDiet] = storageVersion1['users/fixture-user/months/2027-01'].value.records;
  await storeRecord(phone.server, uploadedDiet);
  network.setConnected(true);

  await phone.account.refresh();

  expect(await readRecords(phone.server)).toMatchObject([
    { type: 'diet', deleted: true },
    { type: 'weight', weightKg: 64.2 },
  ]);
});
