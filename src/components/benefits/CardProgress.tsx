import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getEarningDeadline, type TierProgress } from '../../domain/benefits/tier';
import { addDays, getTrailingRange } from '../../domain/dates';
import { getLocalizedName } from '../../domain/language';
import { estimateDayCount } from '../../domain/points/earningPace';
import { usePointEntries } from '../../hooks/sync/useLocalData';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

/** Two whole weeks and today. */
const PACE_DAY_COUNT = 15;

/** The points and the estimated days to a resident's first card. */
export function CardProgress({ progress }: { progress: TierProgress }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { nextTier, remainingPoints, fraction } = progress;
  const recentEntries = usePointEntries(getTrailingRange(today, PACE_DAY_COUNT));
  const dayCount = estimateDayCount(remainingPoints, recentEntries, today);
  const deadline = getEarningDeadline(nextTier);
  const name = getLocalizedName(nextTier, formatter.language);
  const [prefix, suffix] = t('benefitCard.remaining', { name }).split('<points/>');

  return (
    <View style={styles.container}>
      <AppText variant="bodyStrong">
        {prefix}
        <AppText variant="value">{formatter.formatNumber(remainingPoints)}</AppText>
        {suffix}
      </AppText>
      <ProgressBar progress={fraction} color="points" />
      <AppText color="onSurfaceVariant">
        {dayCount === null
          ? t('benefitCard.notReachedMessage')
          : t('benefitCard.pace', { count: dayCount })}
      </AppText>
      {dayCount !== null && addDays(today, dayCount) > deadline && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('benefitCard.deadline', { date: formatter.formatDate(deadline, 'yearMonthDay') })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
