import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS, toDateKey } from '../../domain/dates';
import type { HealthEvent } from '../../domain/events/healthEvent';
import {
  applyEventOverride,
  createEventOverride,
  getEventReminderTime,
  hasEventReminder,
} from '../../domain/reminders/eventReminders';
import { useUser } from '../../hooks/account/useAccount';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useNow } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { NotificationsDeniedBanner } from './NotificationsDeniedBanner';
import { ReminderSwitchRow } from './ReminderSwitchRow';

/** Renders nothing once the time of the event's reminder has passed. */
export function EventReminderSwitch({ event }: { event: HealthEvent }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { municipalityId } = useUser();
  const { preferences, updatePreferences } = useReminders();
  const now = useNow(MINUTE_MS);
  const reminderTime = getEventReminderTime(event);
  if (reminderTime <= now) return null;

  return (
    <>
      <ListGroup>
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
      </ListGroup>
      <NotificationsDeniedBanner />
    </>
  );
}
