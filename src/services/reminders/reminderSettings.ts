import {
  DEFAULT_REMINDER_PREFERENCES,
  migrateReminderPreferences,
  type ReminderPreferences,
  type StoredReminderPreferences,
} from '../../domain/reminders/reminderPreferences';
import type { AccountSettings, Setting } from '../account/AccountSettings';

export const REMINDER_PREFERENCES: Setting<StoredReminderPreferences> = {
  key: 'reminderPreferences',
  defaultValue: DEFAULT_REMINDER_PREFERENCES,
};

export function getReminderPreferences(settings: AccountSettings): ReminderPreferences {
  return migrateReminderPreferences(settings.get(REMINDER_PREFERENCES));
}

export function storeReminderPreferences(
  settings: AccountSettings,
  changes: Partial<ReminderPreferences>,
): Promise<void> {
  return settings.set(REMINDER_PREFERENCES, { ...getReminderPreferences(settings), ...changes });
}
