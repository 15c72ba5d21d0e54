import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataExportRow } from '../reports/DataExportRow';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { DeleteAccountRow } from './DeleteAccountRow';

export function AccountLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Smartphone} color="blue" />}
        title={t('menu.transfer')}
        subtitle={t('menu.transferDetail')}
        onPress={() => navigation.navigate('Transfer')}
      />
      <ListRow
        leading={<IconTile icon={KeyRound} color="points" />}
        title={t('menu.recoveryCode')}
        subtitle={t('menu.recoveryCodeDetail')}
        onPress={() => navigation.navigate('RecoveryCode')}
      />
      <DataExportRow />
      <ListRow
        leading={<IconTile icon={CircleQuestionMark} color="onSurfaceVariant" />}
        title={t('menu.help')}
        onPress={() => navigation.navigate('Help')}
      />
      <DeleteAccountRow />
    </ListGroup>
  );
}
