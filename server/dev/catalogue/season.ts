import { addMilliseconds, MINUTE_MS } from '../../src/time/istanbulTime.ts';
import type { ListedCategory } from '../../src/vocabulary.ts';
import { getFraction, pickItem, shuffleItems } from '../deterministic.ts';
import { FRIDAY, getInstant, getWeekday } from './calendar.ts';
import { discountOffers, generateOffers } from './offers.ts';
import { FESTIVALS, TOURING_PRODUCTIONS } from './productions.ts';
import type { CatalogueDate, Performance, Production, Venue, VenueKind } from './types.ts';
import { CITY_NAMES, getVenue, VENUES } from './venues.ts';

/** From Sunday to Saturday. */
const PERFORMANCE_COUNTS = [13, 10, 10, 11, 13, 17, 18];
/** The city of each of a day's performances; null is one of the smaller cities. */
const CITY_ROTATION = [
  'İstanbul',
  'Ankara',
  'İstanbul',
  null,
  'İstanbul',
  'İzmir',
  'İstanbul',
  'İstanbul',
  null,
];
const SMALLER_CITY_NAMES = CITY_NAMES.filter((name) => !CITY_ROTATION.includes(name));
const MIN_ANNOUNCEMENT_DAYS = 7;
const MAX_ANNOUNCEMENT_DAYS = 60;
const FESTIVAL_LENGTH_DAYS = 3;
const DISCOUNTED_TITLES = ['Kayıp Kasetler', 'Mira Solak Trio', 'Umut Dereotlu - Demli'];
/** Left free for the dates that POST /dev/advance-day adds. */
const RESERVED_VENUE = getVenue('Babylon');

const FORMATS: Record<ListedCategory, { venueKinds: VenueKind[]; startTimes: string[]; minutes: number }> = {
  concert: { venueKinds: ['hall', 'club'], startTimes: ['20:30', '21:00', '21:30', '22:00'], minutes: 120 },
  theatre: { venueKinds: ['hall', 'stage'], startTimes: ['19:00', '20:00', '20:30'], minutes: 100 },
  standup: { venueKinds: ['hall', 'stage', 'club'], startTimes: ['20:00', '20:30', '21:30'], minutes: 80 },
  festival: {
    venueKinds: ['grounds'],
    startTimes: ['14:00'],
    minutes: (FESTIVAL_LENGTH_DAYS - 1) * 1440 + 540,
  },
};

export function getEndTime({ category }: Production, startsAt: Date): Date {
  return addMilliseconds(startsAt, FORMATS[category].minutes * MINUTE_MS);
}

/**
 * The performances announced so far. Each is a function of its calendar date, so it keeps its date
 * and price from one day to the next while new dates appear.
 */
export function generateSeason({ today, advancedDayCount }: CatalogueDate): Performance[] {
  const announcementDay = today + advancedDayCount;
  const performances: Performance[] = [];
  for (let day = today - FESTIVAL_LENGTH_DAYS + 1; day <= announcementDay + MAX_ANNOUNCEMENT_DAYS; day++) {
    if (getWeekday(day) === FRIDAY) performances.push(scheduleFestival(day));
    if (day >= today)
      performances.push(
        ...scheduleDay(day).filter(
          ({ production }) => getAnnouncementDay(production, day) <= announcementDay,
        ),
      );
  }
  return performances.map((performance) =>
    DISCOUNTED_TITLES.includes(performance.production.title)
      ? { ...performance, offers: discountOffers(performance.offers, advancedDayCount) }
      : performance,
  );
}

function getAnnouncementDay(production: Production, day: number): number {
  const range = MAX_ANNOUNCEMENT_DAYS - MIN_ANNOUNCEMENT_DAYS;
  return day - MIN_ANNOUNCEMENT_DAYS - Math.floor(getFraction('announcement', production.id, day) * range);
}

function scheduleDay(day: number): Performance[] {
  const bookedVenues = new Set([RESERVED_VENUE]);
  return shuffleItems(TOURING_PRODUCTIONS, 'programme', day)
    .slice(0, PERFORMANCE_COUNTS[getWeekday(day)])
    .flatMap((production, index) => {
      const cityName =
        CITY_ROTATION[index % CITY_ROTATION.length] ?? pickItem(SMALLER_CITY_NAMES, 'city', day, index);
      // The order depends only on the production, so it returns to the same venue when that is free.
      const venue = shuffleItems(
        listSuitableVenues(production).filter((candidate) => candidate.cityName === cityName),
        'venue',
        production.id,
      ).find((candidate) => !bookedVenues.has(candidate));
      if (!venue) return [];
      bookedVenues.add(venue);
      return [createPerformance(production, venue, day)];
    });
}

function scheduleFestival(friday: number): Performance {
  const festival = FESTIVALS[Math.floor(friday / 7) % FESTIVALS.length]!;
  const venues = listSuitableVenues(festival);
  return createPerformance(festival, venues[festival.id % venues.length]!, friday);
}

function listSuitableVenues({ category }: Production): Venue[] {
  return VENUES.filter(({ kind }) => FORMATS[category].venueKinds.includes(kind));
}

function createPerformance(production: Production, venue: Venue, day: number): Performance {
  const startsAt = getInstant(day, pickItem(FORMATS[production.category].startTimes, 'time', production.id));
  return {
    production,
    sequence: day % 1000,
    venue,
    startsAt,
    endsAt: getEndTime(production, startsAt),
    offers: generateOffers(production, venue, day),
  };
}
