import escapeHtml from 'escape-html';
import { Router } from 'express';
import { createSlug } from '../../src/ingestion/sources/parsing/text.ts';
import type { ListedCategory } from '../../src/vocabulary.ts';
import { formatIstanbulTime } from '../catalogue/calendar.ts';
import type { OfferStatus } from '../catalogue/types.ts';
import { getPosterFileName } from '../posters/posters.ts';
import { getMinPriceLira, groupShows, type FakeSite, type Show, type SitePerformance } from './fakeSite.ts';
import { createJsonLdPerformers, createJsonLdPlace, renderJsonLd, renderParagraphs } from './markup.ts';
import { renderTicketPage, STATUS_LABELS } from './ticketPage.ts';

const PAGE_SIZE = 20;
const SECTIONS: Record<ListedCategory, string> = {
  concert: 'muzik',
  festival: 'muzik',
  theatre: 'tiyatro',
  standup: 'tiyatro',
};
const EVENT_STATUSES: Partial<Record<OfferStatus, string>> = {
  cancelled: 'EventCancelled',
  postponed: 'EventPostponed',
};

export const fakeBiletinial: FakeSite = {
  siteId: 'biletinial',
  hosts: ['biletinial.com', 'b6s54eznn8xq.merlincdn.net'],
  createRouter(performances) {
    const shows = groupShows(performances, getSlug);
    const sections = groupShows(
      performances,
      (item) => `${getSection(item)}/${createSlug(item.venue.cityName)}`,
    );
    return Router()
      .get('/List/GetMoreItems', ({ query }, response) => {
        const section = sections.get(`${query.organizerUrl as string}/${query.cityUrl as string}`) ?? [];
        const items = [...groupShows(section, getSlug).values()];
        const end = Number(query.page ?? 1) * PAGE_SIZE;
        response.json({
          hasMore: end < items.length,
          items: items.slice(end - PAGE_SIZE, end).map(createItem),
        });
      })
      .get('/tr-tr/:section/:slug', ({ params }, response) => {
        // The same path with a city's slug is a city page, which the adapter requests only for an empty city.
        const show = shows.get(params.slug);
        response.send(
          show ? renderEventPage(show) : renderJsonLd({ '@type': 'ItemList', itemListElement: [] }),
        );
      });
  },
};

function getSection({ production }: SitePerformance): string {
  return SECTIONS[production.category];
}

function getTitle({ production }: SitePerformance): string {
  return production.category === 'concert' ? `${production.title} Konseri` : production.title;
}

function getSlug(performance: SitePerformance): string {
  return createSlug(getTitle(performance));
}

function formatWithOffset(instant: Date): string {
  return `${formatIstanbulTime(instant)}+03:00`;
}

function createItem(show: Show): object {
  const [first] = show;
  const venueCount = new Set(show.map(({ venue }) => venue)).size;
  return {
    id: first.production.id,
    name: getTitle(first),
    seoUrl: getSlug(first),
    organizerUrl: getSection(first),
    imageUrl: `/Uploads/Films/${getPosterFileName(first.production.poster, 'square')}`,
    cityName: first.venue.cityName,
    saloonName: first.venue.name,
    saloonCount: venueCount > 1 ? venueCount : 0,
    minTicketAmount: Math.min(...show.map((performance) => getMinPriceLira(performance) ?? 0)),
    isFree: false,
    seances: show.map(({ startsAt }) => formatIstanbulTime(startsAt)),
  };
}

function renderEventPage(show: Show): string {
  const about = `<div id="event-card-v2-about">${renderParagraphs(show[0].production.description.tr)}</div>`;
  return renderTicketPage(
    show,
    renderJsonLd(show.map(createJsonLdEvent)) + about + show.map(renderSessionRow).join(''),
  );
}

function createJsonLdEvent(performance: SitePerformance): object {
  const { production, venue, offer } = performance;
  return {
    '@context': 'https://schema.org',
    '@type': 'Event',
    name: getTitle(performance),
    description: production.description.tr[0],
    startDate: formatWithOffset(performance.startsAt),
    endDate: formatWithOffset(performance.endsAt),
    eventStatus: `https://schema.org/${EVENT_STATUSES[offer.status] ?? 'EventScheduled'}`,
    location: createJsonLdPlace(venue, venue.name),
    offers: {
      '@type': 'Offer',
      price: getMinPriceLira(performance),
      priceCurrency: 'TRY',
      availability: `https://schema.org/${offer.status === 'sold_out' ? 'SoldOut' : 'InStock'}`,
    },
    performer: createJsonLdPerformers(production.artistNames),
  };
}

function renderSessionRow({ id, venue, startsAt, offer }: SitePerformance): string {
  const prices = offer.tiers.map(({ name, priceLira }) => ({
    name,
    price: `₺${priceLira.toLocaleString('tr')},00`,
  }));
  return `<div data-sehir="${venue.cityName}"><div class="ed-biletler__sehir__gun">
    <time itemprop="startDate" content="${formatWithOffset(startsAt)}"></time>
    <address itemprop="location"><small itemprop="name">${escapeHtml(venue.name)}</small></address>
    <span data-ticketPrices="${escapeHtml(JSON.stringify({ prices }))}"></span>
    <button data-title="${id}">${STATUS_LABELS[offer.status]}</button></div></div>`;
}
