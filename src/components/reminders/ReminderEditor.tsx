import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { SLOT_ICONS, SLOT_LABELS } from '../../constants/supplementSlots';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import {
  useReminderSettings,
  useSaveReminder,
} from '../../hooks/useReminderSettings';
import { useSupplements } from '../../hooks/useSupplements';
import type { ReminderKind } from '../../notifications/reminderSettings';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/Tile';
import { ReminderSwitch } from './ReminderSwitch';
import { TimeField } from './TimeField';

const LABELS = { ...SLOT_LABELS, checkIn: 'Check-in' };
const ICONS = { ...SLOT_ICONS, checkIn: 'pulse' } as const;

interface ReminderEditorProps {
  kind: ReminderKind;
}

/** One reminder's time and switch. Choosing a time also turns the reminder on. */
export function ReminderEditor({ kind }: ReminderEditorProps): ReactElement {
  const { isEnabled, time } = useReminderSettings()[kind];
  const saveReminder = useSaveReminder(kind);
  const { data: supplements } = useSupplements();
  const hasLargeText = useHasLargeText();
  const isSlotEmpty =
    kind !== 'checkIn' &&
    supplements?.every(({ active, slot }) => !active || slot !== kind);

  return (
    <View style={styles.editor}>
      <View style={styles.row}>
        {!hasLargeText && (
          <IconTile
            icon={ICONS[kind]}
            tone={isEnabled ? 'primary' : 'neutral'}
          />
        )}
        <TimeField
          label={LABELS[kind]}
          time={time}
          isMuted={!isEnabled}
          onChange={newTime => saveReminder({ isEnabled: true, time: newTime })}
        />
        <ReminderSwitch
          accessibilityLabel={`${LABELS[kind]} reminder`}
          isChecked={isEnabled}
          onChange={isChecked => saveReminder({ isEnabled: isChecked, time })}
        />
      </View>
      {isEnabled && isSlotEmpty && (
        <AppText variant="small" color="textMuted">
          Quiet until you have a supplement in the {kind}.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACE.sm, paddingVertical: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
