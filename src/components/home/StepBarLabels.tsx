import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DailySteps } from '../../domain/steps/dailySteps';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';

/** The mean width of a formatted number's characters in the `caption` text variant. */
const CHARACTER_WIDTH = 7;

interface StepBarLabelsProps {
  days: Pick<DailySteps, 'date' | 'steps'>[];
  columnWidth: number;
}

/** Each bar's weekday, and its step count when every count fits in `columnWidth`. */
export function StepBarLabels({ days, columnWidth }: StepBarLabelsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const showsStepCounts = days.every(
    ({ steps }) => formatter.formatNumber(steps).length * CHARACTER_WIDTH <= columnWidth,
  );

  return (
    <View style={styles.row}>
      {days.map(({ date, steps }) => {
        const color = date === today ? 'onSurface' : 'onSurfaceVariant';
        return (
          <View key={date} style={styles.column}>
            <AppText variant="captionStrong" color={color} maxScale={1}>
              {date === today ? t('common.today') : formatter.formatDate(date, 'weekday')}
            </AppText>
            {showsStepCounts && (
              <AppText variant="caption" color={color} maxScale={1}>
                {steps > 0 ? formatter.formatNumber(steps) : '–'}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The negative margin lets "Today" exceed a narrow column instead of wrapping.
  column: { flex: 1, alignItems: 'center', marginHorizontal: -SPACING.xs },
});
