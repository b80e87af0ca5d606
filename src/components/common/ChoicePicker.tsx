import type { ComponentProps, ReactElement } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Chip, ChipGroup } from './Chip';
import { SegmentedControl } from './SegmentedControl';

/** A `SegmentedControl` that becomes wrapping chips at large text sizes, where three segments overflow. */
export function ChoicePicker<Value>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  const hasLargeText = useHasLargeText();
  const { accessibilityLabel, segments, selectedValue, onChange } = props;

  if (!hasLargeText) {
    return <SegmentedControl {...props} />;
  }
  return (
    <ChipGroup role="radiogroup" aria-label={accessibilityLabel}>
      {segments.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipGroup>
  );
}
