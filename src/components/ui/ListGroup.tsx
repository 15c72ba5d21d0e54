import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, RADIUS } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a bordered group. Use it directly in a virtualised list. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        isFirst ? styles.firstItem : styles.laterItem,
        isLast && styles.lastItem,
      ]}
    >
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderWidth: BORDER_WIDTH, overflow: 'hidden' },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  laterItem: { borderTopWidth: 0 },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
