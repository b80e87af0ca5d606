import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import type { SendFailure } from '../../hooks/useChat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { InlineError } from '../common/InlineError';
import { TextButton } from '../common/TextButton';

interface SendFailureNoticeProps {
  failure: SendFailure;
  onRetry: (text: string) => void;
}

export function SendFailureNotice({
  failure,
  onRetry,
}: SendFailureNoticeProps): ReactElement {
  const isOnline = useIsOnline();
  // Large text needs the whole row, and Send retries the kept draft too.
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      <View style={styles.reason}>
        <InlineError message={failure.reason} />
      </View>
      {failure.canRetry && !hasLargeText && (
        <TextButton
          label="Retry"
          icon="refresh"
          isSmall
          isDisabled={!isOnline}
          onPress={() => onRetry(failure.text)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SCREEN_MARGIN + SPACE.xs,
  },
  reason: { flex: 1 },
});
