import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/dimensions';
import { IconButton } from '../ui/IconButton';

/** The last child of a prompt's heading row. It extends into the card's padding. */
export function DismissButton(props: { label: string; onPress: () => void }): ReactNode {
  return (
    <View style={styles.corner}>
      <IconButton icon={X} color="onSurfaceVariant" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { alignSelf: 'flex-start', margin: -SPACING.md } });
