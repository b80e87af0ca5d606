import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { connectQueryManagers } from '../../src/services/queryClient';
import { emitAppState } from '../support/appState';

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('for the network state %j sets online to %s', (state, isOnline) => {
  connectQueryManagers();
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  listener(state);

  expect(onlineManager.isOnline()).toBe(isOnline);
});

it('reads the network state again after the background', async () => {
  connectQueryManagers();

  await emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
