import { useState, type ReactNode } from 'react';
import { useAccountRefresh } from '../hooks/useAccountRefresh';
import { DisplayScreen } from '../screens/menu/DisplayScreen';
import { LegalDocumentScreen } from '../screens/menu/LegalDocumentScreen';
import { ManualStepsScreen } from '../screens/steps/ManualStepsScreen';
import { renderAccountRoutes } from './featureRoutes/accountRoutes';
import { renderCommunityRoutes } from './featureRoutes/communityRoutes';
import { renderEventRoutes } from './featureRoutes/eventRoutes';
import { renderProgressRoutes } from './featureRoutes/progressRoutes';
import { renderRecordRoutes } from './featureRoutes/recordRoutes';
import { ReminderTapHandler } from './ReminderTapHandler';
import { FORM_OPTIONS, Stack, STACK_OPTIONS } from './Stack';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SignedInNavigator(): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useAccountRefresh();
  return (
    <ThemedNavigationContainer onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Display" component={DisplayScreen} />
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
        <Stack.Screen name="ManualSteps" component={ManualStepsScreen} options={FORM_OPTIONS} />
        {renderRecordRoutes()}
        {renderCommunityRoutes()}
        {renderEventRoutes()}
        {renderAccountRoutes()}
        {renderProgressRoutes()}
      </Stack.Navigator>
      {isReady && <ReminderTapHandler />}
    </ThemedNavigationContainer>
  );
}
