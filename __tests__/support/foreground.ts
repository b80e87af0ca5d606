import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => addEventListener.mockClear());

/** Tells the current test's listeners that the app returned from the background. */
export async function emitForeground() {
  await act(async () => {
    for (const [, listener] of [...addEventListener.mock.calls]) {
      listener('active');
    }
  });
}
