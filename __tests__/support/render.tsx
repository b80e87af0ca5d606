import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { AppProviders } from '../../src/components/AppProviders';
import { startRuntime } from '../../src/services/runtime';
import { createFakePlatform } from './fakePlatform';
import { mockApi } from './mockApi';
import { buildEntitlement } from './subscriptionBuilders';
import { TEST_ACCOUNT, TEST_SESSION } from './testAccount';

const SUBSCRIBER_HANDLERS = {
  'GET /account': TEST_ACCOUNT,
  'GET /entitlement': buildEntitlement(),
};

/** By default a subscriber is signed in, at 2027-01-15T09:00:00Z. */
async function arrangeDevice({
  platform = createFakePlatform(),
  handlers = {},
  session = TEST_SESSION,
} = {}) {
  if (session !== null) {
    await platform.secureStore.setSecret('session', JSON.stringify(session));
  }
  return {
    platform,
    requests: mockApi({ ...SUBSCRIBER_HANDLERS, ...handlers }),
  };
}

/** Returns a `wrapper` for `render` or `renderHook` with the app's providers. */
export async function createProviders(
  options?: Parameters<typeof arrangeDevice>[0],
) {
  const { platform, requests } = await arrangeDevice(options);
  const runtime = await startRuntime(platform);
  const wrapper = ({ children }) => (
    <AppProviders runtime={runtime}>
      <NavigationContainer>{children}</NavigationContainer>
    </AppProviders>
  );
  return { platform, requests, runtime, wrapper };
}

/** Renders the whole app and waits for its first screen. */
export async function renderApp(options?: Parameters<typeof arrangeDevice>[0]) {
  const { platform, requests } = await arrangeDevice(options);
  await render(<App platform={platform} />);
  await screen.findAllByRole('heading');
  return { platform, requests };
}
