import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { OPACITY } from '../../theme/colors';
import { RADIUS } from '../../theme/dimensions';
import { LANDSCAPE_COLORS } from '../../theme/illustrationColors';
import { useTheme } from '../../theme/Theme';

/** A decorative trail through hills, cropped to `height`. */
export function Landscape({ height }: { height: number }): ReactNode {
  const palette = LANDSCAPE_COLORS[useTheme().colorScheme];
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 220" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.7">
            <Stop offset="0" stopColor={palette.skyTop} />
            <Stop offset="1" stopColor={palette.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="360" height="220" fill={`url(#${gradientId})`} />
        <Circle cx="268" cy="82" r="56" fill={palette.sun} fillOpacity={OPACITY.track} />
        <Circle cx="268" cy="82" r="33" fill={palette.sun} />
        <Path d="M0 136 60 70l52 44 44-30 72 52 54-22 78 34v72H0z" fill={palette.mountain} />
        <Path d="M0 158q70-40 160-16t200-8v86H0z" fill={palette.farHill} />
        <Path d="M0 194q80-26 180-8t180-10v44H0z" fill={palette.nearHill} />
        <Path
          d="M52 210c70-6 140-12 140-32 0-14-24-22-4-32 14-6 36-8 52-12"
          fill="none"
          stroke={palette.trail}
          strokeWidth="6"
          strokeLinecap="round"
          strokeDasharray="0.1 15"
        />
        <Path d="m248 104 22 8-22 9z" fill={palette.flag} />
        <Path d="M248 134v-31" stroke={palette.flagPole} strokeWidth="2.5" strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.pill, overflow: 'hidden' } });
