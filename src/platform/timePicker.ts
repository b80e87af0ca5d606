import type { ComponentType } from 'react';
import type { TimeOfDay } from '../helpers/timeOfDay';

export interface TimeWheelProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

interface DialogTimePicker {
  presentation: 'dialog';
  /** Does not call `onConfirm` when the user cancels. */
  openDialog(time: TimeOfDay, onConfirm: (time: TimeOfDay) => void): void;
}

/** A control that the app presents in its own sheet. */
interface InlineTimePicker {
  presentation: 'inline';
  TimeWheel: ComponentType<TimeWheelProps>;
}

export type TimePicker = (DialogTimePicker | InlineTimePicker) & {
  is24HourClock(): boolean;
};
