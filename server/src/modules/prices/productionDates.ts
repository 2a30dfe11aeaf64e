import type { Executor } from '../../db/client.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import type { EventCard, Reader } from '../events/eventCard.ts';
import { listDiscoverableEvents } from '../events/listDiscoverableEvents.ts';
import { sharesProductionWith } from './repository.ts';

/** The upcoming performances of the production to which `eventId` belongs, that event included. */
export function listProductionDates(
  executor: Executor,
  eventId: string,
  page: PageQuery,
  reader: Reader,
): Promise<Page<EventCard>> {
  return listDiscoverableEvents(executor, sharesProductionWith(eventId), page, reader);
}
