import { and, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';
import type { EventCard, Reader } from './eventCard.ts';
import { listEventCards } from './service.ts';

/** One page of the events that meet `condition` and that `reader` may discover, in start order. */
export function listDiscoverableEvents(
  executor: Executor,
  condition: SQL,
  query: PageQuery,
  reader: Reader,
): Promise<Page<EventCard>> {
  return listEventCards(
    executor,
    and(condition, isEventDiscoverable(reader.viewerId, reader.now)),
    query,
    reader,
  );
}
