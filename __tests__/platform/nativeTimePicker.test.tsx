import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeTimePicker } from '../../src/platform/native/nativeTimePicker';

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const TIME = { hour: 20, minute: 30 };

/** Returns the props that the library receives. */
async function openPicker(operatingSystem, onChange = jest.fn()) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const { TimeWheel, openDialog } = createNativeTimePicker();
  if (operatingSystem === 'ios') {
    await render(<TimeWheel time={TIME} onChange={onChange} />);
    return DateTimePicker.mock.lastCall[0];
  }
  openDialog(TIME, onChange);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe.each(['ios', 'android'])('on %s', operatingSystem => {
  it('shows the time independently of the device’s zone', async () => {
    expect(await openPicker(operatingSystem)).toMatchObject({
      mode: 'time',
      timeZoneName: 'GMT',
      value: new Date('2000-01-01T20:30Z'),
    });
  });

  it('reports the chosen time', async () => {
    const onChange = jest.fn();
    const { onValueChange } = await openPicker(operatingSystem, onChange);

    onValueChange({}, new Date('2000-01-01T07:05Z'));

    expect(onChange).toHaveBeenCalledWith({ hour: 7, minute: 5 });
  });
});

it('follows the 24-hour setting on Android', async () => {
  expect(await openPicker('android')).toMatchObject({ is24Hour: true });
});
