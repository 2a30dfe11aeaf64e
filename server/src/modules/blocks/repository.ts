import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.ts';
import { blocks } from '../../db/schema/blocks.ts';
import { events } from '../../db/schema/events.ts';
import { users } from '../../db/schema/users.ts';
import { isEventUpcoming } from '../visibility/visibility.ts';
import type { BlockedUser } from './schemas.ts';

export interface BlockKey {
  blockerId: string;
  blockedId: string;
}

type BlockedUserRow = Omit<BlockedUser, 'blockedAt'> & { blockedAt: Date };

/** Locks, in id order, the upcoming meetups that either user hosts. */
export function lockHostedMeetups(
  transaction: Transaction,
  { blockerId, blockedId }: BlockKey,
  now: Date,
): Promise<{ id: string; hostId: string | null }[]> {
  return transaction
    .select({ id: events.id, hostId: events.hostId })
    .from(events)
    .where(and(inArray(events.hostId, [blockerId, blockedId]), isEventUpcoming(now)))
    .orderBy(events.id)
    .for('no key update');
}

/** Returns false when the block already exists. */
export async function insertBlock(executor: Executor, key: BlockKey, createdAt: Date): Promise<boolean> {
  const { rowCount } = await executor
    .insert(blocks)
    .values({ ...key, createdAt })
    .onConflictDoNothing();
  return Boolean(rowCount);
}

/** Returns false when the block does not exist. */
export async function deleteBlock(executor: Executor, { blockerId, blockedId }: BlockKey): Promise<boolean> {
  const { rowCount } = await executor
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  return Boolean(rowCount);
}

/** Newest first, before the `[blockedAt, id]` sort key if one is given. */
export function selectBlockedUsers(
  executor: Executor,
  blockerId: string,
  before: [string, string] | undefined,
  rowCount: number,
): Promise<BlockedUserRow[]> {
  return executor
    .select({
      id: users.id,
      displayName: sql<string>`${users.displayName}`,
      avatarUrl: users.avatarUrl,
      blockedAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, blockerId),
        before && sql`(${blocks.createdAt}, ${blocks.blockedId}) < (${before[0]}, ${before[1]})`,
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(rowCount);
}

/** Every block by or of the user, as one text. */
export async function selectBlockState(executor: Executor, userId: string): Promise<string> {
  const [row] = await executor
    .select({
      state: sql<
        string | null
      >`string_agg(concat(blocker_id, blocked_id), '' order by blocker_id, blocked_id)`,
    })
    .from(blocks)
    .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  return row?.state ?? '';
}
