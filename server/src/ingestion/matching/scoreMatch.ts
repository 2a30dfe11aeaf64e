import { LARGEST_CITY_IDS } from '../../modules/places/cities.ts';
import { getDistanceMeters, type Point } from '../../modules/places/geometry.ts';
import { compareTitles, type ParsedTitle, type TitleSimilarity } from './titles.ts';
import { compareVenueNames, type ParsedVenueName, type VenueSimilarity } from './venueNames.ts';

export interface ParsedPerformance {
  cityId: number;
  title: ParsedTitle;
  venueName: ParsedVenueName;
  startTime: number;
  point: Point | null;
}

const MAX_VENUE_DISTANCE_METERS = 1000;

/** A weaker title needs a stronger venue. A combination that is not listed is no match. */
const SCORES: Record<TitleSimilarity, Partial<Record<VenueSimilarity, number>>> = {
  equal: { same: 7, similar: 6 },
  contained: { same: 5, similar: 4 },
  overlapping: { same: 3, similar: 2 },
  different: {},
};

/** How certain it is that two listings of one city are the same show at the same venue; 0 for no match. */
export function scoreMatch(first: ParsedPerformance, second: ParsedPerformance): number {
  const placeWords = [first, second].flatMap(({ venueName }) => venueName.words);
  const titleSimilarity = compareTitles(first.title, second.title, placeWords);
  if (titleSimilarity === 'different') return 0;
  const venueSimilarity = compareVenueNames(first.venueName, second.venueName);
  const score = SCORES[titleSimilarity][venueSimilarity];
  if (score) return score;
  const isTitleSufficient = titleSimilarity === 'equal' && venueSimilarity !== 'otherHall';
  return isTitleSufficient && isOneVenueWithTwoNames(first, second) ? 1 : 0;
}

/** Two halls or two branches, which a third listing that names only the building or the chain must not join. */
export function areVenuesInConflict(first: ParsedPerformance, second: ParsedPerformance): boolean {
  const venueSimilarity = compareVenueNames(first.venueName, second.venueName);
  return ['overlapping', 'otherHall'].includes(venueSimilarity) && scoreMatch(first, second) === 0;
}

/**
 * Sites name one place by its building, hall or operator. Outside the largest cities, where two companies can
 * stage one play at once, one title of several words at one minute is one performance, unless the sites'
 * coordinates disagree.
 */
function isOneVenueWithTwoNames(first: ParsedPerformance, second: ParsedPerformance): boolean {
  return (
    first.startTime === second.startTime &&
    !LARGEST_CITY_IDS.includes(first.cityId) &&
    Math.min(first.title.words.length, second.title.words.length) > 1 &&
    (!first.point ||
      !second.point ||
      getDistanceMeters(first.point, second.point) <= MAX_VENUE_DISTANCE_METERS)
  );
}
