import { sql } from 'drizzle-orm';
import type { AppContext } from '../../src/context.ts';
import { priceHistory } from '../../src/db/schema/offers.ts';
import { addMilliseconds, DAY_MS } from '../../src/time/istanbulTime.ts';
import { EXAMPLE_TITLES } from '../catalogue/exampleTitles.ts';
import { roundToTen } from '../catalogue/offers.ts';
import { pickItem } from '../deterministic.ts';
import { getAdvancedDayCount } from '../devState.ts';

/** Oldest first. The last step is the change to the current price. */
type PriceCurve = [daysAgo: number, priceFactor: number][];

/** At a current price of 400 TRY: 480, 500, 450, 400. */
const EXAMPLE_CURVE: PriceCurve = [
  [14, 1.2],
  [10, 1.25],
  [7, 1.125],
  [2, 1],
];
const FLAT_CURVE: PriceCurve = [[14, 1]];
const CURVES: PriceCurve[] = [
  FLAT_CURVE,
  FLAT_CURVE,
  [
    [14, 0.85],
    [8, 1],
  ],
  [
    [14, 0.8],
    [11, 0.9],
    [4, 1],
  ],
  [
    [14, 1],
    [9, 0.9],
    [6, 1],
  ],
  [
    [14, 0.9],
    [12, 0.95],
    [3, 1],
  ],
  [
    [14, 1.15],
    [11, 1],
  ],
  [
    [14, 1.1],
    [8, 1.2],
    [1, 1],
  ],
];

type EventPrice = { id: string; title: string; startsAt: string; priceKurus: number; isSoldOut: boolean };

/**
 * Gives two weeks of history to every priced event that has no price change yet. It does nothing once a
 * day has been advanced, so a date that arrived as new stays new.
 */
export async function seedPriceHistory({ database, clock }: AppContext): Promise<void> {
  if ((await getAdvancedDayCount(database.$client)) > 0) return;
  const now = clock.getNow();
  await database.transaction(async (transaction) => {
    const { rows } = await transaction.execute<EventPrice>(sql`
      select events.id, title ->> 'tr' as title, starts_at as "startsAt", is_sold_out as "isSoldOut",
        coalesce(min_price_kurus, min(price_min_kurus)) as "priceKurus"
      from events join offers on offers.event_id = events.id
      where price_min_kurus is not null and not exists (
        select from price_history where event_id = events.id
        having count(*) > 1 or min(recorded_at) < ${addMilliseconds(now, -DAY_MS)})
      group by events.id`);
    if (rows.length === 0) return;

    const eventIds = sql.param(rows.map(({ id }) => id));
    await transaction.execute(sql`delete from price_history where event_id = any(${eventIds})`);
    await transaction.insert(priceHistory).values(rows.flatMap((event) => createEntries(event, now)));
    await transaction.execute(sql`
      update events set previous_min_price_kurus = previous_price, price_dropped_at = recorded_at
      from (
        select distinct on (event_id) event_id, recorded_at, min_price_kurus as price,
          lag(min_price_kurus) over (partition by event_id order by recorded_at) as previous_price
        from price_history where event_id = any(${eventIds}) order by event_id, recorded_at desc
      ) as latest
      where events.id = event_id and price < previous_price`);
  });
}

function createEntries(event: EventPrice, now: Date): (typeof priceHistory.$inferInsert)[] {
  const createEntry = (daysAgo: number, minPriceKurus: number | null): typeof priceHistory.$inferInsert => ({
    eventId: event.id,
    recordedAt: addMilliseconds(now, -daysAgo * DAY_MS),
    minPriceKurus,
  });
  if (event.isSoldOut) return [createEntry(14, event.priceKurus), createEntry(3, null)];
  return selectCurve(event)
    .map(([daysAgo, factor]) =>
      createEntry(
        daysAgo,
        factor === 1 ? event.priceKurus : roundToTen((event.priceKurus * factor) / 100) * 100,
      ),
    )
    .filter((entry, index, entries) => entry.minPriceKurus !== entries[index - 1]?.minPriceKurus);
}

function selectCurve({ title, startsAt }: EventPrice): PriceCurve {
  if (title === EXAMPLE_TITLES.priceComparison) return EXAMPLE_CURVE;
  return title === EXAMPLE_TITLES.priceDrop ? FLAT_CURVE : pickItem(CURVES, 'history', title, startsAt);
}
