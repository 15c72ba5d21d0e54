import type { ReactNode } from 'react';
import type { RankingKey } from '../../domain/rankings/ranking';
import { GroupNameScreen } from '../../screens/groups/GroupNameScreen';
import { GroupScreen } from '../../screens/groups/GroupScreen';
import { GroupSettingsScreen } from '../../screens/groups/GroupSettingsScreen';
import { JoinGroupScreen } from '../../screens/groups/JoinGroupScreen';
import { PublicNameScreen } from '../../screens/publicNames/PublicNameScreen';
import { NearbyRanksScreen } from '../../screens/rankings/NearbyRanksScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export type CommunityParams = {
  NearbyRanks: RankingKey;
  Group: undefined;
  GroupSettings: undefined;
  GroupName: { currentName?: string };
  JoinGroup: undefined;
  PublicName: undefined;
};

export function renderCommunityRoutes(): ReactNode {
  return (
    <>
      <Stack.Screen name="NearbyRanks" component={NearbyRanksScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
      <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
      <Stack.Screen name="GroupName" component={GroupNameScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="JoinGroup" component={JoinGroupScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="PublicName" component={PublicNameScreen} />
    </>
  );
}
