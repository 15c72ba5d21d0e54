import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';
import type { ChartSeries } from '../../../domain/records/chartSeries';
import { calculateValueAxis } from '../../../domain/records/valueAxis';
import type { ColorToken } from '../../../theme/colors';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../../ui/AppText';
import { SeriesMarker } from './SeriesMarker';
import { SERIES_STYLES } from './seriesStyles';

export const VALUE_AXIS_WIDTH = 34;
const PLOT_HEIGHT = 190;
/** The space that gifted-charts always leaves above its plot. The other edges match it. */
const PLOT_INSET = 10;
const TOTAL_HEIGHT = PLOT_HEIGHT + 2 * PLOT_INSET;
/** gifted-charts draws its SVG this far above its container, less `yAxisExtraHeight`. */
const SVG_TOP_OFFSET = 11;
const MARKER_RADIUS = { min: 1.5, max: 4 };
const MARKER_RADII_PER_GAP = 3.5;
const THRESHOLD_DASHES = [4, 4];
const MAX_AXIS_STEP_COUNT = 6;

/** Shrinks the markers until those of the two closest points are apart. */
function getMarkerRadius(series: ChartSeries[], plotWidth: number): number {
  const gaps = series.flatMap(({ points }) =>
    points.map(({ position }, index) => (points[index + 1]?.position ?? Infinity) - position),
  );
  const radius = (Math.min(1, ...gaps) * plotWidth) / MARKER_RADII_PER_GAP;
  return Math.min(Math.max(radius, MARKER_RADIUS.min), MARKER_RADIUS.max);
}

interface TrendPlotProps {
  series: ChartSeries[];
  /** Values at which a dashed line is drawn. */
  thresholdValues: number[];
  selectedPosition: number | undefined;
  onSelect: (position: number) => void;
}

export function TrendPlot({
  series,
  thresholdValues,
  selectedPosition,
  onSelect,
}: TrendPlotProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const plotWidth = width - 2 * PLOT_INSET;
  const points = series.flatMap(({ name, points: seriesPoints }) =>
    seriesPoints.map((point) => ({ ...point, name })),
  );
  const { min, max, ticks } = calculateValueAxis(
    [...points.map(({ value }) => value), ...thresholdValues],
    MAX_AXIS_STEP_COUNT,
  );
  const getX = (position: number): number => PLOT_INSET + position * plotWidth;
  const getY = (value: number): number => PLOT_INSET + ((max - value) / (max - min)) * PLOT_HEIGHT;

  function selectNearestPoint(touchX: number): void {
    const distances = points.map(({ position }) => Math.abs(getX(position) - touchX));
    const nearestPoint = points[distances.indexOf(Math.min(...distances))];
    if (nearestPoint) onSelect(nearestPoint.position);
  }

  function renderRule(value: number, color: ColorToken, dashes?: number[]): ReactNode {
    const y = getY(value);
    return (
      <Line key={value} x2={width} y1={y} y2={y} stroke={colors[color]} strokeDasharray={dashes} />
    );
  }

  const maxPointCount = Math.max(...series.map((line) => line.points.length));
  const radius = getMarkerRadius(series, plotWidth);
  // gifted-charts replaces a thickness of 0 with its default.
  const lines = series.filter(({ name }) => SERIES_STYLES[name].lineWidth > 0);
  const dataSet = lines.map((line) => ({
    data: line.points.map(({ position, value }) => ({ x: position, value: value - min })),
    color: colors[SERIES_STYLES[line.name].color],
    thickness: SERIES_STYLES[line.name].lineWidth,
    // Its own data points cannot be hollow.
    hideDataPoints: true,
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
              {thresholdValues.map((value) => renderRule(value, 'warning', THRESHOLD_DASHES))}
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
              spacing={plotWidth / maxPointCount}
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
            <Svg width={width} height={TOTAL_HEIGHT} style={StyleSheet.absoluteFill}>
              {points.map(({ name, position, value }, index) => (
                <SeriesMarker
                  key={index}
                  name={name}
                  x={getX(position)}
                  y={getY(value)}
                  radius={radius}
                />
              ))}
            </Svg>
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
