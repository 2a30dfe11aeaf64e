import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { eventCardColumns, type EventCardRow } from '../events/eventCard.ts';
import { EARTH_RADIUS_METERS, type Point } from '../places/geometry.ts';
import type { Grid } from './grid.ts';
import type { Cell } from './mergeOverlappingCells.ts';
import type { Bounds, NearbyCursor } from './schemas.ts';

export type PinRow = Pick<
  EventCardRow,
  'category' | 'minPriceKurus' | 'isSoldOut' | 'attendeeCount' | 'capacity'
> & { boundsIndex: number };

type NearbyEventRow = EventCardRow & { distanceMeters: number; isLocationApproximate: boolean };

export function isWithinBounds({ west, south, east, north }: Record<keyof Bounds, number | SQLWrapper>): SQL {
  return sql`(lat between ${south} and ${north} and lng between ${west} and ${east})`;
}

/** Counts per coordinate first, in the order of the map indexes, so that only venues are projected. */
export async function selectCells(
  executor: Executor,
  condition: SQL | undefined,
  grid: Grid,
  viewport: Bounds,
): Promise<Cell[]> {
  const { rows } = await executor.execute<Record<keyof Cell, number>>(sql`
    with coordinates as (
      select lat, lng, count(*)::int as event_count from ${events}
      where ${and(condition, isWithinBounds(grid.bounds))}
      group by lat, lng)
    select sum(lat * event_count) / sum(event_count) as lat, sum(lng * event_count) / sum(event_count) as lng,
      min(lng) as west, min(lat) as south, max(lng) as east, max(lat) as north,
      sum(event_count)::int as "totalCount",
      coalesce(sum(event_count) filter (where ${isWithinBounds(viewport)}), 0)::int as "inViewCount"
    from coordinates
    group by floor(lng / ${grid.cellSize}), floor(degrees(asinh(tan(radians(lat)))) / ${grid.cellSize})`);
  return rows;
}

/** The cheapest event within each of `boundsList`. A ticket price precedes a free meetup at the same venue. */
export async function selectCheapestEvents(
  executor: Executor,
  condition: SQL | undefined,
  boundsList: Bounds[],
): Promise<PinRow[]> {
  if (boundsList.length === 0) return [];
  const values = boundsList.map(
    ({ west, south, east, north }, index) =>
      sql`(${index}::int, ${west}::float8, ${south}::float8, ${east}::float8, ${north}::float8)`,
  );
  const isWithinPin = isWithinBounds({
    west: sql`west`,
    south: sql`south`,
    east: sql`east`,
    north: sql`north`,
  });
  const { rows } = await executor.execute<PinRow>(sql`
    select bounds_index as "boundsIndex", cheapest.*
    from (values ${sql.join(values, sql`, `)}) pins (bounds_index, west, south, east, north)
    cross join lateral (
      select category, min_price_kurus as "minPriceKurus", is_sold_out as "isSoldOut",
        attendee_count as "attendeeCount", capacity
      from ${events} where ${and(condition, isWithinPin)}
      order by min_price_kurus is null, source = 'user', min_price_kurus, is_sold_out, starts_at limit 1) cheapest`);
  return rows;
}

/** The SQL form of `getDistanceMeters`, in whole metres so that a cursor holds it exactly. */
function createDistanceColumn(origin: Point): SQL<number> {
  return sql<number>`round(${2 * EARTH_RADIUS_METERS} * asin(sqrt(least(1,
    sin(radians(lat - ${origin.lat}) / 2) ^ 2
    + cos(radians(lat)) * cos(radians(${origin.lat})) * sin(radians(lng - ${origin.lng}) / 2) ^ 2))))::int`;
}

/**
 * The coordinates at the `distanceCount` smallest distances from `minDistanceMeters` on. The scan reads only
 * a map index, and computes one distance per coordinate rather than per event.
 */
function selectNearestCoordinates(
  condition: SQL | undefined,
  distance: SQL<number>,
  minDistanceMeters: number,
  distanceCount: number,
): SQL {
  return sql`(
    with coordinates as materialized (select lat, lng from ${events} where ${condition} group by lat, lng)
    select lat, lng from (
      select lat, lng, dense_rank() over (order by ${distance}) as distance_rank
      from coordinates where ${distance} >= ${minDistanceMeters}
    ) ranked where distance_rank <= ${distanceCount})`;
}

export function selectNearbyEvents(
  executor: Executor,
  condition: SQL | undefined,
  origin: Point,
  after: NearbyCursor | undefined,
  rowCount: number,
): Promise<NearbyEventRow[]> {
  const distance = createDistanceColumn(origin);
  const isAfterCursor =
    after && sql`(${distance}, ${events.startsAt}, ${events.id}) > (${after[0]}, ${after[1]}, ${after[2]})`;
  // Each distance has at least one event, except that none may remain at the cursor's own.
  const nearestCoordinates = selectNearestCoordinates(condition, distance, after?.[0] ?? 0, rowCount + 1);
  return executor
    .select({
      ...eventCardColumns,
      isLocationApproximate: events.isLocationApproximate,
      distanceMeters: distance.as('distance_meters'),
    })
    .from(events)
    .where(and(condition, sql`(lat, lng) in ${nearestCoordinates}`, isAfterCursor))
    .orderBy(sql`distance_meters`, events.startsAt, events.id)
    .limit(rowCount);
}
