import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, toDateKey } from '../../domain/dates';
import { getEventMonth, getEventText, type EventSummary } from '../../domain/events/healthEvent';
import { useEventPhase } from '../../hooks/events/useEventStatus';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { ListRow } from '../ui/ListRow';
import { EventPicture } from './EventPicture';

export function EventSummaryRow({ event }: { event: EventSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isRunning = useEventPhase(event) === 'running';
  const startDate = toDateKey(event.startsAt);
  const isTomorrow = startDate === addDays(useToday(), 1);
  const day = isTomorrow ? t('events.tomorrow') : formatter.formatRelativeDate(startDate);
  const start = isRunning
    ? t('events.statuses.running')
    : `${day} ${formatter.formatTime(event.startsAt)}`;

  return (
    <ListRow
      leading={<EventPicture event={event} variant="tile" />}
      title={getEventText(event, 'title', formatter.language)}
      subtitle={`${start} · ${getEventText(event, 'venue', formatter.language)}`}
      onPress={() =>
        navigation.navigate('Event', { eventId: event.id, month: getEventMonth(event) })
      }
    />
  );
}
