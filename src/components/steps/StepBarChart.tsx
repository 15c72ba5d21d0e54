import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { applyOpacity, OPACITY } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { StepBarLabels } from './StepBarLabels';

const CHART_HEIGHT = 112;
const BAR_TO_COLUMN_RATIO = 0.66;
const BAR_RADIUS_RATIO = 0.25;
const MIN_BAR_HEIGHT = 3;

interface StepBarChartProps {
  bars: { label: string; steps: number; isHighlighted: boolean }[];
  /** The height of the dashed line. */
  referenceSteps: number;
}

function Chart({ bars, referenceSteps }: StepBarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const columnWidth = width / bars.length;
  const barWidth = columnWidth * BAR_TO_COLUMN_RATIO;
  const barGap = columnWidth - barWidth;
  const dimmedColor = applyOpacity(colors.primary, OPACITY.disabled);
  const barData = bars.map(({ steps, isHighlighted }) => ({
    value: steps,
    frontColor: isHighlighted ? colors.primary : dimmedColor,
  }));

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={[styles.plot, { paddingLeft: barGap / 2 }]}>
        {width > 0 && (
          <BarChart
            data={barData}
            width={width}
            height={CHART_HEIGHT}
            maxValue={Math.max(referenceSteps, ...bars.map(({ steps }) => steps))}
            minHeight={MIN_BAR_HEIGHT}
            barWidth={barWidth}
            barBorderRadius={barWidth * BAR_RADIUS_RATIO}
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
            referenceLine1Position={referenceSteps}
            referenceLine1Config={{
              color: colors.onSurfaceVariant,
              width: width - barGap,
              dashWidth: 3,
              dashGap: 5,
            }}
          />
        )}
      </View>
      <StepBarLabels bars={bars} columnWidth={columnWidth} />
    </View>
  );
}

/**
 * Hidden from screen readers: the parent supplies a text summary. Props are compared by value,
 * because a sync renders the parent several times with the same steps.
 */
export const StepBarChart = memo(
  Chart,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT + SPACING.lg, pointerEvents: 'none', overflow: 'hidden' },
});
