import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { usePlatform } from '../../context/RuntimeContext';
import { formatTimeOfDay, type TimeOfDay } from '../../helpers/timeOfDay';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface TimeFieldProps {
  label: string;
  time: TimeOfDay;
  isMuted: boolean;
  onChange: (time: TimeOfDay) => void;
}

/** A labeled time that opens the system's time picker. */
export function TimeField({
  label,
  time,
  isMuted,
  onChange,
}: TimeFieldProps): ReactElement {
  const { timePicker } = usePlatform();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftTime, setDraftTime] = useState(time);
  const timeText = formatTimeOfDay(time, timePicker.is24HourClock());

  function openPicker(): void {
    if (timePicker.presentation === 'dialog') {
      timePicker.openDialog(time, onChange);
      return;
    }
    setDraftTime(time);
    setIsSheetOpen(true);
  }

  function confirmDraft(): void {
    setIsSheetOpen(false);
    onChange(draftTime);
  }

  return (
    <View style={styles.field}>
      <Touchable accessibilityHint="Changes the time" onPress={openPicker}>
        <AppText variant="small" color="textMuted">
          {label}
        </AppText>
        <View style={styles.timeRow}>
          <AppText
            variant="title"
            color={isMuted ? 'textMuted' : 'text'}
            style={styles.time}
          >
            {timeText}
          </AppText>
          <Icon name="chevron-down" size={16} color="textMuted" />
        </View>
      </Touchable>
      {timePicker.presentation === 'inline' && (
        <BottomSheet
          isOpen={isSheetOpen}
          title={`${label} reminder`}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label="Set reminder" onPress={confirmDraft} />}
        >
          <View style={styles.wheel}>
            <timePicker.TimeWheel time={draftTime} onChange={setDraftTime} />
          </View>
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  time: { flexShrink: 1 },
  wheel: { alignItems: 'center' },
});
