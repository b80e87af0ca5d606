import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { isDeepEqual } from '../../helpers/equality';
import type { LogState } from '../../helpers/routine';
import type { NewWrite } from '../../helpers/syncQueue';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import {
  STORAGE_FAILURE_MESSAGE,
  useSyncActions,
} from '../../hooks/useSyncQueue';
import type { PictureKey } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { CheckMark } from '../common/CheckMark';
import { PictureTile } from '../common/Tile';
import { Touchable } from '../common/Touchable';
import { PendingLabel } from '../common/PendingLabel';
import { ClinicianBadge } from '../plan/ClinicianBadge';

interface LogRowProps {
  title: string;
  subtitle: string | null;
  pictureKey?: PictureKey;
  requiresClinician?: boolean;
  state: LogState;
  /** The write that a press queues. */
  write: NewWrite;
}

export const LogRow = memo(function LogRow({
  title,
  subtitle,
  pictureKey,
  requiresClinician = false,
  state,
  write,
}: LogRowProps): ReactElement {
  const { haptics } = usePlatform();
  const { enqueueWrite } = useSyncActions();
  const showToast = useToast();
  const hasLargeText = useHasLargeText();

  function handlePress(): void {
    haptics.playFeedback('selection');
    enqueueWrite(write).catch(() =>
      showToast(STORAGE_FAILURE_MESSAGE, 'error'),
    );
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={state.isCompleted}
      onPress={handlePress}
      style={styles.row}
    >
      {pictureKey && !hasLargeText && <PictureTile pictureKey={pictureKey} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== null && (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {requiresClinician && <ClinicianBadge />}
        <PendingLabel isPending={state.isPending} />
      </View>
      <CheckMark isChecked={state.isCompleted} />
    </Touchable>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
