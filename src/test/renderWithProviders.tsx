import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { AppProviders } from '../AppProviders';
import type { AppPlatform } from '../platform/AppPlatform';
import { TEST_API_URL } from './apiMock';
import { MAP_PLATFORM } from './mapPlatform';

const Stack = createNativeStackNavigator();

/** Renders `element` as a screen inside the app's real providers. `platform` supplies the capabilities that it uses. */
export function renderWithProviders(element: ReactElement, platform: Partial<AppPlatform> = {}) {
  return render(
    <AppProviders
      platform={
        { apiUrl: TEST_API_URL, SheetTextInput: TextInput, ...MAP_PLATFORM, ...platform } as AppPlatform
      }
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">{() => element}</Stack.Screen>
        <Stack.Screen name="EventDetail">{() => null}</Stack.Screen>
        <Stack.Screen name="TicketBrowser">{() => null}</Stack.Screen>
        <Stack.Screen name="SignIn">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </AppProviders>,
  );
}
