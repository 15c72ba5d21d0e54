import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryCodeSetup } from '../../components/transfer/RecoveryCodeSetup';
import type { ScreenProps } from '../../navigation/routes';

export function RecoveryCodeScreen({ navigation }: ScreenProps<'RecoveryCode'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecoveryCodeSetup
      header={{ title: t('menu.recoveryCode') }}
      onComplete={() => navigation.goBack()}
    />
  );
}
