import type { ReactElement } from 'react';
import type { NearbyEvent } from '../../api/generated';
import { EventListCard } from '../event/EventListCard';

/** The distance to an approximate location would mislead, so that card names the city. */
export function NearbyEventCard({
  event,
  isDistanceShown,
}: {
  event: NearbyEvent;
  isDistanceShown: boolean;
}): ReactElement {
  return (
    <EventListCard
      event={event}
      distanceMeters={isDistanceShown && !event.isLocationApproximate ? event.distanceMeters : null}
    />
  );
}
