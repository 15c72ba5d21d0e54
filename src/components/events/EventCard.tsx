import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MonthKey } from '../../domain/dates';
import { getEventText, type HealthEvent } from '../../domain/events/healthEvent';
import { useEventStatus } from '../../hooks/events/useEvents';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useScaledWindowWidth } from '../../hooks/ui/useScaledWindowWidth';
import { useMunicipalityName } from '../../hooks/useMunicipalities';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { EventBadges } from './EventBadges';
import { formatEventBounds } from './eventSchedule';

/** In a narrower window, the time goes above the title. */
const MIN_ROW_LAYOUT_WIDTH = 350;
const TIME_COLUMN_MIN_WIDTH = 72;
const DIVIDER_WIDTH = 3;

export function EventCard({ event, month }: { event: HealthEvent; month: MonthKey }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isStacked = useScaledWindowWidth() < MIN_ROW_LAYOUT_WIDTH;
  const formatter = useFormatter();
  const navigation = useNavigation();
  const status = useEventStatus(event);
  const municipality = useMunicipalityName(event.municipalityId);

  const title = getEventText(event, 'title', formatter.language);
  const venue = getEventText(event, 'venue', formatter.language);
  const location =
    municipality === undefined ? venue : t('events.location', { venue, municipality });
  const bounds = formatEventBounds(event, formatter);
  const rangeEnd = t('events.rangeEnd', bounds);
  const range = isStacked ? t('events.range', bounds) : `${bounds.start} ${rangeEnd}`;
  const pointsLabel = event.points > 0 ? t('units.pointGain', { points: event.points }) : null;
  const action = {
    label: [range, title, location, pointsLabel, t(`events.statuses.${status}`)]
      .filter(Boolean)
      .join(', '),
    onPress: () => navigation.navigate('Event', { eventId: event.id, month }),
  };
  const accentColor = status === 'ended' ? 'onSurfaceVariant' : 'primary';

  return (
    <Card action={action} style={styles.row}>
      {!isStacked && (
        <>
          <View style={styles.timeColumn}>
            <AppText variant="bodyStrong">{bounds.start}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {rangeEnd}
            </AppText>
          </View>
          <View style={[styles.divider, { backgroundColor: colors[accentColor] }]} />
        </>
      )}
      <View style={styles.details}>
        {isStacked && (
          <AppText variant="bodyStrong" color={accentColor}>
            {range}
          </AppText>
        )}
        <AppText variant="bodyStrong">{title}</AppText>
        <View style={styles.location}>
          <Icon icon={MapPin} color="onSurfaceVariant" size="sm" />
          <AppText variant="caption" color="onSurfaceVariant">
            {location}
          </AppText>
        </View>
        <EventBadges status={status} pointsLabel={pointsLabel} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  timeColumn: { minWidth: TIME_COLUMN_MIN_WIDTH },
  divider: { width: DIVIDER_WIDTH, borderRadius: RADIUS.round },
  details: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
});
