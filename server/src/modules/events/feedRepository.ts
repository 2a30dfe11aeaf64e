import { and, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { prepareQuery, type Bindable } from '../../db/prepareQuery.ts';
import { events, LONG_EVENT_DURATION } from '../../db/schema/events.ts';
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

/** The first rows that meet `condition`, as a subquery. */
function selectFirstRows(condition: SQL | undefined, rangeStart: Bindable<FeedValues>['rangeStart']): SQL {
  if (!rangeStart) return sql`(select * from ${events} where ${condition} ${FIRST_ROWS})`;

  // Only a long event can start well before the range and still run in it, so the main scan starts near the range.
  const scanStart = sql`${rangeStart}::timestamptz - ${LONG_EVENT_DURATION}`;
  return sql`(
    (select * from ${events} where ${condition} and starts_at <= ${scanStart} and ${events.isLong} ${FIRST_ROWS})
    union all
    (select * from ${events} where ${condition} and starts_at > ${scanStart} ${FIRST_ROWS})
  )`;
}

function buildFeedClauses(values: Bindable<FeedValues>): SQL {
  const { afterStartsAt, afterId, rangeStart, categories } = values;
  const condition = and(
    matchesFilterValues({ ...values, categories: undefined }),
    afterId ? sql`(starts_at, id) > (${afterStartsAt}, ${afterId})` : undefined,
  );
  if (!categories) return sql`from ${selectFirstRows(condition, rangeStart)} ${events} ${FIRST_ROWS}`;

  // An index is in start order only within one category, so each category gets its own scan.
  return sql`from (select distinct unnest(${sql.param(categories)}::text[]) as name) chosen_category,
    lateral ${selectFirstRows(and(condition, sql`category = chosen_category.name`), rangeStart)} ${events}
    ${FIRST_ROWS}`;
}

/** The first MAX_PREPARED_PAGE_SIZE + 1 matching events in start order, after the sort key if one is given. */
export const selectFeedRows: (database: Database, values: FeedValues) => Promise<EventCardRow[]> =
  prepareQuery<typeof eventCardColumns, FeedValues>(eventCardColumns, buildFeedClauses);
