import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n/i18n';
import type { Point } from './geometry';
import { showToast } from './toast';

/** An EventDetail or a bare point. */
interface Destination extends Point {
  isLocationApproximate?: boolean;
  venueName?: string;
  address?: string | null;
  district?: string | null;
  city?: string;
}

/** An approximate point is only a district's centre, so the maps app searches by name and address instead. */
function formatDestination({
  lat,
  lng,
  isLocationApproximate,
  venueName,
  address,
  district,
  city,
}: Destination): string {
  if (!isLocationApproximate) return `${lat},${lng}`;
  const areaNames = [district, city].filter((name) => name && !address?.includes(name));
  return [venueName, address, ...areaNames].filter(Boolean).join(', ');
}

/** Both are app links that open the route in the maps app, or in the browser where that app is missing. */
export function createDirectionsUrl(destination: Destination): string {
  const query = encodeURIComponent(formatDestination(destination));
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${query}`
    : `https://www.google.com/maps/dir/?api=1&destination=${query}`;
}

export function openDirections(destination: Destination): void {
  Linking.openURL(createDirectionsUrl(destination)).catch(() =>
    showToast('error', i18n.t('map.directionsFailed')),
  );
}
