import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { NotificationDisplay } from '../../platform/notificationDisplay';
import { createMember, signInTestMember } from '../../test/accountFactories';
import { apiMock, listRequestBodies } from '../../test/apiMock';
import { renderWithProviders } from '../../test/renderWithProviders';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

async function renderScreen({ isGranted }: { isGranted: boolean }) {
  await AsyncStorage.clear();
  signInTestMember();
  const display = {
    isPermissionGranted: async () => isGranted,
    requestPermission: jest.fn(),
    openSystemSettings: jest.fn(),
  };
  await renderWithProviders(<NotificationSettingsScreen />, {
    notificationDisplay: display as Partial<NotificationDisplay> as NotificationDisplay,
  });
  return display;
}

const getPriceSwitch = () => screen.getByRole('switch', { name: 'Price alerts' });

it('saves a toggle', async () => {
  apiMock.onPatch(/\/me/).reply(200, createMember({ notifyPriceAlerts: false }));
  await renderScreen({ isGranted: true });
  await userEvent.press(getPriceSwitch());
  await waitFor(() => expect(getPriceSwitch()).not.toBeChecked());
  expect(listRequestBodies('patch', /me/)).toEqual([{ notifyPriceAlerts: false }]);
});

it('restores a toggle whose save fails', async () => {
  apiMock.onPatch(/\/me/).reply(500, { code: 'internal_error' });
  await renderScreen({ isGranted: true });
  await userEvent.press(getPriceSwitch());
  await waitFor(() => expect(getPriceSwitch()).toBeEnabled());
  expect(getPriceSwitch()).toBeChecked();
});

it("links to the system's settings after the permission is refused", async () => {
  const display = await renderScreen({ isGranted: false });
  await userEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(display.openSystemSettings).toHaveBeenCalledTimes(1);
});
