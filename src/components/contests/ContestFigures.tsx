import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countRemainingDays, type Contest } from '../../domain/contests/contest';
import { countDays, isInRange } from '../../domain/dates';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { MetricRow, type Metric } from '../steps/MetricRow';
import { Card } from '../ui/Card';

/** The days left or the length, the team size, and the daily cap. */
export function ContestFigures({ contest }: { contest: Contest }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { minMemberCount: min, maxMemberCount: max } = contest;

  function getDayMetric(): Metric {
    if (today === contest.endDate) {
      return { label: t('contests.phases.lastDay'), value: t('common.today') };
    }
    const isRunning = isInRange(today, contest);
    const count = isRunning ? countRemainingDays(contest, today) : countDays(contest);
    return {
      label: t(isRunning ? 'contests.figures.remaining' : 'contests.figures.length'),
      value: String(count),
      unit: t('contests.figures.dayUnit', { count }),
    };
  }

  const metrics = [
    getDayMetric(),
    {
      label: t('contests.figures.teamSize'),
      value: min === max ? String(min) : t('contests.figures.sizeRange', { min, max }),
      unit: t('contests.figures.memberUnit'),
    },
    {
      label: t('contests.figures.dailyCap'),
      value: formatter.formatNumber(contest.dailyStepCap),
      unit: t('units.steps'),
    },
  ];
  return (
    <Card style={styles.card}>
      <MetricRow metrics={metrics} isFirstInCard />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md } });
