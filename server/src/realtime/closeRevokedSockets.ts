import { and, eq, gt, sql } from 'drizzle-orm';
import type { AppContext } from '../context.ts';
import { sessions, users } from '../db/schema/users.ts';
import { CLOSE_CODES, type SocketRegistry } from './socketRegistry.ts';

/** Covers idle sockets whose session expired, and `close` signals that this process missed. */
export async function closeRevokedSockets(
  { database, clock }: AppContext,
  registry: SocketRegistry,
): Promise<void> {
  const sockets = registry.listSockets();
  if (sockets.length === 0) return;
  const sessionIds = sockets.map(([, viewer]) => viewer.sessionId);
  const validSessions = await database
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.id} = any(${sql.param(sessionIds)}::uuid[])`,
        gt(sessions.expiresAt, clock.getNow()),
        eq(users.status, 'active'),
      ),
    );
  const validSessionIds = new Set(validSessions.map(({ id }) => id));
  for (const [socket, viewer] of sockets) {
    if (!validSessionIds.has(viewer.sessionId)) socket.close(CLOSE_CODES.unauthorized);
  }
}
