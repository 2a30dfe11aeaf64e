import { z } from 'zod';

/** For a field that a listing can do without: null, absent and invalid values all become undefined. */
export function createLenientSchema<Output>(
  schema: z.ZodType<Output>,
): z.ZodOptional<z.ZodType<Output | undefined>> {
  return schema.optional().catch(undefined).optional();
}

/** For a list that a listing can do without: invalid elements are dropped and a non-array is empty. */
export function createLenientArraySchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output[]> {
  return z
    .array(createLenientSchema(schema))
    .catch([])
    .transform((items) => items.filter((item) => item !== undefined));
}

export const textSchema = z.string().trim().min(1);
export const optionalTextSchema = createLenientSchema(textSchema);
export const numberSchema = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d+(\.\d+)?$/)
    .transform(Number)
    .pipe(z.number()),
]);
export const flagSchema = z.boolean().catch(false);
export const itemsSchema = z.array(z.unknown());

/** Without a usable total, paging continues until an empty page. */
export const totalSchema = numberSchema.catch(Infinity);

/** An id or slug that is interpolated into a URL path, kept exactly as the site wrote it. */
export const pathSegmentSchema = z
  .union([z.string(), z.int().nonnegative().transform(String)])
  .pipe(z.string().regex(/^(?!\.+$)[^\s/\\?#\p{Control}\p{Surrogate}]{1,300}$/u));

export const coordinateSchema = createLenientSchema(
  z.union([z.number(), textSchema.transform((text) => Number(text.replace(',', '.')))]).pipe(z.number()),
);

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map((issue) => `invalid ${issue.path.join('.') || 'value'} (${issue.message})`)
    .join('; ');
}
