import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => addEventListener.mockClear());

/** Tells the current test's listeners that the app's state changed to `status`. */
export async function emitAppState(status: 'active' | 'background') {
  await act(async () => {
    for (const [, listener] of [...addEventListener.mock.calls]) {
      listener(status);
    }
  });
}
