import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import type { DateKey } from '../../domain/dates';
import { useToday } from '../../hooks/useDeviceStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { applyOpacity, OPACITY } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../AppText';

const CHART_HEIGHT = 112;
const BAR_TO_COLUMN_RATIO = 0.66;
const MIN_BAR_HEIGHT = 3;

interface StepBarChartProps {
  days: { date: DateKey; steps: number }[];
  goal: number;
}

/** Hidden from screen readers: the parent supplies a text summary. */
export function StepBarChart({ days, goal }: StepBarChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const [width, setWidth] = useState(0);

  const columnWidth = width / days.length;
  const barWidth = columnWidth * BAR_TO_COLUMN_RATIO;
  const belowGoalColor = applyOpacity(colors.primary, OPACITY.disabled);
  const bars = days.map(({ steps }) => ({
    value: steps,
    frontColor: steps >= goal ? colors.primary : belowGoalColor,
  }));

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={[styles.plot, { paddingLeft: (columnWidth - barWidth) / 2 }]}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={CHART_HEIGHT}
            maxValue={Math.max(goal, ...days.map(({ steps }) => steps))}
            minHeight={MIN_BAR_HEIGHT}
            barWidth={barWidth}
            barBorderRadius={SPACING.sm}
            spacing={columnWidth - barWidth}
            initialSpacing={0}
            endSpacing={0}
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            disableScroll
            disablePress
            showReferenceLine1
            referenceLine1Position={goal}
            referenceLine1Config={{
              color: colors.onSurfaceVariant,
              width,
              dashWidth: 3,
              dashGap: 5,
            }}
          />
        )}
      </View>
      <View style={styles.labels}>
        {days.map(({ date }) => (
          <AppText
            key={date}
            variant="captionStrong"
            color={date === today ? 'onSurface' : 'onSurfaceVariant'}
            align="center"
            maxScale={1}
            style={styles.label}
          >
            {date === today ? t('common.today') : formatter.formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT + SPACING.lg, pointerEvents: 'none', overflow: 'hidden' },
  labels: { flexDirection: 'row' },
  // The negative margin lets "Today" exceed a narrow column instead of wrapping.
  label: { flex: 1, marginHorizontal: -SPACING.xs },
});
