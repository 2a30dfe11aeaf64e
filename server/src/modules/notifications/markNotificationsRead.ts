import type { Transaction } from '../../db/client.ts';
import { publishFrame } from '../../realtime/publish.ts';
import { updateReadState, type ReadScope } from './readStateRepository.ts';

/** Marks the user's notifications within `scope` as read, on all of the user's devices. */
export async function markNotificationsRead(
  transaction: Transaction,
  userId: string,
  scope: ReadScope,
): Promise<void> {
  if (await updateReadState(transaction, userId, scope))
    await publishFrame(transaction, [userId], { type: 'notifications_changed', cause: 'read' });
}
