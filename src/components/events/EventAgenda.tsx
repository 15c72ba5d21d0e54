import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getMonthRange,
  toDateKey,
  toMonthKey,
  getDayRange,
  type DateKey,
} from '../../domain/dates';
import { filterEventsByRange, type HealthEvent } from '../../domain/events/healthEvent';
import { useEventArea } from '../../hooks/events/useEvents';
import { useHolidayName } from '../../hooks/events/useHolidayName';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useMunicipalityName } from '../../hooks/useMunicipalities';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { EventRow } from './EventRow';

const MAX_COMING_EVENT_COUNT = 20;

interface EventAgendaProps {
  date: DateKey;
  /** The selected area's events in the month of `date` and the next, by start time. */
  events: HealthEvent[];
  /** False while `events` lacks the next month. */
  isComplete: boolean;
}

/** The events of the selected day, then the coming ones. */
export function EventAgenda({ date, events, isComplete }: EventAgendaProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const holidayName = useHolidayName(date);
  const [municipalityId, setMunicipalityId] = useEventArea();
  const municipality = useMunicipalityName(municipalityId);

  const dayEvents = filterEventsByRange(events, getDayRange(date));
  const isMonthEmpty = filterEventsByRange(events, getMonthRange(toMonthKey(date))).length === 0;
  const comingEvents = events.filter(
    ({ startsAt, endsAt }) => toDateKey(startsAt) > date && toDateKey(endsAt) >= today,
  );
  const hasLocalEvent = [...dayEvents, ...comingEvents].some(
    (event) => event.municipalityId === municipalityId,
  );

  function renderEvents(listedEvents: HealthEvent[]): ReactNode {
    return (
      <ListGroup>
        {listedEvents.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            selectedDate={date}
            showsMunicipality={municipalityId === null}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      <SectionLabel>
        {[formatter.formatDate(date, 'monthDayWeekday'), holidayName].filter(Boolean).join(' · ')}
      </SectionLabel>
      {dayEvents.length > 0 ? (
        renderEvents(dayEvents)
      ) : (
        <Card>
          <AppText color="onSurfaceVariant">
            {t(isMonthEmpty ? 'events.emptyMonth' : 'events.emptyDay')}
          </AppText>
        </Card>
      )}
      {comingEvents.length > 0 && (
        <>
          <SectionLabel>{t('events.coming')}</SectionLabel>
          {renderEvents(comingEvents.slice(0, MAX_COMING_EVENT_COUNT))}
        </>
      )}
      {municipality !== undefined && isComplete && date >= today && !hasLocalEvent && (
        <Banner
          icon={MapPin}
          color="info"
          title={t('events.emptyArea.title', { municipality })}
          message={t('events.emptyArea.message')}
        >
          <Button label={t('events.emptyArea.action')} onPress={() => setMunicipalityId(null)} />
        </Banner>
      )}
    </>
  );
}
