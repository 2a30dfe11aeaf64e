import { and, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { prepareQuery, type Bindable } from '../../db/prepareQuery.ts';
import { events, isLongEvent, LONG_EVENT_DURATION } from '../../db/schema/events.ts';
import { DEFAULT_PAGE_SIZE } from '../../http/pagination.ts';
import { eventCardColumns, type EventCardRow } from './eventCard.ts';
import { matchesFilterValues, type FilterValues } from './eventFilters.ts';

/** The largest page that `selectFeedRows` can fill. A constant limit lets PostgreSQL reuse one plan. */
export const MAX_PREPARED_PAGE_SIZE = DEFAULT_PAGE_SIZE;

interface FeedValues extends FilterValues {
  afterStartsAt: string | undefined;
  afterId: string | undefined;
}

const FIRST_ROWS = sql.raw(`order by starts_at, id limit ${MAX_PREPARED_PAGE_SIZE + 1}`);

function buildFeedClauses(values: Bindable<FeedValues>): SQL {
  const { afterStartsAt, afterId, rangeStart } = values;
  const condition = and(
    matchesFilterValues(values),
    afterId ? sql`(starts_at, id) > (${afterStartsAt}, ${afterId})` : undefined,
  );
  if (!rangeStart) return sql`from ${events} where ${condition} ${FIRST_ROWS}`;

  // Only a long event can start well before the range and still run in it, so the scan for the others starts near the range.
  return sql`from (
    (select * from ${events} where ${condition} and ${isLongEvent} ${FIRST_ROWS})
    union all
    (select * from ${events} where ${condition} and not ${isLongEvent}
      and starts_at > ${rangeStart}::timestamptz - ${LONG_EVENT_DURATION} ${FIRST_ROWS})
  ) ${events} ${FIRST_ROWS}`;
}

/** The first MAX_PREPARED_PAGE_SIZE + 1 matching events in start order, after the sort key if one is given. */
export const selectFeedRows: (database: Database, values: FeedValues) => Promise<EventCardRow[]> =
  prepareQuery<typeof eventCardColumns, FeedValues>(eventCardColumns, buildFeedClauses);
