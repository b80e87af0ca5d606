import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../common/AppText';
import { ProgressMeter } from '../common/ProgressMeter';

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
            style={hasLargeText ? styles.fullWidth : styles.label}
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
  label: { width: 140 },
  fullWidth: { width: '100%' },
  meter: { flex: 1, minWidth: 40 },
  value: { minWidth: 40, paddingLeft: SPACE.sm },
});
