import { getUserRef } from '../../../functions/src/firestore/collections';
import { HOUR_MS } from '../../../src/domain/dates';
import { createPhoneWithIsolatedEvents, getTwoHourWindow } from '../../support/events/eventPhone';
import { storeEvent } from '../../support/events/storeEvent';
import { parseJapanTime } from '../../support/parseJapanTime';
import { isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';
import { waitUntil } from '../../support/waitUntil';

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

function storeWalk(start = '2027-01-20T09:00') {
  return storeEvent(staff, { id: 'walk', ...getTwoHourWindow(start) });
}

beforeEach(async () => {
  ({ phone, staff } = await createPhoneWithIsolatedEvents());
  phone.notifications.permission = 'granted';
});

it('schedules nothing and fetches no events by default', async () => {
  await storeWalk();
  phone.lifecycle.enterForeground();
  expect(await listPending()).toEqual([]);
  expect(network.requests.filter(isCallTo('listEvents'))).toEqual([]);
});

describe('a daily reminder at 18:00', () => {
  beforeEach(() => updatePreferences({ first: AT_18 }));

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
    ['only the evening reminder on', { first: { ...AT_18, isEnabled: false }, evening: AT_21 }, []],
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
    await updatePreferences({ first: AT_21 });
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
    await waitUntil(() => expect(phone.plainStorage.items.get('queryCache')).toContain('"walk"'));
    await phone.killApp();
    network.setConnected(false);
    phone.clock.setTime(parseJapanTime('2027-01-09T08:00'));

    await phone.startApp();

    expect(await listPendingIds()).toEqual(['event_walk']);
  });

  it('fetch each of two months once a day', async () => {
    enterForegroundAt('2027-01-08T23:00');
    await waitForIdleNetwork();
    expect(network.requests.filter(isCallTo('listEvents'))).toHaveLength(2);
  });

  it('are limited to the soonest that fit into 60 notifications', async () => {
    await updatePreferences({ first: AT_18, evening: AT_21 });
    const eventIds = await Promise.all(
      Array.from({ length: 70 }, (_, index) => {
        const startsAt = parseJapanTime('2027-01-12T00:00') + index * HOUR_MS;
        return storeEvent(staff, { startsAt, endsAt: startsAt + HOUR_MS });
      }),
    );

    enterForegroundAt('2027-01-09T08:00');

    expect(await listPendingIds()).toEqual([
      'bloodPressure_first',
      'bloodPressure_evening',
      ...eventIds.slice(0, 58).map((id) => `event_${id}`),
    ]);
  });
});
