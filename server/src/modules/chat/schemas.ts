import { z } from 'zod';
import { MESSAGE_KINDS, SYSTEM_CODES } from '../../db/schema/messages.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  hidingCauseSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.ts';
import { MAX_MESSAGE_LENGTH, MAX_POINT_NOTE_LENGTH } from '../../text/textLimits.ts';
import { eventCardSchema } from '../events/eventCard.ts';

const MAX_SEQUENCE = 2 ** 31 - 1;

export const sequenceParameterSchema = z.coerce.number().int().min(0).max(MAX_SEQUENCE);

export const clientMessageIdSchema = z
  .uuid()
  .optional()
  .meta({ description: 'Repeating a request with the same id returns the first message.' });

export const textInputShape = {
  text: createTextSchema(1, MAX_MESSAGE_LENGTH),
  clientMessageId: clientMessageIdSchema,
};

export const pointInputShape = {
  lat: latitudeSchema,
  lng: longitudeSchema,
  note: createTextSchema(0, MAX_POINT_NOTE_LENGTH),
  confirmed: z.boolean().optional().meta({ description: 'Pins the point at once. Only for the host.' }),
  clientMessageId: clientMessageIdSchema,
};

export const readInputShape = {
  sequence: z
    .int()
    .min(0)
    .max(MAX_SEQUENCE)
    .optional()
    .meta({ description: 'Defaults to the latest message.' }),
};

const messageVersionShape = {
  id: z.uuid(),
  eventId: z.uuid(),
  sequence: z.int().meta({ description: 'Orders the messages of a room. Not contiguous.' }),
  changeSequence: z.int().meta({ description: 'Of two versions of a message, the higher is the newer.' }),
};

export const messageSchema = z
  .object({
    ...messageVersionShape,
    kind: z.enum(MESSAGE_KINDS),
    clientMessageId: z.uuid().nullable(),
    senderId: z.uuid().nullable().meta({ description: 'Null for a deleted user.' }),
    senderName: z.string().nullable(),
    senderAvatarUrl: z.string().nullable(),
    text: z.string().nullable().meta({ description: 'Null for a system line and for erased text.' }),
    systemCode: z.enum(SYSTEM_CODES).nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    confirmed: z.boolean(),
    hidden: z.boolean().meta({ description: 'Only the author receives a hidden message.' }),
    hiddenBy: hidingCauseSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'ChatMessage' });

export const removedMessageSchema = z
  .object({ ...messageVersionShape, kind: z.literal('removed') })
  .meta({ id: 'RemovedMessage', description: 'Replaces a message that the caller may no longer see.' });

const syncStateShape = {
  changeSequence: z.int().meta({ description: 'The value of `after` for the next catch-up.' }),
  visibilityKey: z
    .string()
    .meta({ description: 'Differs after a block or suspension; cached history must then be discarded.' }),
};

export const messagePageSchema = createPageSchema(messageSchema)
  .extend(syncStateShape)
  .meta({ id: 'MessagePage' });

export const messageChangesSchema = z
  .object({
    items: z.array(z.union([messageSchema, removedMessageSchema])),
    isComplete: z.boolean().meta({ description: 'False when there are too many changes to list.' }),
    ...syncStateShape,
  })
  .meta({ id: 'MessageChanges' });

const chatSummarySchema = z
  .object({
    eventId: z.uuid(),
    event: eventCardSchema,
    lastMessage: messageSchema.nullable(),
    lastActivityAt: instantSchema,
    unreadCount: z.int(),
  })
  .meta({ id: 'ChatSummary' });

export const chatPageSchema = createPageSchema(chatSummarySchema)
  .extend({ totalUnreadCount: z.int().meta({ description: 'Over all rooms, not only this page.' }) })
  .meta({ id: 'ChatPage' });

export const chatRoomSchema = z
  .object({
    event: eventCardSchema,
    isHost: z.boolean(),
    meetingPoint: messageSchema.nullable(),
    unreadCount: z.int(),
    lastReadSequence: z.int(),
    othersReadSequence: z.int().meta({ description: 'The furthest that another attendee has read.' }),
  })
  .meta({ id: 'ChatRoom' });

export type TextInput = z.infer<z.ZodObject<typeof textInputShape>>;
export type PointInput = z.infer<z.ZodObject<typeof pointInputShape>>;
export type ChatMessage = z.infer<typeof messageSchema>;
export type RemovedMessage = z.infer<typeof removedMessageSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type MessageChanges = z.infer<typeof messageChangesSchema>;
export type ChatPage = z.infer<typeof chatPageSchema>;
export type ChatRoom = z.infer<typeof chatRoomSchema>;
