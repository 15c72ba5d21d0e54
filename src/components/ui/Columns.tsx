import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';

/** Gives each child an equal column, or stacks them when the text is large. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
