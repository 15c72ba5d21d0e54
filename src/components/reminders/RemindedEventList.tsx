import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toDateKey } from '../../domain/dates';
import { getEventMonth, getEventText } from '../../domain/events/healthEvent';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

export function RemindedEventList(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { remindedEvents } = useReminders();
  if (remindedEvents.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('reminders.remindedEvents')}</SectionLabel>
      <ListGroup>
        {remindedEvents.map((event) => (
          <ListRow
            key={event.id}
            title={getEventText(event, 'title', formatter.language)}
            subtitle={formatter.formatRelativeDate(toDateKey(event.startsAt))}
            onPress={() =>
              navigation.navigate('Event', { eventId: event.id, month: getEventMonth(event) })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
