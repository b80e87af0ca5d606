import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { BackgroundTasks } from '../components/BackgroundTasks';
import { useIsSignedIn } from '../context/SessionContext';
import { useEntitlement } from '../hooks/useEntitlement';
import { useColors, useIsDarkTheme } from '../hooks/useTheme';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

function MemberNavigator(): ReactElement {
  const entitlementQuery = useEntitlement();
  return (
    <>
      {entitlementQuery.data && <MainNavigator />}
      <BackgroundTasks />
    </>
  );
}

export function RootNavigator(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const isDarkTheme = useIsDarkTheme();
  const { background } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkTheme,
      colors: { ...DefaultTheme.colors, background },
    }),
    [isDarkTheme, background],
  );

  return (
    <NavigationContainer theme={theme}>
      <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />
      {isSignedIn ? <MemberNavigator /> : <OnboardingNavigator />}
    </NavigationContainer>
  );
}
