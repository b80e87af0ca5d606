import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { createStylesHook } from '../../hooks/useTheme';

const DOT_INDEXES = [0, 1, 2];
const PULSE_DURATION_MS = DOT_INDEXES.length * DURATION_MS.short;

function Dot({ index }: { index: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0.35);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withTiming(1, { duration: PULSE_DURATION_MS });
    opacity.set(
      withDelay(index * DURATION_MS.short, withRepeat(pulse, -1, true)),
    );
  }, [index, opacity]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function TypingIndicator(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Coach is typing"
      style={styles.dots}
    >
      {DOT_INDEXES.map(index => (
        <Dot key={index} index={index} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  dots: { flexDirection: 'row', gap: 6, paddingVertical: 6 },
  dot: {
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
