import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Bindable } from '../../db/prepareQuery.ts';
import { events } from '../../db/schema/events.ts';
import { DAY_MS } from '../../time/istanbulTime.ts';
import type { Category } from '../../vocabulary.ts';
import type { Recommendation } from './schemas.ts';

const PENALTY_PER_DAY = 0.1;

/** A preference that is not set is undefined. */
export interface Preferences {
  followedArtistIds: string[] | undefined;
  interests: Category[] | undefined;
  homeCityId: number | undefined;
}

export interface Bonus {
  reason: Recommendation['reason'];
  preferenceName: keyof Preferences;
  points: number;
  condition: SQL;
}

// The conditions read the preferences of a prepared statement.

export const ARTIST_BONUS: Bonus = {
  reason: 'artist',
  preferenceName: 'followedArtistIds',
  points: 3,
  condition: sql`exists (select from event_artists
    where event_id = events.id and artist_id = any(${sql.placeholder('followedArtistIds')}::uuid[]))`,
};

export const INTEREST_BONUS: Bonus = {
  reason: 'interest',
  preferenceName: 'interests',
  points: 2,
  condition: sql`${events.category} = any(${sql.placeholder('interests')})`,
};

export const CITY_BONUS: Bonus = {
  reason: 'city',
  preferenceName: 'homeCityId',
  points: 1,
  condition: sql`${events.cityId} = ${sql.placeholder('homeCityId')}`,
};

/** The bonuses that an event can earn under `preferences`, largest first. */
export function listBonuses(preferences: Bindable<Preferences>): Bonus[] {
  return [ARTIST_BONUS, INTEREST_BONUS, CITY_BONUS].filter(
    (bonus) => preferences[bonus.preferenceName] !== undefined,
  );
}

/** Days are fractional. The sum is exact (numeric) until the final cast, so equal scores stay equal. */
export function createScoreColumn(bonuses: Bonus[], now: Date | Placeholder): SQL<number> {
  const dayCount = sql`extract(epoch from events.starts_at - ${now}::timestamptz) * 1000 / ${DAY_MS}::numeric`;
  const terms = bonuses.map(({ points, condition }) => sql`${points}::int * (${condition})::int`);
  return sql`round(${sql.join([...terms, sql`-(${PENALTY_PER_DAY}::numeric * ${dayCount})`], sql` + `)}, 12)::float8`;
}

export function createReasonColumn(bonuses: Bonus[]): SQL<Recommendation['reason']> {
  const reasons = bonuses.map(({ reason, condition }) => sql`case when ${condition} then ${reason} end`);
  return sql`coalesce(${sql.join([...reasons, sql`'soon'`], sql`, `)})`;
}
