import { useState, type ReactElement } from 'react';
import { useLocalDay } from '../../context/LocalDayContext';
import {
  formatDatePhrase,
  formatRelativeDate,
  type IsoDate,
} from '../../helpers/dates';
import {
  findCheckIn,
  type CheckInHistory,
} from '../../helpers/trackingRecords';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextButton } from '../common/TextButton';

interface DateSwitchProps {
  date: IsoDate;
  history: CheckInHistory;
  isDirty: boolean;
  onLoadDate: (date: IsoDate) => void;
  onMoveAnswers: (date: IsoDate) => void;
}

/** Switches between yesterday and today, and asks what to do with unsaved answers. */
export function DateSwitch({
  date,
  history,
  isDirty,
  onLoadDate,
  onMoveAnswers,
}: DateSwitchProps): ReactElement {
  const { today, yesterday } = useLocalDay();
  // `targetDate` outlives `isOpen`, so the text is stable while the sheet closes.
  const [{ isOpen, targetDate }, setPrompt] = useState({
    isOpen: false,
    targetDate: date,
  });
  // After midnight, `date` can be neither yesterday nor today.
  const dates = [date, date === yesterday ? today : yesterday].sort();
  const targetPhrase = formatDatePhrase(targetDate, today);

  function selectDate(selectedDate: IsoDate): void {
    if (isDirty) {
      setPrompt({ isOpen: selectedDate !== date, targetDate: selectedDate });
    } else {
      onLoadDate(selectedDate);
    }
  }

  function closePrompt(applyDate?: (date: IsoDate) => void): void {
    setPrompt({ isOpen: false, targetDate });
    applyDate?.(targetDate);
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Day"
        segments={dates.map(value => ({
          value,
          label: formatRelativeDate(value, today),
        }))}
        selectedValue={date}
        onChange={selectDate}
      />
      <BottomSheet
        isOpen={isOpen}
        title={`Switch to ${targetPhrase}?`}
        onClose={() => closePrompt()}
        footer={
          <>
            <Button
              label="Bring my answers"
              onPress={() => closePrompt(onMoveAnswers)}
            />
            <TextButton
              label="Discard and switch"
              color="danger"
              onPress={() => closePrompt(onLoadDate)}
            />
          </>
        }
      >
        <AppText color="textMuted">
          Your answers are not saved yet. You can bring them along or discard
          them.
          {findCheckIn(history, targetDate) &&
            ` Saving them would replace ${targetPhrase}’s check-in.`}
        </AppText>
      </BottomSheet>
    </>
  );
}
