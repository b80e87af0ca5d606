import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useIsSignedIn } from '../context/SessionContext';
import { useQuestions } from '../hooks/useIntake';
import { AccountScreen } from '../screens/auth/AccountScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { EmailScreen } from '../screens/auth/EmailScreen';
import { PrivacyScreen } from '../screens/legal/PrivacyScreen';
import { TermsScreen } from '../screens/legal/TermsScreen';
import { DisclaimerScreen } from '../screens/onboarding/DisclaimerScreen';
import { IntakeScreen } from '../screens/onboarding/IntakeScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { INTAKE_DRAFT_KEY } from '../storage/intakeDraftKey';
import type { OnboardingStackParamList } from './onboardingRoutes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<OnboardingStackParamList>();

/** The screens of a visitor, and of an account that has no intake yet. A stored draft resumes. */
export function OnboardingNavigator(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const hasDraft = useRuntime().storage.getValue(INTAKE_DRAFT_KEY) !== null;
  const routeNames: (keyof OnboardingStackParamList)[] = isSignedIn
    ? ['Disclaimer', 'Intake']
    : ['Welcome', 'Disclaimer', 'Intake'];
  // Prefetches the questions while the user reads the first screens.
  useQuestions();

  return (
    <ThemedNavigationContainer
      initialRouteNames={hasDraft ? routeNames : routeNames.slice(0, 1)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        {/* The back swipe would conflict with the sliders, and leave every step at once. */}
        <Stack.Screen
          name="Intake"
          component={IntakeScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
