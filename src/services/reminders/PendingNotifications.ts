import type { LocalNotification, Notifications } from '../../platform/notifications/Notifications';

/** The notifications that the system holds for the app. */
export class PendingNotifications {
  private readonly notifications: Notifications;
  /** Starts empty, so each launch schedules everything again: a force-stop drops Android alarms. */
  private readonly scheduledJsonById = new Map<string, string>();

  constructor(notifications: Notifications) {
    this.notifications = notifications;
  }

  /** Cancels every other notification, then schedules those that are new or changed. */
  async replaceAll(expectedNotifications: LocalNotification[]): Promise<void> {
    const expectedIds = new Set(expectedNotifications.map(({ id }) => id));
    const pendingIds = await this.notifications.listScheduledIds();
    for (const id of pendingIds) {
      if (!expectedIds.has(id)) await this.notifications.cancel(id);
    }

    for (const notification of expectedNotifications) {
      const { id } = notification;
      const json = JSON.stringify(notification);
      if (pendingIds.includes(id) && this.scheduledJsonById.get(id) === json) continue;
      await this.notifications.schedule(notification);
      this.scheduledJsonById.set(id, json);
    }
  }
}
