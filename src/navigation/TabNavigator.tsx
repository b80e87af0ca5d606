import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import {
  isAwaitingServer,
  useSubscriptionStatus,
} from '../hooks/useEntitlement';
import { CoachScreen } from '../screens/coach/CoachScreen';
import { SubscriptionGate } from '../screens/paywall/SubscriptionGate';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TrackScreen } from '../screens/track/TrackScreen';
import type { MainScreenProps, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator({
  navigation,
}: MainScreenProps<'Tabs'>): ReactElement {
  const status = useSubscriptionStatus();
  const gatedTabListeners =
    status === 'active' || isAwaitingServer(status)
      ? {}
      : { tabPress: () => navigation.navigate('Paywall') };

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Group
        screenLayout={({ route, children }) => (
          <SubscriptionGate routeName={route.name}>{children}</SubscriptionGate>
        )}
      >
        <Tab.Screen
          name="Today"
          component={TodayScreen}
          listeners={gatedTabListeners}
        />
        <Tab.Screen
          name="Plan"
          component={PlanScreen}
          listeners={gatedTabListeners}
        />
        <Tab.Screen
          name="Coach"
          component={CoachScreen}
          listeners={gatedTabListeners}
        />
        <Tab.Screen
          name="Track"
          component={TrackScreen}
          listeners={gatedTabListeners}
        />
      </Tab.Group>
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
