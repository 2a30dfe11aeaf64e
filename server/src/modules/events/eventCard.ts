import { sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { z } from 'zod';
import { events } from '../../db/schema/events.ts';
import { categorySchema, instantSchema } from '../../http/schemas.ts';
import { selectText } from '../../text/selectText.ts';
import { DAY_MS } from '../../time/istanbulTime.ts';
import type { Language } from '../../vocabulary.ts';
import { getCityName } from '../places/cities.ts';

const RECENT_DROP_PERIOD_MS = 3 * DAY_MS;

export const eventCardSchema = z
  .object({
    id: z.uuid(),
    source: z.enum(['listed', 'user']),
    category: categorySchema,
    status: z.enum(['scheduled', 'cancelled', 'past', 'hidden']),
    title: z.string(),
    imageUrl: z.string().nullable(),
    venueName: z.string(),
    city: z.string().meta({ description: 'In the language of the request.' }),
    lat: z.number(),
    lng: z.number(),
    startsAt: instantSchema,
    endsAt: instantSchema.nullable(),
    minPriceKurus: z.int().nullable(),
    previousMinPriceKurus: z
      .int()
      .nullable()
      .meta({ description: 'Set when the price dropped in the last 3 days.' }),
    offerCount: z.int(),
    isSoldOut: z.boolean(),
    attendeeCount: z.int(),
    capacity: z.int().nullable(),
    listedEventId: z.uuid().nullable(),
  })
  .meta({ id: 'EventCard' });

export type EventCard = z.infer<typeof eventCardSchema>;

/** The selection that `mapEventCard` reads. Every list of events uses this pair. */
export const eventCardColumns = {
  id: events.id,
  source: events.source,
  category: events.category,
  status: events.status,
  isHidden: events.isHidden,
  title: events.title,
  imageUrl: sql<string | null>`${events.imageUrls}[1]`,
  venueName: events.venueName,
  cityId: events.cityId,
  lat: events.lat,
  lng: events.lng,
  startsAt: events.startsAt,
  endsAt: events.endsAt,
  effectiveEndsAt: events.effectiveEndsAt,
  minPriceKurus: events.minPriceKurus,
  previousMinPriceKurus: events.previousMinPriceKurus,
  priceDroppedAt: events.priceDroppedAt,
  offerCount: events.offerCount,
  isSoldOut: events.isSoldOut,
  attendeeCount: events.attendeeCount,
  capacity: events.capacity,
  listedEventId: events.listedEventId,
};

export type EventCardRow = SelectResultFields<typeof eventCardColumns>;

/** Who reads events, in which language and when. */
export interface Reader {
  viewerId: string | null;
  language: Language;
  now: Date;
}

export function createReader(input: {
  viewer: { id: string } | null;
  language: Language;
  context: { clock: { getNow(): Date } };
}): Reader {
  return { viewerId: input.viewer?.id ?? null, language: input.language, now: input.context.clock.getNow() };
}

function getEventStatus(
  row: Pick<EventCardRow, 'status' | 'isHidden' | 'effectiveEndsAt'>,
  now: Date,
): EventCard['status'] {
  if (row.isHidden) return 'hidden';
  return row.status === 'scheduled' && row.effectiveEndsAt <= now ? 'past' : row.status;
}

export function mapEventCard(row: EventCardRow, { language, now }: Reader): EventCard {
  const isDropRecent =
    row.priceDroppedAt !== null && now.getTime() - row.priceDroppedAt.getTime() <= RECENT_DROP_PERIOD_MS;
  return {
    id: row.id,
    source: row.source,
    category: row.category,
    status: getEventStatus(row, now),
    title: selectText(row.title, language)?.text ?? '',
    imageUrl: row.imageUrl,
    venueName: row.venueName,
    city: getCityName(row.cityId, language),
    lat: row.lat,
    lng: row.lng,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt?.toISOString() ?? null,
    minPriceKurus: row.minPriceKurus,
    previousMinPriceKurus: isDropRecent ? row.previousMinPriceKurus : null,
    offerCount: row.offerCount,
    isSoldOut: row.isSoldOut,
    attendeeCount: row.attendeeCount,
    capacity: row.capacity,
    listedEventId: row.listedEventId,
  };
}
