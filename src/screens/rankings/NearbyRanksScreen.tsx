import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRowNotice } from '../../components/rankings/MissingRowNotice';
import { RankedList } from '../../components/rankings/RankedList';
import { RankingCaption } from '../../components/rankings/RankingCaption';
import { RankingStatus } from '../../components/rankings/RankingStatus';
import { useRankingRows } from '../../components/rankings/useRankingRows';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useGapMessage } from '../../hooks/rankings/useGapMessage';
import { useRanking } from '../../hooks/rankings/useRanking';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/Theme';

export function NearbyRanksScreen({ route }: ScreenProps<'NearbyRanks'>): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { rankingKey, range } = route.params;
  const { scope } = rankingKey;
  const query = useRanking(rankingKey, 'nearby');
  const { rows = [], ownRank, computedAt } = query.data ?? {};
  const { getRowProps, sheet } = useRankingRows(scope, { ownTargetId: ownRank?.targetId });
  const gapMessage = useGapMessage(ownRank, scope, range);
  // More than one preceding row of large text would push the own row off the screen.
  const ownRowIndex = rows.findIndex(({ targetId }) => targetId === ownRank?.targetId);
  const firstRowIndex = isLargeText ? Math.max(0, ownRowIndex - 1) : 0;

  const header = (
    <>
      <RankingCaption range={range} computedAt={computedAt} />
      <CachedCopyNotice query={query} />
      <RankingStatus kind={scope} query={query} />
      {ownRank === null && 'period' in rankingKey && <MissingRowNotice rankingKey={rankingKey} />}
    </>
  );

  return (
    <Screen header={<StackHeader title={t('rankings.nearbyTitle')} />} hasList>
      <RankedList
        rows={rows.slice(firstRowIndex)}
        getRowProps={(row) => {
          const props = getRowProps(row);
          return props.isOwn ? { ...props, caption: gapMessage } : props;
        }}
        header={header}
        onRefresh={query.refetch}
      />
      {sheet}
    </Screen>
  );
}
