import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../common/AppText';
import { ProgressMeter } from '../common/ProgressMeter';

/** At a font scale of 1. */
const LABEL_WIDTH = 140;

export interface ComparisonRow {
  label: string;
  valueText: string;
  fraction: number;
  color: ColorName;
}

interface ComparisonBarsProps {
  /** Names what the values measure. */
  caption: string;
  rows: ComparisonRow[];
}

export function ComparisonBars({
  caption,
  rows,
}: ComparisonBarsProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const labelWidth = LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.rows}>
      <AppText variant="label" color="textMuted">
        {caption}
      </AppText>
      {rows.map(({ label, valueText, fraction, color }) => (
        <View key={label} accessible style={styles.row}>
          <AppText
            variant="small"
            color="textMuted"
            style={{ width: hasLargeText ? '100%' : labelWidth }}
          >
            {label}
          </AppText>
          <ProgressMeter
            fraction={fraction}
            color={color}
            style={styles.meter}
          />
          <AppText variant="smallStrong" align="right" style={styles.value}>
            {valueText}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  meter: { flex: 1, minWidth: 40 },
  value: { minWidth: 40, paddingLeft: SPACE.sm },
});
