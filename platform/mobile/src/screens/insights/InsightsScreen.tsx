import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { InsightsRoutes } from '.';
import { InsightsOverviewScreen } from './InsightsOverviewScreen';
import { InsightsRankingScreen } from './InsightsRankingScreen';

const Stack = createNativeStackNavigator<InsightsRoutes>();

export const InsightsScreen = (): ReactElement => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="InsightsOverview" component={InsightsOverviewScreen} />
    <Stack.Screen name="InsightsRanking" component={InsightsRankingScreen} />
  </Stack.Navigator>
);
