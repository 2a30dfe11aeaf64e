import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.ts';
import { prepareQuery, type Bindable } from '../../db/prepareQuery.ts';
import { sessions, users } from '../../db/schema/users.ts';

export const selectSession = prepareQuery(
  {
    id: users.id,
    status: users.status,
    isModerator: users.isModerator,
    suspensionReason: users.suspensionReason,
    displayName: users.displayName,
    termsAcceptedAt: users.termsAcceptedAt,
    expiresAt: sessions.expiresAt,
  },
  ({ sessionId }: Bindable<{ sessionId: string }>) =>
    sql`from ${sessions} join ${users} on ${users.id} = ${sessions.userId} where ${sessions.id} = ${sessionId}`,
);

export async function insertSession(
  executor: Executor,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await executor.insert(sessions).values(session);
}

/** A push token identifies one phone, so it is taken from any other session that holds it. */
export async function assignPushToken(
  transaction: Transaction,
  sessionId: string,
  pushToken: string | null,
): Promise<void> {
  if (pushToken !== null) {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`fuaye:push:${pushToken}`}))`);
    await transaction
      .update(sessions)
      .set({ pushToken: null })
      .where(and(eq(sessions.pushToken, pushToken), ne(sessions.id, sessionId)));
  }
  await transaction.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId));
}

/** Those of `sessionIds` that have not expired and whose user is not suspended. */
export async function selectValidSessionIds(
  executor: Executor,
  sessionIds: string[],
  now: Date,
): Promise<string[]> {
  const rows = await executor
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.id} = any(${sql.param(sessionIds)}::uuid[])`,
        gt(sessions.expiresAt, now),
        eq(users.status, 'active'),
      ),
    );
  return rows.map(({ id }) => id);
}

/** Returns false when the session did not exist. */
export async function deleteSession(executor: Executor, sessionId: string): Promise<boolean> {
  const { rowCount } = await executor.delete(sessions).where(eq(sessions.id, sessionId));
  return rowCount === 1;
}

export async function deleteExpiredSessions(executor: Executor, now: Date): Promise<void> {
  await executor.delete(sessions).where(lte(sessions.expiresAt, now));
}
