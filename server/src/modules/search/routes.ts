import { z } from 'zod';
import { createPageSchema, pageQuerySchema, pageQueryShape } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createReader, eventCardSchema } from '../events/eventCard.ts';
import { searchQuerySchema, searchResultsSchema } from './schemas.ts';
import { listVenueEvents, searchCatalogue } from './service.ts';

export const searchRoutes: Route[] = [
  defineRoute({
    operationId: 'searchCatalogue',
    summary: 'Upcoming events, artists and venues that match the query, best match first',
    method: 'get',
    path: '/search',
    access: 'public',
    query: z.strictObject({ q: searchQuerySchema, ...pageQueryShape }),
    result: searchResultsSchema,
    handle: (input) => searchCatalogue(input.context.database, input.query, createReader(input)),
  }),
  defineRoute({
    operationId: 'listVenueEvents',
    summary: "A venue's upcoming events, in start order",
    method: 'get',
    path: '/venues/:id/events',
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: createPageSchema(eventCardSchema),
    handle: (input) =>
      listVenueEvents(input.context.database, input.params.id, input.query, createReader(input)),
  }),
];
