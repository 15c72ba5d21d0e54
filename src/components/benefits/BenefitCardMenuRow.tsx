import { useNavigation } from '@react-navigation/native';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCode } from '../../domain/input';
import { useUser } from '../../hooks/account/useAccount';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function BenefitCardMenuRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // No-break spaces keep the number on one line.
  const cardNumber = formatCode(useUser().cardNumber).replaceAll(' ', '\u00a0');
  return (
    <ListRow
      leading={<IconTile icon={WalletCards} color="points" />}
      title={t('benefitCard.title')}
      subtitle={t('menu.cardNumber', { cardNumber })}
      onPress={() => navigation.navigate('BenefitCard')}
    />
  );
}
