import type { EventDetail } from '../api/generated';
import { createEventDetail } from './eventFactories';

export const TEST_HOST = { id: 'host-1', displayName: 'Deniz', avatarUrl: null };

export function createMeetupDetail(values: Partial<EventDetail> = {}): EventDetail {
  return createEventDetail({
    id: 'meetup-1',
    source: 'user',
    category: 'walk',
    title: 'Sunday walk',
    venueName: 'Maçka Parkı',
    minPriceKurus: 0,
    offers: [],
    offerCount: 0,
    host: TEST_HOST,
    attendeeCount: 7,
    capacity: 12,
    ...values,
  });
}
