import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { combineDateAndTime, getTimeOfDay } from '../../domain/dates';
import type { DailyReminder, DailyReminderSlot } from '../../domain/reminders';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { SPACING } from '../../theme/dimensions';
import { DateTimeField } from '../ui/form/DateTimeField';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ReminderSwitchRow } from './ReminderSwitchRow';

const SLOT_TILES = {
  first: { icon: HeartPulse, color: 'bloodPressure' },
  evening: { icon: Moon, color: 'purple' },
} as const;

/** The switch of one blood pressure reminder and, while it is on, its time. */
export function DailyReminderGroup({ slot }: { slot: DailyReminderSlot }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { permission, preferences, updatePreferences } = useReminders();
  const reminder = preferences[slot];

  function updateReminder(changes: Partial<DailyReminder>): void {
    updatePreferences({ [slot]: { ...reminder, ...changes } });
  }

  return (
    <ListGroup>
      <ReminderSwitchRow
        leading={<IconTile {...SLOT_TILES[slot]} />}
        title={t(`reminders.slots.${slot}.title`)}
        subtitle={t(`reminders.slots.${slot}.hint`)}
        isOn={reminder.isEnabled}
        onChange={(isEnabled) => updateReminder({ isEnabled })}
      />
      {reminder.isEnabled && permission === 'granted' && (
        <View style={styles.timeField}>
          <DateTimeField
            mode="time"
            label={t(`reminders.slots.${slot}.time`)}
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
