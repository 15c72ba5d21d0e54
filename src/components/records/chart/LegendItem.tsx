import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { SeriesName } from '../../../domain/records/chartSeries';
import { ICON_SIZE, SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../../ui/AppText';
import { SeriesMarker } from './SeriesMarker';
import { SERIES_STYLES } from './seriesStyles';

const SIZE = ICON_SIZE.sm;
const CENTER = SIZE / 2;
const MARKER_RADIUS = 4;

type SymbolName = SeriesName | 'threshold';

function LegendSymbol({ name }: { name: SymbolName }): ReactNode {
  const { colors } = useTheme();
  const line = { x2: SIZE, y1: CENTER, y2: CENTER };
  if (name === 'threshold')
    return <Line {...line} stroke={colors.warning} strokeDasharray={[4, 2]} />;

  const { marker, color, lineWidth } = SERIES_STYLES[name];
  if (marker === 'none') return <Line {...line} stroke={colors[color]} strokeWidth={lineWidth} />;
  return <SeriesMarker name={name} x={CENTER} y={CENTER} radius={MARKER_RADIUS} />;
}

export function LegendItem({ name, label }: { name: SymbolName; label: string }): ReactNode {
  return (
    <View style={styles.item}>
      <View aria-hidden>
        <Svg width={SIZE} height={SIZE}>
          <LegendSymbol name={name} />
        </Svg>
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
});
