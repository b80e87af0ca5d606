import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Badge } from './Badge';

export function OfflineBanner(): ReactElement | null {
  if (useIsOnline()) {
    return null;
  }
  return (
    <View role="status" style={styles.banner}>
      <Badge tone="info" icon="cloud-offline-outline" label="You are offline" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACE.xs,
  },
});
