import type { ReactNode } from 'react';
import { Circle, Rect } from 'react-native-svg';
import type { SeriesName } from '../../../domain/records/chartSeries';
import { useTheme } from '../../../theme/Theme';
import { SERIES_STYLES } from './seriesStyles';

const STROKE_WIDTH = 1.5;

interface SeriesMarkerProps {
  name: SeriesName;
  x: number;
  y: number;
  radius: number;
}

/** Must be inside an `Svg`. */
export function SeriesMarker({ name, x, y, radius }: SeriesMarkerProps): ReactNode {
  const { colors } = useTheme();
  const { marker, color } = SERIES_STYLES[name];
  if (marker === 'none') return null;

  const fill = colors[marker === 'dot' ? color : 'surface'];
  const paint = { fill, stroke: colors[color], strokeWidth: STROKE_WIDTH };
  if (marker !== 'square') return <Circle cx={x} cy={y} r={radius} {...paint} />;
  return <Rect x={x - radius} y={y - radius} width={2 * radius} height={2 * radius} {...paint} />;
}
