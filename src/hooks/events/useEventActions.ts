import { useTranslation } from 'react-i18next';
import { getEventText, type HealthEvent } from '../../domain/events/healthEvent';
import { formatEventSchedule } from '../../i18n/eventSchedule';
import { useFormatter } from '../ui/useFormatter';
import { useServices } from '../ui/useServices';
import { useToast } from '../ui/useToast';
import { useMunicipalities } from '../useMunicipalities';
import { useEventLocation } from './useEvents';

interface EventActions {
  openMap: () => void;
  openUrl: (url: string) => void;
  shareEvent: () => void;
  addToCalendar: () => void;
}

function joinLines(lines: (string | null | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Each action opens another app, and shows a toast if that fails. */
export function useEventActions(event: HealthEvent): EventActions {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { config, platform } = useServices();
  const { showToast, showError } = useToast();
  const municipality = useMunicipalities().data?.find(({ id }) => id === event.municipalityId);
  const location = useEventLocation(event);
  const { startsAt, endsAt, address, url } = event;
  const title = getEventText(event, 'title', formatter.language);
  // The search uses the Japanese names: `venueEn` is a translation that a map may not know.
  const mapQuery = address || `${config.prefecture.name}${municipality?.name ?? ''} ${event.venue}`;

  function shareEvent(): Promise<void> {
    const heading = event.cancelledAt === undefined ? title : t('events.cancelledTitle', { title });
    const schedule = formatEventSchedule(event, formatter, t);
    return platform.sharing.shareText(
      joinLines([heading, `${schedule.title} ${schedule.subtitle}`, location, address, url]),
    );
  }

  async function addToCalendar(): Promise<void> {
    const description = getEventText(event, 'description', formatter.language);
    const isOpened = await platform.links.openCalendarForm({
      title,
      startsAt,
      endsAt,
      location: address ? `${location} ${address}` : location,
      notes: joinLines([description, event.applicationText, event.feeText, event.phone, url]),
    });
    if (!isOpened) showToast({ tone: 'info', message: t('events.calendarDenied') });
  }

  return {
    openMap: () => void platform.links.openMap(mapQuery).catch(showError),
    openUrl: (targetUrl) => void platform.links.openUrl(targetUrl).catch(showError),
    shareEvent: () => void shareEvent().catch(showError),
    addToCalendar: () => void addToCalendar().catch(showError),
  };
}
