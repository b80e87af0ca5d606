import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { OfflineBanner } from './OfflineBanner';

interface ScreenFrameProps extends PropsWithChildren {
  header?: ReactNode;
}

/** The background, top inset, offline banner and fixed header, for a screen that brings its own list. */
export function ScreenFrame({
  header,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.frame,
        {
          paddingTop: Math.max(insets.top, SPACE.sm),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <OfflineBanner />
      {header !== undefined && <View style={styles.header}>{header}</View>}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACE.sm },
}));
