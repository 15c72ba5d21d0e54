import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, countDays, type DateRange } from '../../../domain/dates';
import { useFormatter } from '../../../hooks/ui/useFormatter';
import { AppText } from '../../ui/AppText';
import { VALUE_AXIS_WIDTH } from './TrendPlot';

/** A longer range needs the year, which leaves no room for a middle label. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 90;

export function DateAxis({ range }: { range: DateRange }): ReactNode {
  const formatter = useFormatter();
  const { startDate, endDate } = range;
  const dayCount = countDays(range);
  const hasYear = dayCount > MAX_DAY_COUNT_WITHOUT_YEAR;
  const middleDates = hasYear ? [] : [addDays(startDate, Math.floor(dayCount / 2))];
  return (
    <View style={styles.axis}>
      {[startDate, ...middleDates, endDate].map((date) => (
        <AppText key={date} variant="caption" color="onSurfaceVariant" maxScale={1.1}>
          {formatter.formatDate(date, hasYear ? 'yearMonthDay' : 'monthDay')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: VALUE_AXIS_WIDTH },
});
