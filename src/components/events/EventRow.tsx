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
import { useIsNarrowWindow } from '../../hooks/ui/useIsNarrowWindow';
import { formatEventDates, formatEventRange } from '../../i18n/eventSchedule';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { EventPicture } from './EventPicture';
import { EventStatusBadge } from './EventStatusBadge';

interface EventRowProps {
  event: HealthEvent;
  /** The row shows the times of an event on this day, and the date of a later one. */
  selectedDate: DateKey;
  showsMunicipality: boolean;
}

/** In a narrow window, the badge is above the title instead of beside it. */
export function EventRow({ event, selectedDate, showsMunicipality }: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, language } = useTheme();
  const isNarrow = useIsNarrowWindow();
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
  ].join(isLargeText ? '\n' : ' · ');
  const statusLabel = t(`events.statuses.${status}`);
  const applicationLabel =
    status === 'upcoming' && requiresApplication(event) && t('events.applicationRequired');
  const overline = status === 'running' ? statusLabel : applicationLabel;
  const pointsLabel = event.points > 0 && t('units.pointGain', { points: event.points });
  const pointsText = `+${formatter.formatNumber(event.points)}`;
  const badge = canAttend(status) ? (
    pointsLabel && <Badge color="points" label={isNarrow ? pointsLabel : pointsText} />
  ) : (
    <EventStatusBadge status={status} />
  );
  const badgeLabel = canAttend(status) ? pointsLabel : statusLabel;
  const labelParts = isNarrow
    ? [badgeLabel, overline, title, subtitle]
    : [overline, title, subtitle, badgeLabel];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Event', { eventId: event.id, month })}
      style={styles.row}
    >
      {!isLargeText && <EventPicture event={event} variant="thumbnail" />}
      <View style={styles.content}>
        <View style={styles.overline}>
          {isNarrow && badge}
          {overline && (
            <AppText variant="captionStrong" color={status === 'running' ? 'primary' : 'blue'}>
              {overline}
            </AppText>
          )}
        </View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      </View>
      {!isNarrow && badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1 },
  overline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
