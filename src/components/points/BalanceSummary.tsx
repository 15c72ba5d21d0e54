import { useNavigation } from '@react-navigation/native';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/account/useAccount';
import { useAnimatedNumber } from '../../hooks/ui/useAnimatedNumber';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { ExpiryWarning } from '../benefits/ExpiryWarning';
import { TierOverview } from '../benefits/TierOverview';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Quantity } from '../ui/Quantity';

function Balance(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const points = useUser().pointsBalance;
  const animatedPoints = Math.round(useAnimatedNumber(points, points));
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('points.balance')}, ${t('units.pointAmount', { points })}`}
    >
      <Quantity
        variant="display"
        value={formatter.formatNumber(animatedPoints)}
        unit={t('units.points')}
      />
    </View>
  );
}

export function BalanceSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.container}>
      <Card>
        <TierOverview balance={<Balance />} />
        <Button
          icon={WalletCards}
          label={t('benefitCard.show')}
          onPress={() => navigation.navigate('BenefitCard')}
        />
      </Card>
      <ExpiryWarning />
      <SyncStatusLine />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
