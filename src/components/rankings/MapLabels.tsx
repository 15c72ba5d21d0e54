import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PrefectureMap } from '../../domain/prefectureMap';
import { positionLabels, type MapLabel } from '../../domain/rankings/rankingMap';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { TYPOGRAPHY } from '../../theme/typography';
import { AppText } from '../ui/AppText';

interface MapLabelsProps {
  map: PrefectureMap;
  /** In order of priority. */
  labels: MapLabel[];
}

/** Covers its parent, which must have the map's aspect ratio. */
export function MapLabels({ map, labels }: MapLabelsProps): ReactNode {
  const { colors } = useTheme();
  return positionLabels(map, labels).map(({ municipalityId, text, x, y }) => (
    <View key={municipalityId} aria-hidden style={[styles.line, { top: `${y * 100}%` }]}>
      {/* The two spacers keep a label of any width over its point and inside the map. */}
      <View style={{ flex: x }} />
      <View style={[styles.label, { backgroundColor: colors.surface }]}>
        <AppText variant="captionStrong" maxScale={1} numberOfLines={1}>
          {text}
        </AppText>
      </View>
      <View style={{ flex: 1 - x }} />
    </View>
  ));
}

const styles = StyleSheet.create({
  line: {
    pointerEvents: 'none',
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    marginTop: -TYPOGRAPHY.captionStrong.lineHeight / 2,
  },
  label: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS.control / 2 },
});
