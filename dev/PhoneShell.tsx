import { useEffect, useState, type ReactElement } from 'react';
import { DevSettings } from 'react-native';
import Config from 'react-native-config';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BottomSheet } from '../src/components/common/BottomSheet';
import { nativeAdapters } from '../src/platform/native/nativeAdapters';
import { DevApp } from './DevApp';
import { DevPanel } from './panel/DevPanel';

const adapters = {
  ...nativeAdapters,
  apiUrl: Config.DEV_API_URL ?? 'http://localhost:3000',
};

/** The root of a debug build: the app, and the dev panel behind an item in React Native's Dev Menu. */
export function PhoneShell(): ReactElement {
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
