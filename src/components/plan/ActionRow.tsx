import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';

/** A badge and a text button at opposite edges of a card. */
export function ActionRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    // The touch targets overlap the padding under the row.
    marginBottom: -SPACE.sm,
  },
});
