import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MissingRowNotice } from '../../components/rankings/MissingRowNotice';
import { PageStatus } from '../../components/rankings/PageStatus';
import { PeriodSwitch } from '../../components/rankings/PeriodSwitch';
import { PinnedRow } from '../../components/rankings/PinnedRow';
import { Podium, PODIUM_ROW_COUNT } from '../../components/rankings/Podium';
import { RankedList } from '../../components/rankings/RankedList';
import { RankingCaption } from '../../components/rankings/RankingCaption';
import { RankingStatus } from '../../components/rankings/RankingStatus';
import { useRankingRows } from '../../components/rankings/useRankingRows';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { SegmentedControl } from '../../components/ui/form/SegmentedControl';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { getPeriod, getPreviousPeriod, PERIOD_TYPES, type PeriodType } from '../../domain/periods';
import { RANKING_SCOPES, type RankingRow, type RankingScope } from '../../domain/rankings/ranking';
import { useRankingPages } from '../../hooks/rankings/useRankingPages';
import { useRankingView } from '../../hooks/rankings/useRankingView';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useTheme } from '../../theme/Theme';

const PERIOD_CONTROL_MIN_WIDTH = 136;

export function RankingScreen(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const listRef = useRef<FlashListRef<RankingRow>>(null);
  useScrollToTop(listRef);
  const [scope, setScope] = useState<RankingScope>('individual');
  const [periodType, setPeriodType] = useState<PeriodType>('week');
  const [isPrevious, setIsPrevious] = useState(false);
  const currentPeriod = getPeriod(periodType, useToday());
  const period = isPrevious ? getPreviousPeriod(currentPeriod) : currentPeriod;

  const query = useRankingView({ scope, period });
  const view = query.data;
  const { pages, isLoading, error, loadPage } = useRankingPages(view);
  const { getRowProps, sheet } = useRankingRows(scope);
  const rows = [...(view?.firstRows ?? []), ...pages.flatMap((page) => page.rows)];
  const hasMoreRows = rows.length < (view?.rowCount ?? 0);
  const hasPodium = !isLargeText && rows.length >= PODIUM_ROW_COUNT;

  function loadNextPage(): void {
    if (hasMoreRows && !isLoading) loadPage(pages.length + 1);
  }

  const periodControl = (
    <SegmentedControl
      label={t('rankings.periodLabel')}
      options={PERIOD_TYPES.map((value) => ({ value, label: t(`rankings.periodTypes.${value}`) }))}
      value={periodType}
      onChange={(value) => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
        setPeriodType(value);
      }}
    />
  );
  const listHeader = (
    <>
      {isLargeText && periodControl}
      <SegmentedControl
        label={t('rankings.scopeLabel')}
        options={RANKING_SCOPES.map((value) => ({ value, label: t(`rankings.scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <PeriodSwitch periodType={periodType} isPrevious={isPrevious} onChange={setIsPrevious}>
        <RankingCaption period={period} computedAt={view?.computedAt} />
      </PeriodSwitch>
      <CachedCopyNotice query={query} />
      <RankingStatus scope={scope} query={query} />
      {hasPodium && <Podium rows={rows.slice(0, PODIUM_ROW_COUNT).map(getRowProps)} />}
    </>
  );

  return (
    <Screen
      header={
        <TabHeader title={t('tabs.Ranking')}>
          {!isLargeText && <View style={styles.headerControl}>{periodControl}</View>}
        </TabHeader>
      }
      hasList
    >
      <RankedList
        ref={listRef}
        rows={hasPodium ? rows.slice(PODIUM_ROW_COUNT) : rows}
        getRowProps={getRowProps}
        header={listHeader}
        footer={hasMoreRows && <PageStatus error={error} onRetry={loadNextPage} />}
        onRefresh={query.refetch}
        onEndReached={error === null ? loadNextPage : undefined}
      />
      {view?.ownRank && <PinnedRow rankingKey={{ scope, period }} ownRank={view.ownRank} />}
      {view?.ownRank === null && <MissingRowNotice rankingKey={{ scope, period }} />}
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerControl: { minWidth: PERIOD_CONTROL_MIN_WIDTH },
});
