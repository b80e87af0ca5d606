import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { useColors } from '../../hooks/useTheme';

interface ProgressMeterProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text beside it states the value. */
export function ProgressMeter({
  fraction,
  color = 'progress',
  trackColor = 'border',
  style,
}: ProgressMeterProps): ReactElement {
  const colors = useColors();
  const percentage = useDerivedValue(() =>
    withTiming(fraction * 100, { duration: DURATION_MS.long }),
  );
  const fillStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));

  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
