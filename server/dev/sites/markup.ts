import escapeHtml from 'escape-html';
import type { Venue } from '../catalogue/types.ts';

export function renderParagraphs(paragraphs: string[] = []): string {
  return paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('');
}

export function renderJsonScript(attributes: string, value: unknown): string {
  return `<script ${attributes}>${JSON.stringify(value).replaceAll('<', '\\u003c')}</script>`;
}

export function renderJsonLd(value: unknown): string {
  return renderJsonScript('type="application/ld+json"', value);
}

export function createJsonLdPlace(venue: Venue, name: string): object {
  return {
    '@type': 'Place',
    name,
    address: {
      '@type': 'PostalAddress',
      streetAddress: venue.address,
      addressLocality: venue.cityName,
      addressCountry: 'TR',
    },
    geo: { '@type': 'GeoCoordinates', latitude: venue.lat, longitude: venue.lng },
  };
}

export function createJsonLdPerformers(artistNames: string[]): object[] {
  return artistNames.map((name) => ({ '@type': 'PerformingGroup', name }));
}
