import { useStore } from 'zustand';
import type { ReminderPreferences } from '../../domain/reminders';
import {
  REMINDER_PREFERENCES,
  type ReminderStatus,
} from '../../services/reminders/ReminderScheduler';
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
    preferences: useSetting(REMINDER_PREFERENCES),
    updatePreferences: (changes) => {
      reminders.updatePreferences(account, changes).catch(showError);
    },
  };
}
