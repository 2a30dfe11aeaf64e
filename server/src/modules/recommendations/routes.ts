import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';
import { createReader } from '../events/eventCard.ts';
import { recommendationQuerySchema, recommendationSchema } from './schemas.ts';
import { listRecommendations } from './service.ts';

export const recommendationRoutes: Route[] = [
  defineRoute({
    operationId: 'listRecommendations',
    summary: "The ten best-scoring productions; a member's account overrides the query parameters",
    method: 'get',
    path: '/recommendations',
    access: 'public',
    query: recommendationQuerySchema,
    result: z.object({ items: z.array(recommendationSchema) }),
    handle: async (input) => ({
      items: await listRecommendations(input.context.database, input.query, createReader(input)),
    }),
  }),
];
