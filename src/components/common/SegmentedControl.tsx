import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_LABEL_FONT_SCALE = 1.4;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}
    >
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="smallStrong"
                color={isSelected ? 'onPrimary' : 'primary'}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  segment: { flexGrow: 1, paddingVertical: SPACE.xs },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  selectedPill: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
}));
