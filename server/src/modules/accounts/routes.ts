import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';
import { revokeSession, signInWithGoogle } from './authentication.ts';
import { deleteAccount } from './deleteAccount.ts';
import { getUser, updateUser } from './profile.ts';
import { signInResultSchema, userChangesSchema, userSchema } from './schemas.ts';

export const accountRoutes: Route[] = [
  defineRoute({
    operationId: 'signInWithGoogle',
    summary: 'Exchanges a Google ID token for a session',
    method: 'post',
    path: '/auth/google',
    access: 'anonymous',
    body: z.strictObject({ idToken: z.string().min(1) }),
    result: signInResultSchema,
    handle: ({ context, body, language }) => signInWithGoogle(context, body.idToken, language),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Revokes the calling session, with its push token and sockets',
    method: 'post',
    path: '/auth/sign-out',
    access: 'session',
    handle: ({ context, viewer }) => revokeSession(context, viewer.sessionId),
  }),
  defineRoute({
    operationId: 'revokeSession',
    summary:
      "Completes an offline sign-out. A session's id is its token's `jti`, which only its holder knows",
    method: 'post',
    path: '/auth/revoke',
    access: 'anonymous',
    body: z.strictObject({ sessionId: z.uuid() }),
    handle: ({ context, body }) => revokeSession(context, body.sessionId),
  }),
  defineRoute({
    operationId: 'getMe',
    summary: "The caller's profile and settings",
    method: 'get',
    path: '/me',
    access: 'account',
    result: userSchema,
    handle: ({ context, viewer }) => getUser(context.database, viewer.id),
  }),
  defineRoute({
    operationId: 'updateMe',
    summary: "Changes the given fields of the caller's profile and settings",
    method: 'patch',
    path: '/me',
    access: 'account',
    body: userChangesSchema,
    result: userSchema,
    handle: ({ context, viewer, body }) => updateUser(context, viewer, body),
  }),
  defineRoute({
    operationId: 'deleteMe',
    summary: "Deletes the caller's account and cancels the upcoming meetups that they host",
    method: 'delete',
    path: '/me',
    access: 'session',
    query: z.strictObject({ eraseMessages: z.enum(['true', 'false']).optional() }),
    handle: ({ context, viewer, query }) =>
      deleteAccount(context, viewer.id, { shouldEraseText: query.eraseMessages === 'true' }),
  }),
];
