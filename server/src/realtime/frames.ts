import { z } from 'zod';
import { problemSchema } from '../http/problem.ts';
import {
  clientMessageIdSchema,
  messageSchema,
  pointInputShape,
  readInputShape,
  removedMessageSchema,
  textInputShape,
} from '../modules/chat/schemas.ts';
import { notificationFrameSchemas } from '../modules/notifications/frames.ts';

const eventId = z.uuid();

export const clientFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('auth'), token: z.string() }),
    z.object({ type: z.literal('ping') }),
    z.object({ type: z.literal('send'), eventId, ...textInputShape }),
    z.object({ type: z.literal('propose_point'), eventId, ...pointInputShape }),
    z.object({
      type: z.literal('confirm_point'),
      eventId,
      messageId: z.uuid(),
      clientMessageId: clientMessageIdSchema,
    }),
    z.object({ type: z.literal('read'), eventId, ...readInputShape }),
  ])
  .meta({ id: 'ClientFrame' });

export const serverFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('pong') }),
    z.object({ type: z.literal('ack'), clientMessageId: z.uuid().optional(), message: messageSchema }),
    z.object({
      type: z.literal('error'),
      clientMessageId: z.uuid().optional(),
      ...problemSchema.pick({ code: true, detail: true, reason: true, retryAfterSeconds: true }).shape,
    }),
    z.object({ type: z.literal('message'), message: messageSchema }),
    z.object({ type: z.literal('message_removed'), message: removedMessageSchema }),
    z.object({ type: z.literal('meeting_point'), eventId, message: messageSchema }),
    z.object({ type: z.literal('join'), eventId, userId: z.uuid() }),
    z.object({ type: z.literal('read'), eventId, userId: z.uuid(), sequence: z.int() }),
    z.object({ type: z.literal('room_revoked'), eventId }),
    z.object({ type: z.literal('rooms_reset') }),
    z.object({ type: z.literal('resync') }),
    ...notificationFrameSchemas,
  ])
  .meta({ id: 'ServerFrame' });

export type ClientFrame = z.infer<typeof clientFrameSchema>;
export type ServerFrame = z.infer<typeof serverFrameSchema>;
