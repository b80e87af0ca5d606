import { format } from 'node:util';

// Fails a test that logs a warning or an error.

const messages = [];

beforeEach(() => {
  // React Navigation and FlashList update state from real timers, so React's warning
  // about updates outside `act` would depend on the machine's speed.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const method of ['warn', 'error'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => void messages.push(format(...values)));
  }
});

afterEach(() => expect(messages.splice(0)).toEqual([]));
