import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PrefectureMap } from '../../domain/prefectureMap';
import { positionLabels, type MapLabel } from '../../domain/rankings/rankingMap';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';

const DOT_DIAMETER = 7;

interface MapLabelsProps {
  map: PrefectureMap;
  /** In order of priority. */
  labels: MapLabel[];
}

/** Takes `fraction` of the row's width, and shrinks when the label would not fit beside it. */
function Spacer({ fraction }: { fraction: number }): ReactNode {
  return <View style={{ width: `${Math.max(0, fraction) * 100}%`, flexShrink: 1 }} />;
}

/** Draws a dot with a label above it for each point. The parent must have the map's size. */
export function MapLabels({ map, labels }: MapLabelsProps): ReactNode {
  const { colors } = useTheme();
  const dotColors = { backgroundColor: colors.onSurface, borderColor: colors.surface };
  const labelColors = { backgroundColor: colors.surface, borderColor: colors.outline };
  return positionLabels(map, labels).map(({ municipalityId, text, x, y }) => (
    <View key={municipalityId} aria-hidden style={[styles.row, { bottom: `${(1 - y) * 100}%` }]}>
      <Spacer fraction={2 * x - 1} />
      <View style={[styles.label, labelColors]}>
        <AppText variant="captionStrong" maxScale={1} numberOfLines={1}>
          {text}
        </AppText>
      </View>
      <Spacer fraction={1 - 2 * x} />
      <View style={[styles.dot, dotColors, { left: `${x * 100}%` }]} />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    pointerEvents: 'none',
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  label: {
    marginBottom: DOT_DIAMETER,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control / 2,
    borderWidth: BORDER_WIDTH,
  },
  dot: {
    position: 'absolute',
    bottom: -DOT_DIAMETER / 2,
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    marginLeft: -DOT_DIAMETER / 2,
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH,
  },
});
