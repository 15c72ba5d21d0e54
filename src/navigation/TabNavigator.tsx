import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { EventsScreen } from '../screens/events/EventsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { RankingScreen } from '../screens/rankings/RankingScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Records" component={RecordsScreen} />
      <Tabs.Screen name="Ranking" component={RankingScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
      <Tabs.Screen name="Menu" component={MenuScreen} />
    </Tabs.Navigator>
  );
}
