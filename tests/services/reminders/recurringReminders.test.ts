import { getUserRef } from '../../../functions/src/firestore/collections';
import { createPhoneWithIsolatedEvents } from '../../support/events/eventPhone';
import { parseJapanTime } from '../../support/parseJapanTime';
import { waitForIdleNetwork } from '../../support/phone/network';
import { BLOOD_PRESSURE, createTestRecord } from '../../support/records/testRecords';
import {
  enterForegroundAt,
  listPendingReminders,
  updatePreferences,
} from '../../support/reminders/phoneReminders';

const AT_7 = { isEnabled: true, time: { hour: 7, minute: 0 } };
const AT_18 = { isEnabled: true, time: { hour: 18, minute: 0 } };
const AT_21 = { isEnabled: true, time: { hour: 21, minute: 0 } };

let phone;

beforeEach(async () => {
  ({ phone } = await createPhoneWithIsolatedEvents());
  phone.notifications.permission = 'granted';
});

describe('a daily reminder at 18:00', () => {
  beforeEach(() => updatePreferences(phone, { morning: AT_18 }));

  it('stays one reminder at 18:00 when the phone is off until 19:00', async () => {
    await phone.killApp();
    phone.clock.setTime(parseJapanTime('2027-01-08T19:00'));
    await phone.startApp();
    expect(await listPendingReminders(phone)).toMatchObject([
      { trigger: { type: 'daily', hour: 18, minute: 0 } },
    ]);
  });

  it.each([
    ['an evening reminder', { evening: AT_21 }, [18, 21]],
    ['an evening reminder at the same time', { evening: AT_18 }, [18]],
    [
      'only the evening reminder on',
      { morning: { ...AT_18, isEnabled: false }, evening: AT_21 },
      [21],
    ],
  ])('with %s', async (_, changes, expectedHours) => {
    await updatePreferences(phone, changes);
    expect((await listPendingReminders(phone)).map(({ trigger }) => trigger.hour)).toEqual(
      expectedHours,
    );
  });

  it('follows the language', async () => {
    await phone.services.preferences.update({ language: 'ja' });
    expect(await listPendingReminders(phone)).toMatchObject([{ title: '血圧を測る時間です' }]);
  });

  it('is not scheduled again on a foreground without changes', async () => {
    const schedule = jest.spyOn(phone.notifications, 'schedule');
    enterForegroundAt(phone, '2027-01-08T18:01');
    await waitForIdleNetwork();
    expect(schedule).not.toHaveBeenCalled();
  });

  it('is scheduled at the next foreground after a failure', async () => {
    jest.spyOn(phone.notifications, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    await updatePreferences(phone, { morning: AT_21 });
    phone.lifecycle.enterForeground();
    expect(await listPendingReminders(phone)).toMatchObject([{ trigger: { hour: 21 } }]);
  });

  it('is cancelled when the account is erased', async () => {
    await phone.services.session.eraseAccount(phone.account);
    expect(await listPendingReminders(phone)).toEqual([]);
  });

  it('is cancelled when the session is revoked', async () => {
    await getUserRef(phone.server.firestore, phone.server.userId).update({ tokenVersion: 1 });
    await phone.account.sync.syncAllEntries();
    expect(await listPendingReminders(phone)).toEqual([]);
  });

  it('is cancelled on a cold start without a signed-in user', async () => {
    await phone.killApp();
    phone.keychain.items.clear();
    await phone.startApp();
    expect(await listPendingReminders(phone)).toEqual([]);
  });
});

describe('a morning reminder at 7:00', () => {
  const DAILY_TRIGGER = { type: 'daily', hour: 7, minute: 0 };

  async function saveReadingAt(dateTime) {
    enterForegroundAt(phone, dateTime);
    const { utcOffsetMinutes } = phone.clock;
    const value = createTestRecord(phone.clock.getTime(), { ...BLOOD_PRESSURE, utcOffsetMinutes });
    await phone.account.localStore.saveEntries([{ kind: 'record', value }]);
  }

  async function listTriggers() {
    return (await listPendingReminders(phone)).map(({ trigger }) => trigger);
  }

  beforeEach(() => updatePreferences(phone, { morning: AT_7 }));

  it('skips only Saturday 9 January after a reading at 6:30 on that day', async () => {
    await saveReadingAt('2027-01-09T06:30');
    expect(await listTriggers()).toEqual([
      ...[0, 1, 2, 3, 4, 5].map((weekday) => ({ type: 'weekly', weekday, hour: 7, minute: 0 })),
      { type: 'once', time: parseJapanTime('2027-01-16T07:00') },
    ]);
  });

  it('skips Friday after a reading at 6:30 on Friday in Honolulu', async () => {
    phone.clock.utcOffsetMinutes = -600;
    await saveReadingAt('2027-01-09T01:30');
    expect((await listTriggers())[5]).toEqual({
      type: 'once',
      time: parseJapanTime('2027-01-16T02:00'),
    });
  });

  it('is daily again at the first foreground after the skipped time', async () => {
    await saveReadingAt('2027-01-09T06:30');
    await waitForIdleNetwork();
    enterForegroundAt(phone, '2027-01-09T07:01');
    expect(await listTriggers()).toEqual([DAILY_TRIGGER]);
  });

  it.each(['2027-01-08T21:00', '2027-01-09T00:30', '2027-01-09T07:30'])(
    'stays daily after a reading at %s',
    async (dateTime) => {
      await saveReadingAt(dateTime);
      expect(await listTriggers()).toEqual([DAILY_TRIGGER]);
    },
  );
});

it('schedules the weekly summary for Monday at 9:00', async () => {
  await updatePreferences(phone, { hasWeeklySummary: true });
  expect(await listPendingReminders(phone)).toMatchObject([
    {
      trigger: { type: 'weekly', weekday: 1, hour: 9, minute: 0 },
      target: { type: 'weeklySummary' },
    },
  ]);
});
