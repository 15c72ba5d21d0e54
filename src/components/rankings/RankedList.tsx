import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { RankingRow } from '../../domain/rankings/ranking';
import type { NextPage } from '../../hooks/rankings/usePagedRanking';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { SPACING } from '../../theme/dimensions';
import { ListGroupItem } from '../ui/ListGroup';
import { NextPageStatus } from './NextPageStatus';
import { RankedRow, type RankedRowProps } from './RankedRow';

/** In heights of the list. The default of 2 would load the second page without any scrolling. */
const END_REACHED_THRESHOLD = 0.5;

interface RankedListProps {
  rows: RankingRow[];
  getRowProps: (row: RankingRow) => RankedRowProps;
  header: ReactNode;
  footer?: ReactNode;
  nextPage?: NextPage | null;
  onRefresh: () => Promise<unknown>;
  ref?: Ref<FlatList<RankingRow>>;
}

export function RankedList({
  rows,
  getRowProps,
  header,
  footer,
  nextPage,
  onRefresh,
  ref,
}: RankedListProps): ReactNode {
  const canLoadOnScroll = nextPage && !nextPage.isLoading && nextPage.error === null;
  return (
    <FlatList
      ref={ref}
      tabIndex={0}
      data={rows}
      keyExtractor={({ targetId }, index) => targetId ?? `row-${index}`}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <RankedRow {...getRowProps(item)} />
        </ListGroupItem>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          {nextPage && <NextPageStatus {...nextPage} />}
          {footer}
        </View>
      }
      refreshControl={usePullToRefresh(onRefresh)}
      onEndReached={canLoadOnScroll ? nextPage.loadPage : undefined}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
