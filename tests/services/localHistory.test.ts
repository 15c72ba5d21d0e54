import { DAY_MS, getDayRange, getDayStart, toMonthKey } from '../../src/domain/dates';
import { selectLatestWeightKg, selectSteps } from '../../src/services/localStore/selectors';
import { readDailySteps, storeDailySteps, storeRecord } from '../support/backend';
import { createSignedInPhone } from '../support/TestPhone';

const EVICTED_AGE_DAYS = 430;

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

function getLocalSteps(date) {
  return selectSteps(phone.account.localStore.getData(), getDayRange(date)).get(date)?.steps;
}

/** iOS keeps the keychain when an app is removed. */
async function reinstallApp() {
  await phone.killApp();
  phone.plainStorage.items.clear();
  await phone.startApp();
  await phone.account.refresh();
}

describe('after a reinstall that keeps the sign-in', () => {
  it('downloads the history', async () => {
    await storeDailySteps(phone.server, phone.getDate(-100), 8200);
    await reinstallApp();
    expect(getLocalSteps(phone.getDate(-100))).toBe(8200);
  });

  it('does not overwrite a stored day with a lower value', async () => {
    await storeDailySteps(phone.server, phone.getDate(), 8200);
    phone.healthStore.stepsByDate = { [phone.getDate()]: 300 };
    await reinstallApp();
    expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 8200 }]);
  });

  it('uses a weight from before the retained months', async () => {
    const recordedAt = getDayStart(phone.getDate(-EVICTED_AGE_DAYS));
    await storeRecord(phone.server, { type: 'weight', weightKg: 72, recordedAt });
    await reinstallApp();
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

  it('is downloaded again when the clock is corrected', async () => {
    phone.clock.setTime(Date.now());
    await phone.startApp();
    await phone.account.refresh();
    expect(getLocalSteps(oldDate)).toBe(4200);
  });
});
