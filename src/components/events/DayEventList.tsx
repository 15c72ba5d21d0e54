import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toDateKey, toMonthKey, type DateKey } from '../../domain/dates';
import { filterEventsByDate, type HealthEvent } from '../../domain/events/healthEvent';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SectionLabel } from '../ui/SectionLabel';
import { EventCard } from './EventCard';

interface DayEventListProps {
  date: DateKey;
  /** The events of the month of `date`, by start time. */
  monthEvents: HealthEvent[];
  onSelectDate: (date: DateKey) => void;
}

function EmptyDayBanner({ date, monthEvents, onSelectDate }: DayEventListProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nextDate = monthEvents
    .map(({ startsAt }) => toDateKey(startsAt))
    .find((startDate) => startDate > date);
  const scope = monthEvents.length === 0 ? 'emptyMonth' : 'emptyDay';

  return (
    <Banner
      icon={CalendarDays}
      color="onSurfaceVariant"
      title={t(`events.${scope}.title`)}
      message={t(`events.${scope}.message`)}
    >
      {nextDate !== undefined && (
        <Button
          label={t('events.showNext', { date: formatter.formatDate(nextDate, 'monthDay') })}
          onPress={() => onSelectDate(nextDate)}
        />
      )}
    </Banner>
  );
}

export function DayEventList(props: DayEventListProps): ReactNode {
  const { date, monthEvents } = props;
  const formatter = useFormatter();
  const events = filterEventsByDate(monthEvents, date);
  return (
    <>
      <SectionLabel>{formatter.formatDate(date, 'monthDayWeekday')}</SectionLabel>
      {events.length === 0 && <EmptyDayBanner {...props} />}
      {events.map((event) => (
        <EventCard key={event.id} event={event} month={toMonthKey(date)} />
      ))}
    </>
  );
}
