import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/client.ts';
import { ProblemError } from '../../http/problem.ts';
import { notifyEventChanged } from '../notifications/notify.ts';
import { lockRoom, type RoomMember } from './accessRepository.ts';
import { changeMessage, findConfirmedPoint, findMeetingPoint } from './messageRepository.ts';
import { assertHost, assertRoomOpen, requireRoomAccess } from './roomAccess.ts';
import type { ChatMessage, PointInput } from './schemas.ts';
import { announceMessage, sendMessage } from './sendMessage.ts';
import { appendSystemMessage } from './systemMessages.ts';

export function proposePoint(
  context: AppContext,
  member: RoomMember,
  { lat, lng, note, confirmed, clientMessageId }: PointInput,
): Promise<ChatMessage> {
  const content = { kind: 'meeting_point' as const, text: note, lat, lng, clientMessageId };
  return sendMessage(context, member, content, (transaction, point, access) => {
    if (!confirmed) return announceMessage(transaction, member, point);
    assertHost(access);
    return pinPoint(transaction, member, point, context.clock.getNow());
  });
}

/** Confirming the point that is already confirmed changes nothing. */
export function confirmPoint(
  { database, clock }: AppContext,
  member: RoomMember,
  messageId: string,
): Promise<ChatMessage> {
  return database.transaction(async (transaction) => {
    await lockRoom(transaction, member.eventId);
    const access = await requireRoomAccess(transaction, member);
    assertHost(access);
    assertRoomOpen(access);
    const point = await findMeetingPoint(transaction, member, messageId);
    if (!point) throw new ProblemError('not_found', `meeting point (${messageId}) does not exist`);
    return point.confirmed ? point : pinPoint(transaction, member, point, clock.getNow());
  });
}

async function pinPoint(
  transaction: Transaction,
  { eventId, userId }: RoomMember,
  point: ChatMessage,
  now: Date,
): Promise<ChatMessage> {
  const previous = await findConfirmedPoint(transaction, eventId);
  if (previous) await changeMessage(transaction, previous, { isConfirmed: false });
  const confirmedPoint = await changeMessage(transaction, point, { isConfirmed: true });
  await appendSystemMessage(transaction, { eventId, code: 'point_confirmed', actorId: userId, now });
  await notifyEventChanged(transaction, { eventId, changes: ['meeting_point'], actorId: userId, now });
  return confirmedPoint;
}
