import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { applyOpacity, OPACITY } from '../../theme/colors';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { MEDAL_COLORS, type Medal } from '../../theme/medalColors';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { getInitial } from '../ui/Avatar';
import type { RankedRowProps } from './RankedRow';
import { RowText } from './RowText';

export const PODIUM_ROW_COUNT = 3;

const MEDALS_BY_RANK: Record<number, Medal> = { 1: 'gold', 2: 'silver' };
const SIZES: Record<Medal, { diameter: number; baseHeight: number }> = {
  gold: { diameter: 60, baseHeight: 68 },
  silver: { diameter: 50, baseHeight: 52 },
  bronze: { diameter: 50, baseHeight: 40 },
};
const ROW_INDEXES_FROM_LEFT = [1, 0, 2];

function PodiumColumn({ row, name, isOwn, onPress }: RankedRowProps): ReactNode {
  const formatter = useFormatter();
  const medal = MEDALS_BY_RANK[row.rank] ?? 'bronze';
  const color = MEDAL_COLORS[useTheme().colorScheme][medal];
  const fill = applyOpacity(color, OPACITY.track);
  const { diameter, baseHeight } = SIZES[medal];
  const stepsText = formatter.formatNumber(row.avgSteps);

  return (
    <View style={styles.column}>
      <View
        aria-hidden
        style={[
          styles.medal,
          { width: diameter, height: diameter, borderColor: color, backgroundColor: fill },
        ]}
      >
        <AppText variant="value" maxScale={1} style={{ color }}>
          {getInitial(name)}
        </AppText>
      </View>
      <RowText
        rank={row.rank}
        texts={[name, stepsText]}
        onPress={onPress}
        hitSlop={{ top: diameter, bottom: baseHeight }}
        style={styles.text}
      >
        <AppText
          variant="captionStrong"
          color={isOwn ? 'primary' : 'onSurface'}
          align="center"
          numberOfLines={3}
          isInColumn
        >
          {name}
        </AppText>
        <AppText variant="heading">{stepsText}</AppText>
      </RowText>
      <LinearGradient
        aria-hidden
        colors={[fill, applyOpacity(color, 0)]}
        style={[styles.base, { minHeight: baseHeight }]}
      >
        <AppText variant="value" align="center" style={{ color }}>
          {row.rank}
        </AppText>
      </LinearGradient>
    </View>
  );
}

/** The first three rows. Rows that share a rank get the same medal. */
export function Podium({ rows }: { rows: RankedRowProps[] }): ReactNode {
  return (
    <View style={styles.podium}>
      {ROW_INDEXES_FROM_LEFT.map(
        (rowIndex) => rows[rowIndex] && <PodiumColumn key={rowIndex} {...rows[rowIndex]} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  column: { flex: 1, alignItems: 'center' },
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: 2 * BORDER_WIDTH,
  },
  text: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    // Fits seven full-width characters on a line at 320 dp.
    marginHorizontal: -SPACING.xs / 2,
    paddingVertical: SPACING.xs,
  },
  base: {
    pointerEvents: 'none',
    alignSelf: 'stretch',
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
  },
});
