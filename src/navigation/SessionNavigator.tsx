import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { AccountContext, useSetting, useUser } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { RestoreCompleteScreen } from '../screens/account/RestoreCompleteScreen';
import { SessionEndedScreen } from '../screens/account/SessionEndedScreen';
import { ACKNOWLEDGED_TOKEN_VERSION } from '../services/transfer/transferSettings';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedInNavigator } from './SignedInNavigator';

function SignedInView(): ReactNode {
  const { tokenVersion } = useUser();
  const isNewlyRestored = tokenVersion > useSetting(ACKNOWLEDGED_TOKEN_VERSION);
  return isNewlyRestored ? <RestoreCompleteScreen /> : <SignedInNavigator />;
}

/** Selects the top-level view from the session state. */
export function SessionNavigator(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const state = useStore(session.store);

  switch (state.status) {
    case 'loading':
      return (
        <Screen>
          <Skeleton blocks={['row', 'hero', 'card']} />
        </Screen>
      );
    case 'unavailable':
      return (
        <Screen>
          <ErrorState
            title={t('restore.unavailable')}
            reason={state.failureReason}
            onRetry={() => void session.resume()}
          />
        </Screen>
      );
    case 'signedOut':
      return <OnboardingNavigator />;
    case 'signedIn':
    case 'revoked':
      return (
        <AccountContext value={state.account}>
          {state.status === 'signedIn' ? <SignedInView /> : <SessionEndedScreen />}
        </AccountContext>
      );
  }
}
