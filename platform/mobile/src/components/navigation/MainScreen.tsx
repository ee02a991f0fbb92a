import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useProfile } from '../../hooks';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import { MembersScreen } from '../../screens/members/MembersScreen';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import { TimelineScreen } from '../../screens/timeline/TimelineScreen';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

export const MainScreen = (): ReactElement => {
  const profile = useProfile();
  if (!profile?.setupComplete) return <WelcomeScreen />;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Members" component={MembersScreen} />
      <Tabs.Screen name="Timeline" component={TimelineScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
    </Tabs.Navigator>
  );
};
