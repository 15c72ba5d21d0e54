import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateRange, EpochMs } from '../../domain/dates';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';

/** The metric and the time then fit on one line at 320 dp. */
const MAX_TEXT_SCALE = 1.3;

interface RankingCaptionProps {
  range?: DateRange;
  /** What the figures are. Defaults to average daily steps. */
  metric?: string;
  computedAt: EpochMs | undefined;
}

export function RankingCaption({ range, metric, computedAt }: RankingCaptionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const parts = [
    range && formatter.formatDateRange(range, 'monthDay'),
    metric ?? t('rankings.metric'),
    computedAt && t('rankings.computedAt', { time: formatter.formatTimestamp(computedAt) }),
  ];
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      maxScale={MAX_TEXT_SCALE}
      style={styles.caption}
    >
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: SPACING.xs } });
