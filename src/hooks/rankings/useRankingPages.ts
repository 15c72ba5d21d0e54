import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { RankingPage } from '../../domain/rankings/ranking';
import { invalidateRankings } from '../../services/rankings/rankingQueries';
import {
  fetchRankingPage,
  MissingPageError,
  type RunReference,
} from '../../services/rankings/rankingReads';
import { useAccount } from '../account/useAccount';

interface RankingPages {
  /** The loaded pages of the run, in the order of loading. */
  pages: RankingPage[];
  isLoading: boolean;
  error: Error | null;
  loadPage: (pageIndex: number) => void;
}

/**
 * Loads pages on demand, and discards them when the `run` object changes. They are not queries, so
 * that they stay out of the persisted cache.
 */
export function useRankingPages(run: RunReference | null | undefined): RankingPages {
  const account = useAccount();
  const [loaded, setLoaded] = useState<{ run?: RunReference; pages: RankingPage[] }>({ pages: [] });
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (request: { run: RunReference; pageIndex: number }) =>
      fetchRankingPage(account.backend, request.run, request.pageIndex),
    onSuccess: (page, request) =>
      setLoaded((previous) => {
        const pages = previous.run === request.run ? previous.pages : [];
        const otherPages = pages.filter(({ pageIndex }) => pageIndex !== page.pageIndex);
        return { run: request.run, pages: [...otherPages, page] };
      }),
    onError: (cause) => cause instanceof MissingPageError && invalidateRankings(account),
  });
  const loadPage = useCallback(
    (pageIndex: number) => {
      if (run) mutate({ run, pageIndex });
    },
    [mutate, run],
  );

  const isCurrentRequest = variables?.run === run;
  return {
    pages: loaded.run === run ? loaded.pages : [],
    isLoading: isCurrentRequest && isPending,
    error: isCurrentRequest ? error : null,
    loadPage,
  };
}
