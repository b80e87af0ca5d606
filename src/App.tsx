import type { ReactElement } from 'react';
import { AppProviders } from './components/AppProviders';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/platform';

interface AppProps {
  platform: Platform;
}

function AppContent({ platform }: AppProps): ReactElement | null {
  const runtime = useStartup(platform);

  // The native splash screen is still visible.
  if (runtime === null) {
    return null;
  }
  return (
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>
  );
}

export function App({ platform }: AppProps): ReactElement {
  return (
    <ErrorBoundary>
      <AppContent platform={platform} />
    </ErrorBoundary>
  );
}
