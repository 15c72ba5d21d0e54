import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RankingRow } from '../../domain/rankings/ranking';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { SPACING } from '../../theme/dimensions';
import { ListGroupItem } from '../ui/ListGroup';
import { RankedRow, type RankedRowProps } from './RankedRow';

interface RankedListProps {
  rows: RankingRow[];
  getRowProps: (row: RankingRow) => RankedRowProps;
  header: ReactNode;
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
  ref?: Ref<FlashListRef<RankingRow>>;
}

export function RankedList({
  rows,
  getRowProps,
  header,
  footer,
  onRefresh,
  ...listProps
}: RankedListProps): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={({ targetId }, index) => targetId ?? String(index)}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <RankedRow {...getRowProps(item)} />
        </ListGroupItem>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      refreshControl={usePullToRefresh(onRefresh)}
      // By default the list would follow a row to its new position after an update.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
