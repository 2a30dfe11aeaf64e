import { once } from 'node:events';
import type { Server } from 'node:http';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { WebSocketServer } from 'ws';
import type { AppContext } from '../context.ts';
import { describeError } from '../db/errors.ts';
import { WINDOW_SECONDS } from '../http/rateLimit.ts';
import { closeRevokedSockets } from './closeRevokedSockets.ts';
import { createUpgradeLimiter } from './limitUpgrades.ts';
import { SignalDispatcher } from './signalDispatcher.ts';
import { startSignalListener } from './signalListener.ts';
import { SocketConnection } from './socketConnection.ts';
import { CLOSE_CODES, SocketRegistry } from './socketRegistry.ts';

export const MAX_FRAME_BYTES = 16 * 1024;
export const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_TIMEOUT_MS = 2000;

/** Serves `/ws` on `httpServer`. The returned function finishes frames in progress and closes every socket. */
export async function attachRealtime(context: AppContext, httpServer: Server): Promise<() => Promise<void>> {
  const registry = new SocketRegistry(context.clock);
  const dispatcher = new SignalDispatcher(context, registry);
  const stopListener = await startSignalListener(context, {
    onSignal: (signal) => dispatcher.enqueueSignal(signal),
    onReconnect: () => dispatcher.enqueueResync(),
  });

  const frameLimiter = new RateLimiterMemory({
    points: context.config.WRITES_PER_MINUTE,
    duration: WINDOW_SECONDS,
  });
  const dependencies = { context, registry, frameLimiter };
  const connections = new Set<SocketConnection>();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MAX_FRAME_BYTES,
    verifyClient: createUpgradeLimiter(context.config),
  });
  httpServer.on('upgrade', (request, stream, head) =>
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      const connection = new SocketConnection(socket, dependencies);
      connections.add(connection);
      socket.once('close', () => connections.delete(connection));
    }),
  );

  const heartbeat = setInterval(() => {
    for (const connection of connections) connection.checkHeartbeat();
    closeRevokedSockets(context, registry).catch((error) =>
      context.logger.warn({ error: describeError(error) }, 'session check failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);

  return async () => {
    clearInterval(heartbeat);
    socketServer.close();
    await Promise.all([...connections].map(closeConnection));
    await stopListener();
    await dispatcher.waitUntilIdle();
  };
}

async function closeConnection(connection: SocketConnection): Promise<void> {
  const { socket } = connection;
  await connection.waitUntilIdle();
  if (socket.readyState === socket.CLOSED) return;
  socket.close(CLOSE_CODES.goingAway);
  await once(socket, 'close', { signal: AbortSignal.timeout(CLOSE_TIMEOUT_MS) }).catch(() =>
    socket.terminate(),
  );
  await connection.waitUntilIdle();
}
