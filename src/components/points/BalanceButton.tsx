import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useAccount';
import { Chip } from '../ui/Chip';

export function BalanceButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = useUser().pointsBalance;
  return (
    <Chip
      label={t('units.pointAmount', { points })}
      accessibilityLabel={t('home.balanceLabel', { points })}
      icon={Coins}
      iconColor="points"
      trailingIcon={ChevronRight}
      onPress={() => navigation.navigate('Points')}
    />
  );
}
