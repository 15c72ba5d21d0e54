import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContestCard } from '../../components/contests/ContestCard';
import { RankedList } from '../../components/rankings/RankedList';
import { RankingCaption } from '../../components/rankings/RankingCaption';
import { RankingStatus } from '../../components/rankings/RankingStatus';
import { useRankingRows } from '../../components/rankings/useRankingRows';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useAccount } from '../../hooks/account/useAccount';
import { useContest } from '../../hooks/contests/useContests';
import { usePagedRanking } from '../../hooks/rankings/usePagedRanking';
import type { ScreenProps } from '../../navigation/routes';
import { invalidateRankings } from '../../services/rankings/rankingQueries';

/** The resident's team: its rank, and each member's capped average. */
export function ContestTeamScreen({ route, navigation }: ScreenProps<'ContestTeam'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { contestId } = route.params;
  const { data: status } = useContest(contestId);
  const { query, rows, nextPage } = usePagedRanking({ scope: 'individual', contestId });
  const { getRowProps, sheet } = useRankingRows('individual');
  const rankingKey = { scope: 'group', contestId } as const;

  const header = (
    <>
      {status && (
        <>
          <ContestCard
            status={status}
            onPress={() =>
              navigation.navigate('NearbyRanks', { rankingKey, range: status.contest })
            }
          />
          <RankingCaption
            metric={t('contests.memberMetric', { cap: status.contest.dailyStepCap })}
            computedAt={query.data?.computedAt}
          />
        </>
      )}
      <CachedCopyNotice query={query} />
      <RankingStatus kind="contest" query={query} />
    </>
  );
  return (
    <Screen header={<StackHeader title={t('contests.teamTitle')} />} hasList>
      <RankedList
        rows={rows}
        getRowProps={getRowProps}
        header={header}
        nextPage={nextPage}
        onRefresh={() => invalidateRankings(account)}
      />
      {sheet}
    </Screen>
  );
}
