import escapeHtml from 'escape-html';
import { renderHtmlPage } from '../../http/htmlPage.ts';
import { createPriceFormatter } from '../../text/priceFormatter.ts';
import type { Language } from '../../vocabulary.ts';
import type { EventDetail } from '../events/schemas.ts';

const LABELS: Record<Language, { openApp: string; cancelled: string }> = {
  tr: { openApp: 'Fuaye’de aç', cancelled: 'İptal edildi' },
  en: { openApp: 'Open in Fuaye', cancelled: 'Cancelled' },
  de: { openApp: 'In Fuaye öffnen', cancelled: 'Abgesagt' },
  fr: { openApp: 'Ouvrir dans Fuaye', cancelled: 'Annulé' },
  es: { openApp: 'Abrir en Fuaye', cancelled: 'Cancelado' },
  ru: { openApp: 'Открыть в Fuaye', cancelled: 'Отменено' },
};

const STYLES = `
  img { width: 100%; aspect-ratio: 3 / 2; object-fit: cover; border-radius: 20px }
  ul { margin: 16px 0; padding: 0; list-style: none }
  li { display: flex; justify-content: space-between; padding-top: 8px; border-top: 1px solid var(--line) }
  li:first-child { color: var(--accent) }
  a { display: block; margin-top: 20px; padding: 14px; border-radius: 16px; background: #2DF0C2; color: #05102A; font-weight: 600; text-align: center; text-decoration: none }`;

function renderPrices({ offers, status }: EventDetail, language: Language): string {
  if (status !== 'scheduled') return '';
  const formatPrice = createPriceFormatter(language);
  const rows = offers.map(({ siteName, availability, priceMinKurus }) =>
    availability === 'on_sale' && priceMinKurus !== null
      ? `<li>${siteName} <strong>${formatPrice(priceMinKurus)}</strong></li>`
      : '',
  );
  return `<ul>${rows.join('')}</ul>`;
}

/** The page behind a shared link: a preview for messengers, and a button that opens the app. */
export function renderSharePage(event: EventDetail, language: Language): string {
  const labels = LABELS[language];
  const date = new Intl.DateTimeFormat(language, {
    dateStyle: 'full',
    timeStyle: 'short',
    hourCycle: 'h23',
    timeZone: 'Europe/Istanbul',
  }).format(new Date(event.startsAt));
  const summary = [
    event.status === 'cancelled' && labels.cancelled,
    date,
    `${event.venueName}, ${event.city}`,
  ]
    .filter(Boolean)
    .join(' · ');
  return renderHtmlPage({
    language,
    title: event.title,
    styles: STYLES,
    openGraph: {
      type: 'website',
      site_name: 'Fuaye',
      title: event.title,
      description: summary,
      url: event.shareUrl,
      image: event.imageUrl,
    },
    body: `<header><strong>Fuaye</strong></header>
<main>
${event.imageUrl ? `<img src="${escapeHtml(event.imageUrl)}" alt="">` : ''}
<h1>${escapeHtml(event.title)}</h1>
<p>${escapeHtml(summary)}</p>
${renderPrices(event, language)}
<a href="fuaye://e/${event.id}">${labels.openApp}</a>
</main>`,
  });
}
