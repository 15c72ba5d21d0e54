import * as ExpoNotifications from 'expo-notifications';
import { createNotifications } from './createNotifications';

// jest-expo identifies as Expo Go, in which expo-notifications logs a warning at import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const REMINDER = {
  id: 'morning',
  title: 'Blood pressure',
  body: 'Time to measure',
  trigger: { type: 'daily', hour: 7, minute: 30 },
  target: { type: 'bloodPressure' },
};
const EVENT_TARGET = { type: 'event', eventId: 'event-1', month: '2026-06' };

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.resetAllMocks();
});

it('shows notifications that arrive in the foreground', async () => {
  createNotifications();

  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

describe.each([
  ['getPermission', 'getPermissionsAsync'],
  ['requestPermission', 'requestPermissionsAsync'],
])('%s', (methodName, libraryFunctionName) => {
  it.each([
    ['granted', { status: 'granted', canAskAgain: true }],
    ['undetermined', { status: 'undetermined', canAskAgain: true }],
    ['undetermined', { status: 'denied', canAskAgain: true }],
    ['denied', { status: 'denied', canAskAgain: false }],
  ])('returns %s for %j', async (expected, response) => {
    jest.mocked(ExpoNotifications)[libraryFunctionName].mockResolvedValue(response);

    expect(await createNotifications()[methodName]()).toBe(expected);
  });
});

describe('scheduling', () => {
  it('names the reminders channel', async () => {
    await createNotifications().setChannelName('お知らせ');

    expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'reminders',
      expect.objectContaining({ name: 'お知らせ' }),
    );
  });

  it('schedules a daily notification under its id', async () => {
    await createNotifications().schedule(REMINDER);

    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'morning',
      content: {
        title: 'Blood pressure',
        body: 'Time to measure',
        data: { type: 'bloodPressure' },
        sound: true,
      },
      trigger: { type: 'daily', hour: 7, minute: 30, channelId: 'reminders' },
    });
  });

  it('converts a once trigger to a date trigger', async () => {
    const trigger = { type: 'once', time: 1_800_000_000_000 };

    await createNotifications().schedule({ ...REMINDER, trigger });

    const [request] = ExpoNotifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toEqual({
      type: 'date',
      date: 1_800_000_000_000,
      channelId: 'reminders',
    });
  });

  it('converts weekday 1 to Monday, which the library numbers 2', async () => {
    const trigger = { type: 'weekly', weekday: 1, hour: 9, minute: 0 };

    await createNotifications().schedule({ ...REMINDER, trigger });

    const [request] = ExpoNotifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toEqual({ ...trigger, weekday: 2, channelId: 'reminders' });
  });

  it('lists the identifiers of scheduled requests', async () => {
    ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'morning' },
      { identifier: 'evening' },
    ]);

    expect(await createNotifications().listScheduledIds()).toEqual(['morning', 'evening']);
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  function emitTap(data) {
    const [handleResponse] =
      ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
    handleResponse(createResponse(data));
  }

  it.each([{ type: 'bloodPressure' }, { type: 'weeklySummary' }, EVENT_TARGET])(
    'delivers the target %j',
    (target) => {
      createNotifications().subscribeToTaps(listener);

      emitTap(target);

      expect(listener).toHaveBeenCalledWith(target);
    },
  );

  it.each([undefined, null, { type: 'unknown' }, { type: 'event' }])(
    'ignores the data %j',
    (data) => {
      createNotifications().subscribeToTaps(listener);

      emitTap(data);

      expect(listener).not.toHaveBeenCalled();
    },
  );

  it('delivers the tap that launched the app to the first subscription only', () => {
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(createResponse(EVENT_TARGET));
    ExpoNotifications.clearLastNotificationResponse.mockImplementation(() => {
      ExpoNotifications.getLastNotificationResponse.mockReturnValue(null);
    });
    const notifications = createNotifications();

    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[EVENT_TARGET]]);
  });
});
