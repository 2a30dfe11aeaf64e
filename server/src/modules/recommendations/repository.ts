import { and, gt, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { listColumns, prepareQuery, prepareStatement, type Bindable } from '../../db/prepareQuery.ts';
import { events } from '../../db/schema/events.ts';
import { users } from '../../db/schema/users.ts';
import { eventCardColumns, type EventCardRow } from '../events/eventCard.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';
import type { Recommendation } from './schemas.ts';
import { createReasonColumn, createScoreColumn, listBonuses, type Bonus, type Preferences } from './score.ts';

/** A constant limit lets PostgreSQL reuse one plan. */
export const BATCH_SIZE = 20;

export type CandidateRow = EventCardRow & Pick<Recommendation, 'score' | 'reason'> & { productionId: string };

interface CandidateValues extends Preferences {
  viewerId: string | null;
  now: Date;
  excludedProductionIds: string[];
}

export interface CandidateQuery {
  /** The bonuses that every returned event has. */
  requiredBonuses: Bonus[];
  selectBatch(executor: Executor, values: CandidateValues): Promise<CandidateRow[]>;
}

export const selectAccountPreferences = prepareQuery(
  {
    interests: users.interests,
    homeCityId: users.homeCityId,
    followedArtistIds: sql<string[]>`array(select artist_id::text from follows where user_id = ${users.id})`,
  },
  ({ userId }: Bindable<{ userId: string }>) => sql`from ${users} where ${users.id} = ${userId}`,
);

/** An event without a production, such as a meetup, is a production of its own. */
const productionId = sql<string>`coalesce(${events.productionId}, ${events.id})`;

/** A query of the events that have not started. */
export function prepareCandidateQuery(requiredBonuses: Bonus[], order: 'score' | 'start'): CandidateQuery {
  const selectBatch = prepareStatement<CandidateValues, CandidateRow>((values) => {
    const { viewerId, now, excludedProductionIds } = values;
    const bonuses = listBonuses(values);
    const score = createScoreColumn(bonuses, now);
    const columns = listColumns({
      ...eventCardColumns,
      productionId,
      score,
      reason: createReasonColumn(bonuses),
    });
    const isCandidate = and(
      isEventDiscoverable(viewerId, now),
      gt(events.startsAt, now),
      sql`${productionId} <> all(${sql.param(excludedProductionIds)})`,
      ...requiredBonuses.map((bonus) => bonus.condition),
    );
    const firstRows = sql`${events.startsAt}, ${events.id} limit ${sql.raw(String(BATCH_SIZE))}`;
    if (order === 'start')
      return sql`select ${columns} from ${events} where ${isCandidate} order by ${firstRows}`;

    // Scoring reads every candidate anyway, so one pass keeps only the best date of each production.
    const bestDateIds = sql`select distinct on (${productionId}) ${events.id} from ${events} where ${isCandidate}
      order by ${productionId}, ${score} desc, ${events.startsAt}, ${events.id}`;
    return sql`select ${columns} from ${events} where ${events.id} in (${bestDateIds}) order by score desc, ${firstRows}`;
  });
  return { requiredBonuses, selectBatch };
}
