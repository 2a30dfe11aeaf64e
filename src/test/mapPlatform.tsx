import { View } from 'react-native';
import type { AppPlatform } from '../platform/AppPlatform';
import type { LocationProvider, UserLocation } from '../platform/location';

/** `locationAfterRequest` is reported once permission has been requested. */
export function createLocationProvider(
  initialLocation: UserLocation,
  locationAfterRequest = initialLocation,
): LocationProvider {
  let location = initialLocation;
  return {
    getLocation: async () => location,
    requestPermission: jest.fn(async () => {
      location = locationAfterRequest;
    }),
    openSettings: jest.fn(async () => undefined),
  };
}

/** The map is a view with the test id `map` that keeps MapView's props, for `fireEvent(map, 'cameraChange', …)`. */
export const MAP_PLATFORM: Pick<AppPlatform, 'location' | 'MapView' | 'MapMarker'> = {
  location: createLocationProvider({ status: 'undetermined' }),
  MapView: (props) => <View testID="map" {...props} />,
  MapMarker: ({ children }) => children,
};
