import { and, like, sql, type Column, type SQL } from 'drizzle-orm';
import { normalizeText } from '../../text/normalizeText.ts';

/** Every word of `query` occurs in `searchText`. Normalisation removes the LIKE wildcards. */
export function matchesSearchQuery(searchText: Column, query: string): SQL {
  const words = normalizeText(query).split(' ').filter(Boolean);
  return and(...words.map((word) => like(searchText, `%${word}%`))) ?? sql`false`;
}
