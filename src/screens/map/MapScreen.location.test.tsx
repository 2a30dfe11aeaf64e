import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { UserLocation } from '../../platform/location';
import { usePreferencesStore } from '../../store/preferences';
import { apiMock, listRequestQueries } from '../../test/apiMock';
import { createEventCard } from '../../test/eventFactories';
import { createLocationProvider } from '../../test/mapPlatform';
import {
  ANKARA,
  createMarker,
  emitCameraChange,
  getMapTarget,
  MARKERS_URL,
  NEARBY_URL,
  renderMapScreen,
} from '../../test/mapScreenSupport';

const IN_KADIKOY: UserLocation = { status: 'available', point: { lat: 40.990123, lng: 29.027456 } };
const ROUNDED_POSITION = { lat: 40.9901, lng: 29.0275 };

beforeEach(() => {
  usePreferencesStore.setState({ homeCity: 'Ankara' });
  apiMock.onGet(MARKERS_URL).reply(200, { items: [createMarker()] });
  apiMock
    .onGet(NEARBY_URL)
    .reply(200, { items: [{ ...createEventCard(), distanceMeters: 850 }], nextCursor: null });
});

it('asks for permission only when the user wants their location, then centres on them', async () => {
  const location = createLocationProvider({ status: 'undetermined' }, IN_KADIKOY);
  await renderMapScreen({ location });
  const button = await screen.findByRole('button', { name: 'Use my location' });
  expect(location.requestPermission).not.toHaveBeenCalled();
  await userEvent.press(button);
  await waitFor(() => expect(getMapTarget()).toMatchObject(ROUNDED_POSITION));
});

it.each([
  [{ status: 'denied' }, 'Location access is off.'],
  [{ status: 'servicesOff' }, 'Your phone’s location services are off.'],
  [{ status: 'unavailable' }, 'We couldn’t find your location.'],
  [{ status: 'available', point: { lat: 52.52, lng: 13.4 } }, /You’re outside Türkiye/],
] as const)('centres on the home city with pins and a banner for %j', async (userLocation, message) => {
  await renderMapScreen({ location: createLocationProvider(userLocation) });
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await screen.findByText('₺400')).toBeOnTheScreen();
  await waitFor(() => expect(getMapTarget()).toMatchObject({ lat: ANKARA.lat, lng: ANKARA.lng }));
});

it('links to settings after a denial', async () => {
  const location = createLocationProvider({ status: 'denied' });
  await renderMapScreen({ location });
  await userEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  expect(location.openSettings).toHaveBeenCalledWith('denied');
});

it('shows a dismissed banner again when the locate button cannot work', async () => {
  await renderMapScreen({ location: createLocationProvider({ status: 'denied' }) });
  await userEvent.press(await screen.findByRole('button', { name: 'Close' }));
  expect(screen.queryByText('Location access is off.')).toBeNull();
  await userEvent.press(screen.getByRole('button', { name: 'Show my location' }));
  expect(await screen.findByText('Location access is off.')).toBeOnTheScreen();
});

describe('when permission is granted in Settings', () => {
  async function returnFromSettings(beforeLeaving?: () => Promise<void>) {
    const location = createLocationProvider({ status: 'denied' }, IN_KADIKOY);
    await renderMapScreen({ location });
    await screen.findByText('Location access is off.');
    await waitFor(() => expect(getMapTarget().lat).toBe(ANKARA.lat));
    await beforeLeaving?.();
    await location.requestPermission();
    await act(() => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));
    await waitFor(() => expect(screen.queryByText('Location access is off.')).toBeNull());
  }

  it('centres on the user', async () => {
    await returnFromSettings();
    expect(getMapTarget()).toMatchObject(ROUNDED_POSITION);
  });

  it('leaves a map that the user has moved', async () => {
    await returnFromSettings(() => emitCameraChange({ lat: 38.4, lng: 27.1, zoom: 12 }));
    expect(getMapTarget().lat).toBe(ANKARA.lat);
  });
});

it("lists the events in view from the user's rounded position", async () => {
  await renderMapScreen({ location: createLocationProvider(IN_KADIKOY) });
  await userEvent.press(await screen.findByRole('button', { name: '1 event here' }));
  expect(await screen.findByText(/850 m/)).toBeOnTheScreen();
  expect(listRequestQueries(NEARBY_URL).at(-1)).toMatchObject({ lat: '40.9901', lng: '29.0275' });
});

it('lists the events when the map fails, and shows the map again on Retry', async () => {
  await renderMapScreen();
  await fireEvent(screen.getByTestId('map'), 'loadError');
  expect(await screen.findByText('Gece Vapuru')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});
