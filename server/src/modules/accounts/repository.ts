import { and, eq, getTableColumns, isNull, lte, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Executor, Transaction } from '../../db/client.ts';
import { bannedIdentities, users } from '../../db/schema/users.ts';
import { selectHidingCause } from '../visibility/visibility.ts';

const profileColumns = { ...getTableColumns(users), hiddenBy: selectHidingCause('users') };

export type UserRow = typeof users.$inferSelect;
export type ProfileRow = SelectResultFields<typeof profileColumns>;
type UserValues = typeof users.$inferInsert;

/** Returns the user with `values.googleSub`, inserting `values` if there is none. */
export async function upsertUser(executor: Executor, values: UserValues): Promise<ProfileRow> {
  const [user] = await executor
    .insert(users)
    .values(values)
    // Unlike DO NOTHING, this returns the existing row. `createdAt` keeps its stored value.
    .onConflictDoUpdate({ target: users.googleSub, set: { createdAt: sql`${users.createdAt}` } })
    .returning(profileColumns);
  return user!;
}

export async function selectUser(executor: Executor, userId: string): Promise<ProfileRow | undefined> {
  const [user] = await executor.select(profileColumns).from(users).where(eq(users.id, userId));
  return user;
}

export async function updateUserRow(
  executor: Executor,
  userId: string,
  values: Partial<UserValues>,
): Promise<void> {
  if (Object.values(values).some((value) => value !== undefined))
    await executor.update(users).set(values).where(eq(users.id, userId));
}

/** Keeps the account from being deleted until the transaction ends. False unless it exists and has a name. */
export async function lockMember(transaction: Transaction, userId: string): Promise<boolean> {
  const [user] = await transaction
    .select({ displayName: users.displayName })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  return Boolean(user?.displayName);
}

export async function isIdentityBanned(executor: Executor, googleSubHash: string): Promise<boolean> {
  return (await executor.$count(bannedIdentities, eq(bannedIdentities.googleSubHash, googleSubHash))) > 0;
}

/** Deletes the accounts whose first sign-in was abandoned. */
export async function deleteIncompleteUsers(executor: Executor, createdBefore: Date): Promise<void> {
  await executor
    .delete(users)
    .where(
      and(isNull(users.termsAcceptedAt), eq(users.status, 'active'), lte(users.createdAt, createdBefore)),
    );
}
