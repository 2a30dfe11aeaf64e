import { getInstant } from './calendar.ts';
import { EXAMPLE_PRODUCTIONS } from './exampleProductions.ts';
import { createOffer, discountOffers, type OfferRow } from './offers.ts';
import { getEndTime } from './season.ts';
import type { CatalogueDate, Performance } from './types.ts';
import { getVenue } from './venues.ts';

type ExampleName = keyof typeof EXAMPLE_PRODUCTIONS;
type ScheduleRow = [daysFromToday: number, time: string, venueName: string, offers: OfferRow[]];

const NEW_DATE_OFFERS: OfferRow[] = [
  ['biletix', 'on_sale', 700, 1400],
  ['mobilet', 'on_sale', 650, 1300],
];
const PRICE_DROP_OFFERS: OfferRow[] = [
  ['biletix', 'on_sale', 660, 1100],
  ['biletinial', 'on_sale', 600, 1000],
];
const TIED_OFFERS: OfferRow[] = [
  ['biletinial', 'on_sale', 250],
  ['bubilet', 'on_sale', 250],
];
const FIRST_ADDED_DATE_DAYS = 21;

const SCHEDULES: Record<ExampleName, ScheduleRow[]> = {
  priceComparison: [
    [
      5,
      '21:00',
      'Zorlu PSM',
      [
        ['biletix', 'on_sale', 450, 1500],
        ['biletinial', 'sold_out', 380, 900],
        ['bubilet', 'on_sale', 400, 1200],
        ['passo', 'on_sale', 520, 1350],
      ],
    ],
    [
      6,
      '21:00',
      'Bostancı Gösteri Merkezi',
      [
        ['biletix', 'on_sale', 480, 1500],
        ['passo', 'on_sale', 520, 1350],
      ],
    ],
    [
      12,
      '21:00',
      'CSO Ada Ankara',
      [
        ['biletix', 'on_sale', 360, 1100],
        ['bubilet', 'on_sale', 320, 950],
        ['passo', 'on_sale', 380, 1100],
      ],
    ],
    [
      19,
      '21:00',
      'Ahmed Adnan Saygun Sanat Merkezi',
      [
        ['bubilet', 'on_sale', 420, 1200],
        ['mobilet', 'on_sale', 440, 1200],
      ],
    ],
  ],
  newDate: [
    [13, '21:30', 'Babylon', NEW_DATE_OFFERS],
    [17, '21:00', 'Jolly Joker Ankara', NEW_DATE_OFFERS],
  ],
  priceDrop: [
    [7, '20:30', 'Ses Tiyatrosu', PRICE_DROP_OFFERS],
    [14, '20:30', 'Caddebostan Kültür Merkezi', PRICE_DROP_OFFERS],
    [20, '20:00', 'İzmir Sanat', PRICE_DROP_OFFERS],
  ],
  tiedPrices: [[5, '21:30', 'Moda Sahnesi', TIED_OFFERS]],
  oneOffer: [[3, '21:00', 'Salon İKSV', [['mobilet', 'on_sale', 350]]]],
  allSoldOut: [
    [
      4,
      '20:00',
      'Atatürk Kültür Merkezi',
      [
        ['biletix', 'sold_out', 600, 1400],
        ['passo', 'sold_out', 650, 1400],
      ],
    ],
  ],
  priceUnknown: [[8, '20:30', 'Nardis Jazz Club', [['biletix', 'price_unknown']]]],
  notYetOnSale: [[40, '21:00', 'Zorlu PSM', [['bubilet', 'not_yet_on_sale']]]],
  cancelled: [[9, '20:30', 'Alan Kadıköy', [['passo', 'cancelled']]]],
  postponed: [[10, '20:30', 'Trump Sahne', [['biletix', 'postponed']]]],
  cheapTheatre: [
    [
      2,
      '20:00',
      'Çankaya Sahne',
      [
        ['biletinial', 'on_sale', 220, 350],
        ['bubilet', 'on_sale', 240, 350],
      ],
    ],
  ],
  expensiveTheatre: [
    [
      4,
      '20:00',
      'MEB Şura Salonu',
      [
        ['biletinial', 'on_sale', 550, 900],
        ['biletix', 'on_sale', 520, 950],
      ],
    ],
  ],
  longTitle: [
    [
      3,
      '20:30',
      'Moda Sahnesi',
      [
        ['biletix', 'on_sale', 320, 520],
        ['passo', 'on_sale', 280, 480],
      ],
    ],
  ],
};

/** The examples keep their distance from today, so on a later day their dates move and their ids stay. */
export function generateExamples({ today, advancedDayCount }: CatalogueDate): Performance[] {
  const addedDates = Array.from({ length: advancedDayCount }, (_, index): ScheduleRow => [
    FIRST_ADDED_DATE_DAYS + index * 2,
    '21:30',
    'Babylon',
    NEW_DATE_OFFERS,
  ]);
  const schedules = { ...SCHEDULES, newDate: [...SCHEDULES.newDate, ...addedDates] };

  return Object.entries(schedules).flatMap(([name, rows]) => {
    const production = EXAMPLE_PRODUCTIONS[name as ExampleName];
    return rows.map(([daysFromToday, time, venueName, offerRows], index) => {
      const startsAt = getInstant(today + daysFromToday, time);
      const offers = offerRows.map((row) => createOffer(production.category, row));
      return {
        production,
        sequence: index + 1,
        venue: getVenue(venueName),
        startsAt,
        endsAt: getEndTime(production, startsAt),
        offers: name === 'priceDrop' ? discountOffers(offers, advancedDayCount) : offers,
      };
    });
  });
}
