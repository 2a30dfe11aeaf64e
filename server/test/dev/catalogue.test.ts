import { describe, expect, test } from 'vitest';
import { getDayNumber, getWeekday } from '../../dev/catalogue/calendar.ts';
import { generateCatalogue } from '../../dev/catalogue/catalogue.ts';
import { EXAMPLE_TITLES } from '../../dev/catalogue/exampleTitles.ts';
import type { Performance } from '../../dev/catalogue/types.ts';
import { resolveLocation } from '../../src/modules/places/locations.ts';
import { VENUES } from '../../dev/catalogue/venues.ts';
import { LISTED_CATEGORIES } from '../../src/vocabulary.ts';
import { TEST_NOW } from '../support/testServer.ts';

const TODAY = getDayNumber(TEST_NOW);
/** 53 days apart, so they cover a year and every weekday. */
const SAMPLE_DAYS = Array.from({ length: 7 }, (_, index) => TODAY + index * 53);

function selectByTitle(catalogue: Performance[], title: string): Performance[] {
  return catalogue.filter(({ production }) => production.title === title);
}

function listPrices(performances: Performance[]): number[] {
  return performances.flatMap(({ offers }) => offers.flatMap(({ tiers }) => tiers[0]?.priceLira ?? []));
}

describe.each(SAMPLE_DAYS)('on day %i', (today) => {
  const catalogue = generateCatalogue({ today, advancedDayCount: 0 });
  const selectByDay = (day: number) => catalogue.filter(({ startsAt }) => getDayNumber(startsAt) === day);

  test('has at least 300 performances', () => {
    expect(catalogue.length).toBeGreaterThanOrEqual(300);
  });

  test('covers at least 8 cities', () => {
    expect(new Set(catalogue.map(({ venue }) => venue.cityId)).size).toBeGreaterThanOrEqual(8);
  });

  test('covers every listed category', () => {
    expect(new Set(catalogue.map(({ production }) => production.category))).toEqual(
      new Set(LISTED_CATEGORIES),
    );
  });

  test('has several performances in İstanbul tonight and on Saturday', () => {
    for (const day of [today, today + 6 - getWeekday(today)])
      expect(selectByDay(day).filter(({ venue }) => venue.cityId === 34).length).toBeGreaterThanOrEqual(3);
  });

  test('books a venue at most once a day', () => {
    const bookings = catalogue.map(({ venue, startsAt }) => `${venue.id} ${getDayNumber(startsAt)}`);
    expect(new Set(bookings).size).toBe(catalogue.length);
  });

  test('prices Ankara theatre on both sides of 300 TRY and above 50 TRY', () => {
    const prices = listPrices(
      catalogue.filter(({ venue, production }) => venue.cityId === 6 && production.category === 'theatre'),
    );
    expect(Math.min(...prices)).toBeGreaterThan(50);
    expect(Math.min(...prices)).toBeLessThanOrEqual(300);
    expect(Math.max(...prices)).toBeGreaterThan(300);
  });
});

test('a season performance keeps its date and offers on the next day', () => {
  const exampleTitles: string[] = Object.values(EXAMPLE_TITLES);
  const listTomorrow = (today: number) =>
    generateCatalogue({ today, advancedDayCount: 0 }).filter(
      ({ production, startsAt }) =>
        getDayNumber(startsAt) === TODAY + 1 && !exampleTitles.includes(production.title),
    );
  expect(listTomorrow(TODAY).length).toBeGreaterThan(0);
  expect(listTomorrow(TODAY + 1)).toEqual(listTomorrow(TODAY));
});

test('the 40th advanced day still lowers every price of the price-drop example', () => {
  const [previousPrices = [], prices = []] = [39, 40].map((advancedDayCount) =>
    listPrices(
      selectByTitle(generateCatalogue({ today: TODAY, advancedDayCount }), EXAMPLE_TITLES.priceDrop),
    ),
  );
  expect(prices.filter((price, index) => price < previousPrices[index]!)).toHaveLength(6);
});

test('the long title has 100 characters', () => {
  expect(EXAMPLE_TITLES.longTitle).toHaveLength(100);
});

test("every venue's coordinates are in its city", () => {
  expect(VENUES.filter((venue) => resolveLocation(venue)?.cityId !== venue.cityId)).toEqual([]);
});
