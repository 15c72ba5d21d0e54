import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadNotices } from '../../hooks/notices/useNotices';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function NoticesMenuRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotices().length;
  return (
    <ListRow
      leading={<IconTile icon={Megaphone} color={count === 0 ? 'blue' : 'error'} />}
      title={t('notices.title')}
      subtitle={count === 0 ? t('notices.menuHint') : t('notices.unreadCount', { count })}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
