import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getRoomMute, muteRoom, unmuteRoom } from './mutes.ts';
import { listReminders } from './reminders.ts';
import { countUnreadNotifications } from './repository.ts';
import {
  groupKeySchema,
  muteDurationSchema,
  notificationSchema,
  notificationTabSchema,
  pushSchema,
  reminderSchema,
  roomMuteSchema,
} from './schemas.ts';
import { listNotifications, listOutstandingPushes, readNotifications } from './service.ts';

export const notificationRoutes: Route[] = [
  defineRoute({
    operationId: 'listNotifications',
    summary: 'Notifications, newest first',
    method: 'get',
    path: '/notifications',
    access: 'member',
    query: z.strictObject({ tab: notificationTabSchema.default('all'), ...pageQueryShape }),
    result: createPageSchema(notificationSchema),
    handle: ({ context, viewer, query, language }) => listNotifications(context, viewer, query, language),
  }),
  defineRoute({
    operationId: 'countUnreadNotifications',
    summary: 'The number on the bell and on the app icon',
    method: 'get',
    path: '/notifications/unread-count',
    access: 'member',
    result: z.object({ count: z.int() }),
    handle: async ({ context, viewer }) => ({
      count: await countUnreadNotifications(context.database, viewer.id),
    }),
  }),
  defineRoute({
    operationId: 'markNotificationRead',
    summary: 'Mark one notification as read',
    method: 'post',
    path: '/notifications/read',
    access: 'member',
    body: z.strictObject({ groupKey: groupKeySchema }),
    handle: ({ context, viewer, body }) => readNotifications(context, viewer, body.groupKey),
  }),
  defineRoute({
    operationId: 'markAllNotificationsRead',
    summary: 'Mark all notifications as read',
    method: 'post',
    path: '/notifications/read-all',
    access: 'member',
    handle: ({ context, viewer }) => readNotifications(context, viewer),
  }),
  defineRoute({
    operationId: 'listPushes',
    summary: "The session's outstanding pushes; a device shows those it has not shown and clears the rest",
    method: 'get',
    path: '/pushes',
    access: 'member',
    result: z.object({ items: z.array(pushSchema) }),
    handle: async ({ context, viewer }) => ({ items: await listOutstandingPushes(context, viewer) }),
  }),
  defineRoute({
    operationId: 'listReminders',
    summary: 'The local reminders that a device should have scheduled',
    method: 'get',
    path: '/reminders',
    access: 'member',
    result: z.object({ items: z.array(reminderSchema) }),
    handle: async ({ context, viewer, language }) => ({
      items: await listReminders(context, viewer.id, language),
    }),
  }),
  defineRoute({
    operationId: 'getRoomMute',
    summary: 'Whether pushes from a room are muted',
    method: 'get',
    path: '/events/:id/mute',
    access: 'member',
    params: idParamsSchema,
    result: roomMuteSchema,
    handle: ({ context, viewer, params }) => getRoomMute(context, { eventId: params.id, userId: viewer.id }),
  }),
  defineRoute({
    operationId: 'muteRoom',
    summary: 'Mute the message and join pushes of a room',
    method: 'put',
    path: '/events/:id/mute',
    access: 'member',
    params: idParamsSchema,
    body: z.strictObject({ duration: muteDurationSchema }),
    result: roomMuteSchema,
    handle: ({ context, viewer, params, body }) =>
      muteRoom(context, { eventId: params.id, userId: viewer.id }, body.duration),
  }),
  defineRoute({
    operationId: 'unmuteRoom',
    summary: 'End the mute of a room',
    method: 'delete',
    path: '/events/:id/mute',
    access: 'member',
    params: idParamsSchema,
    result: roomMuteSchema,
    handle: ({ context, viewer, params }) => unmuteRoom(context, { eventId: params.id, userId: viewer.id }),
  }),
];
