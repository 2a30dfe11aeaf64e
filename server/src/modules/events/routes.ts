import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createReader, eventCardSchema } from './eventCard.ts';
import { eventFiltersSchema } from './eventFilters.ts';
import { eventDetailSchema } from './schemas.ts';
import { countEvents, getEventDetail, listEvents } from './service.ts';

export const eventRoutes: Route[] = [
  defineRoute({
    operationId: 'listEvents',
    summary: 'Upcoming events that match the filters, in start order',
    method: 'get',
    path: '/events',
    access: 'public',
    query: eventFiltersSchema.safeExtend(pageQueryShape),
    result: createPageSchema(eventCardSchema),
    handle: (input) => listEvents(input.context.database, input.query, createReader(input)),
  }),
  defineRoute({
    operationId: 'countEvents',
    summary: 'Number of upcoming events that match the filters',
    method: 'get',
    path: '/events/count',
    access: 'public',
    query: eventFiltersSchema,
    result: z.object({ count: z.int() }),
    handle: async (input) => ({
      count: await countEvents(input.context.database, input.query, createReader(input)),
    }),
  }),
  defineRoute({
    operationId: 'getEvent',
    summary: 'One event with its ticket offers',
    method: 'get',
    path: '/events/:id',
    access: 'public',
    params: idParamsSchema,
    result: eventDetailSchema,
    handle: (input) => getEventDetail(input.context, input.params.id, createReader(input)),
  }),
];
