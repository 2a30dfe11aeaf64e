import type { Executor } from '../../db/client.ts';
import {
  selectChangedMessages,
  selectSyncState,
  selectVisibleMessages,
  type SyncState,
} from './historyRepository.ts';
import { mapMessage, mapRemovedMessage } from './messageRow.ts';
import type { RoomMember } from './accessRepository.ts';
import { createAccessError } from './roomAccess.ts';
import type { MessageChanges, MessagePage } from './schemas.ts';

export const MAX_CHANGE_COUNT = 500;

/** Read before the messages, so that a concurrent change is repeated by the next catch-up, never skipped. */
async function requireSyncState(executor: Executor, member: RoomMember): Promise<SyncState> {
  const [syncState] = await selectSyncState(executor, member);
  if (!syncState) throw createAccessError(member);
  return syncState;
}

export async function listMessages(
  executor: Executor,
  member: RoomMember,
  { cursor, limit }: { cursor?: number; limit: number },
): Promise<MessagePage> {
  const syncState = await requireSyncState(executor, member);
  const rows = await selectVisibleMessages(executor, {
    ...member,
    beforeSequence: cursor,
    rowCount: limit + 1,
  });
  const items = rows.slice(0, limit).map(mapMessage);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)!.sequence) : null, ...syncState };
}

export async function listMessageChanges(
  executor: Executor,
  member: RoomMember,
  afterSequence: number,
): Promise<MessageChanges> {
  const syncState = await requireSyncState(executor, member);
  const rows = await selectChangedMessages(executor, member, afterSequence, MAX_CHANGE_COUNT + 1);
  if (rows.length > MAX_CHANGE_COUNT) return { items: [], isComplete: false, ...syncState };
  const items = rows.map((row) => (row.isVisible ? mapMessage(row) : mapRemovedMessage(row)));
  return { items, isComplete: true, ...syncState };
}
