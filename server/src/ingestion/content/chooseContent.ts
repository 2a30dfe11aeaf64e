import { getCity } from '../../modules/places/cities.ts';
import { LANGUAGES, type Category, type LocalizedText } from '../../vocabulary.ts';
import { classifyTitle } from '../classifyTitle.ts';
import { findBest } from '../collections.ts';
import type { ListingRow } from '../listings/listingRow.ts';
import { countGenericWords } from '../matching/titles.ts';
import type { EventRow } from '../storage/eventRows.ts';
import { rankSpelling, removeCitySuffix } from './spelling.ts';

/** Sites file stand-up under theatre and festivals under music, so the narrower category wins. */
const CATEGORY_PRECEDENCE = ['standup', 'festival', 'theatre', 'concert'] as const;

interface EventContent extends Pick<EventRow, 'category' | 'description' | 'imageUrls'> {
  title: { tr: string };
}

/** The best title, description, images and category among an event's listings, which are in site order. */
export function chooseContent(rows: ListingRow[], stored: EventRow | undefined): EventContent {
  // Sites publish the same poster in different crops, so the images come from one site.
  const imageUrls = findBest(rows, (row) => [row.imageUrls.length])!.imageUrls;
  return {
    title: { tr: chooseTitle(rows) },
    description: chooseDescription(rows),
    imageUrls,
    category: chooseCategory(rows) ?? stored?.category ?? 'other',
  };
}

function chooseTitle(rows: ListingRow[]): string {
  const titles = rows.map((row) => removeCitySuffix(row.title, getCity(row.cityId).name));
  return findBest(titles, (title) => {
    const [isMixedCase = 0, markCount = 0] = rankSpelling(title);
    const voteCount = titles.filter((otherTitle) => otherTitle === title).length;
    return [isMixedCase, -countGenericWords(title), voteCount, markCount];
  })!;
}

function chooseDescription(rows: ListingRow[]): LocalizedText {
  return Object.fromEntries(
    LANGUAGES.flatMap((language) => {
      const texts = rows.flatMap((row) => row.description[language] ?? []);
      const longestText = findBest(texts, (text) => [text.length]);
      return longestText ? [[language, longestText]] : [];
    }),
  );
}

/** The sellers' category; the one that a title states counts only when no seller gives any. */
function chooseCategory(rows: ListingRow[]): Category | undefined {
  if (rows.every((row) => !row.category)) return rows.map((row) => classifyTitle(row.title)).find(Boolean);
  const categories = CATEGORY_PRECEDENCE.filter((category) => rows.some((row) => row.category === category));
  return findBest(categories, (category) => [
    category === 'standup' || category === 'festival',
    rows.filter((row) => row.category === category).length,
  ]);
}
