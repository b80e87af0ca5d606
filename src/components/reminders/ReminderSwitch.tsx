import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ReminderSwitchProps {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ReminderSwitch({
  accessibilityLabel,
  isChecked,
  onChange,
}: ReminderSwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, {
          duration: DURATION_MS.short,
        }),
      },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          {isChecked && (
            <Icon name="checkmark-sharp" size={16} color="primary" />
          )}
        </Animated.View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  target: { justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
}));
