import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createEventDetail } from '../../test/eventFactories';
import { createLocationProvider } from '../../test/mapPlatform';
import { getMapTarget } from '../../test/mapScreenSupport';
import { renderWithProviders } from '../../test/renderWithProviders';
import { VenueRow } from '../event/VenueRow';
import { VenueMap } from './VenueMap';

const EXACT_EVENT = createEventDetail();
const APPROXIMATE_EVENT = createEventDetail({
  isLocationApproximate: true,
  venueName: 'Alt Kat Sahne',
  district: 'Şişli',
});

it("centres the map on the venue's coordinates", async () => {
  await renderWithProviders(<VenueMap event={EXACT_EVENT} />);
  expect(getMapTarget()).toMatchObject({ lat: EXACT_EVENT.lat, lng: EXACT_EVENT.lng });
});

it('marks an approximate venue and opens directions by its name', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderWithProviders(<VenueMap event={APPROXIMATE_EVENT} />);
  await userEvent.press(screen.getByText(/^Approximate location/));
  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining(encodeURIComponent('Alt Kat Sahne, Şişli, Istanbul')),
  );
});

it('shows a distance only to an exact venue', async () => {
  const location = createLocationProvider({ status: 'available', point: { lat: 41.0435, lng: 28.9975 } });
  await renderWithProviders(
    <>
      <VenueRow event={EXACT_EVENT} />
      <VenueRow event={APPROXIMATE_EVENT} />
    </>,
    { location },
  );
  expect(await screen.findByText('Beşiktaş, Istanbul · 3.1 km')).toBeOnTheScreen();
  expect(screen.getByText('Şişli, Istanbul')).toBeOnTheScreen();
});
