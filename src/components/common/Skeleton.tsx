import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { Card } from './Card';

const PULSE_DURATION_MS = 900;

/** A section heading, a card with a picture and two lines, or a block of the given height. */
type SkeletonShape = 'heading' | 'row' | number;

function Placeholder({ shape }: { shape: SkeletonShape }): ReactElement {
  const styles = useStyles();

  if (shape === 'heading') {
    return <View style={[styles.block, styles.heading]} />;
  }
  if (shape === 'row') {
    return (
      <Card style={styles.row}>
        <View style={[styles.block, styles.picture]} />
        <View style={styles.lines}>
          <View style={[styles.block, styles.title]} />
          <View style={[styles.block, styles.subtitle]} />
        </View>
      </Card>
    );
  }
  return <View style={[styles.block, { height: shape }]} />;
}

interface SkeletonProps {
  /** The content that is loading, top to bottom. */
  shapes: readonly SkeletonShape[];
}

export function Skeleton({ shapes }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, pulseStyle]}
    >
      {shapes.map((shape, index) => (
        <Placeholder key={index} shape={shape} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  skeleton: { gap: SPACE.md },
  block: { borderRadius: RADIUS.card, backgroundColor: colors.border },
  heading: { width: '45%', height: 22, marginTop: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  picture: { width: 44, height: 44, borderRadius: RADIUS.tile },
  lines: { flex: 1, gap: SPACE.sm },
  title: { width: '55%', height: 14 },
  subtitle: { width: '80%', height: 10 },
}));
