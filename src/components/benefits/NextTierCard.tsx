import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLocalizedName } from '../../domain/language';
import { useShopsPrefetch } from '../../hooks/benefits/useShops';
import { useTiers } from '../../hooks/benefits/useTiers';
import { useTierStatus } from '../../hooks/benefits/useTierStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useMunicipalities } from '../../hooks/useMunicipalities';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Quantity } from '../ui/Quantity';

interface TierCardProps {
  caption: string;
  value: string;
  unit?: string;
  /** From 0 to 1. */
  progress: number;
}

function TierCard({ caption, value, unit, progress }: TierCardProps): ReactNode {
  const navigation = useNavigation();
  const label = unit === undefined ? `${caption}, ${value}` : `${caption}, ${value} ${unit}`;
  return (
    <Card style={styles.card} action={{ label, onPress: () => navigation.navigate('BenefitCard') }}>
      <AppText variant="caption" color="onSurfaceVariant">
        {caption}
      </AppText>
      <Quantity value={value} unit={unit} />
      <View style={styles.bar}>
        <ProgressBar progress={progress} color="points" />
      </View>
    </Card>
  );
}

/** Also downloads everything that the benefit card screen needs offline. */
export function NextTierCard(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currentTier, progress } = useTierStatus(useTiers().data ?? []);
  useShopsPrefetch();
  useMunicipalities();

  if (progress === null) {
    return (
      <TierCard
        caption={t('benefitCard.title')}
        value={currentTier ? getLocalizedName(currentTier, formatter.language) : '–'}
        progress={currentTier ? 1 : 0}
      />
    );
  }
  return (
    <TierCard
      caption={t('tiers.next', { name: getLocalizedName(progress.nextTier, formatter.language) })}
      value={formatter.formatNumber(progress.remainingPoints)}
      unit={t('tiers.remainingUnit')}
      progress={progress.fraction}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  bar: { paddingVertical: SPACING.xs },
});
