import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { Place } from '../../api/generated';
import { apiMock } from '../../test/apiMock';
import { emitCameraChange } from '../../test/mapScreenSupport';
import { renderWithProviders } from '../../test/renderWithProviders';
import { LocationPicker } from './LocationPicker';

const MODA: Place = {
  kind: 'neighbourhood',
  name: 'Moda',
  district: 'Kadıköy',
  city: 'İstanbul',
  address: null,
  lat: 40.982,
  lng: 29.026,
  isApproximate: false,
};
const onConfirm = jest.fn();

async function searchForModa() {
  await userEvent.press(screen.getByRole('button', { name: 'Search a district or venue' }));
  await fireEvent.changeText(screen.getByPlaceholderText('District or venue'), 'moda');
  await userEvent.press(
    await screen.findByRole('button', { name: 'Moda, Neighbourhood · Kadıköy, İstanbul' }),
  );
}

async function confirmLocation() {
  await userEvent.press(screen.getByRole('button', { name: 'Use this location' }));
  return onConfirm.mock.lastCall?.[0];
}

beforeEach(async () => {
  onConfirm.mockClear();
  apiMock.onGet(/\/places/).reply(200, { items: [MODA], nextCursor: null });
  await renderWithProviders(
    <LocationPicker isOpen title="Place" onConfirm={onConfirm} onClose={jest.fn()} />,
  );
});

it('returns a search result with its place', async () => {
  await searchForModa();
  expect(await confirmLocation()).toEqual({ lat: 40.982, lng: 29.026, place: MODA });
});

it('returns the search result while the map is still moving to it', async () => {
  await searchForModa();
  await emitCameraChange({ lat: 41, lng: 29.05, zoom: 14 }, { isGesture: false });
  expect(await confirmLocation()).toEqual({ lat: 40.982, lng: 29.026, place: MODA });
});

it('returns the pin without the place once it has moved away', async () => {
  await searchForModa();
  await emitCameraChange({ lat: 41, lng: 29.05, zoom: 14 });
  expect(await confirmLocation()).toEqual({ lat: 41, lng: 29.05, place: null });
});

it('moves the pin to a pressed point', async () => {
  await fireEvent.press(screen.getByTestId('map'), { lat: 41.1, lng: 29.1 });
  expect(await confirmLocation()).toMatchObject({ lat: 41.1, lng: 29.1 });
});

it('accepts only a search result while the map has failed', async () => {
  await fireEvent(screen.getByTestId('map'), 'loadError');
  expect(await confirmLocation()).toBeUndefined();
  await searchForModa();
  expect(await confirmLocation()).toMatchObject({ place: MODA });
});

it("credits the place data's sources", async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Search a district or venue' }));
  expect(screen.getByText(/GeoNames \(CC BY 4\.0\), © OpenStreetMap contributors/)).toBeOnTheScreen();
});
