import type { EventCard } from '../../src/api/generated';
import { requestApi } from './api';

/** The earliest upcoming listed event of the fake catalogue that matches `title`. */
export async function findListedEvent(title: string, filters: Record<string, string> = {}) {
  const query = new URLSearchParams({ q: title, source: 'listed', ...filters });
  const [event] = (await requestApi<{ items: EventCard[] }>('GET', `/events?${query}`)).items;
  if (!event) throw new Error(`no event matches title (${title})`);
  return event;
}
