import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Season } from '../../domain/home/calendar';
import { SEASON_HILL_COLOR, SEASON_TREE_COLORS } from '../../theme/seasonColors';

const WIDTH = 360;
const HEIGHT = 100;
const MOUNTAINS_PATH = 'M0 44 44 12l52 40 60-20 70 30 80-52 54 36v54H0z';
const HILL_PATH = 'M0 78q70-22 180 0t180-8v30H0z';
const TRUNKS_PATH = 'M22 62v21M44 70v18M338 58v20M319 66v17';
const TREE_CROWNS = [
  { cx: 22, cy: 62, r: 11 },
  { cx: 44, cy: 70, r: 8 },
  { cx: 338, cy: 58, r: 10 },
  { cx: 319, cy: 66, r: 7 },
];

/** Decorative. It spans the bottom edge of its parent. */
export const SeasonPicture = memo(function SeasonPicture({
  season,
}: {
  season: Season;
}): ReactNode {
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={MOUNTAINS_PATH} fill={SEASON_HILL_COLOR} opacity={0.12} />
        <Path d={HILL_PATH} fill={SEASON_HILL_COLOR} opacity={0.16} />
        <Path d={TRUNKS_PATH} stroke={SEASON_HILL_COLOR} strokeWidth={3} opacity={0.6} />
        {TREE_CROWNS.map((crown) => (
          <Circle key={crown.cx} {...crown} fill={SEASON_TREE_COLORS[season]} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { position: 'absolute', bottom: 0, left: 0, right: 0, aspectRatio: WIDTH / HEIGHT },
});
