import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { LocalDayProvider } from '../context/LocalDayContext';
import { RuntimeContext } from '../context/RuntimeContext';
import { SessionProvider } from '../context/SessionContext';
import { SheetQueueProvider } from '../context/SheetQueueContext';
import type { Runtime } from '../services/runtime';
import { ToastProvider } from './common/ToastProvider';

interface AppProvidersProps extends PropsWithChildren {
  runtime: Runtime;
}

export function AppProviders({
  runtime,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <LocalDayProvider>
            <ToastProvider>
              <SheetQueueProvider>
                <SessionProvider>{children}</SessionProvider>
              </SheetQueueProvider>
            </ToastProvider>
          </LocalDayProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
