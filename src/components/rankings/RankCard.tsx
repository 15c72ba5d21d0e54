import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPeriod } from '../../domain/periods';
import { calculateTopPercent, type OwnRank } from '../../domain/rankings/ownRank';
import { useAccount } from '../../hooks/account/useAccount';
import { useOwnRank } from '../../hooks/rankings/useOwnRank';
import { useTodaySteps } from '../../hooks/steps/useTodaySteps';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { refreshWeekRank } from '../../services/rankings/rankingQueries';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function RankCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const today = useToday();
  const todaySteps = useTodaySteps()?.steps;
  const { data: ownRank } = useOwnRank(getPeriod('week', today));

  // Follows the step count, so that a foreground without new steps costs no read.
  useEffect(() => {
    if (todaySteps !== undefined) void refreshWeekRank(account, today);
  }, [account, today, todaySteps]);

  function describeRank(rank: OwnRank): string {
    const percent = calculateTopPercent(rank);
    if (percent === null) return t('rankings.residentTotal', { rowCount: rank.rowCount });
    return t('rankings.topPercent', { percent, rowCount: rank.rowCount });
  }

  const value = ownRank ? t('rankings.rank', { rank: ownRank.rank }) : null;
  const missingRankKey = ownRank === null ? 'rankings.noRank' : 'rankings.openRanking';
  const caption = ownRank ? describeRank(ownRank) : t(missingRankKey);
  const action = {
    label: [t('rankings.weekRank'), value, caption].filter(Boolean).join(', '),
    onPress: () => navigation.navigate('Tabs', { screen: 'Ranking' }),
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
