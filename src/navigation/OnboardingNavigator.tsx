import type { NavigationState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useOnboardingDraft } from '../hooks/onboarding/useOnboardingDraft';
import { HelpTopicScreen } from '../screens/menu/HelpTopicScreen';
import { LegalDocumentScreen } from '../screens/menu/LegalDocumentScreen';
import { GroupStepScreen } from '../screens/onboarding/GroupStepScreen';
import { HealthStepScreen } from '../screens/onboarding/HealthStepScreen';
import { MunicipalityStepScreen } from '../screens/onboarding/MunicipalityStepScreen';
import { ProfileStepScreen } from '../screens/onboarding/ProfileStepScreen';
import { TermsStepScreen } from '../screens/onboarding/TermsStepScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { RestoreScreen } from '../screens/transfer/RestoreScreen';
import { ONBOARDING_STEPS } from './routes';
import { Stack, STACK_OPTIONS } from './Stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

function countOpenSteps(state: NavigationState | undefined): number {
  return ONBOARDING_STEPS.filter((step) => state?.routes.some(({ name }) => name === step)).length;
}

/** Stores the current step, and reopens it after a restart. */
export function OnboardingNavigator(): ReactNode {
  const [draft, updateDraft] = useOnboardingDraft();
  const [initialRoutes] = useState(() =>
    ['Welcome', ...ONBOARDING_STEPS.slice(0, draft.openStepCount)].map((name) => ({ name })),
  );

  return (
    <ThemedNavigationContainer
      initialState={{ routes: initialRoutes }}
      onStateChange={(state) => updateDraft({ openStepCount: countOpenSteps(state) })}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="TermsStep" component={TermsStepScreen} />
        <Stack.Screen name="ProfileStep" component={ProfileStepScreen} />
        <Stack.Screen name="MunicipalityStep" component={MunicipalityStepScreen} />
        <Stack.Screen name="GroupStep" component={GroupStepScreen} />
        <Stack.Screen name="HealthStep" component={HealthStepScreen} />
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="HelpTopic" component={HelpTopicScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
