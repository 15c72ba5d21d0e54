import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getWeekRange } from '../../domain/dates';
import { calculateTopPercent } from '../../domain/rankings/ownRank';
import type { RankPosition } from '../../domain/rankings/ranking';
import { DEFAULT_RANKING_SELECTION } from '../../domain/rankings/rankingSelection';
import { useWeekRank } from '../../hooks/rankings/useWeekRank';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function RankCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownRank = useWeekRank(getWeekRange(useToday()));

  function describeRank(rank: RankPosition): string {
    const percent = calculateTopPercent(rank);
    if (percent === null) return t('rankings.residentTotal', { rowCount: rank.rowCount });
    return t('rankings.topPercent', { percent, rowCount: rank.rowCount });
  }

  const value = ownRank ? t('rankings.rank', { rank: ownRank.rank }) : null;
  const missingRankKey = ownRank === null ? 'rankings.noRank' : 'rankings.openRanking';
  const caption = ownRank ? describeRank(ownRank) : t(missingRankKey);
  const action = {
    label: [t('rankings.weekRank'), value, caption].filter(Boolean).join(', '),
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'Ranking', params: DEFAULT_RANKING_SELECTION }),
  };

  return (
    <Card action={action} style={styles.card}>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('rankings.weekRank')}
      </AppText>
      <AppText variant="value">{value ?? '–'}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: SPACING.xs } });
