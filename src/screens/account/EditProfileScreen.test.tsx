import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { PhotoPicker } from '../../platform/photoPicker';
import { signInTestMember } from '../../test/accountFactories';
import { renderWithProviders } from '../../test/renderWithProviders';
import { EditProfileScreen } from './EditProfileScreen';

async function takePhoto(pickPhoto: PhotoPicker['pickPhoto']) {
  signInTestMember();
  await renderWithProviders(<EditProfileScreen />, { photoPicker: { pickPhoto } });
  await userEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Take a photo' }));
}

it('explains a refused camera permission and links to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await takePhoto(async () => ({ status: 'denied' }));
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
});

it('reports a photo that cannot be decoded', async () => {
  await takePhoto(() => Promise.reject(new Error('unsupported format')));
  expect(await screen.findByText(/That photo couldn’t be opened/)).toBeOnTheScreen();
});
