import { create } from 'qrcode';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/dimensions';

const SIDE_LENGTH = 216;
/** The blank border that the QR standard requires, in modules. */
const QUIET_ZONE_WIDTH = 4;

function createSymbol(text: string): { width: number; path: string } {
  const { data, size } = create(text).modules;
  const squares = Array.from(data, (isDark, index) => {
    const x = (index % size) + QUIET_ZONE_WIDTH;
    const y = Math.floor(index / size) + QUIET_ZONE_WIDTH;
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return { width: size + 2 * QUIET_ZONE_WIDTH, path: squares.join('') };
}

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { width, path } = useMemo(() => createSymbol(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.background}>
      <Svg width={SIDE_LENGTH} height={SIDE_LENGTH} viewBox={`0 0 ${width} ${width}`}>
        <Path d={path} fill={COLORS.light.onSurface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    alignSelf: 'center',
    backgroundColor: COLORS.light.surface,
    borderRadius: RADIUS.control,
  },
});
