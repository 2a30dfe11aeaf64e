import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createReader, eventCardSchema } from '../events/eventCard.ts';
import { getPriceHistory } from './priceHistory.ts';
import { listProductionDates } from './productionDates.ts';
import { priceHistorySchema } from './schemas.ts';

export const priceRoutes: Route[] = [
  defineRoute({
    operationId: 'getPriceHistory',
    summary: "An event's lowest price over time",
    method: 'get',
    path: '/events/:id/price-history',
    access: 'public',
    params: idParamsSchema,
    result: priceHistorySchema,
    handle: (input) => getPriceHistory(input.context.database, input.params.id, createReader(input)),
  }),
  defineRoute({
    operationId: 'listProductionDates',
    summary: 'Upcoming performances of the same production',
    method: 'get',
    path: '/events/:id/dates',
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: createPageSchema(eventCardSchema),
    handle: (input) =>
      listProductionDates(input.context.database, input.params.id, input.query, createReader(input)),
  }),
];
