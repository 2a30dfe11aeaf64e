import { eq, isNotNull, or, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { users } from '../../db/schema/users.ts';
import type { UserRow } from '../accounts/repository.ts';

export type UserLine = Pick<UserRow, 'id' | 'displayName' | 'createdAt'>;

const userColumns = { id: users.id, displayName: users.displayName, createdAt: users.createdAt };

export function selectModerators(executor: Executor): Promise<UserLine[]> {
  return executor.select(userColumns).from(users).where(eq(users.isModerator, true));
}

export function selectNamedUsers(executor: Executor): Promise<UserLine[]> {
  return executor.select(userColumns).from(users).where(isNotNull(users.displayName));
}

/** `id` is a user id or a Google account id. Undefined when no user has it. */
export async function updateModeratorFlag(
  executor: Executor,
  id: string,
  isModerator: boolean,
): Promise<UserLine | undefined> {
  const [user] = await executor
    .update(users)
    .set({ isModerator })
    .where(or(sql`${users.id}::text = ${id.toLowerCase()}`, eq(users.googleSub, id)))
    .returning(userColumns);
  return user;
}
