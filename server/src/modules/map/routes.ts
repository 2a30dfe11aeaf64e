import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { z } from 'zod';
import { createReader } from '../events/eventCard.ts';
import { markerQuerySchema, markerSchema, nearbyEventSchema, nearbyQuerySchema } from './schemas.ts';
import { listMarkers, listNearbyEvents } from './service.ts';

export const mapRoutes: Route[] = [
  defineRoute({
    operationId: 'listMapMarkers',
    summary: 'At most 80 pins and clusters for the filtered events in a viewport',
    method: 'get',
    path: '/events/map',
    access: 'public',
    query: markerQuerySchema,
    result: z.object({ items: z.array(markerSchema) }),
    handle: async (input) => ({
      items: await listMarkers(input.context.database, input.query, createReader(input)),
    }),
  }),
  defineRoute({
    operationId: 'listNearbyEvents',
    summary: 'Filtered events within bounds, nearest to the origin first',
    method: 'get',
    path: '/events/nearby',
    access: 'public',
    query: nearbyQuerySchema,
    result: createPageSchema(nearbyEventSchema),
    handle: (input) => listNearbyEvents(input.context.database, input.query, createReader(input)),
  }),
];
