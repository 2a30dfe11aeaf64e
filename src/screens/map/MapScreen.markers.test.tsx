import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Marker } from '../../api/generated';
import type { MapMarkerProps } from '../../platform/mapView';
import { apiMock, deferResponse, listRequestQueries } from '../../test/apiMock';
import { createEventCard } from '../../test/eventFactories';
import { createLocationProvider } from '../../test/mapPlatform';
import {
  advanceTime,
  createMarker,
  emitCameraChange,
  getMapTarget,
  MARKERS_URL,
  NEARBY_URL,
  renderMapScreen,
} from '../../test/mapScreenSupport';
import { getViewport, isWithinBounds } from '../../utils/geometry';

const PANNED_CAMERA = { lat: 41.05, lng: 29.01, zoom: 12 };
const THEATRE_MARKER = createMarker({ lng: 29.03, pin: { category: 'theatre', minPriceKurus: 28_000 } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function mockMarkersOnce(items: Marker[]) {
  apiMock.onGet(MARKERS_URL).replyOnce(200, { items });
}

/** Returns the function that sends the response. */
function deferMarkersOnce(items: Marker[]) {
  const { reply, sendResponse } = deferResponse(200, { items });
  apiMock.onGet(MARKERS_URL).replyOnce(reply);
  return sendResponse;
}

async function panTo(camera = PANNED_CAMERA) {
  await emitCameraChange(camera);
  await advanceTime();
  await advanceTime();
}

it('sends one request for 50 identical camera events, without waiting for them to stop', async () => {
  apiMock.onGet(MARKERS_URL).reply(200, { items: [createMarker()] });
  await renderMapScreen();
  await screen.findByText('₺400');
  apiMock.resetHistory();
  for (let index = 0; index < 50; index++) {
    await emitCameraChange(PANNED_CAMERA);
    await advanceTime(16);
  }
  expect(listRequestQueries(MARKERS_URL)).toMatchObject([{ zoom: '12' }]);
});

it('sends one request for a whole pan', async () => {
  apiMock.onGet(MARKERS_URL).reply(200, { items: [createMarker()] });
  await renderMapScreen();
  await screen.findByText('₺400');
  apiMock.resetHistory();
  for (let index = 0; index < 30; index++) {
    await emitCameraChange({ ...PANNED_CAMERA, lng: 29 + index / 1000 });
    await advanceTime(16);
  }
  await advanceTime();
  expect(listRequestQueries(MARKERS_URL)).toHaveLength(1);
});

it('re-renders only the markers that changed', async () => {
  const markers = Array.from({ length: 40 }, (_, index) => createMarker({ lng: 29 + index / 100 }));
  const MapMarker = jest.fn(({ children }: MapMarkerProps) => children);
  mockMarkersOnce(markers);
  mockMarkersOnce([createMarker({ lng: 28.9 }), { ...markers[1]!, eventCount: 2 }, ...markers.slice(2)]);
  await renderMapScreen({ MapMarker });
  await screen.findByText('40 events here');
  MapMarker.mockClear();
  await panTo();

  expect(screen.getByText('41 events here')).toBeOnTheScreen();
  expect(MapMarker.mock.calls.map(([props]) => props.lng)).toEqual([28.9, 29.01]);
});

it('keeps the pins while the next viewport loads', async () => {
  mockMarkersOnce([createMarker()]);
  deferMarkersOnce([]);
  await renderMapScreen();
  await screen.findByText('₺400');
  await panTo();
  expect(listRequestQueries(MARKERS_URL)).toHaveLength(2);
  expect(screen.getByText('₺400')).toBeOnTheScreen();
});

it('drops a response that arrives after a newer one', async () => {
  const sendStaleResponse = deferMarkersOnce([createMarker()]);
  mockMarkersOnce([THEATRE_MARKER]);
  await renderMapScreen();
  await panTo();
  sendStaleResponse();
  await advanceTime();
  expect(screen.getByText('₺280')).toBeOnTheScreen();
  expect(screen.queryByText('₺400')).toBeNull();
});

it('keeps the pins after a failure and loads new ones on Retry', async () => {
  mockMarkersOnce([createMarker()]);
  apiMock.onGet(MARKERS_URL).replyOnce(500, { code: 'internal_error' });
  mockMarkersOnce([THEATRE_MARKER]);
  await renderMapScreen();
  await screen.findByText('₺400');
  await panTo();
  expect(screen.getByText('₺400')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('₺280')).toBeOnTheScreen();
});

it("zooms to a cluster's bounds", async () => {
  const bounds = { west: 29.0, south: 41.04, east: 29.02, north: 41.05 };
  mockMarkersOnce([createMarker({ pin: null, eventCount: 12, bounds })]);
  await renderMapScreen();
  await fireEvent.press(await screen.findByRole('button', { name: '12 events, zoom in' }));

  const viewport = getViewport(getMapTarget(), { width: 390, height: 760 });
  expect(isWithinBounds({ lat: bounds.south, lng: bounds.west }, viewport)).toBe(true);
  expect(isWithinBounds({ lat: bounds.north, lng: bounds.east }, viewport)).toBe(true);
  expect(viewport.east - viewport.west).toBeLessThan(0.04);
});

describe('a pin with more events than one page', () => {
  function createPage(offset: number, eventCount: number, nextCursor: string | null) {
    const items = Array.from({ length: eventCount }, (_, index) => ({
      ...createEventCard({ id: `event-${offset + index}` }),
      distanceMeters: 3200,
    }));
    return { items, nextCursor };
  }

  beforeEach(async () => {
    apiMock.onGet(MARKERS_URL).reply(200, { items: [createMarker({ eventCount: 21 })] });
    apiMock.onGet(/nearby.*cursor=/).reply(200, createPage(20, 1, null));
    apiMock.onGet(NEARBY_URL).reply(200, createPage(0, 20, 'second-page'));
    await renderMapScreen({
      location: createLocationProvider({ status: 'available', point: { lat: 41.04, lng: 29 } }),
    });
    await fireEvent.press(await screen.findByRole('button', { name: 'Concert, ₺400, 20 more events' }));
    await screen.findByTestId('pin-cards');
  });

  it('shows the first card with its distance', () => {
    expect(screen.getAllByText(/3\.2 km/)[0]).toBeOnTheScreen();
    expect(screen.getByText('1 / 21')).toBeOnTheScreen();
  });

  it('loads the next page near the last card', async () => {
    await fireEvent(screen.getByTestId('pin-cards'), 'endReached');
    await waitFor(() => expect(screen.getByTestId('pin-cards').props.data).toHaveLength(21));
  });

  it('closes on a press on the map', async () => {
    await fireEvent.press(screen.getByTestId('map'));
    expect(screen.queryByTestId('pin-cards')).toBeNull();
  });
});
