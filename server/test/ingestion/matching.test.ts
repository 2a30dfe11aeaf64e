import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCityParser, type Performance } from '../../src/ingestion/matching/cityParser.ts';
import { groupPerformances } from '../../src/ingestion/matching/groupPerformances.ts';
import { getStartAfter } from './support.ts';

const ISTANBUL_ID = 34;
const SAMSUN_ID = 55;

function createPerformance(siteId: string, minutes = 0, values: Partial<Performance> = {}): Performance {
  return {
    siteId,
    title: 'Gece Vapuru',
    venueName: 'Liman Sahnesi',
    startsAt: getStartAfter(minutes),
    ...values,
  };
}

function isMatch(first: Partial<Performance>, second: Partial<Performance>, cityId = ISTANBUL_ID): boolean {
  const performances = [createPerformance('a', 0, first), createPerformance('b', 0, second)];
  return groupPerformances(performances, createCityParser(cityId)).length === 1;
}

/** Each group as its members' sites and minute offsets, such as `a0 b30`. */
function describeGroups(performances: Performance[]): string[] {
  const describeMember = ({ siteId, startsAt }: Performance) =>
    siteId + (startsAt.getTime() - getStartAfter(0).getTime()) / 60_000;
  return groupPerformances(performances, createCityParser(ISTANBUL_ID))
    .map((group) => group.map(describeMember).sort().join(' '))
    .sort();
}

describe('titles at one venue and time', () => {
  it.each([
    ['Turkish casing', 'IŞIKLI LİMAN', 'Işıklı Liman'],
    ['a genre label', 'Lodos', 'Lodos Konseri'],
    ['a city suffix', 'Son Perde', 'Son Perde | İstanbul'],
    ['a capital I as separator', 'Orman Okulu I Büyük Yarış', 'Orman Okulu: Büyük Yarış'],
    ['a dropped apostrophe', "80'ler Kaseti", '80ler Kaseti'],
    ['word order', 'Yankılar - Selim Ayaz', 'Selim Ayaz-Yankılar'],
    ['a number in words', 'Üç Fener', '3 Fener'],
    ['a typo', 'Karanlıkta Fısıltılar', 'Karanlıkta Fısıltlar'],
    ['a compound', 'Gök Kuşağı Korosu', 'Gökkuşağı Korosu'],
    ['a subtitle', 'Lodos', 'Lodos - Onuncu Yıl Özel'],
    ['a presenter', 'Selim Ayaz', 'LİMAN X Selim Ayaz'],
    ['a weekday and time', 'Karaköy Komedi', 'Karaköy Komedi Cuma 20:00'],
  ])('matches despite %s', (_name, first, second) => {
    expect(isMatch({ title: first }, { title: second })).toBe(true);
  });

  it.each([
    ['a first name that is another artist’s surname', 'Ayaz', 'Selim Ayaz & Senfoni'],
    ['a tribute', 'Selim Ayaz', 'Duru Er - Selim Ayaz Tribute'],
    ['a pass and a day ticket', 'Liman Fest Kombine', 'Liman Fest Cumartesi'],
    ['two parts of a series', 'Orman Okulu Bölüm 1', 'Orman Okulu Bölüm 2'],
    ['two artists with one first name', 'Selim Ayaz', 'Selim Poyraz'],
    ['titles that share only a genre label', 'Duru Er Stand Up', 'Can Su Stand Up'],
    ['titles that share only an occasion', 'Duru Er Sevgililer Günü Özel', 'Can Su Sevgililer Günü Özel'],
    ['two acts of one series', 'Liman Caz Günleri: Duru Er', 'Liman Caz Günleri: Can Su'],
  ])('separates %s', (_name, first, second) => {
    expect(isMatch({ title: first }, { title: second })).toBe(false);
  });
});

describe('venues for one title and time', () => {
  it.each([
    ['an abbreviation', 'Fener KM', 'Fener Kültür Merkezi'],
    ['an acronym', 'FKM A Salonu', 'Fener Kültür Merkezi - A Salonu - İstanbul'],
    ['an added district', 'Liman Sahne', 'Liman Sahnesi Kadıköy'],
    ['an operator', 'Kartal Belediyesi Duru Er Sanat Merkezi', 'Duru Er Sanat Merkezi'],
    ['a building and its hall', 'Fener Kültür Merkezi', 'Fener Kültür Merkezi Büyük Salon'],
    ['spacing', 'Limanpsm', 'Liman PSM'],
  ])('matches despite %s', (_name, first, second) => {
    expect(isMatch({ venueName: first }, { venueName: second })).toBe(true);
  });

  it.each([
    ['unrelated venues', 'Liman Sahnesi', 'Fener Kültür Merkezi'],
    ['branches of a chain', 'Mavi Martı Kartal', 'Mavi Martı Vadi'],
    ['lettered halls', 'Fener KM A Salonu', 'Fener KM B Salonu'],
    ['halls of a district’s centre', 'Kartal KM Büyük Salon', 'Kartal KM Küçük Salon'],
    ['a hall and its qualified namesake', 'Liman PSM Poyraz Sahnesi', 'Liman PSM Poyraz Gold Sahnesi'],
    ['venues that share only a district', 'Kadıköy Sahne', 'Fener Kadıköy'],
  ])('separates %s', (_name, first, second) => {
    expect(isMatch({ venueName: first }, { venueName: second })).toBe(false);
  });

  it('accepts unrelated venue names outside a metropolis', () => {
    expect(isMatch({ venueName: 'Opera Binası' }, { venueName: 'Fener KM' }, SAMSUN_ID)).toBe(true);
  });

  it('separates unrelated venues outside a metropolis when their coordinates disagree', () => {
    const first = { venueName: 'Opera Binası', lat: 41.29, lng: 36.33 };

    expect(isMatch(first, { venueName: 'Fener KM', lat: 41.33, lng: 36.28 }, SAMSUN_ID)).toBe(false);
  });

  it('does not join two halls through a listing that names only the building', () => {
    const groups = describeGroups([
      createPerformance('a', 0, { venueName: 'Fener KM A Salonu' }),
      createPerformance('b', 0, { venueName: 'Fener KM' }),
      createPerformance('c', 0, { venueName: 'Fener KM B Salonu' }),
    ]);

    expect(groups).toEqual(['a0 b0', 'c0']);
  });
});

describe('start times', () => {
  it.each([
    [30, true],
    [-30, true],
    [31, false],
  ])('treats a difference of %i minutes as a match: %s', (minutes, expected) => {
    expect(isMatch({}, { startsAt: getStartAfter(minutes) })).toBe(expected);
  });

  it('never chains a show that runs every 30 minutes', () => {
    const performances = [0, 30, 60].flatMap((minutes) =>
      ['a', 'b'].map((site) => createPerformance(site, minutes)),
    );

    expect(describeGroups(performances)).toEqual(['a0 b0', 'a30 b30', 'a60 b60']);
  });

  it('never lets three sites span more than the window', () => {
    const performances = [createPerformance('a', 0), createPerformance('b', 25), createPerformance('c', 55)];

    expect(describeGroups(performances)).toEqual(['a0 b25', 'c55']);
  });

  it('does not pair sessions whose nearest counterparts are taken', () => {
    const performances = [
      ...[0, 10].map((minutes) => createPerformance('a', minutes)),
      ...[10, 30].map((minutes) => createPerformance('b', minutes)),
    ];

    expect(describeGroups(performances)).toEqual(['a0', 'a10 b10', 'b30']);
  });

  it('gives the same groups for every order of the listings', () => {
    const performance = fc
      .tuple(
        fc.constantFrom('a', 'b', 'c'),
        fc.constantFrom(0, 1, 15, 30, 45, 60),
        fc.record({
          title: fc.constantFrom('Lodos', 'Lodos Konseri', 'Lodos - Özel'),
          venueName: fc.constantFrom('Fener KM', 'Fener KM A Salonu', 'Fener KM B Salonu'),
        }),
      )
      .map(([siteId, minutes, values]) => createPerformance(siteId, minutes, values));

    fc.assert(
      fc.property(fc.array(performance, { maxLength: 12 }), (performances) => {
        expect(describeGroups(performances.toReversed())).toEqual(describeGroups(performances));
      }),
      { seed: 1 },
    );
  });
});
