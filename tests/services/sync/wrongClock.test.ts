import { DAY_MS } from '../../../src/domain/dates';
import { Formatter } from '../../../src/i18n/Formatter';
import { loadFullHistory, shareLoadedHistory } from '../../../src/services/reports/exportHistory';
import { delayNextRequest } from '../../support/phone/delayNextRequest';
import { isCallTo } from '../../support/phone/network';
import { reinstallApp } from '../../support/phone/reinstallApp';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { uploadRecord } from '../../support/records/phoneRecords';
import { WEIGHT } from '../../support/records/testRecords';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function restartWithClockError(dayCount) {
  phone.clock.setTime(Date.now() + dayCount * DAY_MS);
  await phone.startApp();
  await phone.account.refresh();
}

async function exportCsv() {
  await loadFullHistory(phone.account);
  const { t } = phone.services.i18n;
  await shareLoadedHistory(phone.account, t, new Formatter('en', t, phone.getDate()));
  return phone.sharing.shareCsv.mock.lastCall[1];
}

describe('the export', () => {
  it.each([-365, 500])('has today’s record while the clock is off by %d days', async (dayCount) => {
    await uploadRecord(phone, WEIGHT);
    await restartWithClockError(dayCount);
    expect(await exportCsv()).toContain('64.2');
  });

  it.each([-365, 5])('has a record saved while the clock was off by %d days', async (dayCount) => {
    await restartWithClockError(dayCount);
    await uploadRecord(phone, WEIGHT);
    await restartWithClockError(0);
    expect(await exportCsv()).toContain('64.2');
  });

  it('downloads a record dated years before the sign-up', async () => {
    await uploadRecord(phone, WEIGHT, -2000);
    await reinstallApp(phone);
    expect(await exportCsv()).toContain('64.2');
  });
});

it('does not count a suspension during the call as a clock offset', async () => {
  const delayedCall = delayNextRequest(isCallTo('awardPoints'));
  const sync = phone.account.sync.syncAllEntries();
  const sendCall = await delayedCall;
  phone.clock.setTime(phone.clock.getTime() + DAY_MS);

  sendCall();
  await sync;

  expect(phone.account.sync.store.getState().clockOffsetMs).toBe(0);
});
