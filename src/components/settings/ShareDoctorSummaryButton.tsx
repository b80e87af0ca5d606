import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useShareDoctorSummary } from '../../hooks/useExport';
import { TextButton } from '../common/TextButton';

/** For use inside a `DoctorFirstBanner`. Requires a session. */
export function ShareDoctorSummaryButton(): ReactElement {
  const { mutate: shareSummary, isPending } = useShareDoctorSummary();

  return (
    <TextButton
      label="Share a summary"
      accessibilityLabel="Share a summary with your doctor"
      icon="share-outline"
      color="text"
      isSmall
      isBusy={isPending}
      onPress={shareSummary}
      style={styles.button}
    />
  );
}

// The touch target overlaps the banner's bottom padding.
const styles = StyleSheet.create({ button: { marginBottom: -SPACE.sm } });
