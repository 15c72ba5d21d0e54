import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  getRankingId,
  type RankingKey,
  type RankingRow,
  type RankingView,
} from '../../domain/rankings/ranking';
import { fetchRanking } from '../../services/rankings/rankingQueries';
import { useAccount } from '../account/useAccount';
import { useRanking } from './useRanking';

export interface NextPage {
  isLoading: boolean;
  error: Error | null;
  loadPage: () => void;
}

interface PagedRanking {
  query: UseQueryResult<RankingView | null>;
  rows: RankingRow[];
  /** Null when every row is loaded. */
  nextPage: NextPage | null;
}

/**
 * Reads the first page as a query, and later pages on demand. Later pages are not persisted, and
 * every refetch discards them, so that none keeps a name that has since been removed.
 */
export function usePagedRanking(key: RankingKey): PagedRanking {
  const { backend } = useAccount();
  const query = useRanking(key, 'first');
  const view = query.data;
  const fetchId = `${getRankingId(key)}/${query.dataUpdatedAt}`;
  const [loaded, setLoaded] = useState({ fetchId, pages: [] as RankingRow[][] });
  const pages = loaded.fetchId === fetchId ? loaded.pages : [];

  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: async (request: typeof loaded) => {
      const page = await fetchRanking(backend, key, request.pages.length + 1);
      // Rows of a later run would repeat or skip ranks.
      if (page === null || page.computedAt !== view?.computedAt) await query.refetch();
      else setLoaded({ ...request, pages: [...request.pages, page.rows] });
    },
  });

  const rows = [...(view?.rows ?? []), ...pages.flat()];
  if (!view || rows.length >= view.rowCount) return { query, rows, nextPage: null };

  const isCurrentRequest = variables?.fetchId === fetchId;
  const nextPage = {
    isLoading: isCurrentRequest && isPending,
    error: isCurrentRequest ? error : null,
    loadPage: () => mutate({ fetchId, pages }),
  };
  return { query, rows, nextPage };
}
