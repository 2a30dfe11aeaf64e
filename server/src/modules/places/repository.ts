import { desc, or, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { venues } from '../../db/schema/venues.ts';
import { hasWordPrefix } from '../search/matchesSearchQuery.ts';

/** Venues with a word that starts with one of the normalised `words`, most similar to all of them first. */
export function selectVenueCandidates(
  executor: Executor,
  words: string[],
  rowCount: number,
): Promise<(typeof venues.$inferSelect)[]> {
  return executor
    .select()
    .from(venues)
    .where(or(...words.map((word) => hasWordPrefix(venues.searchText, word))))
    .orderBy(desc(sql`word_similarity(${words.join(' ')}, ${venues.searchText})`), venues.searchText)
    .limit(rowCount);
}
