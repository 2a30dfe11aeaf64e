import { normalizeText } from '../../../text/normalizeText.ts';
import type { SaleState } from '../siteAdapter.ts';

const SALE_STATES_BY_LABEL = new Map<string, SaleState>([
  ['iptal', 'cancelled'],
  ['iptal edildi', 'cancelled'],
  ['iptal edilmistir', 'cancelled'],
  ['ertelendi', 'postponed'],
  ['ertelenmistir', 'postponed'],
  ['tukendi', 'sold_out'],
  ['yakinda', 'not_yet_on_sale'],
  ['yakinda satista', 'not_yet_on_sale'],
]);

const TITLE_AFFIX_PATTERNS = [
  /^[([](?<label>[^()[\]]+)[)\]] ?(?<title>.+)$/,
  /^(?<title>.+?) ?[([](?<label>[^()[\]]+)[)\]]$/,
  /^(?<label>[^-–|:]+)[-–|:] ?(?<title>.+)$/,
  /^(?<title>.+?) ?[-–|] ?(?<label>[^-–|]+)$/,
];

/** Reads the wording of a button or badge, such as `TÜKENDİ`. */
export function parseSaleLabel(label: string): SaleState | undefined {
  return SALE_STATES_BY_LABEL.get(normalizeText(label));
}

/** Organisers announce a cancellation or postponement by renaming the show: `Hamlet (İPTAL)`. */
export function splitTitleNotice(fullTitle: string): { title: string; saleState?: SaleState } {
  for (const pattern of TITLE_AFFIX_PATTERNS) {
    const { title, label = '' } = pattern.exec(fullTitle)?.groups ?? {};
    const saleState = parseSaleLabel(label);
    if (title && (saleState === 'cancelled' || saleState === 'postponed')) return { title, saleState };
  }
  return { title: fullTitle };
}
