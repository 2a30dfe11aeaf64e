import type { Transaction } from '../../db/client.ts';
import { publishFrame, resetCachedRooms } from '../../realtime/publish.ts';
import { changeUserMessages, detachUserMessages } from './senderRepository.ts';

/**
 * Makes cached copies of a user's messages take a new name or avatar. It locks the user's rooms, so call it
 * before updating the user row.
 */
export async function refreshUserMessages(transaction: Transaction, userId: string): Promise<void> {
  await publishFrame(transaction, await changeUserMessages(transaction, userId), { type: 'resync' });
}

/**
 * Detaches a user's messages from the account and marks them changed, so that cached copies lose the name.
 * Call it last before deleting the user row: a line appended later would not be marked.
 */
export async function anonymizeUserMessages(
  transaction: Transaction,
  userId: string,
  options: { shouldEraseText: boolean },
): Promise<void> {
  await resetCachedRooms(transaction, await detachUserMessages(transaction, userId, options));
}
