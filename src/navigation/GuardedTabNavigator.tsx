import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { isUpdateRequired } from '../domain/account/appVersion';
import { hasAcceptedCurrentTerms } from '../domain/legal/termsRevisions';
import { useAccount } from '../hooks/account/useAccount';
import { TermsUpdateScreen } from '../screens/account/TermsUpdateScreen';
import { UpdateRequiredScreen } from '../screens/account/UpdateRequiredScreen';
import { TabNavigator } from './TabNavigator';

/**
 * Replaces the tabs while the app is outdated or its terms are not accepted. The stack above stays
 * mounted, so an open form keeps its input and the benefit card can be opened.
 */
export function GuardedTabNavigator(): ReactNode {
  const { user, overview, config } = useAccount();
  const minimumVersion = useStore(overview.store, (state) => state.minimumVersion);
  const hasAcceptedTerms = useStore(user.store, hasAcceptedCurrentTerms);
  const [areTermsPostponed, setAreTermsPostponed] = useState(false);

  if (isUpdateRequired(config.appVersion, minimumVersion)) return <UpdateRequiredScreen />;
  if (!hasAcceptedTerms && !areTermsPostponed) {
    return <TermsUpdateScreen onPostpone={() => setAreTermsPostponed(true)} />;
  }
  return <TabNavigator />;
}
