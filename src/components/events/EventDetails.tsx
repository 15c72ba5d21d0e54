import CalendarX from 'lucide-react-native/icons/calendar-x';
import Coins from 'lucide-react-native/icons/coins';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getEventText,
  requiresApplication,
  type HealthEvent,
} from '../../domain/events/healthEvent';
import { useEventActions } from '../../hooks/events/useEventActions';
import { canAttend, useEventStatus } from '../../hooks/events/useEventStatus';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { AddToCalendarButton } from './AddToCalendarButton';
import { EventFacts } from './EventFacts';
import { EventPicture } from './EventPicture';
import { EventStatusBadge } from './EventStatusBadge';

export function EventDetails({ event }: { event: HealthEvent }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, language } = useTheme();
  const { openUrl } = useEventActions(event);
  const status = useEventStatus(event);
  const description = getEventText(event, 'description', language);
  const { points, url } = event;

  return (
    <>
      {!isLargeText && <EventPicture event={event} variant="banner" />}
      <BadgeRow>
        {points > 0 && status !== 'cancelled' && (
          <Badge icon={Coins} color="points" label={t('events.attendancePoints', { points })} />
        )}
        {canAttend(status) && requiresApplication(event) && (
          <Badge color="blue" label={t('events.applicationRequired')} />
        )}
        <EventStatusBadge status={status} />
      </BadgeRow>
      <AppText role="heading" variant="title">
        {getEventText(event, 'title', language)}
      </AppText>
      {event.cancelledAt !== undefined && (
        <Banner
          icon={CalendarX}
          color="error"
          title={t('events.cancelled.title')}
          message={event.cancellationReason || t('events.cancelled.message')}
        />
      )}
      <EventFacts event={event} />
      {description !== '' && <AppText selectable>{description}</AppText>}
      {url ? (
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={t('events.openLink')}
          onPress={() => openUrl(url)}
        />
      ) : null}
      {/* With large text, the footer has room for only one button. */}
      {isLargeText && canAttend(status) && <AddToCalendarButton event={event} />}
    </>
  );
}
