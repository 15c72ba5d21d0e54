import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/StackHeader';
import { RecoveryCodeSetup } from '../../components/transfer/RecoveryCodeSetup';
import type { ScreenProps } from '../../navigation/routes';

export function RecoveryCodeScreen({ navigation }: ScreenProps<'RecoveryCode'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecoveryCodeSetup
      header={<StackHeader title={t('menu.recoveryCode')} />}
      onComplete={() => navigation.goBack()}
    />
  );
}
