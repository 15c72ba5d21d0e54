import { useStore } from 'zustand';
import {
  migrateReminderPreferences,
  type ReminderPreferences,
} from '../../domain/reminders/reminderPreferences';
import type { ReminderStatus } from '../../services/reminders/ReminderScheduler';
import { REMINDER_PREFERENCES } from '../../services/reminders/reminderSettings';
import { useAccount, useSetting } from '../account/useAccount';
import { useServices } from '../ui/useServices';
import { useToast } from '../ui/useToast';

interface ReminderControls extends ReminderStatus {
  preferences: ReminderPreferences;
  updatePreferences: (changes: Partial<ReminderPreferences>) => void;
}

export function useReminders(): ReminderControls {
  const { reminders } = useServices();
  const account = useAccount();
  const { showError } = useToast();
  return {
    ...useStore(reminders.store),
    preferences: migrateReminderPreferences(useSetting(REMINDER_PREFERENCES)),
    updatePreferences: (changes) => {
      reminders.updatePreferences(account, changes).catch(showError);
    },
  };
}
