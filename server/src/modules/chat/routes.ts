import { z } from 'zod';
import { pageQuerySchema, pageQueryShape } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createReader } from '../events/eventCard.ts';
import { listMessageChanges, listMessages } from './history.ts';
import { markRoomRead } from './markRoomRead.ts';
import type { RoomMember } from './accessRepository.ts';
import { getChatRoom, listChats } from './rooms.ts';
import {
  chatPageSchema,
  chatRoomSchema,
  messageChangesSchema,
  messagePageSchema,
  messageSchema,
  readInputShape,
  sequenceParameterSchema,
  textInputShape,
} from './schemas.ts';
import { sendText } from './sendMessage.ts';

function getMember({ params, viewer }: { params: { id: string }; viewer: { id: string } }): RoomMember {
  return { eventId: params.id, userId: viewer.id };
}

export const chatRoutes: Route[] = [
  defineRoute({
    operationId: 'listChats',
    summary: "The caller's rooms, latest activity first",
    method: 'get',
    path: '/chats',
    access: 'member',
    query: pageQuerySchema,
    result: chatPageSchema,
    handle: (input) => listChats(input.context.database, input.viewer.id, input.query, createReader(input)),
  }),
  defineRoute({
    operationId: 'getChatRoom',
    summary: "One room's event, meeting point and read positions",
    method: 'get',
    path: '/chats/:id',
    access: 'member',
    params: idParamsSchema,
    result: chatRoomSchema,
    handle: (input) => getChatRoom(input.context.database, getMember(input), createReader(input)),
  }),
  defineRoute({
    operationId: 'listMessages',
    summary: "A room's messages, newest first",
    method: 'get',
    path: '/events/:id/messages',
    access: 'member',
    params: idParamsSchema,
    query: z.strictObject({
      ...pageQueryShape,
      cursor: sequenceParameterSchema
        .optional()
        .meta({ description: 'Lists messages with a lower sequence.' }),
    }),
    result: messagePageSchema,
    handle: (input) => listMessages(input.context.database, getMember(input), input.query),
  }),
  defineRoute({
    operationId: 'listMessageChanges',
    summary: 'Messages created or changed after a change sequence',
    method: 'get',
    path: '/events/:id/messages/changes',
    access: 'member',
    params: idParamsSchema,
    query: z.strictObject({ after: sequenceParameterSchema }),
    result: messageChangesSchema,
    handle: (input) => listMessageChanges(input.context.database, getMember(input), input.query.after),
  }),
  defineRoute({
    operationId: 'sendMessage',
    summary: 'Send a text message without a socket',
    method: 'post',
    path: '/events/:id/messages',
    access: 'member',
    params: idParamsSchema,
    body: z.strictObject(textInputShape),
    result: messageSchema,
    status: 201,
    handle: (input) => sendText(input.context, getMember(input), input.body),
  }),
  defineRoute({
    operationId: 'markRoomRead',
    summary: "Move the caller's read position forward",
    method: 'post',
    path: '/events/:id/messages/read',
    access: 'member',
    params: idParamsSchema,
    body: z.strictObject(readInputShape),
    handle: (input) => markRoomRead(input.context, getMember(input), input.body.sequence),
  }),
];
