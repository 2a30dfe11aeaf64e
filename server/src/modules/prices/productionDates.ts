import { and } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import type { EventCard, Reader } from '../events/eventCard.ts';
import { listEventCards } from '../events/service.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';
import { sharesProductionWith } from './repository.ts';

/** The upcoming performances of the production to which `eventId` belongs, that event included. */
export function listProductionDates(
  executor: Executor,
  eventId: string,
  page: PageQuery,
  reader: Reader,
): Promise<Page<EventCard>> {
  const condition = and(sharesProductionWith(eventId), isEventDiscoverable(reader.viewerId, reader.now));
  return listEventCards(executor, condition, page, reader);
}
