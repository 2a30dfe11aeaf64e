import type { EventDetail, NewMeetup } from '../../src/api/generated';
import { requestApi } from './api';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

interface Member {
  token: string;
}

/** By default a two-hour walk in İstanbul, at 10:00 Istanbul time in a week. `guests` join in order. */
export async function createMeetup(host: Member, values: Partial<NewMeetup> = {}, guests: Member[] = []) {
  const startsAt =
    values.startsAt ?? `${new Date(Date.now() + 7 * DAY_MS).toISOString().slice(0, 10)}T07:00:00Z`;
  const body: NewMeetup = {
    title: 'Sunday walk in Maçka',
    category: 'walk',
    description: 'An easy 5 km loop through the park, then tea by the water. New to the city? Come along.',
    venueName: 'Maçka Parkı',
    lat: 41.0436,
    lng: 28.9935,
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + 2 * HOUR_MS).toISOString(),
    capacity: 12,
    ...values,
  };
  let meetup = await requestApi<EventDetail>('POST', '/events', { token: host.token, body });
  for (const guest of guests) meetup = await joinMeetup(guest, meetup.id);
  return meetup;
}

export function joinMeetup({ token }: Member, eventId: string) {
  return requestApi<EventDetail>('POST', `/events/${eventId}/join`, { token });
}

export function cancelMeetup({ token }: Member, eventId: string) {
  return requestApi<EventDetail>('POST', `/events/${eventId}/cancel`, { token });
}
