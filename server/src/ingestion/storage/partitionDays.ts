import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { listings } from '../../db/schema/ingestion.ts';
import { DAY_MS } from '../../time/istanbulTime.ts';
import { MATCH_WINDOW_MS } from '../matching/groupPerformances.ts';

interface DayGroup {
  /** UTC days since the epoch. They change at 03:00 in Istanbul, when few performances start. */
  days: number[];
  listingCount: number;
}

function getStartDay(offsetMs = 0): SQL {
  return sql`floor((date_part('epoch', ${listings.startsAt}) * 1000 + ${offsetMs}) / ${DAY_MS})::integer`;
}

/** The range lets the query use the index on the start. */
export function startsOnAnyDay(days: number[]): SQL {
  const [from, until] = [Math.min(...days), Math.max(...days) + 1].map((day) => new Date(day * DAY_MS));
  return sql`${listings.startsAt} >= ${from} and ${listings.startsAt} < ${until}
    and ${getStartDay()} = any(${sql.param(days)})`;
}

/**
 * Splits a city's days into partitions that can be matched separately, which bounds memory. Two days stay
 * together when one event has listings on both, or when a listing's match window spans them.
 */
export async function partitionDays(
  executor: Executor,
  cityId: number,
  targetListingCount = 5000,
): Promise<number[][]> {
  const { rows } = await executor.execute<DayGroup & Record<string, unknown>>(sql`
    select days, sum(listing_count)::integer as "listingCount" from (
      select array_agg(${getStartDay()}) || array_agg(${getStartDay(MATCH_WINDOW_MS)}) as days,
             count(*) as listing_count
      from listings where city_id = ${cityId} group by coalesce(event_id, id)
    ) linked_days group by days order by days`);

  const groupsByDay = new Map<number, DayGroup>();
  for (const row of rows) {
    const linkedGroups = [row, ...new Set(row.days.flatMap((day) => groupsByDay.get(day) ?? []))];
    const group = mergeGroups(linkedGroups);
    for (const day of group.days) groupsByDay.set(day, group);
  }

  const partitions: DayGroup[] = [];
  for (const group of new Set(groupsByDay.values())) {
    const hasCapacity = (partitions.at(-1)?.listingCount ?? Infinity) < targetListingCount;
    partitions.push(hasCapacity ? mergeGroups([partitions.pop()!, group]) : group);
  }
  return partitions.map((partition) => partition.days);
}

function mergeGroups(groups: DayGroup[]): DayGroup {
  return {
    days: [...new Set(groups.flatMap((group) => group.days))],
    listingCount: groups.reduce((total, group) => total + group.listingCount, 0),
  };
}
