import type { Transaction } from '../../db/client.ts';
import type { SystemCode } from '../../db/schema/messages.ts';
import { appendMessage } from './messageRepository.ts';
import { saveJoinedSequence } from './readPositionRepository.ts';

interface SystemMessageInput {
  eventId: string;
  code: SystemCode;
  /** Who joined, left or was removed; otherwise the host. */
  actorId: string | null;
  now: Date;
}

/**
 * Adds a line that each app renders in its own language, and returns the line's sequence.
 * The transaction must hold `lockRoom`.
 */
export async function appendSystemMessage(
  transaction: Transaction,
  { eventId, code, actorId, now }: SystemMessageInput,
): Promise<number> {
  const line = await appendMessage(transaction, {
    eventId,
    kind: 'system',
    systemCode: code,
    senderId: actorId,
    createdAt: now,
  });
  // Without a clientMessageId the insert cannot conflict.
  const { sequence } = line!;
  if (code === 'joined' && actorId)
    await saveJoinedSequence(transaction, { eventId, userId: actorId, sequence });
  return sequence;
}
