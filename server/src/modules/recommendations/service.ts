import type { Executor } from '../../db/client.ts';
import { mapEventCard, type Reader } from '../events/eventCard.ts';
import { selectCandidates, selectPreferences, type CandidateQuery, type CandidateRow } from './repository.ts';
import type { Recommendation, RecommendationQuery } from './schemas.ts';
import { createBonuses, type Bonus } from './score.ts';

const RECOMMENDATION_COUNT = 10;
const BATCH_SIZE = 20;

/**
 * Queries whose first ten productions together contain the top ten, without scoring the whole catalogue.
 * Events of followed artists are few, so all of them are scored. The others are read in start order, once per
 * combination of bonuses: an event is outranked by every earlier one that has at least its bonuses.
 * Those queries leave out the artist bonus, since the first query returns every winner that has it.
 */
function planCandidateQueries(bonuses: Bonus[]): CandidateQuery[] {
  const artistBonuses = bonuses.filter((bonus) => bonus.reason === 'artist');
  const otherBonuses = bonuses.filter((bonus) => !artistBonuses.includes(bonus));
  const combinations = otherBonuses.reduce<Bonus[][]>(
    (subsets, bonus) => subsets.flatMap((subset) => [subset, [...subset, bonus]]),
    [[]],
  );
  return [
    ...artistBonuses.map((bonus) => ({ bonuses, requiredBonuses: [bonus], order: 'score' as const })),
    ...combinations.map((requiredBonuses) => ({
      bonuses: otherBonuses,
      requiredBonuses,
      order: 'start' as const,
    })),
  ];
}

function keepFirstPerProduction(rows: CandidateRow[]): CandidateRow[] {
  return rows.filter((row) => rows.find((other) => other.productionId === row.productionId) === row);
}

/** Reads further batches while a few productions with many dates fill the previous one. */
async function collectCandidates(
  executor: Executor,
  query: CandidateQuery,
  reader: Reader,
): Promise<CandidateRow[]> {
  const candidates: CandidateRow[] = [];
  while (candidates.length < RECOMMENDATION_COUNT) {
    const excludedProductionIds = candidates.map((row) => row.productionId);
    const rows = await selectCandidates(
      executor,
      query,
      { excludedProductionIds, rowCount: BATCH_SIZE },
      reader,
    );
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
export async function listRecommendations(
  executor: Executor,
  { interest = [], homeCity }: RecommendationQuery,
  reader: Reader,
): Promise<Recommendation[]> {
  const accountPreferences = reader.viewerId ? await selectPreferences(executor, reader.viewerId) : undefined;
  const bonuses = createBonuses(
    accountPreferences ?? { followedArtistIds: [], interests: interest, homeCityId: homeCity ?? null },
  );
  const candidateLists = await Promise.all(
    planCandidateQueries(bonuses).map((query) => collectCandidates(executor, query, reader)),
  );
  return keepFirstPerProduction(candidateLists.flat().sort(compareCandidates))
    .slice(0, RECOMMENDATION_COUNT)
    .map((row) => ({ ...mapEventCard(row, reader), score: row.score, reason: row.reason }));
}
