import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '../../domain/dates';
import { useUser } from '../../hooks/account/useAccount';
import { useGroup } from '../../hooks/groups/useGroup';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function GroupMenuRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId } = useUser();
  const groupName = useGroup({ staleTime: DAY_MS }).data?.name ?? t('groups.menuMember');
  return (
    <ListRow
      leading={<IconTile icon={Users} color="cyan" />}
      title={t('groups.title')}
      subtitle={groupId === null ? t('groups.menuPrompt') : groupName}
      onPress={() => navigation.navigate('Group')}
    />
  );
}
