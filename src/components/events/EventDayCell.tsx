import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HealthEvent } from '../../domain/events/healthEvent';
import { getDayKind } from '../../domain/events/holidays';
import { useHolidayName } from '../../hooks/events/useHolidayName';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { CalendarCell, type SelectableDay } from '../ui/CalendarCell';
import { CALENDAR_MAX_TEXT_SCALE } from '../ui/MonthCalendar';

const DOT_DIAMETER = 6;
const MAX_DOT_COUNT = 3;
const DAY_COLORS = { weekday: 'onSurface', saturday: 'blue', sundayOrHoliday: 'error' } as const;

interface EventDayCellProps extends SelectableDay {
  events: HealthEvent[];
}

export function EventDayCell({ events, ...day }: EventDayCellProps): ReactNode {
  const { date, isSelected } = day;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const details = [
    useHolidayName(date),
    events.length > 0 ? t('events.eventCount', { count: events.length }) : undefined,
  ].filter((detail) => detail !== undefined);

  function getDotColor({ cancelledAt }: HealthEvent): string {
    if (isSelected) return colors.onPrimary;
    return cancelledAt === undefined ? colors.primary : colors.outline;
  }

  return (
    <CalendarCell
      {...day}
      details={details}
      style={[
        date === today && { borderWidth: BORDER_WIDTH, borderColor: colors.primary },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : DAY_COLORS[getDayKind(date)]}
        maxScale={CALENDAR_MAX_TEXT_SCALE}
      >
        {Number(date.slice(-2))}
      </AppText>
      <View style={styles.dots}>
        {events.slice(0, MAX_DOT_COUNT).map((event) => (
          <View key={event.id} style={[styles.dot, { backgroundColor: getDotColor(event) }]} />
        ))}
      </View>
    </CalendarCell>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACING.xs / 2, height: DOT_DIAMETER },
  dot: { width: DOT_DIAMETER, borderRadius: RADIUS.round },
});
