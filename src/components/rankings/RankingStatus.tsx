import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_RANKED_MEMBER_COUNT } from '../../domain/groups/group';
import type { RankingScope, RankingView } from '../../domain/rankings/ranking';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Skeleton } from '../ui/Skeleton';

interface RankingStatusProps {
  /** Selects the message of the empty state. */
  kind: RankingScope | 'contest';
  query: UseQueryResult<RankingView | null>;
}

/** The loading, error and empty states of a ranking. Renders nothing once it has rows. */
export function RankingStatus({ kind, query }: RankingStatusProps): ReactNode {
  const { t } = useTranslation();

  function renderEmptyState(view: RankingView | null): ReactNode {
    if (view === null) {
      return (
        <EmptyState
          illustration="ranking"
          title={t('rankings.unpublished.title')}
          message={t('rankings.unpublished.message')}
        />
      );
    }
    if (view.rowCount > 0) return null;
    return (
      <EmptyState
        illustration="ranking"
        title={t('rankings.emptyTitle')}
        message={t(`rankings.emptyMessages.${kind}`, { minMemberCount: MIN_RANKED_MEMBER_COUNT })}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<Skeleton blocks={['card', 'row', 'row', 'row']} />}>
      {renderEmptyState}
    </QueryView>
  );
}
