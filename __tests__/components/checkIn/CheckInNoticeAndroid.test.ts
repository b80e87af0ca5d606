import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { CheckInNotice } from '../../../src/components/checkIn/CheckInNotice';
import { createProviders } from '../../support/render';
import { NOTE_NOTICE } from '../../support/trackingBuilders';

/** Returns a back listener that subscribed before the notice, as the navigator's does. */
async function renderNotice() {
  const navigatorListener = jest.fn(() => true);
  BackHandler.addEventListener('hardwareBackPress', navigatorListener);
  const { wrapper } = await createProviders();
  const element = createElement(CheckInNotice, {
    date: '2027-01-15',
    note: 'Blood again',
    notice: NOTE_NOTICE,
    onAcknowledge: jest.fn(),
  });
  await render(element, { wrapper });
  return navigatorListener;
}

it('consumes the back button while it is shown', async () => {
  const navigatorListener = await renderNotice();

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(navigatorListener).not.toHaveBeenCalled();
});

it('stops consuming the back button after it unmounts', async () => {
  const navigatorListener = await renderNotice();
  await screen.unmount();

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(navigatorListener).toHaveBeenCalledTimes(1);
});
