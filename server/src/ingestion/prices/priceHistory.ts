import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import type { ExpiredOffer } from './priceChanges.ts';

/** Appends each price that differs from its event's latest entry. */
export async function recordPrices(
  executor: Executor,
  prices: { eventId: string; minPriceKurus: number | null }[],
  now: Date,
): Promise<void> {
  if (prices.length === 0) return;
  await executor.execute(sql`
    insert into price_history (event_id, recorded_at, min_price_kurus)
    select "eventId", ${now}, "minPriceKurus"
    from json_to_recordset(${JSON.stringify(prices)}) as price ("eventId" uuid, "minPriceKurus" integer)
    where "minPriceKurus" is distinct from (
      select min_price_kurus from price_history where event_id = "eventId" order by recorded_at desc limit 1)
    on conflict (event_id, recorded_at) do update set min_price_kurus = excluded.min_price_kurus`);
}

/** Deletes the entries that were higher only because `returningOffers` could not be fetched. */
export async function removeOutagePrices(executor: Executor, returningOffers: ExpiredOffer[]): Promise<void> {
  await executor.execute(sql`
    delete from price_history
    using json_to_recordset(${JSON.stringify(returningOffers)})
      as offer ("eventId" uuid, availability text, "priceMinKurus" integer, "fetchedAt" timestamptz)
    where event_id = "eventId" and availability = 'on_sale' and recorded_at > "fetchedAt"
      and (min_price_kurus is null or min_price_kurus > "priceMinKurus")`);
}
