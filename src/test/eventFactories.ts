import type { EventCard, EventDetail, Offer } from '../api/generated';

export function createEventCard(values: Partial<EventCard> = {}): EventCard {
  return {
    id: 'event-1',
    source: 'listed',
    category: 'concert',
    status: 'scheduled',
    title: 'Gece Vapuru',
    imageUrl: null,
    venueName: 'Zorlu PSM',
    city: 'Istanbul',
    lat: 41.0667,
    lng: 29.0172,
    startsAt: '2099-01-15T18:00:00.000Z',
    endsAt: null,
    minPriceKurus: 40_000,
    previousMinPriceKurus: null,
    offerCount: 1,
    isSoldOut: false,
    attendeeCount: 0,
    capacity: null,
    listedEventId: null,
    ...values,
  };
}

export function createOffer(values: Partial<Offer> = {}): Offer {
  return {
    siteId: 'bubilet',
    siteName: 'Bubilet',
    url: 'https://www.bubilet.com.tr/istanbul/etkinlik/gece-vapuru',
    priceMinKurus: 40_000,
    priceMaxKurus: null,
    tiers: [],
    feeStatus: 'unknown',
    availability: 'on_sale',
    saleNotice: null,
    fetchedAt: new Date().toISOString(),
    isCheapest: false,
    ...values,
  };
}

export function createEventDetail(values: Partial<EventDetail> = {}): EventDetail {
  return {
    ...createEventCard(),
    description: null,
    descriptionLanguage: null,
    imageUrls: [],
    address: null,
    district: 'Beşiktaş',
    isLocationApproximate: false,
    shareUrl: 'http://localhost/e/event-1',
    offers: [createOffer({ isCheapest: true })],
    artists: [],
    host: null,
    hiddenBy: null,
    attendanceState: null,
    ...values,
  };
}
