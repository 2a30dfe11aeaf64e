import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createReader } from '../events/eventCard.ts';
import { eventDetailSchema } from '../events/schemas.ts';
import { deleteFavourite, selectFavouriteStates } from './repository.ts';
import { addFavourite, listFavourites, setPriceAlert } from './service.ts';

const favouriteParamsSchema = z.object({ eventId: z.uuid() });
const favouriteStateSchema = z
  .object({ eventId: z.uuid(), hasPriceAlert: z.boolean() })
  .meta({ id: 'FavouriteState' });

export const favouriteRoutes: Route[] = [
  defineRoute({
    operationId: 'listFavourites',
    summary: "The caller's saved events with their details for offline reading: upcoming first, then past",
    method: 'get',
    path: '/favourites',
    access: 'member',
    query: pageQuerySchema,
    result: createPageSchema(eventDetailSchema),
    handle: (input) => listFavourites(input.context, input.viewer.id, input.query, createReader(input)),
  }),
  defineRoute({
    operationId: 'listFavouriteStates',
    summary: 'The id and price alert setting of every event that the caller has saved',
    method: 'get',
    path: '/favourites/states',
    access: 'member',
    result: z.object({ items: z.array(favouriteStateSchema) }),
    handle: async ({ context, viewer }) => ({
      items: await selectFavouriteStates(context.database, viewer.id),
    }),
  }),
  defineRoute({
    operationId: 'addFavourite',
    summary: 'Save an event; idempotent. A new favourite has its price alert enabled',
    method: 'put',
    path: '/favourites/:eventId',
    access: 'member',
    params: favouriteParamsSchema,
    handle: ({ context, viewer, params }) => addFavourite(context, { userId: viewer.id, ...params }),
  }),
  defineRoute({
    operationId: 'removeFavourite',
    summary: 'Remove a saved event; idempotent',
    method: 'delete',
    path: '/favourites/:eventId',
    access: 'member',
    params: favouriteParamsSchema,
    handle: ({ context, viewer, params }) =>
      deleteFavourite(context.database, { userId: viewer.id, ...params }),
  }),
  defineRoute({
    operationId: 'setPriceAlert',
    summary: "Switch an event's price alert; enabling it also saves the event",
    method: 'put',
    path: '/favourites/:eventId/price-alert',
    access: 'member',
    params: favouriteParamsSchema,
    body: z.strictObject({ isEnabled: z.boolean() }),
    handle: ({ context, viewer, params, body }) =>
      setPriceAlert(context, { userId: viewer.id, ...params }, body.isEnabled),
  }),
];
