import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPublicNickname } from '../../domain/publicNames/publicNames';
import { useUser } from '../../hooks/account/useAccount';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function PublicNameMenuRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPublic = getPublicNickname(useUser()) !== null;
  return (
    <ListRow
      leading={<IconTile icon={isPublic ? Eye : EyeOff} color="blue" />}
      title={t('publicNames.title')}
      subtitle={t(isPublic ? 'profile.nickname' : 'publicNames.anonymous')}
      onPress={() => navigation.navigate('PublicName')}
    />
  );
}
