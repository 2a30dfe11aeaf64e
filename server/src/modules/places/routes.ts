import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { citySchema, placeQuerySchema, placeSchema } from './schemas.ts';
import { listCities, searchPlaces } from './service.ts';

export const placeRoutes: Route[] = [
  defineRoute({
    operationId: 'listCities',
    summary: 'The 81 provinces: İstanbul, Ankara and İzmir, then the rest alphabetically',
    method: 'get',
    path: '/cities',
    access: 'anonymous',
    result: createPageSchema(citySchema),
    handle: ({ language }) => ({ items: listCities(language), nextCursor: null }),
  }),
  defineRoute({
    operationId: 'searchPlaces',
    summary: 'Provinces, districts, neighbourhoods and venues that match a name, best first',
    method: 'get',
    path: '/places',
    access: 'anonymous',
    query: placeQuerySchema,
    result: createPageSchema(placeSchema),
    handle: async ({ context, query, language }) => ({
      items: await searchPlaces(context.database, query, language),
      nextCursor: null,
    }),
  }),
];
