import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { linking } from './linking';
import { navigationRef } from './navigationRef';

const SCREEN_NAMES = ['Tabs', 'EventDetail', 'SignIn', 'TicketBrowser'];
const Stack = createNativeStackNavigator();

async function launchApp(initialUrl: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  await render(
    <NavigationContainer ref={navigationRef} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREEN_NAMES.map((name) => (
          <Stack.Screen key={name} name={name}>
            {() => null}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

function openUrl(url: string) {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  return act(() => handleUrl({ url }));
}

function listRouteNames() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

it('opens a launch link above the tabs, so that Back has a target', async () => {
  await launchApp('fuaye://e/event-1');
  expect(listRouteNames()).toEqual(['Tabs', 'EventDetail']);
});

it('opens a link while the app is running', async () => {
  await launchApp();
  await openUrl('fuaye://e/event-1');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'EventDetail',
    params: { eventId: 'event-1' },
  });
});

it("keeps sign-in open when Android delivers Google's redirect as a link", async () => {
  await launchApp();
  await act(() => navigationRef.navigate('SignIn'));
  await openUrl('app.fuaye:/oauthredirect?code=one-time-code&state=state');
  expect(listRouteNames()).toEqual(['Tabs', 'SignIn']);
});

it('has no link to the ticket browser', async () => {
  await launchApp();
  await openUrl('fuaye://TicketBrowser?url=https://tickets.example');
  expect(listRouteNames()).toEqual(['Tabs']);
});
