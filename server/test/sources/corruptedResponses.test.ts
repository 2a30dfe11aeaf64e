import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { RequestFailedError } from '../../src/ingestion/sources/http/errors.ts';
import type { SiteId } from '../../src/vocabulary.ts';
import * as biletinial from './fixtures/biletinial.ts';
import * as bubilet from './fixtures/bubilet.ts';
import { SITE_FIXTURES } from './fixtures/sites.ts';
import { collectListings } from './support/crawlSite.ts';
import { createSiteOrigins, serializeBody, type Routes } from './support/siteServer.ts';

const SEED = 20261127;
const RUN_COUNT = 300;
const SITE_ORIGINS = createSiteOrigins('http://127.0.0.1');

// One city keeps a run to a few requests.
vi.mock('../../src/modules/places/cities.ts', async (importOriginal) => {
  const cities = await importOriginal<typeof import('../../src/modules/places/cities.ts')>();
  return { ...cities, CITIES: [cities.getCity(38)] };
});
vi.mock('../../src/ingestion/sources/biletinial/cities.ts', () => ({
  BILETINIAL_CITIES: [{ cityId: 38, siteCityId: 83, slug: 'kayseri' }],
}));

const ROUTE_OVERRIDES: Partial<Record<SiteId, Routes>> = {
  biletinial: {
    [biletinial.LISTING_ROUTE]: { hasMore: false, items: [biletinial.createItem()] },
    [biletinial.CITY_PAGE_ROUTE]: biletinial.createCityPage(),
    [biletinial.EVENT_PAGE_ROUTE]: biletinial.createEventPage(
      [biletinial.createJsonLdEvent()],
      biletinial.createMicrodataRow(),
      biletinial.createPanelRow({ id: 8802, time: '15:00' }),
    ),
  },
  bubilet: { [bubilet.CITY_PAGE_ROUTE]: bubilet.createCityPage([bubilet.createEvent()]) },
};

const storableTextSchema = z.string().regex(/^[^\0\p{Surrogate}]+$/u);
const priceSchema = z.int32().nonnegative();
const timeSchema = z.date().min(new Date('2000-01-01')).max(new Date('2100-01-01'));
const listingSchema = z
  .object({
    listingId: storableTextSchema,
    performanceId: storableTextSchema.nullable(),
    url: z.url({
      protocol: /^https$/,
      hostname: /^(www\.)?(biletix|biletinial|bubilet|passo|mobilet)\.com(\.tr)?$/,
    }),
    title: storableTextSchema.max(300),
    description: z.record(z.string(), storableTextSchema),
    artistNames: z.array(storableTextSchema),
    imageUrls: z.array(z.url({ protocol: /^https$/ }).and(storableTextSchema)),
    venue: z.object({
      name: storableTextSchema.max(300),
      cityId: z.int().min(1).max(81),
      district: storableTextSchema.nullable(),
      address: storableTextSchema.nullable(),
      coordinates: z
        .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
        .nullable(),
    }),
    startsAt: timeSchema,
    endsAt: timeSchema.nullable(),
    priceMinKurus: priceSchema.nullable(),
    priceMaxKurus: priceSchema.nullable(),
    tiers: z.array(z.object({ name: storableTextSchema, priceKurus: priceSchema })),
  })
  .refine(({ priceMinKurus, priceMaxKurus }) => (priceMaxKurus ?? Infinity) >= (priceMinKurus ?? 0))
  .refine(({ startsAt, endsAt }) => !endsAt || endsAt > startsAt);

const SCALAR_PATTERN = /(?<=[:[,])(?:"[^"]*"|[\d.]+|true|false|null)(?=[,\]}])/g;
const replacementValues = fc.oneof(
  fc.constantFrom(
    ...['null', '[]', '{}', '""', 'true', '-1', '1e999', '9007199254740993', '2147483648', '0.001'],
    ...[
      '"\\u0000"',
      '"a\\u0000b"',
      '"a\\ud83d"',
      '"&#0;&#xD800;a"',
      '"2026-02-30T20:00:00"',
      '"9999-12-31T23:59:59Z"',
    ],
    ...['"//other.example/a"', '"@other.example"', '"javascript:alert(1)"', '"__proto__"'],
    JSON.stringify(`${'a'.repeat(299)}🎻`),
  ),
  fc.json({ maxDepth: 2 }),
);

/** Each mutation edits a response at a relative position from 0 to 1. */
const mutations = fc.oneof(
  {
    weight: 6,
    arbitrary: replacementValues.map((value) => (text: string, position: number) => {
      const matches = [...text.matchAll(SCALAR_PATTERN)];
      const match = matches[Math.floor(position * matches.length)];
      return match ? text.slice(0, match.index) + value + text.slice(match.index + match[0].length) : text;
    }),
  },
  {
    weight: 2,
    arbitrary: fc
      .constantFrom('\0', '\\u0000', '\\udc00', '&#0;', '9'.repeat(30), '"', '<', ']')
      .map((insertion) => (text: string, position: number) => {
        const index = Math.floor(position * text.length);
        return text.slice(0, index) + insertion + text.slice(index);
      }),
  },
  {
    weight: 1,
    arbitrary: fc.constant((text: string, position: number) => text.slice(0, position * text.length)),
  },
);
const positions = fc.noBias(fc.nat(9999)).map((value) => value / 10_000);

function serveFromMemory(bodies: Map<string, string>): void {
  vi.stubGlobal('fetch', (url: string) => {
    const body = bodies.get(new URL(url).pathname.slice(1));
    return Promise.resolve(new Response(body, { status: body === undefined ? 404 : 200 }));
  });
}

afterEach(() => {
  vi.unstubAllGlobals();
});

describe.each(SITE_FIXTURES)('$siteId', ({ siteId, createRoutes }) => {
  it('yields only storable listings from mutated or truncated responses', async () => {
    const routes = createRoutes(ROUTE_OVERRIDES[siteId]);
    const edits = fc.tuple(fc.constantFrom(...Object.keys(routes)), mutations, positions);
    let listingCount = 0;

    await fc.assert(
      fc.asyncProperty(fc.array(edits, { minLength: 1, maxLength: 5 }), async (editList) => {
        const bodies = new Map(Object.entries(routes).map(([route, body]) => [route, serializeBody(body)]));
        for (const [route, mutate, position] of editList)
          bodies.set(route, mutate(bodies.get(route) ?? '', position));
        serveFromMemory(bodies);

        const result = await collectListings(siteId, { siteOrigins: SITE_ORIGINS }).catch(
          (error: unknown) => {
            if (!(error instanceof RequestFailedError)) throw error;
          },
        );
        expect(result?.malformedItems.join() ?? '').not.toContain('unhandled error');
        listingCount += z.array(listingSchema).parse(result?.listings ?? []).length;
      }),
      { seed: SEED, numRuns: RUN_COUNT },
    );
    expect(listingCount).toBeGreaterThan(RUN_COUNT / 3);
  });
});
