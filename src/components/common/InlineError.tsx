import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface InlineErrorProps {
  message: string | null | undefined;
}

/** The error under a field or beside a button. Renders nothing without a message. */
export function InlineError({
  message,
}: InlineErrorProps): ReactElement | null {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText variant="small" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
