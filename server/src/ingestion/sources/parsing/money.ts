import { z } from 'zod';
import { createLenientSchema, numberSchema } from './schemas.ts';

/** Outside these bounds lie the placeholders: 0, about 1 TRY on Biletinial, and 99,999 TRY on Bubilet. */
const MIN_PRICE_KURUS = 500;
const MAX_PRICE_KURUS = 9_999_800;
const CURRENCY_PATTERN = /₺|TRY|TL|\s/gi;
const TURKISH_AMOUNT_PATTERN = /^([1-9]\d{0,2}(\.\d{3})+|\d+)(,\d{1,2})?$/;
const ENGLISH_AMOUNT_PATTERN = /^([1-9]\d{0,2}(,\d{3})+|\d+)\.\d{1,2}$/;

/** Returns NaN for other currencies and for ambiguous text such as `1,250`. */
function parseLira(text: string): number {
  const amount = text.replace(CURRENCY_PATTERN, '');
  if (TURKISH_AMOUNT_PATTERN.test(amount)) return Number(amount.replaceAll('.', '').replace(',', '.'));
  return ENGLISH_AMOUNT_PATTERN.test(amount) ? Number(amount.replaceAll(',', '')) : NaN;
}

/** Sites write 0 for "no price", so an adapter reports a free ticket only from the site's own flag. */
const validKurusSchema = z.int().min(MIN_PRICE_KURUS).max(MAX_PRICE_KURUS);

/** An amount in kuruş; undefined when it is not a usable price. */
export const kurusPriceSchema = createLenientSchema(numberSchema.pipe(validKurusSchema));

/** Converts lira (`1450`, `"1450.00"`, `"₺1.450,00"`) to kuruş; undefined when it is not a usable price. */
export const liraPriceSchema = createLenientSchema(
  z
    .union([z.number(), z.string().transform(parseLira)])
    .transform((lira) => Math.round(lira * 100))
    .pipe(validKurusSchema),
);

/** An absent currency code means lira. */
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .min(1)
  .catch('TRY')
  .transform((code) => (code === 'TL' || code === '₺' ? 'TRY' : code));
