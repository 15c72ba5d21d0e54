import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useAccount';
import { useAnimatedNumber } from '../../hooks/ui/useAnimatedNumber';
import { useIsNarrowWindow } from '../../hooks/ui/useIsNarrowWindow';
import { useTheme } from '../../theme/Theme';
import { Chip } from '../ui/Chip';

export function BalanceButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  // In a narrow window the icon would make the date wrap, unless the date has its own row.
  const hasIcon = !useIsNarrowWindow() || isLargeText;
  const points = useUser().pointsBalance;
  const animatedPoints = useAnimatedNumber(points, points);
  return (
    <Chip
      label={t('units.pointAmount', { points: Math.round(animatedPoints) })}
      accessibilityLabel={t('home.balanceLabel', { points })}
      icon={hasIcon ? Coins : undefined}
      iconColor="points"
      onPress={() => navigation.navigate('Points')}
    />
  );
}
