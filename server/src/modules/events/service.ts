import type { SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database, Executor } from '../../db/client.ts';
import {
  createPage,
  decodeCursor,
  instantCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { ProblemError } from '../../http/problem.ts';
import { selectText } from '../../text/selectText.ts';
import { SITE_NAMES } from '../../vocabulary.ts';
import { findCheapestOffer, sortOffers } from '../prices/cheapestOffer.ts';
import { mapEventCard, type EventCard, type EventCardRow, type Reader } from './eventCard.ts';
import { getFilterValues, matchesEventFilters, type EventFilters } from './eventFilters.ts';
import { MAX_PREPARED_PAGE_SIZE, selectFeedRows } from './feedRepository.ts';
import {
  countEventRows,
  selectEventCards,
  selectEventDetail,
  type EventDetailRow,
  type OfferRow,
} from './repository.ts';
import type { EventDetail, Offer } from './schemas.ts';

/** One page of the events that meet `condition`, in start order. `condition` must include visibility. */
export async function listEventCards(
  executor: Executor,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
  reader: Reader,
): Promise<Page<EventCard>> {
  const rows = await selectEventCards(
    executor,
    condition,
    decodeCursor(cursor, instantCursorSchema),
    limit + 1,
  );
  return createCardPage(rows, limit, reader);
}

export async function listEvents(
  database: Database,
  query: EventFilters & PageQuery,
  reader: Reader,
): Promise<Page<EventCard>> {
  // A text search has SQL and a plan of its own for each query.
  if (query.q || query.limit > MAX_PREPARED_PAGE_SIZE)
    return listEventCards(database, matchesEventFilters(query, reader), query, reader);

  const [afterStartsAt, afterId] = decodeCursor(query.cursor, instantCursorSchema) ?? [];
  const rows = await selectFeedRows(database, { ...getFilterValues(query, reader), afterStartsAt, afterId });
  return createCardPage(rows, query.limit, reader);
}

function createCardPage(rows: EventCardRow[], limit: number, reader: Reader): Page<EventCard> {
  return createPage(
    rows,
    limit,
    (row) => [row.startsAt, row.id],
    (row) => mapEventCard(row, reader),
  );
}

export function countEvents(executor: Executor, filters: EventFilters, reader: Reader): Promise<number> {
  return countEventRows(executor, matchesEventFilters(filters, reader));
}

export async function getEventDetail(
  { database, config }: AppContext,
  eventId: string,
  reader: Reader,
): Promise<EventDetail> {
  const [row] = await selectEventDetail(database, { eventId, viewerId: reader.viewerId });
  if (!row) throw new ProblemError('not_found', `event (${eventId}) does not exist`);
  return mapEventDetail(row, config, reader);
}

export function mapEventDetail(
  row: EventDetailRow,
  config: AppContext['config'],
  reader: Reader,
): EventDetail {
  const description = selectText(row.description, reader.language);
  return {
    ...mapEventCard(row, reader),
    description: description?.text ?? null,
    descriptionLanguage: description?.language ?? null,
    imageUrls: row.imageUrls,
    address: row.address,
    district: row.district,
    isLocationApproximate: row.isLocationApproximate,
    shareUrl: `${config.PUBLIC_URL}/e/${row.id}`,
    offers: mapOffers(row.offers),
    artists: row.artists,
    host: row.host,
    hiddenBy: row.hiddenBy,
    attendanceState: row.attendanceState,
  };
}

function mapOffers(rows: OfferRow[]): Offer[] {
  const offers = sortOffers(rows.map((row) => ({ ...row, fetchedAt: new Date(row.fetchedAt) })));
  const cheapestOffer = findCheapestOffer(offers);
  return offers.map((offer) => ({
    ...offer,
    siteName: SITE_NAMES[offer.siteId],
    fetchedAt: offer.fetchedAt.toISOString(),
    isCheapest: offer === cheapestOffer,
  }));
}
