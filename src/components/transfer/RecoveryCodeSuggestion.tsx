import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRecoveryCodeDue } from '../../domain/transfer/transfer';
import { useAccount, useSetting, useUser } from '../../hooks/account/useAccount';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useToast } from '../../hooks/ui/useToast';
import { DISMISSED_RECOVERY_STATUS } from '../../services/transfer/transferSettings';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Stays on Home until the resident issues a recovery code or dismisses it. */
export function RecoveryCodeSuggestion(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useAccount();
  const { showError } = useToast();
  const user = useUser();
  const isDue = isRecoveryCodeDue(user, useToday());
  const dismissedStatus = useSetting(DISMISSED_RECOVERY_STATUS);
  const status = user.recoveryCodeStatus;
  if (!isDue || status === dismissedStatus) return null;

  return (
    <Banner
      icon={KeyRound}
      color="points"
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
