import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { events } from '../../db/schema/events.ts';
import { DAY_MS } from '../../time/istanbulTime.ts';
import type { Category } from '../../vocabulary.ts';
import type { Recommendation } from './schemas.ts';

const PENALTY_PER_DAY = 0.1;

export interface Preferences {
  followedArtistIds: string[];
  interests: Category[];
  homeCityId: number | null;
}

export interface Bonus {
  reason: Recommendation['reason'];
  points: number;
  condition: SQL;
}

/** The bonuses that an event can earn under these preferences, largest first. */
export function createBonuses({ followedArtistIds, interests, homeCityId }: Preferences): Bonus[] {
  const bonuses: Bonus[] = [];
  if (followedArtistIds.length > 0) {
    const condition = sql`exists (select from event_artists
      where event_id = events.id and artist_id = any(${sql.param(followedArtistIds)}::uuid[]))`;
    bonuses.push({ reason: 'artist', points: 3, condition });
  }
  if (interests.length > 0)
    bonuses.push({ reason: 'interest', points: 2, condition: inArray(events.category, interests) });
  if (homeCityId !== null)
    bonuses.push({ reason: 'city', points: 1, condition: eq(events.cityId, homeCityId) });
  return bonuses;
}

/** Days are fractional. The sum is exact (numeric) until the final cast, so equal scores stay equal. */
export function createScoreColumn(bonuses: Bonus[], now: Date): SQL<number> {
  const dayCount = sql`extract(epoch from events.starts_at - ${now}::timestamptz) * 1000 / ${DAY_MS}::numeric`;
  const terms = bonuses.map(({ points, condition }) => sql`${points}::int * (${condition})::int`);
  return sql`round(${sql.join([...terms, sql`-(${PENALTY_PER_DAY}::numeric * ${dayCount})`], sql` + `)}, 12)::float8`;
}

export function createReasonColumn(bonuses: Bonus[]): SQL<Recommendation['reason']> {
  const reasons = bonuses.map(({ reason, condition }) => sql`case when ${condition} then ${reason} end`);
  return sql`coalesce(${sql.join([...reasons, sql`'soon'`], sql`, `)})`;
}
