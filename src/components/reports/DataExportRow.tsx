import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function DataExportRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={Download} color="cyan" />}
      title={t('menu.exportData')}
      subtitle={t('menu.exportDataDetail')}
      onPress={() => navigation.navigate('DataExport')}
    />
  );
}
