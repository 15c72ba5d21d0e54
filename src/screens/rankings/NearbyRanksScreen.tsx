import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MissingRowNotice } from '../../components/rankings/MissingRowNotice';
import { PageStatus } from '../../components/rankings/PageStatus';
import { RankedList } from '../../components/rankings/RankedList';
import { RankingCaption } from '../../components/rankings/RankingCaption';
import { useRankingRows } from '../../components/rankings/useRankingRows';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useGapMessage } from '../../hooks/rankings/useGapMessage';
import { useNearbyRows } from '../../hooks/rankings/useNearbyRows';
import { useRankingView } from '../../hooks/rankings/useRankingView';
import type { ScreenProps } from '../../navigation/routes';

export function NearbyRanksScreen({ route }: ScreenProps<'NearbyRanks'>): ReactNode {
  const { t } = useTranslation();
  const rankingKey = route.params;
  const query = useRankingView(rankingKey);
  const view = query.data;
  const { rows, error, loadAdjacentPage } = useNearbyRows(view);
  const { getRowProps, sheet } = useRankingRows(rankingKey.scope);
  const gapMessage = useGapMessage(view?.ownRank);

  const header = (
    <>
      <View>
        <RankingCaption period={rankingKey.period} computedAt={view?.computedAt} />
      </View>
      <CachedCopyNotice query={query} />
      {view?.ownRank === null && <MissingRowNotice rankingKey={rankingKey} />}
    </>
  );

  return (
    <Screen header={<StackHeader title={t('rankings.nearbyTitle')} />} hasList>
      <RankedList
        rows={rows}
        getRowProps={(row) => {
          const props = getRowProps(row);
          return props.isOwn ? { ...props, caption: gapMessage } : props;
        }}
        header={header}
        footer={error && <PageStatus error={error} onRetry={loadAdjacentPage} />}
        onRefresh={query.refetch}
      />
      {sheet}
    </Screen>
  );
}
