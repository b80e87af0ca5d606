import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { formatCount } from '../../helpers/text';
import { useChangeEffect } from '../../hooks/useChangeEffect';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { createSurfaceStyle } from '../common/Card';
import { Picture } from '../common/Picture';

const PULSE_SCALE = 1.15;

export function StreakPill({ dayCount }: { dayCount: number }): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const label = formatCount(dayCount, 'day');

  useChangeEffect(dayCount, previousCount => {
    if (dayCount > previousCount) {
      const timing = { duration: DURATION_MS.short };
      // The delay lets the check-in screen close first.
      scale.set(
        withDelay(
          DURATION_MS.long,
          withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)),
        ),
      );
    }
  });

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Streak: ${label}`}
      style={[styles.pill, pulseStyle]}
    >
      <Picture pictureKey={dayCount === 0 ? 'seedling' : 'fire'} size={18} />
      <AppText variant="smallStrong">{label}</AppText>
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  pill: {
    ...createSurfaceStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
}));
