import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { MonthKey } from '../../domain/dates';
import { getEventText, type HealthEvent } from '../../domain/events/healthEvent';
import { EVENT_AREA, HOME_AREA } from '../../services/events/eventArea';
import {
  getEventByIdQuery,
  getEventsQuery,
  type MonthEvents,
} from '../../services/events/eventsQuery';
import { useAccount, useSetting, useUser } from '../account/useAccount';
import { usePreferences } from '../ui/usePreferences';
import { useServices } from '../ui/useServices';
import { useToast } from '../ui/useToast';
import { useMunicipalityName } from '../useMunicipalities';

/** A screen that is mounted but not focused sends no request. */
export function useMonthEvents(month: MonthKey): UseQueryResult<MonthEvents> {
  return useQuery({ ...getEventsQuery(useServices(), month), subscribed: useIsFocused() });
}

/** Looks in `month`, then requests the event by its id. The data is null if it was deleted. */
export function useEvent(eventId: string, month: MonthKey): UseQueryResult<HealthEvent | null> {
  const services = useServices();
  const subscribed = useIsFocused();
  const monthQuery = useQuery({
    ...getEventsQuery(services, month),
    select: ({ events }) => events.find(({ id }) => id === eventId) ?? null,
    subscribed,
  });
  const isMissing = monthQuery.data === null;
  const idQuery = useQuery({
    ...getEventByIdQuery(services, eventId),
    enabled: isMissing,
    subscribed,
  });
  return isMissing ? idQuery : monthQuery;
}

/** Requests the event only while no copy is cached. Null if it was deleted. */
export function usePastEvent(eventId: string): HealthEvent | null | undefined {
  return useQuery({ ...getEventByIdQuery(useServices(), eventId), staleTime: Infinity }).data;
}

/** Returns the calendar's municipality, or null for all areas, and a function that stores another. */
export function useEventArea(): [string | null, (municipalityId: string | null) => void] {
  const { settings } = useAccount();
  const { showError } = useToast();
  const homeId = useUser().municipalityId;
  const area = useSetting(EVENT_AREA);

  function setArea(municipalityId: string | null): void {
    settings
      .set(EVENT_AREA, municipalityId === homeId ? HOME_AREA : municipalityId)
      .catch(showError);
  }

  return [area === HOME_AREA ? homeId : area, setArea];
}

/** Returns the venue with its municipality. */
export function useEventLocation(event: HealthEvent): string {
  const { t } = useTranslation();
  const venue = getEventText(event, 'venue', usePreferences().language);
  const municipality = useMunicipalityName(event.municipalityId);
  return municipality === undefined ? venue : t('events.location', { venue, municipality });
}
