import { createHmac } from 'node:crypto';
import type { AppContext } from '../../context.ts';
import type { Executor, Transaction } from '../../db/client.ts';
import {
  createPage,
  decodeCursor,
  instantCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { ProblemError } from '../../http/problem.ts';
import { lockMember } from '../accounts/repository.ts';
import { endAttendance } from '../meetups/attendanceService.ts';
import { announceVisibilityChange } from '../visibility/announceVisibilityChange.ts';
import {
  deleteBlock,
  insertBlock,
  lockHostedMeetups,
  selectBlockedUsers,
  selectBlockState,
  type BlockKey,
} from './repository.ts';
import type { BlockedUser } from './schemas.ts';

export async function blockUser({ database, clock }: AppContext, key: BlockKey): Promise<void> {
  const { blockerId, blockedId } = key;
  if (blockerId === blockedId) throw new ProblemError('invalid_input', "userId must not be the caller's id");
  const now = clock.getNow();

  await database.transaction(async (transaction) => {
    await endMutualAttendance(transaction, key, now);
    if (!(await lockMember(transaction, blockedId)))
      throw new ProblemError('not_found', `user (${blockedId}) does not exist`);
    if (await insertBlock(transaction, key, now))
      await announceVisibilityChange(transaction, [blockerId, blockedId]);
  });
  // A meetup that was created during the first transaction was not locked by it, and may have been joined.
  await database.transaction((transaction) => endMutualAttendance(transaction, key, now));
}

/** Ended attendance is not restored, but both users may join again. */
export function unblockUser({ database }: AppContext, key: BlockKey): Promise<void> {
  return database.transaction(async (transaction) => {
    if (await deleteBlock(transaction, key))
      await announceVisibilityChange(transaction, [key.blockerId, key.blockedId]);
  });
}

export async function listBlockedUsers(
  executor: Executor,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedUser>> {
  return createPage(
    await selectBlockedUsers(executor, blockerId, decodeCursor(cursor, instantCursorSchema), limit + 1),
    limit,
    (row) => [row.blockedAt, row.id],
    (row) => ({ ...row, blockedAt: row.blockedAt.toISOString() }),
  );
}

/** The digest is keyed and includes `userId`, so that it does not reveal whether or by whom a user is blocked. */
export async function getBlockRevision({ database, config }: AppContext, userId: string): Promise<string> {
  return createHmac('sha256', config.JWT_SECRET)
    .update(`blocks:${userId}:${await selectBlockState(database, userId)}`)
    .digest('base64url');
}

/** A concurrent join holds the same row lock: it either commits first and is ended here, or sees the block. */
async function endMutualAttendance(transaction: Transaction, key: BlockKey, now: Date): Promise<void> {
  for (const { id: eventId, hostId } of await lockHostedMeetups(transaction, key, now)) {
    const userId = hostId === key.blockerId ? key.blockedId : key.blockerId;
    await endAttendance(transaction, { eventId, userId, state: 'left', now });
  }
}
