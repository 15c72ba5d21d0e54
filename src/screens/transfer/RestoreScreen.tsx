import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RedeemCodeForm } from '../../components/transfer/RedeemCodeForm';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  return <RedeemCodeForm header={{ title: t('menu.transfer') }} />;
}
