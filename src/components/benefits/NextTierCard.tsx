import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLocalizedName } from '../../domain/language';
import { useTierStatus } from '../../hooks/benefits/useTierStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Quantity } from '../ui/Quantity';

interface SummaryCardProps {
  caption: string;
  value: string;
  unit?: string;
  /** From 0 to 1. */
  progress: number;
  warning: string | null;
}

function SummaryCard({ caption, value, unit, progress, warning }: SummaryCardProps): ReactNode {
  const navigation = useNavigation();
  const label = [caption, unit ? `${value} ${unit}` : value, warning].filter(Boolean).join(', ');
  return (
    <Card style={styles.card} action={{ label, onPress: () => navigation.navigate('BenefitCard') }}>
      <AppText variant="caption" color="onSurfaceVariant">
        {caption}
      </AppText>
      <Quantity value={value} unit={unit} />
      <View style={styles.bar}>
        <ProgressBar progress={progress} color="points" />
      </View>
      {warning !== null && (
        <AppText variant="captionStrong" color="warning">
          {warning}
        </AppText>
      )}
    </Card>
  );
}

/** Home's summary: the points to the next tier, or the card that the resident holds. */
export function NextTierCard(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currentTier, progress, isExpiringSoon } = useTierStatus();
  const warning = isExpiringSoon ? t('benefitCard.expiringTitle') : null;

  if (progress === null) {
    return (
      <SummaryCard
        caption={t('benefitCard.title')}
        value={currentTier ? getLocalizedName(currentTier, formatter.language) : '–'}
        progress={currentTier ? 1 : 0}
        warning={warning}
      />
    );
  }
  return (
    <SummaryCard
      caption={t('tiers.next', { name: getLocalizedName(progress.nextTier, formatter.language) })}
      value={formatter.formatNumber(progress.remainingPoints)}
      unit={t('tiers.remainingUnit')}
      progress={progress.fraction}
      warning={warning}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  bar: { paddingVertical: SPACING.xs },
});
