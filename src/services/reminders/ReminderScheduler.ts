import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { HealthEvent } from '../../domain/events/healthEvent';
import type { Language } from '../../domain/language';
import type { ReminderPreferences } from '../../domain/reminders/reminderPreferences';
import { Formatter } from '../../i18n/Formatter';
import type { NotificationPermission } from '../../platform/notifications/Notifications';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { Account } from '../account/Account';
import { coalesceCalls } from '../account/coalesceCalls';
import type { CoreServices } from '../CoreServices';
import { EVENTS_QUERY_NAME } from '../events/eventsQuery';
import type { Session } from '../session/Session';
import { createEventNotification, listRemindedEvents } from './eventNotifications';
import { PendingNotifications } from './PendingNotifications';
import { createRecurringNotifications } from './recurringNotifications';
import { refetchChangedMonths, refreshRemindedEvents } from './refreshRemindedEvents';
import { storeReminderPreferences } from './reminderSettings';

/** iOS keeps only 64 pending notifications. */
const MAX_PENDING_COUNT = 60;

export interface ReminderStatus {
  permission: NotificationPermission;
  /** The events that have a pending reminder, soonest first. */
  remindedEvents: HealthEvent[];
}

function subscribeToAccount(account: Account, listener: () => void): Unsubscribe[] {
  const { user, sync, localStore } = account;
  return [
    user.store.subscribe(({ municipalityId }, previous) => {
      if (municipalityId !== previous.municipalityId) listener();
    }),
    sync.store.subscribe(({ isSyncing, failureReason }) => {
      if (!isSyncing && failureReason === null) refetchChangedMonths(account);
    }),
    localStore.store.subscribe(listener),
  ];
}

/** Keeps the notifications consistent with the session, preferences, readings, events and language. */
export class ReminderScheduler {
  readonly store = createStore<ReminderStatus>(() => ({
    permission: 'undetermined',
    remindedEvents: [],
  }));
  private readonly services: CoreServices;
  private readonly session: Session;
  private readonly i18n: I18n;
  private readonly pendingNotifications: PendingNotifications;
  private readonly setHasBackgroundWork: (hasWork: boolean) => void;
  private accountSubscriptions: Unsubscribe[] = [];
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
    this.setHasBackgroundWork = services.backgroundJobs.addJob(() => this.runBackgroundJob());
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
    await storeReminderPreferences(settings, changes).finally(this.reconcileReminders);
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
      for (const unsubscribe of this.accountSubscriptions) unsubscribe();
      const account = this.session.getAccount();
      this.accountSubscriptions = account === null ? [] : subscribeToAccount(account, listener);
      listener();
    });
  }

  private async runBackgroundJob(): Promise<void> {
    await this.reconcileReminders();
    const account = this.session.getAccount();
    const { remindedEvents } = this.store.getState();
    if (account === null || remindedEvents.length === 0) return;
    await refreshRemindedEvents(account, remindedEvents);
    await this.reconcileReminders();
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
    this.setRemindedEvents([]);
  }

  private async readPermission(): Promise<NotificationPermission> {
    const permission = await this.services.platform.notifications.getPermission();
    // Android 13 and later report a first refusal as `undetermined`.
    return permission === 'undetermined' && this.wasPromptRefused ? 'denied' : permission;
  }

  /** Uses the cached events without waiting for the network. Each reply starts another run. */
  private async scheduleReminders(account: Account): Promise<void> {
    await this.updateChannelName();
    const { t, language } = this.i18n;
    const formatter = new Formatter(language as Language, t, account.device.store.getState().today);
    const recurringNotifications = createRecurringNotifications(account, t);
    const events = listRemindedEvents(account).slice(
      0,
      MAX_PENDING_COUNT - recurringNotifications.length,
    );

    // The previous events include any that the latest reply has removed from their month.
    refreshRemindedEvents(account, [...this.store.getState().remindedEvents, ...events]).catch(
      (error: unknown) => account.platform.crashReporter.reportError(error),
    );
    await this.pendingNotifications.replaceAll([
      ...recurringNotifications,
      ...events.map((event) => createEventNotification(event, t, formatter)),
    ]);
    this.setRemindedEvents(events);
  }

  private setRemindedEvents(remindedEvents: HealthEvent[]): void {
    this.store.setState({ remindedEvents });
    this.setHasBackgroundWork(remindedEvents.length > 0);
  }

  private updateChannelName(): Promise<void> {
    return this.services.platform.notifications.setChannelName(
      this.i18n.t('reminders.channelName'),
    );
  }
}
