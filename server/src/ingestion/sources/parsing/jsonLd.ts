import type { CheerioAPI } from 'cheerio/slim';
import { z } from 'zod';
import {
  coordinateSchema,
  createLenientSchema,
  createLenientArraySchema,
  optionalTextSchema,
  parseJson,
  textSchema,
} from './schemas.ts';

const typedNodeSchema = z.looseObject({ '@type': z.string() });

/** Returns the page's top-level JSON-LD nodes whose `@type` matches `typePattern`. */
export function findJsonLdNodes($: CheerioAPI, typePattern: RegExp): unknown[] {
  const nodes = $('script[type="application/ld+json"]')
    .toArray()
    .flatMap((script) => parseJson($(script).text()));
  return createLenientArraySchema(typedNodeSchema)
    .parse(nodes)
    .filter((node) => typePattern.test(node['@type']));
}

/** JSON-LD allows a single value wherever it allows an array. */
export function createJsonLdListSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output[]> {
  return z
    .unknown()
    .optional()
    .transform((value): unknown => [value].flat())
    .pipe(createLenientArraySchema(schema));
}

export const performerNamesSchema = createJsonLdListSchema(
  z.object({ name: textSchema }).transform(({ name }) => name),
);

export const placeSchema = z
  .object({
    name: textSchema,
    address: createLenientSchema(
      z.object({
        streetAddress: optionalTextSchema,
        addressLocality: optionalTextSchema,
        addressRegion: optionalTextSchema,
      }),
    ),
    geo: createLenientSchema(z.object({ latitude: coordinateSchema, longitude: coordinateSchema })),
  })
  .transform(({ name, address, geo }) => ({
    name,
    cityName: address?.addressRegion ?? address?.addressLocality,
    address: address?.streetAddress,
    lat: geo?.latitude,
    lng: geo?.longitude,
  }));
