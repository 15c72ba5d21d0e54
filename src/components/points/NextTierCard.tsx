import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLocalizedName } from '../../domain/language';
import { useFormatter } from '../../hooks/useFormatter';
import { useMunicipalities } from '../../hooks/useMunicipalities';
import { useShopsPrefetch } from '../../hooks/useShops';
import { useTiers } from '../../hooks/useTiers';
import { useTierStatus } from '../../hooks/useTierStatus';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Quantity } from '../Quantity';

/** Also downloads everything that the benefit card screen needs offline. */
export function NextTierCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { currentTier, progress } = useTierStatus(useTiers().data ?? []);
  useShopsPrefetch();
  useMunicipalities();
  const openCard = (): void => navigation.navigate('BenefitCard');

  if (progress === null) {
    const title = currentTier
      ? t('tiers.cardName', { name: getLocalizedName(currentTier, formatter.language) })
      : t('benefitCard.shops');
    const label = `${t('benefitCard.title')}, ${title}`;
    return (
      <Card style={styles.card} action={{ label, onPress: openCard }}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('benefitCard.title')}
        </AppText>
        <AppText variant="heading" color="points">
          {title}
        </AppText>
        {currentTier && <ProgressBar progress={1} color="points" />}
      </Card>
    );
  }

  const name = getLocalizedName(progress.nextTier, formatter.language);
  const caption = t('tiers.next', { name });
  const points = formatter.formatNumber(progress.remainingPoints);
  const unit = t('tiers.remainingUnit');
  const label = `${caption}, ${points} ${unit}`;
  return (
    <Card style={styles.card} action={{ label, onPress: openCard }}>
      <AppText variant="caption" color="onSurfaceVariant">
        {caption}
      </AppText>
      <Quantity value={points} unit={unit} />
      <ProgressBar progress={progress.fraction} color="points" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: SPACING.xs } });
