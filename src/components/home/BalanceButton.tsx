import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useAccount';
import { useAnimatedNumber } from '../../hooks/ui/useAnimatedNumber';
import { useScaledWindowWidth } from '../../hooks/ui/useScaledWindowWidth';
import { Chip } from '../ui/Chip';

/** Below this scaled window width, the icon would make the header's date wrap. */
const MIN_ICON_WINDOW_WIDTH = 360;

export function BalanceButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasIcon = useScaledWindowWidth() >= MIN_ICON_WINDOW_WIDTH;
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
