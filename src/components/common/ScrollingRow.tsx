import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';

/** A row that scrolls sideways from edge to edge, through the screen's margins. */
export function ScrollingRow(scrollViewProps: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: {
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACE.xs,
  },
});
