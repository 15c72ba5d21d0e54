import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import type { DailySteps } from '../../domain/steps/dailySteps';
import { applyOpacity, OPACITY } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { StepBarLabels } from './StepBarLabels';

const CHART_HEIGHT = 112;
const BAR_TO_COLUMN_RATIO = 0.66;
const MIN_BAR_HEIGHT = 3;

interface StepBarChartProps {
  days: Pick<DailySteps, 'date' | 'steps'>[];
  goal: number;
}

/** Hidden from screen readers: the parent supplies a text summary. */
export function StepBarChart({ days, goal }: StepBarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const columnWidth = width / days.length;
  const barWidth = columnWidth * BAR_TO_COLUMN_RATIO;
  const barGap = columnWidth - barWidth;
  const belowGoalColor = applyOpacity(colors.primary, OPACITY.disabled);
  const bars = days.map(({ steps }) => ({
    value: steps,
    frontColor: steps >= goal ? colors.primary : belowGoalColor,
  }));

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={[styles.plot, { paddingLeft: barGap / 2 }]}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={CHART_HEIGHT}
            maxValue={Math.max(goal, ...days.map(({ steps }) => steps))}
            minHeight={MIN_BAR_HEIGHT}
            barWidth={barWidth}
            barBorderRadius={SPACING.sm}
            spacing={barGap}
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
              width: width - barGap,
              dashWidth: 3,
              dashGap: 5,
            }}
          />
        )}
      </View>
      <StepBarLabels days={days} columnWidth={columnWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT + SPACING.lg, pointerEvents: 'none', overflow: 'hidden' },
});
