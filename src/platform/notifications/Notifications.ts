import type { EpochMs, MonthKey, TimeOfDay } from '../../domain/dates';
import type { Unsubscribe } from '../Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The screen that a tap on the notification opens. */
export type NotificationTarget =
  | { type: 'bloodPressure' }
  | { type: 'weeklySummary' }
  | { type: 'event'; eventId: string; month: MonthKey };

export interface LocalNotification {
  /** Scheduling an existing id replaces that notification. */
  id: string;
  title: string;
  body: string;
  /** A repeating trigger uses the phone's time zone. `weekday` is 0 for Sunday. */
  trigger:
    | ({ type: 'daily' } & TimeOfDay)
    | ({ type: 'weekly'; weekday: number } & TimeOfDay)
    | { type: 'once'; time: EpochMs };
  target: NotificationTarget;
}

export interface Notifications {
  /** Creates or renames the Android channel. Android 13 prompts only once a channel exists. */
  setChannelName(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also delivers, once, the tap that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
