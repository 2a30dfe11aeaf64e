import { z } from 'zod';
import { isLengthBetween } from '../text/textLimits.ts';
import { CATEGORIES, HIDING_CAUSES, LANGUAGES } from '../vocabulary.ts';

export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export const hidingCauseSchema = z.enum(HIDING_CAUSES);
export const instantSchema = z.iso.datetime();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const idParamsSchema = z.object({ id: z.uuid() });

export const userSummarySchema = z
  .object({ id: z.uuid(), displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'UserSummary' });
export type UserSummary = z.infer<typeof userSummarySchema>;

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** User-typed text: trimmed, with its length counted in Unicode code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'must not contain NUL or an unpaired surrogate')
    .refine(
      (text) => isLengthBetween(text, minLength, maxLength),
      `length must be ${minLength}–${maxLength} characters`,
    )
    .meta({ minLength, maxLength });
}

/** A query parameter that may be repeated (`category=a&category=b`). */
export function createRepeatableSchema<Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> {
  return z.preprocess((value) => [value].flat(), z.array(item));
}
