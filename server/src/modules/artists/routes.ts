import { z } from 'zod';
import { createPageSchema, pageQuerySchema, pageQueryShape } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createReader, eventCardSchema } from '../events/eventCard.ts';
import { artistSchema } from '../events/schemas.ts';
import { searchQuerySchema } from '../search/schemas.ts';
import { selectFollowedArtists } from './repository.ts';
import { getArtist, listArtistEvents, listArtists, setFollow } from './service.ts';

const artistListSchema = z.object({ items: z.array(artistSchema) });
const followParamsSchema = z.object({ artistId: z.uuid() });

export const artistRoutes: Route[] = [
  defineRoute({
    operationId: 'listArtists',
    summary: 'Artists that match the query, or without one the most followed artists with an upcoming event',
    method: 'get',
    path: '/artists',
    access: 'public',
    query: z.strictObject({ q: searchQuerySchema.optional(), limit: pageQueryShape.limit }),
    result: artistListSchema,
    handle: async ({ context, query }) => ({ items: await listArtists(context, query) }),
  }),
  defineRoute({
    operationId: 'getArtist',
    summary: 'One artist',
    method: 'get',
    path: '/artists/:id',
    access: 'public',
    params: idParamsSchema,
    result: artistSchema,
    handle: ({ context, params }) => getArtist(context.database, params.id),
  }),
  defineRoute({
    operationId: 'listArtistEvents',
    summary: "An artist's upcoming events, in start order",
    method: 'get',
    path: '/artists/:id/events',
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: createPageSchema(eventCardSchema),
    handle: (input) =>
      listArtistEvents(input.context.database, input.params.id, input.query, createReader(input)),
  }),
  defineRoute({
    operationId: 'listFollowedArtists',
    summary: 'Every artist that the caller follows, by name',
    method: 'get',
    path: '/follows',
    access: 'member',
    result: artistListSchema,
    handle: async ({ context, viewer }) => ({
      items: await selectFollowedArtists(context.database, viewer.id),
    }),
  }),
  defineRoute({
    operationId: 'followArtist',
    summary: 'Follow an artist; idempotent',
    method: 'put',
    path: '/follows/:artistId',
    access: 'member',
    params: followParamsSchema,
    handle: ({ context, viewer, params }) => setFollow(context, { userId: viewer.id, ...params }, true),
  }),
  defineRoute({
    operationId: 'unfollowArtist',
    summary: 'Stop following an artist; idempotent',
    method: 'delete',
    path: '/follows/:artistId',
    access: 'member',
    params: followParamsSchema,
    handle: ({ context, viewer, params }) => setFollow(context, { userId: viewer.id, ...params }, false),
  }),
];
