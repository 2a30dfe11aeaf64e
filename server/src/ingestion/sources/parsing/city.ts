import { findCityByName } from '../../../modules/places/cities.ts';
import { normalizeText } from '../../../text/normalizeText.ts';

const PROVINCE_NAMES_BY_ALIAS = new Map([
  ['istanbul avrupa', 'İstanbul'],
  ['istanbul anadolu', 'İstanbul'],
  ['afyon', 'Afyonkarahisar'],
  ['k maras', 'Kahramanmaraş'],
  ['urfa', 'Şanlıurfa'],
  ['icel', 'Mersin'],
  ['izmit', 'Kocaeli'],
  ['adapazari', 'Sakarya'],
  ['antakya', 'Hatay'],
  ['bodrum', 'Muğla'],
]);

/** Returns the licence plate code, or undefined for a place outside Türkiye such as Kıbrıs. */
export function findCityId(name = ''): number | undefined {
  return findCityByName(PROVINCE_NAMES_BY_ALIAS.get(normalizeText(name)) ?? name)?.id;
}
