import { memo, type ReactElement } from 'react';
import type { Marker } from '../../api/generated';
import { usePlatform } from '../../platform/PlatformContext';
import { ClusterBubble } from './ClusterBubble';
import { EventPin } from './EventPin';

interface MarkerViewProps {
  marker: Marker;
  isSelected: boolean;
  onPress: (marker: Marker) => void;
}

/** The server keeps a marker's position while the map pans, so the position identifies it. */
export function getMarkerKey({ lat, lng }: Marker): string {
  return `${lat},${lng}`;
}

/** Each response has new objects, so markers are compared by value. */
function arePropsEqual(previous: MarkerViewProps, next: MarkerViewProps): boolean {
  return (
    previous.isSelected === next.isSelected &&
    previous.onPress === next.onPress &&
    JSON.stringify(previous.marker) === JSON.stringify(next.marker)
  );
}

export const MarkerView = memo(function MarkerView({
  marker,
  isSelected,
  onPress,
}: MarkerViewProps): ReactElement {
  const { MapMarker } = usePlatform();
  const { lat, lng, pin, eventCount } = marker;
  return (
    <MapMarker lat={lat} lng={lng} anchor={pin ? 'bottom' : 'center'} isSelected={isSelected}>
      {pin ? (
        <EventPin pin={pin} eventCount={eventCount} isSelected={isSelected} onPress={() => onPress(marker)} />
      ) : (
        <ClusterBubble eventCount={eventCount} onPress={() => onPress(marker)} />
      )}
    </MapMarker>
  );
}, arePropsEqual);
