import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useAccount';
import { useOverview } from '../../hooks/home/useOverview';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function GroupMenuRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId } = useUser();
  const { group } = useOverview();
  const groupName = group?.id === groupId ? group.name : t('groups.menuMember');
  return (
    <ListRow
      leading={<IconTile icon={Users} color="cyan" />}
      title={t('groups.title')}
      subtitle={groupId === null ? t('groups.menuPrompt') : groupName}
      onPress={() => navigation.navigate('Group')}
    />
  );
}
