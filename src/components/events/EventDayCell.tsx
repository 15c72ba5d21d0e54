import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { CalendarCell, type SelectableDay } from '../ui/CalendarCell';
import { CALENDAR_MAX_TEXT_SCALE } from '../ui/MonthCalendar';

const DOT_DIAMETER = 6;
const MAX_DOT_COUNT = 3;

interface EventDayCellProps extends SelectableDay {
  eventCount: number;
}

export function EventDayCell({ eventCount, ...day }: EventDayCellProps): ReactNode {
  const { date, isSelected } = day;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const unselectedColor = date < today ? 'onSurfaceVariant' : 'onSurface';
  const dotStyle = { backgroundColor: isSelected ? colors.onPrimary : colors.primary };

  return (
    <CalendarCell
      {...day}
      details={eventCount === 0 ? [] : [t('events.eventCount', { count: eventCount })]}
      style={[
        date === today && { borderWidth: BORDER_WIDTH, borderColor: colors.primary },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxScale={CALENDAR_MAX_TEXT_SCALE}
      >
        {Number(date.slice(-2))}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(eventCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, dotStyle]} />
        ))}
      </View>
    </CalendarCell>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACING.xs / 2, height: DOT_DIAMETER },
  dot: { width: DOT_DIAMETER, borderRadius: RADIUS.round },
});
