import { getUserRef } from '../../../functions/src/firestore/collections';
import { HOUR_MS } from '../../../src/domain/dates';
import { createPhoneWithIsolatedEvents, getTwoHourWindow } from '../../support/events/eventPhone';
import { storeEvent } from '../../support/events/storeEvent';
import { parseJapanTime } from '../../support/parseJapanTime';
import { isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';
import { BLOOD_PRESSURE, createTestRecord } from '../../support/records/testRecords';
import { waitUntil } from '../../support/waitUntil';

const AT_7 = { isEnabled: true, time: { hour: 7, minute: 0 } };
const AT_18 = { isEnabled: true, time: { hour: 18, minute: 0 } };
const AT_21 = { isEnabled: true, time: { hour: 21, minute: 0 } };

let phone;
let staff;

/** Waits for the scheduler's own reaction to a change, without starting a run. */
async function listPending() {
  await waitForIdleNetwork();
  return [...phone.notifications.scheduled.values()];
}

async function listPendingIds() {
  return (await listPending()).map(({ id }) => id);
}

async function updatePreferences(changes) {
  await phone.services.reminders.updatePreferences(phone.account, changes);
  await waitForIdleNetwork();
}

function enterForegroundAt(dateTime) {
  phone.clock.setTime(parseJapanTime(dateTime));
  phone.lifecycle.enterForeground();
}

function waitForPersistedWalk() {
  return waitUntil(() => expect(phone.plainStorage.items.get('queryCache')).toContain('"walk"'));
}

function countEventRequests() {
  return network.requests.filter(isCallTo('listEvents')).length;
}

function storeWalk(start = '2027-01-20T09:00', fields = {}) {
  return storeEvent(staff, { id: 'walk', ...getTwoHourWindow(start), ...fields });
}

beforeEach(async () => {
  ({ phone, staff } = await createPhoneWithIsolatedEvents());
  phone.notifications.permission = 'granted';
});

it('schedules nothing and fetches no events by default', async () => {
  await storeWalk();
  phone.lifecycle.enterForeground();
  expect(await listPending()).toEqual([]);
  expect(countEventRequests()).toBe(0);
});

describe('a daily reminder at 18:00', () => {
  beforeEach(() => updatePreferences({ morning: AT_18 }));

  it('stays one reminder at 18:00 when the phone is off until 19:00', async () => {
    await phone.killApp();
    phone.clock.setTime(parseJapanTime('2027-01-08T19:00'));
    await phone.startApp();
    expect(await listPending()).toMatchObject([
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
    await updatePreferences(changes);
    expect((await listPending()).map(({ trigger }) => trigger.hour)).toEqual(expectedHours);
  });

  it('follows the language', async () => {
    await phone.services.preferences.update({ language: 'ja' });
    expect(await listPending()).toMatchObject([{ title: '血圧を測る時間です' }]);
  });

  it('is not scheduled again on a foreground without changes', async () => {
    const schedule = jest.spyOn(phone.notifications, 'schedule');
    enterForegroundAt('2027-01-08T18:01');
    await waitForIdleNetwork();
    expect(schedule).not.toHaveBeenCalled();
  });

  it('is scheduled at the next foreground after a failure', async () => {
    jest.spyOn(phone.notifications, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    await updatePreferences({ morning: AT_21 });
    phone.lifecycle.enterForeground();
    expect(await listPending()).toMatchObject([{ trigger: { hour: 21 } }]);
  });

  it('is cancelled when the account is erased', async () => {
    await phone.services.session.eraseAccount(phone.account);
    expect(await listPending()).toEqual([]);
  });

  it('is cancelled when the session is revoked', async () => {
    await getUserRef(phone.server.firestore, phone.server.userId).update({ tokenVersion: 1 });
    await phone.account.sync.syncAllEntries();
    expect(await listPending()).toEqual([]);
  });

  it('is cancelled on a cold start without a signed-in user', async () => {
    await phone.killApp();
    phone.keychain.items.clear();
    await phone.startApp();
    expect(await listPending()).toEqual([]);
  });
});

describe('a morning reminder at 7:00', () => {
  const DAILY_TRIGGER = { type: 'daily', hour: 7, minute: 0 };

  async function saveReadingAt(dateTime) {
    enterForegroundAt(dateTime);
    const { utcOffsetMinutes } = phone.clock;
    const value = createTestRecord(phone.clock.getTime(), { ...BLOOD_PRESSURE, utcOffsetMinutes });
    await phone.account.localStore.saveEntries([{ kind: 'record', value }]);
  }

  async function listTriggers() {
    return (await listPending()).map(({ trigger }) => trigger);
  }

  beforeEach(() => updatePreferences({ morning: AT_7 }));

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
    enterForegroundAt('2027-01-09T07:01');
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
  await updatePreferences({ hasWeeklySummary: true });
  expect(await listPending()).toMatchObject([
    {
      trigger: { type: 'weekly', weekday: 1, hour: 9, minute: 0 },
      target: { type: 'weeklySummary' },
    },
  ]);
});

describe('event reminders', () => {
  beforeEach(async () => {
    await storeWalk();
    await storeEvent(staff, {
      id: 'ube',
      municipalityId: '35202',
      ...getTwoHourWindow('2027-01-25T09:00'),
    });
    await updatePreferences({ hasMunicipalityEvents: true });
  });

  it('are at 18:00 on the day before each event of the municipality', async () => {
    expect(await listPending()).toEqual([
      {
        id: 'event_walk',
        title: 'Tomorrow: Morning walk',
        body: 'From 9:00 at Central Park.',
        trigger: { type: 'once', time: parseJapanTime('2027-01-19T18:00') },
        target: { type: 'event', eventId: 'walk', month: '2027-01' },
      },
    ]);
  });

  it('include a marked event in another municipality, months ahead', async () => {
    await storeEvent(staff, {
      id: 'may',
      municipalityId: '35202',
      ...getTwoHourWindow('2027-05-05T09:00'),
    });
    await updatePreferences({
      eventOverrides: [{ eventId: 'may', month: '2027-05', isEnabled: true }],
    });
    expect(await listPendingIds()).toEqual(['event_walk', 'event_may']);
  });

  it('omit an event whose reminder was turned off', async () => {
    await updatePreferences({
      eventOverrides: [{ eventId: 'walk', month: '2027-01', isEnabled: false }],
    });
    expect(await listPending()).toEqual([]);
  });

  it('follow a change of municipality', async () => {
    await phone.account.user.update({ municipalityId: '35202' });
    expect(await listPendingIds()).toEqual(['event_ube']);
  });

  it('follow an event that moved to the next month', async () => {
    await storeWalk('2027-02-03T09:00');
    enterForegroundAt('2027-01-09T08:00');
    expect(await listPending()).toMatchObject([
      { trigger: { time: parseJapanTime('2027-02-02T18:00') }, target: { month: '2027-02' } },
    ]);
  });

  it('follow an event that moved four months ahead', async () => {
    await storeWalk('2027-05-05T09:00');
    enterForegroundAt('2027-01-09T08:00');
    expect(await listPending()).toMatchObject([
      { trigger: { time: parseJapanTime('2027-05-04T18:00') } },
    ]);
  });

  it('follow a marked event that is moved after its month has ended', async () => {
    await updatePreferences({
      hasMunicipalityEvents: false,
      eventOverrides: [{ eventId: 'walk', month: '2027-01', isEnabled: true }],
    });
    enterForegroundAt('2027-02-01T08:00');
    await waitForIdleNetwork();
    await storeWalk('2027-05-05T09:00');

    enterForegroundAt('2027-02-02T08:00');

    expect(await listPending()).toMatchObject([{ target: { eventId: 'walk', month: '2027-05' } }]);
  });

  it('include a prefecture-wide event', async () => {
    await storeWalk('2027-01-22T09:00', { id: 'fair', municipalityId: undefined });
    enterForegroundAt('2027-01-09T08:00');
    expect(await listPendingIds()).toEqual(['event_walk', 'event_fair']);
  });

  it('omit a cancelled event after a sync five minutes later', async () => {
    await storeWalk(undefined, { cancelledAt: staff.now });
    enterForegroundAt('2027-01-08T12:05');
    await phone.account.sync.syncAllEntries();
    expect(await listPending()).toEqual([]);
  });

  describe('when the background task starts the app on the day of a cancelled event’s reminder', () => {
    beforeEach(async () => {
      await waitForPersistedWalk();
      await storeWalk(undefined, { cancelledAt: staff.now });
      phone.clock.setTime(parseJapanTime('2027-01-19T15:00'));
      await phone.startApp();
      await phone.backgroundTask.runTask();
    });

    it('are cancelled before the task ends', () => {
      expect(phone.notifications.scheduled.size).toBe(0);
    });

    it('no longer keep the task registered', async () => {
      await waitUntil(() => expect(phone.backgroundTask.isRegistered).toBe(false));
    });
  });

  it('send no request from the background task while the copy is recent and none is near', async () => {
    phone.clock.setTime(parseJapanTime('2027-01-08T18:00'));
    await phone.backgroundTask.runTask();
    expect(countEventRequests()).toBe(2);
  });

  it('omit a removed event', async () => {
    await staff.firestore.doc('events/walk').delete();
    enterForegroundAt('2027-01-09T08:00');
    expect(await listPending()).toEqual([]);
  });

  it('omit a reminder whose time has passed', async () => {
    enterForegroundAt('2027-01-19T18:00');
    expect(await listPending()).toEqual([]);
  });

  it('survive an offline cold start', async () => {
    await waitForPersistedWalk();
    await phone.killApp();
    network.setConnected(false);
    phone.clock.setTime(parseJapanTime('2027-01-09T08:00'));

    await phone.startApp();

    expect(await listPendingIds()).toEqual(['event_walk']);
  });

  it('fetch each of two months once within 12 hours', async () => {
    enterForegroundAt('2027-01-08T23:00');
    await waitForIdleNetwork();
    expect(countEventRequests()).toBe(2);
  });

  it('refetch each month only once after the phone’s clock is set back', async () => {
    enterForegroundAt('2027-01-02T12:00');
    await waitForIdleNetwork();
    expect(countEventRequests()).toBe(4);
  });

  it('are limited to the soonest that fit into 60 notifications', async () => {
    await updatePreferences({ morning: AT_18, evening: AT_21 });
    const eventIds = await Promise.all(
      Array.from({ length: 70 }, (_, index) => {
        const startsAt = parseJapanTime('2027-01-12T00:00') + index * HOUR_MS;
        return storeEvent(staff, { startsAt, endsAt: startsAt + HOUR_MS });
      }),
    );

    enterForegroundAt('2027-01-09T08:00');

    expect(await listPendingIds()).toEqual([
      'bloodPressure_morning',
      'bloodPressure_evening',
      ...eventIds.slice(0, 58).map((id) => `event_${id}`),
    ]);
  });
});
