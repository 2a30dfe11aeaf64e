import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { expoLocation } from './expoLocation';

jest.mock('expo-location');

const mockedLocation = jest.mocked(Location);
const POSITION = { coords: { latitude: 41.04, longitude: 29 } } as Location.LocationObject;

function setPermission(status: Location.PermissionStatus) {
  const granted = status === Location.PermissionStatus.GRANTED;
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    granted,
    canAskAgain: true,
    expires: 'never',
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  mockedLocation.getCurrentPositionAsync.mockResolvedValue(POSITION);
  setPermission(Location.PermissionStatus.GRANTED);
});

it('reads the current position', async () => {
  expect(await expoLocation.getLocation()).toEqual({ status: 'available', point: { lat: 41.04, lng: 29 } });
});

it('uses a recent position without waiting for a new one', async () => {
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue(POSITION);
  expect((await expoLocation.getLocation()).status).toBe('available');
  expect(mockedLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it.each([Location.PermissionStatus.DENIED, Location.PermissionStatus.UNDETERMINED])(
  'reports the permission status %s without prompting',
  async (status) => {
    setPermission(status);
    expect(await expoLocation.getLocation()).toEqual({ status });
    expect(mockedLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  },
);

it('reports disabled services rather than the denial that they imply', async () => {
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  setPermission(Location.PermissionStatus.DENIED);
  expect(await expoLocation.getLocation()).toEqual({ status: 'servicesOff' });
});

it('times out when no position arrives', async () => {
  jest.useFakeTimers();
  mockedLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const location = expoLocation.getLocation();
  await jest.advanceTimersByTimeAsync(12_000);
  expect(await location).toEqual({ status: 'unavailable' });
});

it("opens Android's location settings, or the app's settings on iOS, when services are off", async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await expoLocation.openSettings('servicesOff');
  expect({ intents: sendIntent.mock.calls, settingsCallCount: openSettings.mock.calls.length }).toEqual(
    Platform.select({
      ios: { intents: [], settingsCallCount: 1 },
      android: { intents: [['android.settings.LOCATION_SOURCE_SETTINGS']], settingsCallCount: 0 },
    }),
  );
});
