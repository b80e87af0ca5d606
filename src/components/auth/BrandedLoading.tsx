import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';

/** Fills the screen between two navigators. It fades in after a delay, so a short wait shows no flash. */
export function BrandedLoading({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      style={styles.screen}
    >
      <Animated.View
        entering={FadeIn.duration(DURATION_MS.medium).delay(DURATION_MS.short)}
        style={styles.content}
      >
        <Logo size={128} />
        <AppText variant="heading" align="center">
          {message}
        </AppText>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  content: { alignItems: 'center', gap: SPACE.lg, padding: SPACE.xl },
}));
