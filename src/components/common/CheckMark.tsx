import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from './Icon';

const SIZE = 28;

interface CheckMarkProps {
  isChecked: boolean;
}

/** The round indicator of a checkbox or radio. The pressable row around it carries the role and state. */
export const CheckMark = memo(function CheckMark({
  isChecked,
}: CheckMarkProps): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: DURATION_MS.short }),
    transform: [
      {
        scale: withTiming(isChecked ? 1 : 0.5, { duration: DURATION_MS.short }),
      },
    ],
  }));

  return (
    <View aria-hidden>
      <View style={styles.outline} />
      <Animated.View style={[styles.fill, fillStyle]}>
        <Icon name="checkmark-sharp" size={18} color="onPrimary" />
      </Animated.View>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  outline: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  fill: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
