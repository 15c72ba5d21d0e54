import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toDateKey, toMonthKey, type DateKey } from '../../domain/dates';
import {
  getEventText,
  requiresApplication,
  type HealthEvent,
} from '../../domain/events/healthEvent';
import { useEventLocation } from '../../hooks/events/useEvents';
import { canAttend, useEventStatus } from '../../hooks/events/useEventStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useScaledWindowWidth } from '../../hooks/ui/useScaledWindowWidth';
import { formatEventDates, formatEventRange } from '../../i18n/eventSchedule';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { EventPicture } from './EventPicture';
import { EventStatusBadge } from './EventStatusBadge';

/** In a narrower window, the badge goes below the text. */
const MIN_TRAILING_BADGE_WIDTH = 350;

interface EventRowProps {
  event: HealthEvent;
  /** The row shows the times of an event on this day, and the date of a later one. */
  selectedDate: DateKey;
  showsMunicipality: boolean;
}

export function EventRow({ event, selectedDate, showsMunicipality }: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, language } = useTheme();
  const isStacked = useScaledWindowWidth() < MIN_TRAILING_BADGE_WIDTH;
  const formatter = useFormatter();
  const navigation = useNavigation();
  const status = useEventStatus(event);
  const location = useEventLocation(event);

  const startDate = toDateKey(event.startsAt);
  const isLater = startDate > selectedDate;
  const month = toMonthKey(isLater ? startDate : selectedDate);
  const title = getEventText(event, 'title', language);
  const subtitle = [
    isLater ? formatEventDates(event, formatter) : formatEventRange(event, formatter, t),
    showsMunicipality ? location : getEventText(event, 'venue', language),
  ].join(' · ');
  const statusLabel = t(`events.statuses.${status}`);
  const applicationLabel =
    status === 'upcoming' && requiresApplication(event) && t('events.applicationRequired');
  const overline = status === 'running' ? statusLabel : applicationLabel;
  const pointsLabel = event.points > 0 && t('units.pointGain', { points: event.points });
  const badge = canAttend(status) ? (
    pointsLabel && <Badge color="points" label={`+${formatter.formatNumber(event.points)}`} />
  ) : (
    <EventStatusBadge status={status} />
  );

  return (
    <Touchable
      label={[overline, title, subtitle, canAttend(status) ? pointsLabel : statusLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Event', { eventId: event.id, month })}
      style={styles.row}
    >
      {!isLargeText && <EventPicture event={event} variant="thumbnail" />}
      <View style={styles.content}>
        <View>
          {overline && (
            <AppText variant="captionStrong" color={status === 'running' ? 'primary' : 'blue'}>
              {overline}
            </AppText>
          )}
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        </View>
        {isStacked && badge && <BadgeRow>{badge}</BadgeRow>}
      </View>
      {!isStacked && badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
});
