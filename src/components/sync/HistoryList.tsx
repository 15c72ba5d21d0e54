import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { DateKey } from '../../domain/dates';
import type { HistoryPages } from '../../hooks/sync/useHistoryPages';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { SPACING } from '../../theme/dimensions';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { HistoryView } from './HistoryView';

const DAYS_PER_BATCH = 5;
/** The rendered window, in viewport heights. */
const WINDOW_SIZE = 5;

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

interface HistoryListProps<Day> {
  pages: HistoryPages;
  /** The days of `pages.range`, newest first. */
  days: Day[];
  renderDay: (day: Day) => ReactElement;
  header: ReactElement | null;
  emptyState: ReactElement;
  /** The list scrolls to its top whenever this changes to a new object. */
  scrollToTopTrigger?: object;
  onRefresh: () => Promise<unknown>;
}

/** A virtualised list of the days of records or point entries. */
export function HistoryList<Day extends { date: DateKey }>({
  pages,
  days,
  renderDay,
  header,
  emptyState,
  scrollToTopTrigger,
  onRefresh,
}: HistoryListProps<Day>): ReactNode {
  const refreshControl = usePullToRefresh(onRefresh);
  const listRef = useRef<FlatList<Day>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    if (scrollToTopTrigger) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollToTopTrigger]);

  return (
    <FlatList
      ref={listRef}
      tabIndex={0}
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => renderDay(item)}
      initialNumToRender={DAYS_PER_BATCH}
      maxToRenderPerBatch={DAYS_PER_BATCH}
      windowSize={WINDOW_SIZE}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={days.length === 0 && styles.emptyContent}
      ListHeaderComponent={header}
      ListEmptyComponent={pages.state.status === 'loaded' ? emptyState : null}
      ListFooterComponent={<HistoryFooter pages={pages} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  footer: { paddingVertical: SPACING.lg },
});
