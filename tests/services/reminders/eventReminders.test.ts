import { HOUR_MS } from '../../../src/domain/dates';
import { createPhoneWithIsolatedEvents, getTwoHourWindow } from '../../support/events/eventPhone';
import { storeEvent } from '../../support/events/storeEvent';
import { parseJapanTime } from '../../support/parseJapanTime';
import { isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';
import {
  enterForegroundAt,
  listPendingIds,
  listPendingReminders,
  updatePreferences,
} from '../../support/reminders/phoneReminders';
import { waitUntil } from '../../support/waitUntil';

const AT_18 = { isEnabled: true, time: { hour: 18, minute: 0 } };
const AT_21 = { isEnabled: true, time: { hour: 21, minute: 0 } };

let phone;
let staff;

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
  expect(await listPendingReminders(phone)).toEqual([]);
  expect(countEventRequests()).toBe(0);
});

describe('event reminders', () => {
  beforeEach(async () => {
    await storeWalk();
    await storeEvent(staff, {
      id: 'ube',
      municipalityId: '35202',
      ...getTwoHourWindow('2027-01-25T09:00'),
    });
    await updatePreferences(phone, { hasMunicipalityEvents: true });
  });

  it('are at 18:00 on the day before each event of the municipality', async () => {
    expect(await listPendingReminders(phone)).toEqual([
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
    await updatePreferences(phone, {
      eventOverrides: [{ eventId: 'may', month: '2027-05', isEnabled: true }],
    });
    expect(await listPendingIds(phone)).toEqual(['event_walk', 'event_may']);
  });

  it('omit an event whose reminder was turned off', async () => {
    await updatePreferences(phone, {
      eventOverrides: [{ eventId: 'walk', month: '2027-01', isEnabled: false }],
    });
    expect(await listPendingReminders(phone)).toEqual([]);
  });

  it('follow a change of municipality', async () => {
    await phone.account.user.update({ municipalityId: '35202' });
    expect(await listPendingIds(phone)).toEqual(['event_ube']);
  });

  it('follow an event that moved to the next month', async () => {
    await storeWalk('2027-02-03T09:00');
    enterForegroundAt(phone, '2027-01-09T08:00');
    expect(await listPendingReminders(phone)).toMatchObject([
      { trigger: { time: parseJapanTime('2027-02-02T18:00') }, target: { month: '2027-02' } },
    ]);
  });

  it('follow an event that moved four months ahead', async () => {
    await storeWalk('2027-05-05T09:00');
    enterForegroundAt(phone, '2027-01-09T08:00');
    expect(await listPendingReminders(phone)).toMatchObject([
      { trigger: { time: parseJapanTime('2027-05-04T18:00') } },
    ]);
  });

  it('follow a marked event that is moved after its month has ended', async () => {
    await updatePreferences(phone, {
      hasMunicipalityEvents: false,
      eventOverrides: [{ eventId: 'walk', month: '2027-01', isEnabled: true }],
    });
    enterForegroundAt(phone, '2027-02-01T08:00');
    await waitForIdleNetwork();
    await storeWalk('2027-05-05T09:00');

    enterForegroundAt(phone, '2027-02-02T08:00');

    expect(await listPendingReminders(phone)).toMatchObject([
      { target: { eventId: 'walk', month: '2027-05' } },
    ]);
  });

  it('include a prefecture-wide event', async () => {
    await storeWalk('2027-01-22T09:00', { id: 'fair', municipalityId: undefined });
    enterForegroundAt(phone, '2027-01-09T08:00');
    expect(await listPendingIds(phone)).toEqual(['event_walk', 'event_fair']);
  });

  it('omit a cancelled event after a sync five minutes later', async () => {
    await storeWalk(undefined, { cancelledAt: staff.now });
    enterForegroundAt(phone, '2027-01-08T12:05');
    await phone.account.sync.syncAllEntries();
    expect(await listPendingReminders(phone)).toEqual([]);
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
    enterForegroundAt(phone, '2027-01-09T08:00');
    expect(await listPendingReminders(phone)).toEqual([]);
  });

  it('omit a reminder whose time has passed', async () => {
    enterForegroundAt(phone, '2027-01-19T18:00');
    expect(await listPendingReminders(phone)).toEqual([]);
  });

  it('survive an offline cold start', async () => {
    await waitForPersistedWalk();
    await phone.killApp();
    network.setConnected(false);
    phone.clock.setTime(parseJapanTime('2027-01-09T08:00'));

    await phone.startApp();

    expect(await listPendingIds(phone)).toEqual(['event_walk']);
  });

  it('fetch each of two months once within 12 hours', async () => {
    enterForegroundAt(phone, '2027-01-08T23:00');
    await waitForIdleNetwork();
    expect(countEventRequests()).toBe(2);
  });

  it('refetch each month only once after the phone’s clock is set back', async () => {
    enterForegroundAt(phone, '2027-01-02T12:00');
    await waitForIdleNetwork();
    expect(countEventRequests()).toBe(4);
  });

  it('are limited to the soonest that fit into 60 notifications', async () => {
    await updatePreferences(phone, { morning: AT_18, evening: AT_21 });
    const eventIds = await Promise.all(
      Array.from({ length: 70 }, (_, index) => {
        const startsAt = parseJapanTime('2027-01-12T00:00') + index * HOUR_MS;
        return storeEvent(staff, { startsAt, endsAt: startsAt + HOUR_MS });
      }),
    );

    enterForegroundAt(phone, '2027-01-09T08:00');

    expect(await listPendingIds(phone)).toEqual([
      'bloodPressure_morning',
      'bloodPressure_evening',
      ...eventIds.slice(0, 58).map((id) => `event_${id}`),
    ]);
  });
});
