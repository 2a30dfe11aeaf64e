import { getDayNumber } from './calendar.ts';
import { generateExamples } from './examples.ts';
import { generateSeason } from './season.ts';
import type { CatalogueDate, Performance } from './types.ts';

/** Every performance that the fake sites sell, by start time. Equal arguments give equal results. */
export function generateCatalogue(date: CatalogueDate): Performance[] {
  const examples = generateExamples(date);
  const exampleBookings = new Set(examples.map(getBookingKey));
  const season = generateSeason(date).filter(
    (performance) => !exampleBookings.has(getBookingKey(performance)),
  );
  return [...examples, ...season].sort(
    (first, second) => first.startsAt.getTime() - second.startsAt.getTime(),
  );
}

function getBookingKey({ venue, startsAt }: Performance): string {
  return `${venue.id}:${getDayNumber(startsAt)}`;
}
