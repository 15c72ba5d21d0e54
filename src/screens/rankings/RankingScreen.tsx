import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { GroupRankingLinks } from '../../components/rankings/GroupRankingLinks';
import { MissingRowNotice } from '../../components/rankings/MissingRowNotice';
import { PinnedRow } from '../../components/rankings/PinnedRow';
import { Podium, PODIUM_ROW_COUNT } from '../../components/rankings/Podium';
import { RankedList } from '../../components/rankings/RankedList';
import { RankingCaption } from '../../components/rankings/RankingCaption';
import { PeriodSelect, RankingControls } from '../../components/rankings/RankingControls';
import { RankingMap } from '../../components/rankings/RankingMap';
import { RankingStatus } from '../../components/rankings/RankingStatus';
import { useRankingRows } from '../../components/rankings/useRankingRows';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import type { RankingRow } from '../../domain/rankings/ranking';
import {
  DEFAULT_RANKING_SELECTION,
  resolvePeriod,
  type RankingSelection,
} from '../../domain/rankings/rankingSelection';
import { usePagedRanking } from '../../hooks/rankings/usePagedRanking';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useServices } from '../../hooks/ui/useServices';
import type { TabScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/Theme';

export function RankingScreen({ route, navigation }: TabScreenProps<'Ranking'>): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { map } = useServices().config;
  const listRef = useRef<FlatList<RankingRow>>(null);
  useScrollToTop(listRef);
  const selection = { ...DEFAULT_RANKING_SELECTION, ...route.params };
  const { scope } = selection;
  const period = resolvePeriod(selection.relativePeriod, useToday());
  const rankingKey = { scope, period };

  const { query, rows, nextPage } = usePagedRanking(rankingKey);
  const view = query.data;
  const { getRowProps, sheet } = useRankingRows(scope);
  const hasMap = scope === 'municipality' && map !== null && rows.length > 0;
  const hasPodium = !isLargeText && !hasMap && rows.length >= PODIUM_ROW_COUNT;

  function changeSelection(changes: Partial<RankingSelection>): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    navigation.setParams(changes);
  }

  const mapCard = hasMap && <RankingMap map={map} rows={rows} />;
  const listHeader = (
    <>
      <RankingControls selection={selection} onChange={changeSelection} />
      {scope === 'group' && <GroupRankingLinks />}
      <RankingCaption range={isLargeText ? undefined : period} computedAt={view?.computedAt} />
      <CachedCopyNotice query={query} />
      <RankingStatus kind={scope} query={query} />
      {hasPodium && <Podium rows={rows.slice(0, PODIUM_ROW_COUNT).map(getRowProps)} />}
      {!isLargeText && mapCard}
    </>
  );

  return (
    <Screen
      header={
        <TabHeader title={t('tabs.Ranking')}>
          {!isLargeText && <PeriodSelect selection={selection} onChange={changeSelection} />}
        </TabHeader>
      }
      hasList
    >
      <RankedList
        ref={listRef}
        rows={hasPodium ? rows.slice(PODIUM_ROW_COUNT) : rows}
        getRowProps={getRowProps}
        header={listHeader}
        // With large text, a map above the list would push every row off the first screen.
        footer={isLargeText && mapCard}
        nextPage={nextPage}
        onRefresh={query.refetch}
      />
      {view?.ownRank && (
        <PinnedRow
          ownRank={view.ownRank}
          scope={scope}
          range={period}
          onPress={() => navigation.navigate('NearbyRanks', { rankingKey, range: period })}
        />
      )}
      {view?.ownRank === null && <MissingRowNotice rankingKey={rankingKey} />}
      {sheet}
    </Screen>
  );
}
