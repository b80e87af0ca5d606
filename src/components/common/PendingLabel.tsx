import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A write that syncs within this time never shows the label. */
const SLOW_SYNC_THRESHOLD_MS = 2500;

interface PendingLabelProps {
  isPending: boolean;
  color?: ColorName;
}

export function PendingLabel({
  isPending,
  color = 'info',
}: PendingLabelProps): ReactElement | null {
  const isOnline = useIsOnline();
  const isSlow = useDebouncedValue(isPending, SLOW_SYNC_THRESHOLD_MS);

  if (!isPending || (isOnline && !isSlow)) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="phone-portrait-outline" size={13} color={color} />
      <AppText variant="label" color={color} style={styles.label}>
        Saved on this phone
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
