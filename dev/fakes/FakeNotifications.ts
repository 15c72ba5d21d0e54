import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from '../../src/platform/notifications/Notifications';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { Emitter } from './Emitter';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** The permission that results from the prompt. */
  promptResult: NotificationPermission = 'granted';
  channelName: string | null = null;
  readonly scheduled = new Map<string, LocalNotification>();
  private readonly taps = new Emitter<NotificationTarget>();
  private launchTarget: NotificationTarget | null = null;

  async setChannelName(name: string): Promise<void> {
    this.channelName = name;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  /** Like Android 13, it shows no prompt until a channel exists. */
  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined' && this.channelName !== null) {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async schedule(notification: LocalNotification): Promise<void> {
    this.scheduled.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
    if (this.launchTarget !== null) listener(this.launchTarget);
    this.launchTarget = null;
    return this.taps.subscribe(listener);
  }

  /** Without a subscriber, this is the tap that launches the app. */
  tapNotification(target: NotificationTarget): void {
    if (this.taps.hasListeners) this.taps.emit(target);
    else this.launchTarget = target;
  }
}
