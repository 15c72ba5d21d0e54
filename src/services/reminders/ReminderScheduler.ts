import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { HealthEvent } from '../../domain/events/healthEvent';
import type { Language } from '../../domain/language';
import {
  DEFAULT_REMINDER_PREFERENCES,
  listReminderMonths,
  type ReminderPreferences,
} from '../../domain/reminders';
import { Formatter } from '../../i18n/Formatter';
import type { NotificationPermission } from '../../platform/notifications/Notifications';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { Account } from '../account/Account';
import type { Setting } from '../account/AccountSettings';
import { coalesceCalls } from '../account/coalesceCalls';
import type { CoreServices } from '../CoreServices';
import { EVENTS_QUERY_NAME, listCachedEvents, prefetchOutdatedMonths } from '../events/eventsQuery';
import type { Session } from '../session/Session';
import { PendingNotifications } from './PendingNotifications';
import {
  createDailyNotifications,
  createEventNotification,
  selectRemindedEvents,
} from './planReminders';

export const REMINDER_PREFERENCES: Setting<ReminderPreferences> = {
  key: 'reminderPreferences',
  defaultValue: DEFAULT_REMINDER_PREFERENCES,
};

export interface ReminderStatus {
  permission: NotificationPermission;
  /** The events that have a pending reminder, soonest first. */
  remindedEvents: HealthEvent[];
}

/** Keeps the pending notifications consistent with the session, preferences, events and language. */
export class ReminderScheduler {
  readonly store = createStore<ReminderStatus>(() => ({
    permission: 'undetermined',
    remindedEvents: [],
  }));
  private readonly services: CoreServices;
  private readonly session: Session;
  private readonly i18n: I18n;
  private readonly pendingNotifications: PendingNotifications;
  private unsubscribeFromUser: Unsubscribe | undefined;
  private wasPromptRefused = false;

  /** Runs serially, and never rejects. */
  readonly reconcileReminders = coalesceCalls(() =>
    this.applySessionState().catch((error: unknown) => {
      this.services.platform.crashReporter.reportError(error);
    }),
  );

  constructor(services: CoreServices, session: Session, i18n: I18n) {
    this.services = services;
    this.session = session;
    this.i18n = i18n;
    this.pendingNotifications = new PendingNotifications(services.platform.notifications);
    this.subscribeToChanges(() => void this.reconcileReminders());
  }

  /** Shows the system prompt if it is needed, and returns whether notifications are allowed. */
  async requestPermission(): Promise<boolean> {
    await this.updateChannelName();
    const permission = await this.services.platform.notifications.requestPermission();
    this.wasPromptRefused = permission !== 'granted';
    await this.reconcileReminders();
    return permission === 'granted';
  }

  async updatePreferences(
    { settings }: Account,
    changes: Partial<ReminderPreferences>,
  ): Promise<void> {
    const preferences = { ...settings.get(REMINDER_PREFERENCES), ...changes };
    await settings.set(REMINDER_PREFERENCES, preferences).finally(this.reconcileReminders);
  }

  private subscribeToChanges(listener: () => void): void {
    const { device, queryClient } = this.services;
    device.subscribeToActivation(listener);
    this.i18n.on('languageChanged', listener);
    queryClient.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData && event.query.queryKey[0] === EVENTS_QUERY_NAME) listener();
    });
    this.session.store.subscribe(() => {
      this.unsubscribeFromUser?.();
      this.unsubscribeFromUser = this.session
        .getAccount()
        ?.user.store.subscribe((user, previous) => {
          if (user.municipalityId !== previous.municipalityId) listener();
        });
      listener();
    });
  }

  private async applySessionState(): Promise<void> {
    const permission = await this.readPermission();
    this.store.setState({ permission });

    const state = this.session.store.getState();
    // In these states the phone may still have an account, whose reminders must stay.
    if (state.status === 'loading' || state.status === 'unavailable') return;
    if (state.status === 'signedIn' && permission === 'granted') {
      await this.scheduleReminders(state.account);
      return;
    }
    await this.pendingNotifications.replaceAll([]);
    this.store.setState({ remindedEvents: [] });
  }

  private async readPermission(): Promise<NotificationPermission> {
    const permission = await this.services.platform.notifications.getPermission();
    // Android 13 and later report a first refusal as `undetermined`.
    return permission === 'undetermined' && this.wasPromptRefused ? 'denied' : permission;
  }

  /** Uses the cached events without waiting for the network. Each reply starts another run. */
  private async scheduleReminders(account: Account): Promise<void> {
    const { settings, user, device, platform } = account;
    const { today } = device.store.getState();
    const preferences = settings.get(REMINDER_PREFERENCES);
    const months = listReminderMonths(preferences, today);
    prefetchOutdatedMonths(account, months);

    await this.updateChannelName();
    const remindedEvents = selectRemindedEvents(
      listCachedEvents(account, months),
      preferences,
      user.get().municipalityId,
      platform.clock.getTime(),
    );
    const { t, language } = this.i18n;
    const formatter = new Formatter(language as Language, t, today);
    await this.pendingNotifications.replaceAll([
      ...createDailyNotifications(preferences, t),
      ...remindedEvents.map((event) => createEventNotification(event, t, formatter)),
    ]);
    this.store.setState({ remindedEvents });
  }

  private updateChannelName(): Promise<void> {
    return this.services.platform.notifications.setChannelName(
      this.i18n.t('reminders.channelName'),
    );
  }
}
