import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ContestStatus } from '../../domain/contests/contestStatus';
import { usePagedRanking } from '../../hooks/rankings/usePagedRanking';
import { SPACING } from '../../theme/dimensions';
import { PinnedRow } from '../rankings/PinnedRow';
import { RankedList } from '../rankings/RankedList';
import { RankingCaption } from '../rankings/RankingCaption';
import { RankingStatus } from '../rankings/RankingStatus';
import { useRankingRows } from '../rankings/useRankingRows';
import { CachedCopyNotice } from '../ui/CachedCopyNotice';
import { ContestSummary } from './ContestSummary';

interface ContestStandingsProps {
  status: ContestStatus;
  onRefresh: () => Promise<unknown>;
}

/** The ranking of a contest that has started, with the resident's team pinned. */
export function ContestStandings({ status, onRefresh }: ContestStandingsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contestId = status.contest.id;
  const { query, rows, nextPage } = usePagedRanking({ scope: 'group', contestId });
  const { ownRank, computedAt } = query.data ?? {};
  const { getRowProps, sheet } = useRankingRows('group', { ownTargetId: ownRank?.targetId });

  const header = (
    <>
      <ContestSummary status={status} />
      <RankingCaption metric={t('contests.teamMetric')} computedAt={computedAt} />
      <CachedCopyNotice query={query} />
      <RankingStatus kind="contest" query={query} />
    </>
  );
  return (
    <>
      <RankedList
        rows={rows}
        getRowProps={getRowProps}
        header={header}
        nextPage={nextPage}
        onRefresh={onRefresh}
      />
      {ownRank && (
        <View style={styles.pinnedRow}>
          <PinnedRow
            ownRank={ownRank}
            scope="group"
            range={status.contest}
            onPress={() => navigation.navigate('ContestTeam', { contestId })}
          />
        </View>
      )}
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ pinnedRow: { paddingBottom: SPACING.md } });
