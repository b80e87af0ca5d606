import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColors, useIsDarkTheme } from '../hooks/useTheme';
import type { OnboardingStackParamList } from './onboardingRoutes';
import type { MainStackParamList } from './routes';

interface ThemedNavigationContainerProps extends PropsWithChildren {
  /** The stack at mount, bottom to top. Later changes have no effect. */
  initialRouteNames: (
    keyof MainStackParamList | keyof OnboardingStackParamList
  )[];
}

export function ThemedNavigationContainer({
  initialRouteNames,
  children,
}: ThemedNavigationContainerProps): ReactElement {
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
    <NavigationContainer
      theme={theme}
      initialState={{ routes: initialRouteNames.map(name => ({ name })) }}
    >
      {children}
    </NavigationContainer>
  );
}
