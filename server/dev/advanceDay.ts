import { eq } from 'drizzle-orm';
import type { AppContext } from '../src/context.ts';
import { events } from '../src/db/schema/events.ts';
import { runIngestion, type SiteRunSummary } from '../src/ingestion/runIngestion.ts';
import { withDevDatabaseLock } from './devDatabase.ts';
import { getAdvancedDayCount, incrementAdvancedDayCount } from './devState.ts';

interface EventSummary {
  id: string;
  title: string | undefined;
  startsAt: Date;
  minPriceKurus: number | null;
}

export interface AdvanceDayResult {
  advancedDayCount: number;
  newEvents: EventSummary[];
  priceDrops: (EventSummary & { previousMinPriceKurus: number })[];
  sites: SiteRunSummary[];
}

/** Advances the fake sites, but not the clock, by one day and ingests them. Concurrent calls run in turn. */
export function advanceDay(context: AppContext): Promise<AdvanceDayResult> {
  return withDevDatabaseLock(context.config.DATABASE_URL, async () => {
    const previousEvents = await listListedEvents(context);
    await incrementAdvancedDayCount(context.database.$client);
    const sites = await runIngestion(context);

    const previousPrices = new Map(previousEvents.map(({ id, minPriceKurus }) => [id, minPriceKurus]));
    const currentEvents = await listListedEvents(context);
    return {
      advancedDayCount: await getAdvancedDayCount(context.database.$client),
      newEvents: currentEvents.filter(({ id }) => !previousPrices.has(id)),
      priceDrops: currentEvents
        .map((event) => ({ ...event, previousMinPriceKurus: previousPrices.get(event.id) ?? 0 }))
        .filter((event) => (event.minPriceKurus ?? Infinity) < event.previousMinPriceKurus),
      sites,
    };
  });
}

async function listListedEvents({ database }: AppContext): Promise<EventSummary[]> {
  const { id, title, startsAt, minPriceKurus } = events;
  const rows = await database
    .select({ id, title, startsAt, minPriceKurus })
    .from(events)
    .where(eq(events.source, 'listed'))
    .orderBy(startsAt, id);
  return rows.map((row) => ({ ...row, title: row.title.tr }));
}
