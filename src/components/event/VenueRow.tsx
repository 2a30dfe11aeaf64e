import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useDistanceTo } from '../../hooks/useUserLocation';
import { openDirections } from '../../utils/directions';
import { FactRow } from './FactRow';

export function VenueRow({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distanceMeters = useDistanceTo(event.isLocationApproximate ? null : event);
  return (
    <FactRow
      icon={MapPin}
      title={event.venueName}
      details={[
        [event.district, event.city].filter(Boolean).join(', '),
        distanceMeters !== null && formatDistance(distanceMeters),
      ]}
      action={{ label: t('map.directions'), icon: Navigation, onPress: () => openDirections(event) }}
    />
  );
}
