import { Linking, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { createEventDetail } from '../test/eventFactories';
import { createDirectionsUrl, openDirections } from './directions';

const URL_PREFIX = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  android: 'https://www.google.com/maps/dir/?api=1&destination=',
});

it("opens the platform's maps app at the venue's coordinates", () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  openDirections(createEventDetail());
  expect(openUrl).toHaveBeenCalledWith(`${URL_PREFIX}41.0667%2C29.0172`);
});

it('goes by name and address for an approximate venue, escaping both', () => {
  const event = createEventDetail({
    isLocationApproximate: true,
    venueName: 'Caz & Çay #2',
    address: 'Ihlamur Sk. 3, Beşiktaş',
  });
  expect(createDirectionsUrl(event)).toBe(
    URL_PREFIX + encodeURIComponent('Caz & Çay #2, Ihlamur Sk. 3, Beşiktaş, Istanbul'),
  );
});

it('says so when no app opens the link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity handles the intent'));
  const toast = await new Promise((resolve) => {
    jest.spyOn(Toast, 'show').mockImplementation(resolve);
    openDirections({ lat: 41, lng: 29 });
  });
  expect(toast).toMatchObject({ type: 'error', text1: 'The maps app couldn’t be opened.' });
});
