import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateKey } from '../../domain/dates';
import type { HistoryPages } from '../../hooks/sync/useHistoryPages';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { SPACING } from '../../theme/dimensions';
import { Button } from '../ui/Button';
import { ListGroupItem } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { Skeleton } from '../ui/Skeleton';
import { HistoryView } from './HistoryView';

const ITEMS_PER_BATCH = 60;

function HistoryFooter({ pages }: { pages: HistoryPages }): ReactNode {
  const { t } = useTranslation();
  const month = useFormatter().formatDate(pages.firstMonth, 'yearMonth');
  const label = t('records.showEarlier', { month });
  return (
    <HistoryView state={pages.state} skeleton={<Skeleton blocks={['row', 'row', 'row']} />}>
      {pages.hasEarlierPage && (
        <Button variant="secondary" label={label} onPress={pages.loadEarlierPage} />
      )}
    </HistoryView>
  );
}

interface HistoryListProps<Item> {
  pages: HistoryPages;
  /** The items of `pages.range`, newest first. */
  items: Item[];
  getDate: (item: Item) => DateKey;
  renderRow: (item: Item) => ReactNode;
  header: ReactElement | null;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** A virtualised list of records or point entries, grouped by date. */
export function HistoryList<Item extends { id: string }>({
  pages,
  items,
  getDate,
  renderRow,
  header,
  emptyState,
  onRefresh,
}: HistoryListProps<Item>): ReactNode {
  const formatter = useFormatter();
  const refreshControl = usePullToRefresh(onRefresh);
  const [visibleCount, setVisibleCount] = useState(ITEMS_PER_BATCH);
  const hasMoreItems = visibleCount < items.length;
  const rows = items.slice(0, visibleCount).map((item) => ({ item, date: getDate(item) }));
  const listRef = useRef<FlashListRef<(typeof rows)[number]>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: { item, date }, index }) => {
        const isFirst = rows[index - 1]?.date !== date;
        return (
          <>
            {isFirst && (
              <View style={[styles.date, index > 0 && styles.laterDate]}>
                <SectionLabel>{formatter.formatRelativeDate(date)}</SectionLabel>
              </View>
            )}
            <ListGroupItem isFirst={isFirst} isLast={rows[index + 1]?.date !== date}>
              {renderRow(item)}
            </ListGroupItem>
          </>
        );
      }}
      // The default keeps the first visible row in place, which hides a new row above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={hasMoreItems ? () => setVisibleCount(visibleCount + ITEMS_PER_BATCH) : null}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={items.length === 0 ? styles.emptyContent : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={pages.state.status === 'loaded' ? emptyState : null}
      ListFooterComponent={hasMoreItems ? null : <HistoryFooter pages={pages} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  header: { paddingBottom: SPACING.sm },
  date: { paddingBottom: SPACING.sm },
  laterDate: { paddingTop: SPACING.sm },
  footer: { paddingVertical: SPACING.lg },
});
