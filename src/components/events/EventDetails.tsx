import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getEventText, type HealthEvent } from '../../domain/events/healthEvent';
import { getLocalizedName } from '../../domain/language';
import { useEventStatus } from '../../hooks/events/useEvents';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { useMunicipalities } from '../../hooks/useMunicipalities';
import { useTheme } from '../../theme/Theme';
import { EventReminderSwitch } from '../reminders/EventReminderSwitch';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Landscape } from '../ui/Landscape';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { EventBadges } from './EventBadges';
import { formatEventSchedule } from './eventSchedule';

const ILLUSTRATION_HEIGHT = 170;

function VenueRow({ event }: { event: HealthEvent }): ReactNode {
  const { t } = useTranslation();
  const { config, platform } = useServices();
  const { language } = usePreferences();
  const { showError } = useToast();
  const municipality = useMunicipalities().data?.find(({ id }) => id === event.municipalityId);
  const municipalityName = municipality && getLocalizedName(municipality, language);
  // The search uses the Japanese names: `venueEn` is a translation that a map may not know.
  const mapQuery = `${config.prefecture.name}${municipality?.name ?? ''} ${event.venue}`;

  return (
    <ListRow
      leading={<IconTile icon={MapPin} color="pink" />}
      title={getEventText(event, 'venue', language)}
      subtitle={[municipalityName, t('events.openMap')].filter(Boolean).join(' · ')}
      trailing={<Icon icon={ExternalLink} color="onSurfaceVariant" />}
      onPress={() => void platform.links.openMap(mapQuery).catch(showError)}
    />
  );
}

export function EventDetails({ event }: { event: HealthEvent }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const formatter = useFormatter();
  const status = useEventStatus(event);
  const { points } = event;

  return (
    <>
      {!isLargeText && <Landscape height={ILLUSTRATION_HEIGHT} />}
      <EventBadges
        status={status}
        pointsLabel={points > 0 ? t('events.attendancePoints', { points }) : null}
      />
      <AppText role="heading" variant="title">
        {getEventText(event, 'title', formatter.language)}
      </AppText>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Clock} color="blue" />}
          {...formatEventSchedule(event, formatter, t)}
        />
        <VenueRow event={event} />
      </ListGroup>
      <AppText selectable color="onSurfaceVariant">
        {getEventText(event, 'description', formatter.language)}
      </AppText>
      <EventReminderSwitch event={event} />
    </>
  );
}
