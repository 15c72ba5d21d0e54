import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import type { ChartSeries } from '../../../domain/records/chartSeries';
import { useTheme } from '../../../theme/Theme';
import { SERIES_STYLES } from '../chart/seriesStyles';

const HEIGHT = 32;
const LINE_WIDTH = 2;
const DOT_RADIUS = 3;
const INSET_PERCENT = { x: 3, y: 12 };

interface SparklineProps {
  series: ChartSeries;
  /** The smallest range of values that fills the height, so that a small change looks small. */
  minSpan: number;
}

/** Decorative: its card states the figures. */
export function Sparkline({ series: { name, points }, minSpan }: SparklineProps): ReactNode {
  const { colors } = useTheme();
  const color = colors[SERIES_STYLES[name].color];
  const values = points.map(({ value }) => value);
  const middle = (Math.max(...values) + Math.min(...values)) / 2;
  const span = Math.max(Math.max(...values) - Math.min(...values), minSpan);
  const vertices = points.map(({ position, value }) => ({
    x: `${INSET_PERCENT.x + position * (100 - 2 * INSET_PERCENT.x)}%`,
    y: `${50 + ((middle - value) / span) * (100 - 2 * INSET_PERCENT.y)}%`,
  }));

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        {points.length === 1 && (
          <Line x2="100%" y1="50%" y2="50%" stroke={colors.outline} strokeDasharray={[2, 4]} />
        )}
        {vertices.map(({ x, y }, index) => {
          const next = vertices[index + 1];
          if (!next) return <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} fill={color} />;
          const ends = { x1: x, y1: y, x2: next.x, y2: next.y };
          return (
            <Line key={x} {...ends} stroke={color} strokeWidth={LINE_WIDTH} strokeLinecap="round" />
          );
        })}
      </Svg>
    </View>
  );
}
