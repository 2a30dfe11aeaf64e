import escapeHtml from 'escape-html';
import { SITE_NAMES, type SiteId } from '../../src/vocabulary.ts';
import type { OfferStatus, Tier } from '../catalogue/types.ts';
import { getPosterFileName } from '../posters/posters.ts';
import type { Show, SitePerformance } from './fakeSite.ts';
import { renderParagraphs } from './markup.ts';

const SITE_COLOURS: Record<SiteId, string> = {
  biletix: '#1554c0',
  biletinial: '#a3263a',
  passo: '#7a2fb5',
  mobilet: '#b4480b',
  bubilet: '#0b7548',
};

export const STATUS_LABELS: Record<OfferStatus, string> = {
  on_sale: 'Satın al',
  sold_out: 'Tükendi',
  price_unknown: 'Fiyat henüz açıklanmadı',
  not_yet_on_sale: 'Yakında satışta',
  cancelled: 'İptal edildi',
  postponed: 'Ertelendi',
};

export const TICKET_PAGE_STYLES = `
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif; color: #1b1d27; background: #f3f4f8 }
  header { display: flow-root; padding: 14px 20px; font-size: 20px; font-weight: 700; color: #fff; background: var(--site) }
  header small { float: right; font-size: 13px; font-weight: 400; line-height: 30px }
  main { max-width: 520px; margin: auto; padding: 20px }
  img { display: block; width: 100%; aspect-ratio: 16 / 9; border-radius: 14px }
  h1 { margin: 16px 0; font-size: 24px; line-height: 1.25 }
  h2 { margin: 0; font-size: 17px }
  section { margin-bottom: 12px; padding: 16px; border-radius: 14px; background: #fff }
  p { margin: 0 0 12px; color: #555a6e }
  .tier { display: flex; justify-content: space-between; padding: 10px 0; border-top: 1px solid #e4e6ee }
  .action { display: block; margin-top: 8px; padding: 12px; border-radius: 10px; text-align: center;
    font-weight: 600; text-decoration: none; color: #555a6e; background: #e4e6ee }
  a.action { color: #fff; background: var(--site) }`;

const dateFormat = new Intl.DateTimeFormat('tr', {
  dateStyle: 'full',
  timeStyle: 'short',
  timeZone: 'Europe/Istanbul',
});

/** The page that an offer opens. `siteMarkup` is what the real page embeds and the adapter reads. */
export function renderTicketPage(show: Show, siteMarkup = ''): string {
  const [{ production, offer }] = show;
  const title = escapeHtml(production.title);
  // The fake sites serve posters and ticket.css in every directory, so relative URLs are enough.
  const posterUrl = getPosterFileName(production.poster, 'landscape');
  return `<!doctype html><html lang="tr" style="--site: ${SITE_COLOURS[offer.siteId]}">
    <head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} | ${SITE_NAMES[offer.siteId]}</title><link rel="stylesheet" href="ticket.css"></head>
    <body><header>${SITE_NAMES[offer.siteId]} <small>Deneme sayfası, bilet satılmaz</small></header>
    <main><img src="${posterUrl}" alt=""><h1>${title}</h1>
    ${show.map(renderPerformance).join('')}${renderParagraphs(production.description.tr)}</main>
    <div hidden>${siteMarkup}</div></body></html>`;
}

function renderPerformance({ startsAt, venue, offer }: SitePerformance): string {
  const action =
    offer.status === 'on_sale'
      ? '<a class="action" href="examplebank://pay">Banka uygulamasıyla öde</a>'
      : `<span class="action">${STATUS_LABELS[offer.status]}</span>`;
  return `<section><h2>${dateFormat.format(startsAt)}</h2><p>${escapeHtml(venue.name)}, ${venue.cityName}</p>
    ${offer.tiers.map(renderTier).join('')}${action}</section>`;
}

function renderTier({ name, priceLira, isSoldOut }: Tier): string {
  const price = `${priceLira.toLocaleString('tr')} TL`;
  return `<div class="tier">${name}${isSoldOut ? `<s>${price}</s>` : `<b>${price}</b>`}</div>`;
}
