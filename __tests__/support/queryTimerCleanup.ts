import { timeoutManager } from '@tanstack/react-query';

// React Query's timers outlive a test. A throttled cache write would reach the next
// test's storage, and a garbage collection timer would keep the process alive.

const timeouts = [];

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs).unref();
    timeouts.push(timeout);
    return timeout;
  },
  clearTimeout: timeout => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: interval => clearInterval(interval),
});

afterEach(() => timeouts.splice(0).forEach(timeout => clearTimeout(timeout)));
