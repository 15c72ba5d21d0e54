import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { RADIUS } from '../../theme/dimensions';
import { ILLUSTRATIONS, type IllustrationName } from '../../theme/illustrations';
import { useTheme } from '../../theme/Theme';

const REGULAR_SIZE = { width: 200, height: 140 };
const LARGE_TEXT_SIZE = { width: 130, height: 91 };

/** A decorative picture. It is smaller with large text, which needs the space. */
export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const size = useTheme().isLargeText ? LARGE_TEXT_SIZE : REGULAR_SIZE;
  return (
    <View aria-hidden style={styles.frame}>
      <SvgXml xml={ILLUSTRATIONS[name]} {...size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.pill, overflow: 'hidden' },
});
