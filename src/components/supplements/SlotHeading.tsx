import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { SLOT_ICONS, SLOT_LABELS } from '../../constants/supplementSlots';
import type { SupplementSlot } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function SlotHeading({ slot }: { slot: SupplementSlot }): ReactElement {
  return (
    <View style={styles.heading}>
      <Icon name={SLOT_ICONS[slot]} size={16} color="textMuted" />
      <AppText role="heading" variant="smallStrong" color="textMuted">
        {SLOT_LABELS[slot]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: SPACE.md,
  },
});
