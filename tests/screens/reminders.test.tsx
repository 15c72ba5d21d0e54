import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { createPhoneWithIsolatedEvents, getTwoHourWindow } from '../support/events/eventPhone';
import { storeEvent } from '../support/events/storeEvent';
import { openMenuRow } from '../support/menu/openMenuRow';
import { parseJapanTime } from '../support/parseJapanTime';
import { expectText, launchApp, pressControl, waitForSync } from '../support/phone/screens';

const EVENT_TARGET = { type: 'event', eventId: 'walk', month: '2027-02' };

let phone;
let staff;

function openNotifications() {
  return openMenuRow(phone, /^Notifications/);
}

async function enableSwitch(name) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', true);
}

function listDisabledFlags() {
  return screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.disabled);
}

function expectTriggers(expectedTriggers) {
  return waitFor(() => {
    const triggers = [...phone.notifications.scheduled.values()].map(({ trigger }) => trigger);
    expect(triggers).toEqual(expectedTriggers);
  });
}

beforeEach(async () => {
  ({ phone, staff } = await createPhoneWithIsolatedEvents());
  await storeEvent(staff, { id: 'walk', ...getTwoHourWindow('2027-02-01T09:00') });
});

describe('the Notifications screen', () => {
  it('schedules the morning reminder at the chosen time', async () => {
    await openNotifications();
    await enableSwitch('Morning reminder');
    await pressControl('Morning time, 7:00');
    fireEvent(screen.getByTestId('DateTimePicker'), 'change', parseJapanTime('2027-01-08T06:30'));
    await expectTriggers([{ type: 'daily', hour: 6, minute: 30 }]);
  });

  it('shows both times in the Menu', async () => {
    await openNotifications();
    await enableSwitch('Morning reminder');
    await enableSwitch('Evening reminder');
    await pressControl('Back');
    await expectText('Blood pressure at 7:00 and 21:00');
  });

  it('lists the events that have a reminder', async () => {
    await openNotifications();
    await enableSwitch('Events in my area');
    await expectText('Morning walk');
  });

  it.each(['denied', 'undetermined'])(
    'disables the switches when a refusal is reported as %s',
    async (promptResult) => {
      phone.notifications.promptResult = promptResult;
      await openNotifications();
      await enableSwitch('Morning reminder');
      await expectText('Notifications are not allowed');
      expect(listDisabledFlags()).toEqual([true, true, true, true]);
    },
  );

  it('enables the switches on return from the settings', async () => {
    phone.notifications.permission = 'denied';
    phone.links.openAppSettings.mockImplementation(async () => {
      phone.notifications.permission = 'granted';
    });
    await openNotifications();
    await pressControl('Open settings');

    phone.lifecycle.enterForeground();

    await waitFor(() => expect(listDisabledFlags()).toEqual([false, false, false, false]));
  });
});

it('states the day and time of the reminder on an event’s page', async () => {
  phone.notifications.tapNotification(EVENT_TARGET);
  await launchApp(phone);
  expect(await screen.findByHintText('31 Jan, at about 18:00')).toBeVisible();
});

it('schedules a reminder for an event that is marked on its page', async () => {
  phone.notifications.tapNotification(EVENT_TARGET);
  await launchApp(phone);
  await enableSwitch('Remind me the day before');
  await expectTriggers([{ type: 'once', time: parseJapanTime('2027-01-31T18:00') }]);
});

describe.each([
  ['a blood pressure reminder', { type: 'bloodPressure' }, 'Add record'],
  ['an event reminder', EVENT_TARGET, 'An easy 4 km walk.'],
  ['the reminder of a removed event', { ...EVENT_TARGET, eventId: 'removed' }, 'Event not found'],
])('a tap on %s', (_, target, expectedText) => {
  it('opens its screen from a cold start', async () => {
    phone.notifications.tapNotification(target);
    await launchApp(phone);
    await expectText(expectedText);
  });

  it('opens its screen in the running app', async () => {
    await launchApp(phone);
    await waitForSync();
    phone.notifications.tapNotification(target);
    await expectText(expectedText);
  });
});
