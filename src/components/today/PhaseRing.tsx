import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { DURATION_MS } from '../../constants/motion';
import { useColors } from '../../hooks/useTheme';
import type { PlanDay } from '../../types/api.generated';
import { AppText } from '../common/AppText';

const SIZE = 78;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Decorative: the heading beside it states the plan day. */
export function PhaseRing({ day }: { day: PlanDay }): ReactElement {
  const colors = useColors();
  const { ringDay, ringDayCount, isPaused } = day;
  const fraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  useEffect(() => {
    fraction.set(
      withTiming(ringDay / ringDayCount, { duration: DURATION_MS.long }),
    );
  }, [fraction, ringDay, ringDayCount]);

  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.circles}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.heroTile} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={isPaused ? colors.comparison : colors.heroAccent}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText variant="title" color="heroText" allowFontScaling={false}>
        {ringDay}
      </AppText>
      <AppText
        variant="label"
        color="heroMuted"
        allowFontScaling={false}
        style={styles.total}
      >
        of {ringDayCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  total: { marginTop: -3, marginBottom: 3 },
});
