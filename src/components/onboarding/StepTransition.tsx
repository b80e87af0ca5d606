import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInLeft, FadeInRight } from 'react-native-reanimated';
import { SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';

interface StepTransitionProps extends PropsWithChildren {
  stepIndex: number;
}

/** Remounts `children` for each `stepIndex`, sliding them in from the direction of the change. */
export function StepTransition({
  stepIndex,
  children,
}: StepTransitionProps): ReactElement {
  const [transition, setTransition] = useState({ stepIndex, isForward: true });
  if (transition.stepIndex !== stepIndex) {
    setTransition({ stepIndex, isForward: stepIndex > transition.stepIndex });
  }
  const animation = transition.isForward ? FadeInRight : FadeInLeft;

  return (
    <Animated.View
      key={stepIndex}
      entering={animation.duration(DURATION_MS.medium)}
      style={styles.step}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ step: { flexGrow: 1, gap: SPACE.md } });
