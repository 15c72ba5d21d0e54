import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventAgenda } from '../../components/events/EventAgenda';
import { EventDayCell } from '../../components/events/EventDayCell';
import { MunicipalityFilter } from '../../components/municipalities/MunicipalityFilter';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { MonthCalendar } from '../../components/ui/MonthCalendar';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { TabHeader } from '../../components/ui/TabHeader';
import {
  addMonths,
  getDayRange,
  getMonthRange,
  toMonthKey,
  type DateKey,
  type MonthKey,
} from '../../domain/dates';
import { filterEventsByRange, isEventInArea } from '../../domain/events/healthEvent';
import { useEventArea, useMonthEvents } from '../../hooks/events/useEvents';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useServices } from '../../hooks/ui/useServices';
import { mergeMonthEvents } from '../../services/events/eventsQuery';
import { getFirstRetainedMonth } from '../../services/storage/LocalStore';

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  const today = useToday();
  // Null selects `today`, which changes at midnight.
  const [chosenDate, setChosenDate] = useState<DateKey | null>(null);
  const [municipalityId, setMunicipalityId] = useEventArea();

  const selectedDate = chosenDate ?? today;
  const selectedMonth = toMonthKey(selectedDate);
  const query = useMonthEvents(selectedMonth);
  const nextMonthQuery = useMonthEvents(addMonths(selectedMonth, 1));
  const events = mergeMonthEvents([query.data, nextMonthQuery.data]).filter((event) =>
    isEventInArea(event, municipalityId),
  );

  function selectDate(date: DateKey): void {
    platform.playHaptic('selection');
    setChosenDate(date === today ? null : date);
  }

  function selectMonth(month: MonthKey): void {
    selectDate(month === toMonthKey(today) ? today : getMonthRange(month).startDate);
  }

  return (
    <Screen
      header={
        <TabHeader title={t('tabs.Events')}>
          <MunicipalityFilter municipalityId={municipalityId} onChange={setMunicipalityId} />
        </TabHeader>
      }
      onRefresh={() => Promise.all([query.refetch(), nextMonthQuery.refetch()])}
    >
      <CachedCopyNotice query={query} />
      <MonthCalendar
        month={selectedMonth}
        minMonth={getFirstRetainedMonth(today)}
        onMonthChange={selectMonth}
        renderDay={(date) => (
          <EventDayCell
            date={date}
            events={filterEventsByRange(events, getDayRange(date))}
            isSelected={date === selectedDate}
            onSelect={selectDate}
          />
        )}
      />
      <QueryView query={query} skeleton={<Skeleton blocks={['row', 'row']} />}>
        {() => (
          <EventAgenda
            date={selectedDate}
            events={events}
            isComplete={nextMonthQuery.data !== undefined}
          />
        )}
      </QueryView>
    </Screen>
  );
}
