import type { ReactNode } from 'react';
import { HelpTopicScreen } from '../screens/menu/HelpTopicScreen';
import { RestoreScreen } from '../screens/transfer/RestoreScreen';
import { SessionEndedScreen } from '../screens/transfer/SessionEndedScreen';
import type { SessionEndCause } from '../services/session/SessionState';
import { Stack, STACK_OPTIONS } from './Stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SessionEndedNavigator({ cause }: { cause: SessionEndCause }): ReactNode {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen
          name="SessionEnded"
          component={SessionEndedScreen}
          initialParams={{ cause }}
        />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="HelpTopic" component={HelpTopicScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
