import { and, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import type { EventCard, Reader } from '../events/eventCard.ts';
import { listEventCards } from '../events/service.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';

/** The upcoming performances of the production to which `eventId` belongs, that event included. */
export function listProductionDates(
  executor: Executor,
  eventId: string,
  page: PageQuery,
  reader: Reader,
): Promise<Page<EventCard>> {
  const isSameProduction = sql`${events.productionId} = (select production_id from events opened where opened.id = ${eventId})`;
  return listEventCards(
    executor,
    and(isSameProduction, isEventDiscoverable(reader.viewerId, reader.now)),
    page,
    reader,
  );
}
