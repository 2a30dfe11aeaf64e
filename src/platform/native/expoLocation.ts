import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationProvider, UserLocation } from '../location';

const MAX_POSITION_AGE_MS = 60_000;
const POSITION_TIMEOUT_MS = 12_000;

/** getCurrentPositionAsync has no timeout of its own, and indoors it can wait indefinitely. */
function getCurrentPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

async function getLocation(): Promise<UserLocation> {
  // With services off, iOS reports the permission as denied, so services are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesOff' };
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (!granted) return { status: status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined' };

  const position =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPosition());
  if (!position) return { status: 'unavailable' };
  return { status: 'available', point: { lat: position.coords.latitude, lng: position.coords.longitude } };
}

export const expoLocation: LocationProvider = {
  getLocation,
  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  // iOS has no public link to the Location Services switch.
  openSettings: (status) =>
    status === 'servicesOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
