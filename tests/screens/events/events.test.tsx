import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/dates';
import { createPhoneWithIsolatedEvents, getTwoHourWindow } from '../../support/events/eventPhone';
import { storeEvent } from '../../support/events/storeEvent';
import { parseJapanTime } from '../../support/parseJapanTime';
import { isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';
import { expectText, launchApp, pressControl } from '../../support/phone/screens';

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
    ['2027-01-12T00:00', ['Sunday, 10 January, 1 event', 'Monday, 11 January, 1 event']],
    [
      '2027-01-12T00:01',
      [
        'Sunday, 10 January, 1 event',
        'Monday, 11 January, 1 event',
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

  it('lists only the events of the selected day', async () => {
    await openCalendar({}, { title: 'Cooking class', ...getTwoHourWindow('2027-01-20T14:00') });
    await pressControl('Wednesday, 20 January, 1 event', 'radio');
    await expectText('Cooking class');
    expect(screen.queryByText('Morning walk')).toBeNull();
  });

  it('leads from an empty day of the next month to its first event', async () => {
    await openCalendar(getTwoHourWindow('2027-02-14T09:00'));
    await pressControl('Next month');
    await pressControl('Next event: 14 Feb');
    await expectText('Morning walk');
  });

  it('marks only the days of the selected municipality', async () => {
    await openCalendar({}, { municipalityId: '35202', ...getTwoHourWindow('2027-01-20T14:00') });
    await expectText('Central Park, Hagi City');
    await pressControl('Area, All areas');
    await pressControl('Ube City', 'radio');
    expect(await listMarkedDays()).toEqual(['Wednesday, 20 January, 1 event']);
  });

  it('says when a month has no events', async () => {
    await openCalendar();
    await expectText('No events this month');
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

    expect(network.requests.filter(isCallTo('listEvents'))).toHaveLength(1);
  });
});

describe('the event page', () => {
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
