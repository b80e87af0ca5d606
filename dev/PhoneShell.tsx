import { useEffect, useState, type ReactElement } from 'react';
import { DevSettings } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BottomSheet } from '../src/components/common/BottomSheet';
import { DevApp, type DevAdapters } from './DevApp';
import { DevPanel } from './panel/DevPanel';

interface PhoneShellProps {
  adapters: DevAdapters;
}

/** The root of a debug build: the app, and the dev panel behind an item in React Native's Dev Menu. */
export function PhoneShell({ adapters }: PhoneShellProps): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    DevSettings.addMenuItem('Lovage dev panel', () => setIsPanelOpen(true));
  }, []);

  return (
    <SafeAreaProvider>
      <DevApp adapters={adapters} />
      <BottomSheet
        isOpen={isPanelOpen}
        title="Dev panel"
        onClose={() => setIsPanelOpen(false)}
      >
        <DevPanel adapters={adapters} restartApp={() => DevSettings.reload()} />
      </BottomSheet>
    </SafeAreaProvider>
  );
}
