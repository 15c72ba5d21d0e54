import type { ReactNode } from 'react';
import type { HelpTopic } from '../../components/help/helpTopics';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { RecoveryCodeScreen } from '../../screens/account/RecoveryCodeScreen';
import { RestoreScreen } from '../../screens/account/RestoreScreen';
import { TransferScreen } from '../../screens/account/TransferScreen';
import { HelpScreen } from '../../screens/menu/HelpScreen';
import { HelpTopicScreen } from '../../screens/menu/HelpTopicScreen';
import { Stack } from '../Stack';

export type AccountParams = {
  Profile: undefined;
  Transfer: undefined;
  Restore: undefined;
  RecoveryCode: undefined;
  DeleteAccount: undefined;
  Help: undefined;
  HelpTopic: { topic: HelpTopic };
};

export function renderAccountRoutes(): ReactNode {
  return (
    <>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Transfer" component={TransferScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="HelpTopic" component={HelpTopicScreen} />
    </>
  );
}

export function renderRestoreRoutes(): ReactNode {
  return (
    <>
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="HelpTopic" component={HelpTopicScreen} />
    </>
  );
}
