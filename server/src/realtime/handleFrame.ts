import type { AppContext } from '../context.ts';
import { assertAccess } from '../http/authorize.ts';
import { ProblemError } from '../http/problem.ts';
import { authenticateSession } from '../modules/accounts/sessions.ts';
import { markRoomRead } from '../modules/chat/markRoomRead.ts';
import { confirmPoint, proposePoint } from '../modules/chat/meetingPoints.ts';
import type { ChatMessage } from '../modules/chat/schemas.ts';
import { sendText } from '../modules/chat/sendMessage.ts';
import type { ClientFrame, ServerFrame } from './frames.ts';

/** Handles a frame that follows `auth` and returns the reply. Like a request, each write checks the session. */
export async function handleFrame(
  context: AppContext,
  sessionId: string,
  frame: ClientFrame,
): Promise<ServerFrame | undefined> {
  if (frame.type === 'auth') throw new ProblemError('invalid_input', 'socket is already authenticated');
  if (frame.type === 'ping') return { type: 'pong' };

  const viewer = await authenticateSession(context, sessionId);
  assertAccess(viewer, 'member');
  const member = { eventId: frame.eventId, userId: viewer.id };
  switch (frame.type) {
    case 'send':
      return createAck(frame, await sendText(context, member, frame));
    case 'propose_point':
      return createAck(frame, await proposePoint(context, member, frame));
    case 'confirm_point':
      return createAck(frame, await confirmPoint(context, member, frame.messageId));
    case 'read':
      await markRoomRead(context, member, frame.sequence);
      return undefined;
  }
}

function createAck({ clientMessageId }: { clientMessageId?: string }, message: ChatMessage): ServerFrame {
  return { type: 'ack', clientMessageId, message };
}
