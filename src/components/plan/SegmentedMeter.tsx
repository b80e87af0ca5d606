import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { ProgressMeter } from '../common/ProgressMeter';

interface SegmentedMeterProps {
  /** The filled part of each segment, from 0 to 1. */
  fractions: number[];
  color: ColorName;
}

export function SegmentedMeter({
  fractions,
  color,
}: SegmentedMeterProps): ReactElement {
  return (
    <View style={styles.segments}>
      {fractions.map((fraction, index) => (
        <ProgressMeter
          key={index}
          fraction={fraction}
          color={color}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: SPACE.xs },
  segment: { flex: 1 },
});
