import { z } from 'zod';
import { EVENT_CHANGES, NOTIFICATION_TYPES } from '../../db/schema/notifications.ts';
import { categorySchema, instantSchema } from '../../http/schemas.ts';

const notificationTypeSchema = z.enum(NOTIFICATION_TYPES).meta({ id: 'NotificationType' });

export const groupKeySchema = z
  .string()
  .regex(/^[\w:-]{1,100}$/)
  .meta({ description: 'Identifies a notification within one account, in the list and in pushes.' });

const targetSchema = z
  .object({ kind: z.enum(['room', 'event', 'artist']), id: z.uuid() })
  .meta({ id: 'NotificationTarget' });
export type NotificationTarget = z.infer<typeof targetSchema>;

const contentShape = {
  groupKey: groupKeySchema,
  type: notificationTypeSchema,
  title: z.string(),
  body: z.string(),
  target: targetSchema.nullable().meta({ description: 'Null when the event can no longer be opened.' }),
};

export const notificationSchema = z
  .object({
    id: z.uuid(),
    ...contentShape,
    refId: z.uuid().meta({ description: 'The id of the event.' }),
    change: z.enum(EVENT_CHANGES).nullable(),
    count: z.int().meta({ description: 'Messages (up to 100), joiners or dates in this row; otherwise 1.' }),
    category: categorySchema,
    imageUrl: z.string().nullable(),
    read: z.boolean(),
    createdAt: instantSchema.meta({ description: 'The time of the latest cause.' }),
  })
  .meta({ id: 'NotificationItem' });
export type NotificationItem = z.infer<typeof notificationSchema>;

const pushMessageSchema = z.object({ senderName: z.string(), text: z.string(), sentAt: instantSchema });

export const pushSchema = z
  .object({
    ...contentShape,
    revision: z.int().meta({ description: 'A higher revision replaces the push with the same groupKey.' }),
    createdAt: instantSchema,
    conversation: z
      .object({ title: z.string(), messages: z.array(pushMessageSchema), canReply: z.boolean() })
      .nullable()
      .meta({ description: 'For type `message`: the latest unread messages, oldest first.' }),
  })
  .meta({ id: 'Push' });
export type Push = z.infer<typeof pushSchema>;

export const notificationTabSchema = z
  .enum(['all', 'messages', 'joins', 'events'])
  .meta({ id: 'NotificationTab' });
export type NotificationTab = z.infer<typeof notificationTabSchema>;

export const muteDurationSchema = z
  .enum(['one_hour', 'eight_hours', 'indefinite'])
  .meta({ id: 'MuteDuration' });
export type MuteDuration = z.infer<typeof muteDurationSchema>;

export const roomMuteSchema = z
  .object({
    isMuted: z.boolean(),
    endsAt: instantSchema.nullable().meta({ description: 'Null when not muted, or muted indefinitely.' }),
  })
  .meta({ id: 'RoomMute' });
export type RoomMute = z.infer<typeof roomMuteSchema>;

export const reminderSchema = z
  .object({
    id: z.string(),
    eventId: z.uuid(),
    title: z.string(),
    body: z.string(),
    firesAt: instantSchema,
  })
  .meta({ id: 'Reminder' });
export type Reminder = z.infer<typeof reminderSchema>;
