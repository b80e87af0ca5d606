import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { getTimeZone } from 'react-native-localize';
import { nativeAdapters } from '../../src/platform/native/nativeAdapters';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));

it('reads the time zone from the system on each call', () => {
  getTimeZone
    .mockReturnValueOnce('Asia/Tokyo')
    .mockReturnValueOnce('Europe/Rome');
  nativeAdapters.clock.getTimezone();

  expect(nativeAdapters.clock.getTimezone()).toBe('Europe/Rome');
});

it.each([
  ['selection', 'selection'],
  ['success', 'impactLight'],
])('plays %s feedback as %s', (kind, expectedType) => {
  nativeAdapters.haptics.playFeedback(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});

it('fades the splash screen out', async () => {
  await nativeAdapters.splashScreen.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
