import DateTimePicker, {
  DateTimePickerAndroid,
  type BaseProps,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import type { TimePicker, TimeWheelProps } from '../timePicker';

/** The picker runs in GMT, because Hermes' local zone differs from the system's after travel. */
function buildPickerProps({ time, onChange }: TimeWheelProps): BaseProps {
  return {
    timeZoneName: 'GMT',
    value: new Date(Date.UTC(2000, 0, 1, time.hour, time.minute)),
    onValueChange: (_event, date) =>
      onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() }),
  };
}

function IosTimeWheel(props: TimeWheelProps): ReactElement {
  return (
    <DateTimePicker
      {...buildPickerProps(props)}
      mode="time"
      display="spinner"
    />
  );
}

export function createNativeTimePicker(): TimePicker {
  if (Platform.OS === 'ios') {
    return {
      presentation: 'inline',
      TimeWheel: IosTimeWheel,
      is24HourClock: uses24HourClock,
    };
  }
  return {
    presentation: 'dialog',
    openDialog: (time, onConfirm) =>
      DateTimePickerAndroid.open({
        ...buildPickerProps({ time, onChange: onConfirm }),
        mode: 'time',
        is24Hour: uses24HourClock(),
      }),
    is24HourClock: uses24HourClock,
  };
}
