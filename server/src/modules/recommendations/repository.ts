import { and, desc, eq, gt, inArray, notInArray, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { users } from '../../db/schema/users.ts';
import { eventCardColumns, type EventCardRow, type Reader } from '../events/eventCard.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';
import type { Recommendation } from './schemas.ts';
import { createReasonColumn, createScoreColumn, type Bonus, type Preferences } from './score.ts';

export type CandidateRow = EventCardRow & Pick<Recommendation, 'score' | 'reason'> & { productionId: string };

export interface CandidateQuery {
  bonuses: Bonus[];
  /** The bonuses that every returned event has. */
  requiredBonuses: Bonus[];
  order: 'score' | 'start';
}

export async function selectPreferences(
  executor: Executor,
  userId: string,
): Promise<Preferences | undefined> {
  const [preferences] = await executor
    .select({
      interests: users.interests,
      homeCityId: users.homeCityId,
      followedArtistIds: sql<string[]>`array(select artist_id::text from follows where user_id = ${userId})`,
    })
    .from(users)
    .where(eq(users.id, userId));
  return preferences;
}

/** Events that have not started. One without a production, such as a meetup, is a production of its own. */
export function selectCandidates(
  executor: Executor,
  { bonuses, requiredBonuses, order }: CandidateQuery,
  { excludedProductionIds, rowCount }: { excludedProductionIds: string[]; rowCount: number },
  { viewerId, now }: Reader,
): Promise<CandidateRow[]> {
  const productionId = sql<string>`coalesce(${events.productionId}, ${events.id})`;
  const score = createScoreColumn(bonuses, now);
  const isCandidate = and(
    isEventDiscoverable(viewerId, now),
    gt(events.startsAt, now),
    notInArray(productionId, excludedProductionIds),
    ...requiredBonuses.map((bonus) => bonus.condition),
  );
  // Scoring reads every candidate anyway, so one pass keeps only the best date of each production.
  const bestDateIds = executor
    .selectDistinctOn([productionId], { id: events.id })
    .from(events)
    .where(isCandidate)
    .orderBy(productionId, desc(score), events.startsAt, events.id);
  return executor
    .select({ ...eventCardColumns, productionId, score, reason: createReasonColumn(bonuses) })
    .from(events)
    .where(order === 'score' ? inArray(events.id, bestDateIds) : isCandidate)
    .orderBy(...(order === 'score' ? [desc(score)] : []), events.startsAt, events.id)
    .limit(rowCount);
}
