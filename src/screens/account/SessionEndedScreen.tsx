import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

export function SessionEndedScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { showError } = useToast();
  const account = useAccount();
  return (
    <Screen>
      <EmptyState
        icon={Smartphone}
        title={t('common.appName')}
        message={t('failure.session_revoked')}
        action={{
          label: t('common.continue'),
          onPress: () => void session.eraseAccount(account).catch(showError),
        }}
      />
    </Screen>
  );
}
