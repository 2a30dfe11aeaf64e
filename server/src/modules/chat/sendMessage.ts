import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/client.ts';
import { ProblemError } from '../../http/problem.ts';
import { notifyMessage } from '../notifications/notify.ts';
import { lockRoom, type RoomMember } from './accessRepository.ts';
import { appendMessage, findSentMessage, type NewMessage } from './messageRepository.ts';
import { createCancellationError, requireRoomAccess, type RoomAccess } from './roomAccess.ts';
import type { ChatMessage, TextInput } from './schemas.ts';

type MessageContent = Pick<NewMessage, 'kind' | 'text' | 'lat' | 'lng' | 'clientMessageId'>;
type AppendHandler = (
  transaction: Transaction,
  message: ChatMessage,
  access: RoomAccess,
) => Promise<ChatMessage>;

export function sendText(context: AppContext, member: RoomMember, input: TextInput): Promise<ChatMessage> {
  const content = { kind: 'text' as const, text: input.text, clientMessageId: input.clientMessageId };
  return sendMessage(context, member, content, (transaction, message) =>
    announceMessage(transaction, member, message),
  );
}

export async function announceMessage(
  transaction: Transaction,
  { userId }: RoomMember,
  message: ChatMessage,
): Promise<ChatMessage> {
  const { eventId, sequence, createdAt } = message;
  await notifyMessage(transaction, { eventId, senderId: userId, sequence, now: new Date(createdAt) });
  return message;
}

/** Stores the message once per `clientMessageId`. `onAppend` runs in the transaction, and not for a resend. */
export function sendMessage(
  { database, clock }: AppContext,
  member: RoomMember,
  content: MessageContent,
  onAppend: AppendHandler,
): Promise<ChatMessage> {
  return database.transaction(async (transaction) => {
    await lockRoom(transaction, member.eventId);
    const access = await requireRoomAccess(transaction, member);
    const values = {
      ...content,
      eventId: member.eventId,
      senderId: member.userId,
      createdAt: clock.getNow(),
    };
    const message = access.isCancelled ? undefined : await appendMessage(transaction, values);
    if (message) return onAppend(transaction, message, access);

    // A resend is acknowledged even if the event was cancelled in between.
    const original = await findOriginal(transaction, member, content);
    if (!original) throw createCancellationError();
    return original;
  });
}

async function findOriginal(
  transaction: Transaction,
  { eventId, userId }: RoomMember,
  { clientMessageId, text }: MessageContent,
): Promise<ChatMessage | undefined> {
  if (!clientMessageId) return undefined;
  const original = await findSentMessage(transaction, userId, clientMessageId);
  if (original && (original.eventId !== eventId.toLowerCase() || original.text !== text))
    throw new ProblemError('conflict', `clientMessageId (${clientMessageId}) belongs to a different message`);
  return original;
}
