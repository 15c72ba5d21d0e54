import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';
import { calculateValueAxis } from '../../../domain/records/chartSeries';
import type { ColorToken } from '../../../theme/colors';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../../ui/AppText';

export const VALUE_AXIS_WIDTH = 34;
const PLOT_HEIGHT = 190;
/** The space that gifted-charts always leaves above its plot. The other edges match it. */
const PLOT_INSET = 10;
const TOTAL_HEIGHT = PLOT_HEIGHT + 2 * PLOT_INSET;
/** gifted-charts draws its SVG this far above its container, less `yAxisExtraHeight`. */
const SVG_TOP_OFFSET = 11;
const LINE_WIDTH = 2;
const DOT_RADIUS = { sparse: 4, dense: 2 };
const MIN_SPARSE_DOT_DISTANCE = 6;
const MAX_AXIS_STEP_COUNT = 6;

export interface PlotLine {
  color: ColorToken;
  /** One value for each of `positions`. */
  values: number[];
  guideValue?: number;
}

interface TrendPlotProps {
  /** Each point's position along the date axis, from 0 to 1. */
  positions: number[];
  lines: PlotLine[];
  selectedPosition: number | undefined;
  onSelect: (index: number) => void;
}

export function TrendPlot({
  positions,
  lines,
  selectedPosition,
  onSelect,
}: TrendPlotProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const plotWidth = width - 2 * PLOT_INSET;
  const { min, max, ticks } = calculateValueAxis(
    lines.flatMap(({ values, guideValue }) => values.concat(guideValue ?? [])),
    MAX_AXIS_STEP_COUNT,
  );
  const getX = (position: number): number => PLOT_INSET + position * plotWidth;
  const getY = (value: number): number => PLOT_INSET + ((max - value) / (max - min)) * PLOT_HEIGHT;

  function selectNearestPoint(touchX: number): void {
    const distances = positions.map((position) => Math.abs(getX(position) - touchX));
    onSelect(distances.indexOf(Math.min(...distances)));
  }

  function renderRule(value: number, color: ColorToken, dashes?: number[]): ReactNode {
    const y = getY(value);
    return (
      <Line key={value} x2={width} y1={y} y2={y} stroke={colors[color]} strokeDasharray={dashes} />
    );
  }

  const isDense = positions.some(
    (position, index) =>
      getX(positions[index + 1] ?? Infinity) - getX(position) < MIN_SPARSE_DOT_DISTANCE,
  );
  const dataSet = lines.map(({ color, values }) => ({
    data: values.map((value, index) => ({ x: positions[index], value: value - min })),
    color: colors[color],
    dataPointsColor: colors[color],
    dataPointsRadius: isDense ? DOT_RADIUS.dense : DOT_RADIUS.sparse,
    thickness: LINE_WIDTH,
  }));

  return (
    <View style={styles.chart}>
      <View style={styles.valueAxis}>
        {ticks.map((tick) => (
          <AppText key={tick} variant="caption" color="onSurfaceVariant" maxScale={1.2}>
            {tick}
          </AppText>
        ))}
      </View>
      <View
        testID="TrendPlot"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => selectNearestPoint(nativeEvent.locationX)}
      >
        {width > 0 && (
          <View style={styles.drawing}>
            <Svg width={width} height={TOTAL_HEIGHT} style={StyleSheet.absoluteFill}>
              {ticks.map((tick) => renderRule(tick, 'outlineVariant'))}
              {lines.map(
                ({ guideValue, color }) =>
                  guideValue !== undefined &&
                  renderRule(guideValue, color, [SPACING.xs, SPACING.xs]),
              )}
              {selectedPosition !== undefined && (
                <Line
                  x1={getX(selectedPosition)}
                  x2={getX(selectedPosition)}
                  y2={TOTAL_HEIGHT}
                  stroke={colors.onSurface}
                />
              )}
            </Svg>
            <LineChart
              dataSet={dataSet}
              width={width}
              height={PLOT_HEIGHT}
              maxValue={max - min}
              xOffset={0}
              xScale={plotWidth}
              // With `dataSet`, the SVG's width comes from `spacing` and not from the x values.
              spacing={plotWidth / positions.length}
              initialSpacing={PLOT_INSET}
              endSpacing={PLOT_INSET}
              yAxisExtraHeight={SVG_TOP_OFFSET}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              xAxisLabelsHeight={0}
              hideAxesAndRules
              hideYAxisText
              disableScroll
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: TOTAL_HEIGHT },
  valueAxis: { width: VALUE_AXIS_WIDTH, justifyContent: 'space-between' },
  plot: { flex: 1, overflow: 'hidden' },
  drawing: { pointerEvents: 'none' },
});
