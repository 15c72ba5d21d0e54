import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/dates';
import { createPhoneWithIsolatedEvents, getTwoHourWindow } from '../../support/events/eventPhone';
import { storeEvent } from '../../support/events/storeEvent';
import { parseJapanTime } from '../../support/parseJapanTime';
import { isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';
import { expectText, launchApp, pressControl } from '../../support/phone/screens';
import { pullToRefreshList } from '../../support/phone/scrolling';
import { setServerClock } from '../../support/server/serverClock';

const UBE_EVENT = { municipalityId: '35202', ...getTwoHourWindow('2027-01-20T14:00') };

let phone;
let staff;

async function openCalendar(...events) {
  await Promise.all(events.map((fields) => storeEvent(staff, fields)));
  await launchApp(phone);
  await pressControl('Events', 'tab');
}

async function openEvent(fields) {
  await openCalendar(fields);
  await pressControl(/Morning walk/);
}

async function listMarkedDays() {
  const days = await screen.findAllByRole('radio', { name: /\d events?$/ });
  return days.map(({ props }) => props.accessibilityLabel);
}

beforeEach(async () => {
  ({ phone, staff } = await createPhoneWithIsolatedEvents());
});

describe('the calendar', () => {
  it.each([
    [
      '2027-01-12T00:00',
      ['Sunday, 10 January, 1 event', 'Monday, 11 January, Public holiday, 1 event'],
    ],
    [
      '2027-01-12T00:01',
      [
        'Sunday, 10 January, 1 event',
        'Monday, 11 January, Public holiday, 1 event',
        'Tuesday, 12 January, 1 event',
      ],
    ],
  ])('marks every day of an event from 10 January to %s', async (end, expectedLabels) => {
    await openCalendar({
      startsAt: parseJapanTime('2027-01-10T00:00'),
      endsAt: parseJapanTime(end),
    });
    expect(await listMarkedDays()).toEqual(expectedLabels);
  });

  it('omits the events before the selected day', async () => {
    await openCalendar({}, { title: 'Cooking class', ...getTwoHourWindow('2027-01-20T14:00') });
    await pressControl('Wednesday, 20 January, 1 event', 'radio');
    await expectText('Cooking class');
    expect(screen.queryByText('Morning walk')).toBeNull();
  });

  it('lists a coming event of the next month', async () => {
    await openCalendar(getTwoHourWindow('2027-02-14T09:00'));
    await expectText('Sun 14 Feb · Central Park');
  });

  it('opens on the resident’s municipality and prefecture-wide events', async () => {
    await openCalendar({}, UBE_EVENT, {
      municipalityId: undefined,
      ...getTwoHourWindow('2027-01-21T14:00'),
    });
    expect(await listMarkedDays()).toEqual([
      'Friday, 8 January, 1 event',
      'Thursday, 21 January, 1 event',
    ]);
  });

  it('marks only the days of the chosen municipality, also after a restart', async () => {
    await openCalendar({}, UBE_EVENT);
    await pressControl('Area, Hagi City');
    await pressControl('Ube City', 'radio');
    await openCalendar();
    expect(await listMarkedDays()).toEqual(['Wednesday, 20 January, 1 event']);
  });

  it('offers all areas when the municipality has no event', async () => {
    await openCalendar(UBE_EVENT);
    await pressControl('Show all areas');
    await expectText('Wed 20 Jan · Central Park, Ube City');
  });

  it('replaces the empty state with an added event after a pull to refresh', async () => {
    await openCalendar();
    await expectText('No events this month');
    await storeEvent(staff);
    pullToRefreshList();
    await expectText('Morning walk');
  });

  it('refetches at a foreground after six minutes in which no timer ran', async () => {
    await openCalendar({ id: 'walk' });
    await expectText('Morning walk');
    await storeEvent(staff, { id: 'walk', cancelledAt: staff.now });
    phone.clock.setTime(staff.now + 6 * MINUTE_MS);
    const getNow = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 6 * MINUTE_MS);

    phone.lifecycle.enterForeground();
    getNow.mockRestore();

    await expectText('Cancelled');
  });

  it('shows the cached copy and its time when a refresh fails offline', async () => {
    await openCalendar({});
    await expectText('Morning walk');

    network.setConnected(false);
    await phone.services.queryClient.refetchQueries({ queryKey: ['events'] });

    await expectText(/^Offline\. Showing the copy from .*\d:\d\d\.$/);
    await expectText('Morning walk');
  });

  it('shows an error offline without a cached copy', async () => {
    network.setConnected(false);
    await openCalendar({});
    await expectText('Could not load this');
  });

  it('does not refetch stale events while another tab is shown', async () => {
    await openCalendar({});
    await expectText('Morning walk');
    await pressControl('Home', 'tab');
    await phone.services.queryClient.invalidateQueries({
      queryKey: ['events'],
      refetchType: 'none',
    });

    phone.lifecycle.enterForeground();
    await waitForIdleNetwork();

    expect(network.requests.filter(isCallTo('listEvents'))).toHaveLength(2);
  });
});

it('opens the next local event from Home', async () => {
  await storeEvent(staff, getTwoHourWindow('2027-01-09T09:00'));
  await launchApp(phone);
  await pressControl('Morning walk, Tomorrow 9:00 · Central Park');
  await expectText('An easy 4 km walk.');
});

describe('the event page', () => {
  it('states the reason for a cancellation', async () => {
    await openEvent({ cancelledAt: staff.now, cancellationReason: 'A typhoon is approaching.' });
    await expectText('A typhoon is approaching.');
  });

  it('shows an event that has moved to another month', async () => {
    await storeEvent(staff, { id: 'walk', ...getTwoHourWindow('2027-05-06T09:00') });
    phone.notifications.tapNotification({ type: 'event', eventId: 'walk', month: '2027-01' });
    await launchApp(phone);
    await expectText('Thursday, 6 May');
  });

  it('dials a full-width phone number', async () => {
    await openEvent({ phone: '０８３－０００－０１００（健康課）' });
    await pressControl(/, Call$/);
    expect(phone.links.openUrl).toHaveBeenCalledWith('tel:0830000100');
  });

  it('shares the title, time, venue and link', async () => {
    await openEvent({ url: 'https://example.jp/' });
    await pressControl('Share');
    expect(phone.sharing.shareText).toHaveBeenCalledWith(
      'Morning walk\nFriday, 8 January 11:00–13:00\nCentral Park, Hagi City\nhttps://example.jp/',
    );
  });

  it('fills in the phone’s calendar form', async () => {
    const times = getTwoHourWindow('2027-01-10T09:00');
    await openEvent({ ...times, feeText: '300円' });
    await pressControl('Add to calendar');
    expect(phone.links.openCalendarForm).toHaveBeenCalledWith({
      ...times,
      title: 'Morning walk',
      location: 'Central Park, Hagi City',
      notes: 'An easy 4 km walk.\n300円',
    });
  });

  it('enables check-in when the event has started by the server’s clock only', async () => {
    setServerClock({ getTime: () => parseJapanTime('2027-01-08T12:08') });
    await openEvent(getTwoHourWindow('2027-01-08T12:05'));
    expect(await screen.findByRole('button', { name: 'Check in', disabled: false })).toBeVisible();
  });

  it.each([
    ['2027-01-10T09:00', 'Check-in opens on 10 Jan at 9:00'],
    ['2027-01-08T09:00', 'Check-in has closed'],
  ])('disables check-in for an event at %s, and says "%s"', async (start, hint) => {
    await openCalendar(getTwoHourWindow(start));
    await pressControl(/1 event$/, 'radio');
    await pressControl(/Morning walk/);
    await expectText(hint);
    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  });

  it('enables check-in when the event starts while the page is open', async () => {
    await openEvent(getTwoHourWindow('2027-01-08T13:00'));
    await waitForIdleNetwork();
    phone.clock.advanceTime(HOUR_MS);
    expect(await screen.findByRole('button', { name: 'Check in', disabled: false })).toBeVisible();
  });

  it('says that check-in needs a connection', async () => {
    await openEvent({});
    network.setConnected(false);
    await expectText('You need a connection to check in');
  });

  it('opens the map with the Japanese names of the venue and its area', async () => {
    await openEvent({ venue: '中央公園', venueEn: 'Central Park' });
    await pressControl('Central Park, Hagi City · Open map');
    expect(phone.links.openMap).toHaveBeenCalledWith('山口県萩市 中央公園');
  });
});
