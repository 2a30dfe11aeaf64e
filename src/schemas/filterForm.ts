import type { Filters } from '../store/filters';

const MAX_PRICE_KURUS = 1_000_000_000;
const CURRENCY = /₺|try|tl/gi;
/** Lira with or without thousands separators, then up to two decimals. A separator before three digits groups thousands. */
const PRICE_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.,'\s]\d{3})+)(?:[.,](\d{0,2}))?$/;

type PriceError = 'invalidPrice' | 'priceTooHigh' | 'minAboveMax';

/** The filter sheet's draft, with prices as typed. */
export interface FilterForm extends Pick<Filters, 'categories' | 'date'> {
  /** Wrapped, because react-hook-form replaces an undefined field with its initial value. */
  cityChoice: Pick<Filters, 'city'>;
  priceMin: string;
  priceMax: string;
}

interface FilterFormResult {
  /** Null while there is an error. */
  filters: Filters | null;
  errors: { priceMin?: PriceError; priceMax?: PriceError };
}

/** Kuruş, null for an empty field, or an error. */
export function parsePrice(text: string): number | null | PriceError {
  const amount = text.replace(CURRENCY, '').trim();
  if (amount === '') return null;
  const [, lira, decimals = ''] = PRICE_PATTERN.exec(amount) ?? [];
  if (!lira) return 'invalidPrice';
  const kurus = Number(lira.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return kurus > MAX_PRICE_KURUS ? 'priceTooHigh' : kurus;
}

export function formatPriceInput(kurus: number | null): string {
  return kurus === null ? '' : (kurus / 100).toFixed(2).replace('.00', '');
}

export function createFilterForm({ priceMinKurus, priceMaxKurus, city, ...filters }: Filters): FilterForm {
  return {
    ...filters,
    cityChoice: { city },
    priceMin: formatPriceInput(priceMinKurus),
    priceMax: formatPriceInput(priceMaxKurus),
  };
}

export function parseFilterForm({
  priceMin,
  priceMax,
  categories,
  date,
  cityChoice,
}: FilterForm): FilterFormResult {
  const [min, max] = [parsePrice(priceMin), parsePrice(priceMax)];
  if (typeof min === 'string' || typeof max === 'string') {
    const getError = (value: typeof min): PriceError | undefined =>
      typeof value === 'string' ? value : undefined;
    return { filters: null, errors: { priceMin: getError(min), priceMax: getError(max) } };
  }
  if (min !== null && max !== null && min > max)
    return { filters: null, errors: { priceMin: 'minAboveMax' } };
  // A minimum of 0 alone would only hide the events that have no price yet.
  const priceMinKurus = min === 0 && max === null ? null : min;
  return {
    filters: { categories, date, city: cityChoice.city, priceMinKurus, priceMaxKurus: max },
    errors: {},
  };
}
