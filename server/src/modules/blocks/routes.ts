import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { blockedUserSchema, blockParamsSchema, blockRevisionSchema } from './schemas.ts';
import { blockUser, getBlockRevision, listBlockedUsers, unblockUser } from './service.ts';

export const blockRoutes: Route[] = [
  defineRoute({
    operationId: 'listBlockedUsers',
    summary: 'List the users whom the caller has blocked, newest first',
    method: 'get',
    path: '/blocks',
    access: 'member',
    query: pageQuerySchema,
    result: createPageSchema(blockedUserSchema),
    handle: ({ context, viewer, query }) => listBlockedUsers(context.database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'getBlockRevision',
    summary: 'Get a value that changes with every block or unblock by or of the caller',
    method: 'get',
    path: '/blocks/revision',
    access: 'member',
    result: blockRevisionSchema,
    handle: async ({ context, viewer }) => ({ revision: await getBlockRevision(context, viewer.id) }),
  }),
  defineRoute({
    operationId: 'blockUser',
    summary: "Block a user and end either one's attendance at the other's upcoming meetups; idempotent",
    method: 'put',
    path: '/blocks/:userId',
    access: 'member',
    params: blockParamsSchema,
    handle: ({ context, viewer, params }) =>
      blockUser(context, { blockerId: viewer.id, blockedId: params.userId }),
  }),
  defineRoute({
    operationId: 'unblockUser',
    summary: "Remove the caller's block of a user; idempotent",
    method: 'delete',
    path: '/blocks/:userId',
    access: 'member',
    params: blockParamsSchema,
    handle: ({ context, viewer, params }) =>
      unblockUser(context, { blockerId: viewer.id, blockedId: params.userId }),
  }),
];
