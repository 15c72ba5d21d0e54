import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { RankingPage } from '../domain/rankings/ranking';
import { invalidateRankings } from '../services/rankings/rankingQueries';
import {
  fetchRankingPage,
  MissingPageError,
  type RunReference,
} from '../services/rankings/rankingReads';
import { useAccount } from './useAccount';

interface RankingPages {
  /** The loaded pages of the run, in ascending order. */
  pages: RankingPage[];
  isLoading: boolean;
  error: Error | null;
  loadPage: (pageIndex: number) => void;
}

/** Loads pages on demand. They are not queries, so that they stay out of the persisted cache. */
export function useRankingPages(run: RunReference | null | undefined): RankingPages {
  const account = useAccount();
  const [loadedPages, setLoadedPages] = useState<Record<number, RankingPage>>({});
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (request: { run: RunReference; pageIndex: number }) =>
      fetchRankingPage(account.backend, request.run, request.pageIndex),
    onSuccess: (page) => setLoadedPages((pages) => ({ ...pages, [page.pageIndex]: page })),
    onError: (cause) => cause instanceof MissingPageError && invalidateRankings(account),
  });
  const loadPage = useCallback(
    (pageIndex: number) => {
      if (run) mutate({ run, pageIndex });
    },
    [mutate, run],
  );

  const isCurrentRequest = variables?.run.runId === run?.runId;
  return {
    pages: Object.values(loadedPages).filter(({ runId }) => runId === run?.runId),
    isLoading: isPending,
    error: isCurrentRequest ? error : null,
    loadPage,
  };
}
