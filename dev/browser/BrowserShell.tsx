import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../src/components/common/AppText';
import { SPACE } from '../../src/constants/layout';
import { createStylesHook } from '../../src/hooks/useTheme';
import { DevApp } from '../DevApp';
import { DevPanel } from '../panel/DevPanel';
import { browserAdapters } from './browserAdapters';

const MIN_DESKTOP_WIDTH = 860;

/** Shows the app alone at phone width. A wider window shows this page again in a phone-sized frame. */
export function BrowserShell(): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [launchCount, setLaunchCount] = useState(0);

  if (width < MIN_DESKTOP_WIDTH) {
    return <DevApp adapters={browserAdapters} />;
  }
  return (
    <View style={styles.desktop}>
      <iframe
        key={launchCount}
        className="phone-frame"
        title="Lovage"
        src="/?framed"
      />
      <ScrollView
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
      >
        <AppText role="heading" variant="title">
          Dev panel
        </AppText>
        <DevPanel
          adapters={browserAdapters}
          restartApp={() => setLaunchCount(launchCount + 1)}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  desktop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxl,
    backgroundColor: colors.neutralTint,
  },
  panel: { flexGrow: 0, width: 400, maxHeight: '100%' },
  panelContent: { gap: SPACE.md, paddingVertical: SPACE.xl },
}));
