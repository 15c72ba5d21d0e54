import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toDateKey } from '../../domain/dates';
import type { HealthEvent } from '../../domain/events/healthEvent';
import {
  applyEventOverride,
  createEventOverride,
  getEventReminderTime,
  hasEventReminder,
} from '../../domain/reminders/eventReminders';
import { useUser } from '../../hooks/account/useAccount';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { IconTile } from '../ui/IconTile';
import { ReminderSwitchRow } from './ReminderSwitchRow';

export function EventReminderSwitch({ event }: { event: HealthEvent }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { municipalityId } = useUser();
  const { preferences, updatePreferences } = useReminders();
  const reminderTime = getEventReminderTime(event);

  return (
    <ReminderSwitchRow
      leading={<IconTile icon={Bell} color="points" />}
      title={t('reminders.markEvent')}
      subtitle={t('reminders.approximateTime', {
        date: formatter.formatRelativeDate(toDateKey(reminderTime), 'monthDay'),
        time: formatter.formatTime(reminderTime),
      })}
      isOn={hasEventReminder(preferences, event, municipalityId)}
      onChange={(isOn) =>
        updatePreferences({
          eventOverrides: applyEventOverride(
            preferences.eventOverrides,
            createEventOverride(event, isOn),
          ),
        })
      }
    />
  );
}
