import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function WarningLine({
  text,
}: {
  text: string | null;
}): ReactElement | null {
  if (text === null) {
    return null;
  }
  return (
    <View style={styles.line}>
      <Icon name="alert-circle-outline" size={18} color="caution" />
      <AppText variant="small" color="caution" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.sm },
  text: { flex: 1 },
});
