import type { Transaction } from '../../db/client.ts';
import { resetCachedRooms } from '../../realtime/publish.ts';
import { detachUserMessages } from './anonymizationRepository.ts';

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
