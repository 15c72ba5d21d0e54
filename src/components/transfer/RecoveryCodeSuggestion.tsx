import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useToast } from '../../hooks/ui/useToast';
import { DISMISSED_RECOVERY_STATUS } from '../../services/transfer/transferSettings';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function RecoveryCodeSuggestion(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useAccount();
  const { showError } = useToast();
  const status = useUser().recoveryCodeStatus;

  return (
    <Banner
      icon={KeyRound}
      color="info"
      title={t(`recoveryCode.statuses.${status}.title`)}
      message={t(`recoveryCode.statuses.${status}.message`)}
    >
      <Button label={t('recoveryCode.setUp')} onPress={() => navigation.navigate('RecoveryCode')} />
      <Button
        variant="secondary"
        label={t('recoveryCode.dismiss')}
        onPress={() => void settings.set(DISMISSED_RECOVERY_STATUS, status).catch(showError)}
      />
    </Banner>
  );
}
