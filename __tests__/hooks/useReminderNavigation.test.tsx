import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useReminderNavigation } from '../../src/hooks/useReminderNavigation';
import { createProviders } from '../support/render';

const Stack = createNativeStackNavigator();

function RouteLabel({ route }) {
  return (
    <Text>{[route.name, ...Object.values(route.params ?? {})].join(' ')}</Text>
  );
}

function TestNavigator({ isMounted = true }) {
  useReminderNavigation();
  return (
    isMounted && (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={RouteLabel} />
        <Stack.Screen name="CheckIn" component={RouteLabel} />
      </Stack.Navigator>
    )
  );
}

it.each([
  ['morning/2027-01-15', 'Tabs Today'],
  ['checkIn/2027-01-15', 'CheckIn 2027-01-15'],
  ['checkIn/2027-01-14', 'CheckIn 2027-01-14'],
  ['checkIn/2027-01-13', 'CheckIn 2027-01-15'],
])('opens a press on %s at %s', async (notificationId, expectedRoute) => {
  const { platform, wrapper } = await createProviders();
  await render(<TestNavigator />, { wrapper });

  await act(() => platform.notifications.pressNotification(notificationId));

  expect(await screen.findByText(expectedRoute)).toBeOnTheScreen();
});

it('opens a cold start press once the main navigator has mounted', async () => {
  const { platform, wrapper } = await createProviders();
  platform.notifications.pressNotification('checkIn/2027-01-15');
  await render(<TestNavigator isMounted={false} />, { wrapper });

  await screen.rerender(<TestNavigator />);

  expect(await screen.findByText('CheckIn 2027-01-15')).toBeOnTheScreen();
});
