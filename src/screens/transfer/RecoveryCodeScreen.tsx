import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryCodeSetup } from '../../components/transfer/RecoveryCodeSetup';

export function RecoveryCodeScreen(): ReactNode {
  const { t } = useTranslation();
  return <RecoveryCodeSetup header={{ title: t('menu.recoveryCode') }} />;
}
