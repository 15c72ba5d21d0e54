import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayEventList } from '../../components/events/DayEventList';
import { EventDayCell } from '../../components/events/EventDayCell';
import { MunicipalityFilter } from '../../components/municipalities/MunicipalityFilter';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { MonthCalendar } from '../../components/ui/MonthCalendar';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { TabHeader } from '../../components/ui/TabHeader';
import { getMonthRange, toMonthKey, type DateKey, type MonthKey } from '../../domain/dates';
import { filterEventsByDate } from '../../domain/events/healthEvent';
import { useMonthEvents } from '../../hooks/events/useEvents';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useServices } from '../../hooks/ui/useServices';
import { getFirstRetainedMonth } from '../../services/storage/LocalStore';

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  const today = useToday();
  // Null follows today, also across midnight.
  const [chosenDate, setChosenDate] = useState<DateKey | null>(null);
  const [municipalityId, setMunicipalityId] = useState<string | null>(null);

  const selectedDate = chosenDate ?? today;
  const query = useMonthEvents(toMonthKey(selectedDate));
  const events = (query.data?.events ?? []).filter(
    (event) => municipalityId === null || event.municipalityId === municipalityId,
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
      onRefresh={query.refetch}
    >
      <CachedCopyNotice query={query} />
      <MonthCalendar
        month={toMonthKey(selectedDate)}
        minMonth={getFirstRetainedMonth(today)}
        onMonthChange={selectMonth}
        renderDay={(date) => (
          <EventDayCell
            date={date}
            eventCount={filterEventsByDate(events, date).length}
            isSelected={date === selectedDate}
            onSelect={selectDate}
          />
        )}
      />
      <QueryView query={query} skeleton={<Skeleton blocks={['row', 'row']} />}>
        {() => <DayEventList date={selectedDate} monthEvents={events} onSelectDate={selectDate} />}
      </QueryView>
    </Screen>
  );
}
