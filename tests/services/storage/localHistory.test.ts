import { randomUUID } from 'node:crypto';
import { DAY_MS, getDayRange, getDayStart, toMonthKey } from '../../../src/domain/dates';
import { saveRecord } from '../../../src/services/records/recordService';
import {
  selectLatestWeightKg,
  selectSteps,
} from '../../../src/services/storage/localDataSelectors';
import { reinstallApp } from '../../support/phone/reinstallApp';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { storeRecord } from '../../support/records/storedRecords';
import { BLOOD_PRESSURE } from '../../support/records/testRecords';
import { readDailySteps, storeDailySteps } from '../../support/steps/storedSteps';

const EVICTED_AGE_DAYS = 430;

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

function getLocalSteps(date) {
  return selectSteps(phone.account.localStore.getData(), getDayRange(date)).get(date)?.steps;
}

describe('after a reinstall that keeps the sign-in', () => {
  it('downloads the history', async () => {
    await storeDailySteps(phone.server, phone.getDate(-100), 8200);
    await reinstallApp(phone);
    expect(getLocalSteps(phone.getDate(-100))).toBe(8200);
  });

  it('does not overwrite a stored day with a lower value', async () => {
    await storeDailySteps(phone.server, phone.getDate(), 8200);
    phone.healthStore.stepsByDate = { [phone.getDate()]: 300 };
    await reinstallApp(phone);
    expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 8200 }]);
  });

  it('downloads the days after the date of a clock that is behind', async () => {
    const date = phone.getDate();
    await storeDailySteps(phone.server, date, 8200);
    phone.clock.setTime(phone.clock.getTime() - 10 * DAY_MS);
    await reinstallApp(phone);
    expect(getLocalSteps(date)).toBe(8200);
  });

  it('uses a weight from before the retained months', async () => {
    const recordedAt = getDayStart(phone.getDate(-EVICTED_AGE_DAYS));
    await storeRecord(phone.server, { type: 'weight', weightKg: 72, recordedAt });
    await reinstallApp(phone);
    expect(selectLatestWeightKg(phone.account.localStore.getData(), phone.getDate())).toBe(72);
  });
});

describe('a month older than 13 months', () => {
  let oldDate;

  beforeEach(async () => {
    oldDate = phone.getDate();
    await phone.account.steps.saveManualSteps(oldDate, 4200);
    await phone.account.refresh();
    phone.clock.setTime(phone.clock.getTime() + EVICTED_AGE_DAYS * DAY_MS);
    phone.lifecycle.enterForeground();
    await phone.account.refresh();
    await phone.startApp();
  });

  it('is evicted from storage', () => {
    const keys = [...phone.plainStorage.items.keys()];
    expect(keys.filter((key) => key.endsWith(toMonthKey(oldDate)))).toEqual([]);
  });

  it('loads on demand', async () => {
    await phone.account.history.loadRange(getDayRange(oldDate));
    expect(getLocalSteps(oldDate)).toBe(4200);
  });

  it('loads completely after one of its records was uploaded', async () => {
    const recordedAt = getDayStart(oldDate);
    await saveRecord(phone.account, { id: randomUUID(), recordedAt, ...BLOOD_PRESSURE });
    await phone.account.sync.syncAllEntries();

    await phone.account.history.loadRange(getDayRange(oldDate));

    expect(getLocalSteps(oldDate)).toBe(4200);
  });

  it('is downloaded again when the clock is corrected', async () => {
    phone.clock.setTime(Date.now());
    await phone.startApp();
    await phone.account.refresh();
    expect(getLocalSteps(oldDate)).toBe(4200);
  });
});
