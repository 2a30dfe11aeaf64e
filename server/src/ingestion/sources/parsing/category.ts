import { normalizeText } from '../../../text/normalizeText.ts';
import type { ListedCategory } from '../../../vocabulary.ts';

/** `unlisted` is a kind of event that Fuaye leaves out; null means that the site does not say. */
export type SiteCategory = ListedCategory | 'unlisted' | null;

/** The first match wins, so a "müzik atölyesi" is a workshop and a "müzik festivali" a festival. */
const CATEGORY_PATTERNS: [SiteCategory, RegExp][] = [
  ['unlisted', /\b(atolye|workshop|egitim|seminer|konferans|soylesi|sergi|muze|sinema|film|spor|futbol)/],
  ['standup', /\bstand ?up/],
  ['festival', /\bfest(ival\w*)?\b/],
  ['theatre', /\b(tiyatro|muzikal|musical)/],
  ['concert', /\b(konser|muzik)/],
  ['unlisted', /\b(opera|bale|sirk|fuar|gezi|tur|deneyim|gastronomi)\b/],
];

/** Classifies a site's own name for a category, such as `Müzik` or `stand_up`. */
export function classifyLabel(label = ''): SiteCategory {
  const text = normalizeText(label);
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Several sites file stand-up under theatre and festivals under music; the title tells them apart. */
export function refineCategory(category: ListedCategory | null, title: string): ListedCategory | null {
  const titleCategory = classifyLabel(title);
  if ((category === 'theatre' || category === null) && titleCategory === 'standup') return 'standup';
  return category === 'concert' && titleCategory === 'festival' ? 'festival' : category;
}
