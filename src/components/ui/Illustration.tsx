import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { RADIUS } from '../../theme/dimensions';
import { ILLUSTRATIONS, type IllustrationName } from '../../theme/illustrations';
import { useTheme } from '../../theme/Theme';

const REGULAR_SIZE = { width: 200, height: 140 };
const LARGE_TEXT_SIZE = { width: 130, height: 91 };
const BANNER_ASPECT_RATIO = 360 / 140;

/** A decorative picture. It is smaller with large text, which needs the space. */
export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const size = useTheme().isLargeText ? LARGE_TEXT_SIZE : REGULAR_SIZE;
  return (
    <View aria-hidden style={styles.frame}>
      <SvgXml xml={ILLUSTRATIONS[name]} {...size} />
    </View>
  );
}

/** A decorative picture at the full width. Renders nothing with large text. */
export function IllustrationBanner({ name }: { name: IllustrationName }): ReactNode {
  if (useTheme().isLargeText) return null;
  return (
    <View aria-hidden style={styles.banner}>
      <SvgXml xml={ILLUSTRATIONS[name]} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.pill, overflow: 'hidden' },
  banner: { aspectRatio: BANNER_ASPECT_RATIO, borderRadius: RADIUS.card, overflow: 'hidden' },
});
