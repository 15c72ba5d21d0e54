import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateKey } from '../../domain/dates';
import { useToday } from '../../hooks/useDeviceStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../AppText';
import { CALENDAR_MAX_TEXT_SCALE } from '../MonthCalendar';
import { Touchable } from '../Touchable';

const DOT_DIAMETER = 6;
const MAX_DOT_COUNT = 3;

interface EventDayCellProps {
  date: DateKey;
  eventCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function EventDayCell({
  date,
  eventCount,
  isSelected,
  onPress,
}: EventDayCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const dateText = useFormatter().formatDate(date, 'monthDayWeekday');
  const unselectedColor = date < today ? 'onSurfaceVariant' : 'onSurface';
  const dotStyle = { backgroundColor: isSelected ? colors.onPrimary : colors.primary };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={
        eventCount === 0 ? dateText : t('events.dayLabel', { date: dateText, count: eventCount })
      }
      onPress={onPress}
      style={[
        styles.cell,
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  dots: { flexDirection: 'row', gap: SPACING.xs / 2, height: DOT_DIAMETER },
  dot: { width: DOT_DIAMETER, borderRadius: RADIUS.round },
});
