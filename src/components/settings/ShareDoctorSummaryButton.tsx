import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { TextButton } from '../common/TextButton';
import { DoctorSummarySheet } from './DoctorSummarySheet';

/** For use inside a `DoctorFirstBanner`. Requires a session. */
export function ShareDoctorSummaryButton(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <TextButton
        label="Share a summary"
        accessibilityLabel="Share a summary with your doctor"
        icon="share-outline"
        color="text"
        isSmall
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      <DoctorSummarySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

// The touch target overlaps the banner's bottom padding.
const styles = StyleSheet.create({ button: { marginBottom: -SPACE.sm } });
