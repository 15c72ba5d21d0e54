import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/StackHeader';
import { RedeemCodeForm } from '../../components/transfer/RedeemCodeForm';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  return <RedeemCodeForm header={<StackHeader title={t('menu.transfer')} />} />;
}
