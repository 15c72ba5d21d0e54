import { useCallback, useEffect } from 'react';
import { findAdjacentPageIndex, selectNearbyRows } from '../../domain/rankings/ownRank';
import type { RankingRow } from '../../domain/rankings/ranking';
import type { RankingView } from '../../services/rankings/rankingView';
import { useTheme } from '../../theme/Theme';
import { useRankingPages } from './useRankingPages';

/** More rows of large text would push the viewer's own row off the screen. */
const LARGE_TEXT_PRECEDING_ROW_COUNT = 1;

interface NearbyRows {
  rows: RankingRow[];
  /** Why the adjacent page failed to load, or null. */
  error: Error | null;
  loadAdjacentPage: () => void;
}

/** Returns the rows around the viewer's. Near an edge of its page, that costs one more read. */
export function useNearbyRows(view: RankingView | null | undefined): NearbyRows {
  const { pages, error, loadPage } = useRankingPages(view);
  const precedingRowCount = useTheme().isLargeText ? LARGE_TEXT_PRECEDING_ROW_COUNT : undefined;
  const ownPage = view?.ownPage;
  const targetId = view?.ownRank?.targetId;
  const pageIndex =
    ownPage && targetId ? findAdjacentPageIndex(ownPage, targetId, view.rowCount) : null;

  const loadAdjacentPage = useCallback(() => {
    if (pageIndex !== null) loadPage(pageIndex);
  }, [loadPage, pageIndex]);
  useEffect(loadAdjacentPage, [loadAdjacentPage]);

  const rows =
    ownPage && targetId ? selectNearbyRows([ownPage, ...pages], targetId, precedingRowCount) : [];
  return { rows, error, loadAdjacentPage };
}
