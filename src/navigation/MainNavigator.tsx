import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { CoachMemoryScreen } from '../screens/coach/CoachMemoryScreen';
import { FoodCheckerScreen } from '../screens/foods/FoodCheckerScreen';
import { PrivacyScreen } from '../screens/legal/PrivacyScreen';
import { TermsScreen } from '../screens/legal/TermsScreen';
import { RedoIntakeScreen } from '../screens/onboarding/RedoIntakeScreen';
import { SavedResultScreen } from '../screens/onboarding/SavedResultScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SubscriptionGate } from '../screens/paywall/SubscriptionGate';
import { ExcludedItemsScreen } from '../screens/plan/ExcludedItemsScreen';
import { PlanHistoryScreen } from '../screens/plan/PlanHistoryScreen';
import { PlanVersionScreen } from '../screens/plan/PlanVersionScreen';
import { WeeklyReviewScreen } from '../screens/plan/WeeklyReviewScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { RemindersScreen } from '../screens/settings/RemindersScreen';
import { SupplementFormScreen } from '../screens/supplements/SupplementFormScreen';
import { SupplementsScreen } from '../screens/supplements/SupplementsScreen';
import { WeeklyHistoryScreen } from '../screens/track/WeeklyHistoryScreen';
import type { MainStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

/** A pushed screen that slides up: a native modal would cover toasts, and the back swipe would fight the sliders. */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

const Stack = createNativeStackNavigator<MainStackParamList>();

export function MainNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="CoachMemory" component={CoachMemoryScreen} />
      <Stack.Screen name="SavedResult" component={SavedResultScreen} />
      <Stack.Screen
        name="RedoIntake"
        component={RedoIntakeScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Group
        screenLayout={({ route, children }) => (
          <SubscriptionGate routeName={route.name}>{children}</SubscriptionGate>
        )}
      >
        <Stack.Screen
          name="CheckIn"
          component={CheckInScreen}
          options={MODAL_OPTIONS}
        />
        <Stack.Screen name="Supplements" component={SupplementsScreen} />
        <Stack.Screen
          name="SupplementForm"
          component={SupplementFormScreen}
          options={MODAL_OPTIONS}
        />
        <Stack.Screen name="WeeklyHistory" component={WeeklyHistoryScreen} />
        <Stack.Screen name="WeeklyReview" component={WeeklyReviewScreen} />
        <Stack.Screen name="ExcludedItems" component={ExcludedItemsScreen} />
        <Stack.Screen name="PlanHistory" component={PlanHistoryScreen} />
        <Stack.Screen name="PlanVersion" component={PlanVersionScreen} />
        <Stack.Screen name="FoodChecker" component={FoodCheckerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
