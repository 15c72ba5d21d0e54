import * as ExpoNotifications from 'expo-notifications';
import type { Unsubscribe } from '../Unsubscribe';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from './Notifications';

const CHANNEL_ID = 'reminders';
const FOREGROUND_BEHAVIOR: ExpoNotifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function toPermission({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  // Android 13 and later report the status `denied` even before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

function toTriggerInput(
  trigger: LocalNotification['trigger'],
): ExpoNotifications.SchedulableNotificationTriggerInput {
  const { DAILY, DATE, WEEKLY } = ExpoNotifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'once') return { type: DATE, date: trigger.time, channelId: CHANNEL_ID };
  const fields = { hour: trigger.hour, minute: trigger.minute, channelId: CHANNEL_ID };
  if (trigger.type === 'daily') return { type: DAILY, ...fields };
  // expo-notifications numbers Sunday as 1.
  return { type: WEEKLY, weekday: trigger.weekday + 1, ...fields };
}

/** Scheduled notifications survive app updates, so `data` may come from another version. */
function parseTarget(data: Record<string, unknown> | undefined): NotificationTarget | null {
  const { type, eventId, month } = data ?? {};
  if (type === 'bloodPressure' || type === 'weeklySummary') return { type };
  if (type === 'event' && typeof eventId === 'string' && typeof month === 'string') {
    return { type, eventId, month };
  }
  return null;
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
  function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive the same tap.
    ExpoNotifications.clearLastNotificationResponse();
    const target = parseTarget(notification.request.content.data);
    if (target) listener(target);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async setChannelName(name) {
      const importance = ExpoNotifications.AndroidImportance.HIGH;
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    },
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await ExpoNotifications.requestPermissionsAsync()),
    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async schedule({ id, title, body, trigger, target }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        trigger: toTriggerInput(trigger),
      });
    },
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    subscribeToTaps,
  };
}
