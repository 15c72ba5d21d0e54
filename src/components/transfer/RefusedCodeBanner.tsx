import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TRANSFER_CODE_LIFETIME_DAYS } from '../../domain/transfer/transfer';
import { useScrollIntoView } from '../../hooks/ui/useScrollIntoView';
import { useContactAction } from '../menu/useContactAction';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Lists the other causes of `invalid_credentials`, which the server does not distinguish. */
export function RefusedCodeBanner(): ReactNode {
  const { t } = useTranslation();
  const contactAction = useContactAction();
  const bannerRef = useScrollIntoView(true, undefined);
  return (
    <View ref={bannerRef}>
      <Banner
        icon={Info}
        color="info"
        title={t('restore.refusedTitle')}
        message={t('restore.refusedMessage', { dayCount: TRANSFER_CODE_LIFETIME_DAYS })}
      >
        <Button {...contactAction} />
      </Banner>
    </View>
  );
}
