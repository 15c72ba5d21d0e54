import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { RankingRow } from '../../domain/rankings/ranking';
import type { NextPage } from '../../hooks/rankings/usePagedRanking';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { SPACING } from '../../theme/dimensions';
import { ListGroupItem } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { NextPageStatus } from './NextPageStatus';
import { RankedRow, type RankedRowProps } from './RankedRow';

/** In heights of the list. The default of 2 would load the second page without any scrolling. */
const END_REACHED_THRESHOLD = 0.5;

interface RankedListProps<Row> {
  rows: Row[];
  getRowProps: (row: Row) => RankedRowProps;
  /** Consecutive rows with the same label form a separate card under that label. */
  getSectionLabel?: (row: Row) => string | undefined;
  header: ReactNode;
  footer?: ReactNode;
  nextPage?: NextPage | null;
  onRefresh: () => Promise<unknown>;
  ref?: Ref<FlatList<Row>>;
}

export function RankedList<Row extends RankingRow>({
  rows,
  getRowProps,
  getSectionLabel,
  header,
  footer,
  nextPage,
  onRefresh,
  ref,
}: RankedListProps<Row>): ReactNode {
  function renderRow({ item: row, index }: ListRenderItemInfo<Row>): ReactElement {
    const label = getSectionLabel?.(row);
    const isInSection = (otherRow?: Row): boolean =>
      otherRow !== undefined && getSectionLabel?.(otherRow) === label;
    const isFirst = !isInSection(rows[index - 1]);
    return (
      <>
        {isFirst && label !== undefined && (
          <View style={styles.sectionLabel}>
            <SectionLabel>{label}</SectionLabel>
          </View>
        )}
        <ListGroupItem isFirst={isFirst} isLast={!isInSection(rows[index + 1])}>
          <RankedRow {...getRowProps(row)} />
        </ListGroupItem>
      </>
    );
  }

  const canLoadOnScroll = nextPage && !nextPage.isLoading && nextPage.error === null;
  return (
    <FlatList
      ref={ref}
      tabIndex={0}
      data={rows}
      keyExtractor={({ targetId }, index) => targetId ?? `row-${index}`}
      renderItem={renderRow}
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
  sectionLabel: { paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
