import { normalizeText } from '../../../text/normalizeText.ts';
import type { ListedCategory } from '../../../vocabulary.ts';
import { classifyTitle } from '../../classifyTitle.ts';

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

const WORKSHOP_PATTERN = /\b(atolye(si)?|workshop)\b/;

/** Classifies a site's own name for a category, such as `Müzik` or `stand_up`. */
export function classifyLabel(label = ''): SiteCategory {
  const text = normalizeText(label);
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Sites file stand-up under theatre, and festivals, musicals and workshops under music. The title tells them apart. */
export function refineCategory(category: ListedCategory | null, title: string): SiteCategory {
  const titleCategory = classifyTitle(title);
  if (category === 'concert') {
    return titleCategory ?? (WORKSHOP_PATTERN.test(normalizeText(title)) ? 'unlisted' : 'concert');
  }
  return category !== 'festival' && titleCategory === 'standup' ? 'standup' : category;
}
