import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { combineDateAndTime, getTimeOfDay } from '../../domain/dates';
import type { DayPart } from '../../domain/records/recordTime';
import type { DailyReminder } from '../../domain/reminders/reminderPreferences';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { SPACING } from '../../theme/dimensions';
import { DateTimeField } from '../ui/form/DateTimeField';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ReminderSwitchRow } from './ReminderSwitchRow';

const DAY_PART_TILES = {
  morning: { icon: Sunrise, color: 'bloodPressure' },
  evening: { icon: Moon, color: 'purple' },
} as const;

/** The switch of one blood pressure reminder and, while it is on, its time. */
export function DailyReminderGroup({ dayPart }: { dayPart: DayPart }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { permission, preferences, updatePreferences } = useReminders();
  const reminder = preferences[dayPart];

  function updateReminder(changes: Partial<DailyReminder>): void {
    updatePreferences({ [dayPart]: { ...reminder, ...changes } });
  }

  return (
    <ListGroup>
      <ReminderSwitchRow
        leading={<IconTile {...DAY_PART_TILES[dayPart]} />}
        title={t(`reminders.dayParts.${dayPart}.title`)}
        subtitle={t(`reminders.dayParts.${dayPart}.hint`)}
        isOn={reminder.isEnabled}
        onChange={(isEnabled) => updateReminder({ isEnabled })}
      />
      {reminder.isEnabled && permission === 'granted' && (
        <View style={styles.timeField}>
          <DateTimeField
            mode="time"
            label={t(`reminders.dayParts.${dayPart}.time`)}
            value={combineDateAndTime(today, reminder.time)}
            onChange={(value) => updateReminder({ time: getTimeOfDay(value) })}
          />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  timeField: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
