import { normalizeText } from '../../../text/normalizeText.ts';
import { classifyLabel, type SiteCategory } from '../parsing/category.ts';
import type { BiletixDocument } from './api.ts';

const COLLECTION_NAME_PATTERN = /\b(etkinlikleri|konserleri|oyunlari|turnesi)\b/;

export function classifyDocument({ category, subcategory }: BiletixDocument): SiteCategory {
  const subcategoryName = subcategory?.split('$')[0];
  const labelCategory = classifyLabel(subcategoryName);
  switch (category) {
    case 'MUSIC':
      return labelCategory === 'festival' ? 'festival' : 'concert';
    case 'SPORT':
      return 'unlisted';
    case 'FAMILY':
    case 'OTHER':
      return labelCategory ?? 'unlisted';
    default:
      return labelCategory;
  }
}

/** After the lead artist, `artist` mixes other performers with the names of tours, series and venues. */
export function getArtistNames({ artist, sname, svenue }: BiletixDocument): string[] {
  const [leadName = '', ...otherNames] = artist;
  const excludedPhrases = [leadName, sname, svenue].map(normalizeText).filter(Boolean);
  const isPerformer = (name: string): boolean =>
    !COLLECTION_NAME_PATTERN.test(name) &&
    !excludedPhrases.some((phrase) => ` ${name} `.includes(` ${phrase} `));
  return [leadName, ...otherNames.filter((name) => isPerformer(normalizeText(name)))];
}
