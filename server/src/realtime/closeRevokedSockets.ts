import type { AppContext } from '../context.ts';
import { selectValidSessionIds } from '../modules/accounts/sessionRepository.ts';
import { CLOSE_CODES, type SocketRegistry } from './socketRegistry.ts';

/** Covers idle sockets whose session expired, and `close` signals that this process missed. */
export async function closeRevokedSockets(
  { database, clock }: AppContext,
  registry: SocketRegistry,
): Promise<void> {
  const sockets = registry.listSockets();
  if (sockets.length === 0) return;
  const sessionIds = sockets.map(([, viewer]) => viewer.sessionId);
  const validSessionIds = new Set(await selectValidSessionIds(database, sessionIds, clock.getNow()));
  for (const [socket, viewer] of sockets) {
    if (!validSessionIds.has(viewer.sessionId)) socket.close(CLOSE_CODES.unauthorized);
  }
}
