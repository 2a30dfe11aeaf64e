import { normalizeText } from '../text/normalizeText.ts';
import type { ListedCategory } from '../vocabulary.ts';

/** The first match wins. A word that also names plays, such as `oyunu` alone or `müze`, is not listed. */
const TITLE_PATTERNS: [ListedCategory, RegExp][] = [
  ['standup', /\bstand ?up/],
  ['festival', /\bfest(ival\w*)?\b/],
  ['concert', /\b(konser(i|leri)?|in concert)\b/],
  ['theatre', /\b(muzikali|(cocuk|tiyatro) oyunu)\b/],
];

/** The category that a genre word in `title` states, as in `Ada Tan Konseri`. */
export function classifyTitle(title: string): ListedCategory | undefined {
  const text = normalizeText(title);
  return TITLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
