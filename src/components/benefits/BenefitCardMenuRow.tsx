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
  const { cardNumber } = useUser();
  return (
    <ListRow
      leading={<IconTile icon={WalletCards} color="points" />}
      title={t('benefitCard.title')}
      subtitle={t('menu.cardNumber', { cardNumber: formatCode(cardNumber) })}
      onPress={() => navigation.navigate('BenefitCard')}
    />
  );
}
