import type { Executor } from '../../db/client.ts';
import { mapEventCard, type Reader } from '../events/eventCard.ts';
import {
  BATCH_SIZE,
  prepareCandidateQuery,
  selectAccountPreferences,
  type CandidateQuery,
  type CandidateRow,
} from './repository.ts';
import type { Recommendation, RecommendationQuery } from './schemas.ts';
import { ARTIST_BONUS, CITY_BONUS, INTEREST_BONUS, listBonuses, type Preferences } from './score.ts';

const RECOMMENDATION_COUNT = 10;

/** Events of followed artists are few, so all of them are scored. */
const ARTIST_QUERY = prepareCandidateQuery([ARTIST_BONUS], 'score');

/**
 * Queries whose first ten productions together contain the top ten, without scoring the whole catalogue.
 * Apart from ARTIST_QUERY they read in start order, once per combination of bonuses: an event is outranked
 * by every earlier one that has at least its bonuses.
 */
const CANDIDATE_QUERIES = [
  ARTIST_QUERY,
  prepareCandidateQuery([], 'start'),
  prepareCandidateQuery([INTEREST_BONUS], 'start'),
  prepareCandidateQuery([CITY_BONUS], 'start'),
  prepareCandidateQuery([INTEREST_BONUS, CITY_BONUS], 'start'),
];

function keepFirstPerProduction(rows: CandidateRow[]): CandidateRow[] {
  return rows.filter((row) => rows.find((other) => other.productionId === row.productionId) === row);
}

/** Reads further batches while a few productions with many dates fill the previous one. */
async function collectCandidates(
  executor: Executor,
  query: CandidateQuery,
  preferences: Preferences,
  { viewerId, now }: Reader,
): Promise<CandidateRow[]> {
  // ARTIST_QUERY returns every winner that has the artist bonus, so the others need not compute it.
  const followedArtistIds = query === ARTIST_QUERY ? preferences.followedArtistIds : undefined;
  const candidates: CandidateRow[] = [];
  while (candidates.length < RECOMMENDATION_COUNT) {
    const excludedProductionIds = candidates.map((row) => row.productionId);
    const rows = await query.selectBatch(executor, {
      ...preferences,
      followedArtistIds,
      viewerId,
      now,
      excludedProductionIds,
    });
    candidates.push(...keepFirstPerProduction(rows));
    if (rows.length < BATCH_SIZE) break;
  }
  return candidates;
}

function compareCandidates(first: CandidateRow, second: CandidateRow): number {
  return (
    second.score - first.score ||
    first.startsAt.getTime() - second.startsAt.getTime() ||
    (first.id < second.id ? -1 : 1)
  );
}

/** A member's preferences come from the account, and a visitor's from `query`. */
async function getPreferences(
  executor: Executor,
  query: RecommendationQuery,
  viewerId: string | null,
): Promise<Preferences> {
  const [account] = viewerId ? await selectAccountPreferences(executor, { userId: viewerId }) : [];
  const { followedArtistIds, interests, homeCityId } = account ?? {
    followedArtistIds: [],
    interests: query.interest,
    homeCityId: query.homeCity,
  };
  return {
    followedArtistIds: followedArtistIds.length > 0 ? followedArtistIds : undefined,
    interests: interests?.length ? interests : undefined,
    homeCityId: homeCityId ?? undefined,
  };
}

export async function listRecommendations(
  executor: Executor,
  query: RecommendationQuery,
  reader: Reader,
): Promise<Recommendation[]> {
  const preferences = await getPreferences(executor, query, reader.viewerId);
  const bonuses = listBonuses(preferences);
  const candidateLists = await Promise.all(
    CANDIDATE_QUERIES.filter(({ requiredBonuses }) =>
      requiredBonuses.every((bonus) => bonuses.includes(bonus)),
    ).map((candidateQuery) => collectCandidates(executor, candidateQuery, preferences, reader)),
  );
  return keepFirstPerProduction(candidateLists.flat().sort(compareCandidates))
    .slice(0, RECOMMENDATION_COUNT)
    .map((row) => ({ ...mapEventCard(row, reader), score: row.score, reason: row.reason }));
}
