import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { IconButton } from '../common/IconButton';

interface StepperProps extends PropsWithChildren {
  /** Completes "Previous …" and "Next …". */
  unit: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** Previous and next buttons on either side of `children`. */
export function Stepper({
  unit,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: StepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.slot}>
        {hasPrevious && (
          <IconButton
            icon="chevron-back"
            accessibilityLabel={`Previous ${unit}`}
            onPress={() => onStep(-1)}
          />
        )}
      </View>
      <View style={styles.content}>{children}</View>
      <View style={styles.slot}>
        {hasNext && (
          <IconButton
            icon="chevron-forward"
            accessibilityLabel={`Next ${unit}`}
            onPress={() => onStep(1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  slot: { width: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  content: { flex: 1 },
});
