import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={Trash} color="error" />}
      title={t('menu.deleteAccount')}
      titleColor="error"
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
