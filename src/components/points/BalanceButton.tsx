import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../hooks/useAccount';
import { Badge } from '../Badge';

export function BalanceButton(): ReactNode {
  const { t } = useTranslation();
  const points = useUser().pointsBalance;
  return (
    <View accessible aria-label={t('home.balanceLabel', { points })}>
      <Badge icon={Coins} color="points" label={t('units.pointAmount', { points })} />
    </View>
  );
}
