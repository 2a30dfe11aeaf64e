import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import type { EventDetail } from '../../api/generated';
import { FactRow } from './FactRow';

export function VenueRow({ event }: { event: EventDetail }): ReactElement {
  return (
    <FactRow
      icon={MapPin}
      title={event.venueName}
      details={[[event.district, event.city].filter(Boolean).join(', ')]}
    />
  );
}
