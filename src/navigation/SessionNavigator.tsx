import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ErrorState } from '../components/ui/ErrorState';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { AccountContext, useSetting, useUser } from '../hooks/account/useAccount';
import { useServices } from '../hooks/ui/useServices';
import { RestoreCompleteScreen } from '../screens/transfer/RestoreCompleteScreen';
import { ACKNOWLEDGED_TOKEN_VERSION } from '../services/transfer/transferSettings';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SessionEndedNavigator } from './SessionEndedNavigator';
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
          {state.status === 'signedIn' ? (
            <SignedInView />
          ) : (
            <SessionEndedNavigator cause={state.cause} />
          )}
        </AccountContext>
      );
  }
}
