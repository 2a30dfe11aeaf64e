import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { AppContext } from './context.ts';
import { runWorker } from './jobs/worker.ts';
import { attachRealtime } from './realtime/realtimeServer.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

/** Serves HTTP and sockets on config.PORT. `stop` lets work in progress finish, up to SHUTDOWN_TIMEOUT_MS. */
export async function startServer(context: AppContext, app: RequestListener): Promise<RunningServer> {
  const httpServer = createServer(app);
  const stopRealtime = await attachRealtime(context, httpServer);
  await once(httpServer.listen(context.config.PORT), 'listening').catch(async (error: unknown) => {
    await stopRealtime();
    throw error;
  });
  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      // Otherwise a busy keep-alive connection keeps sending requests until the timeout cuts one off.
      httpServer.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([new Promise((resolve) => httpServer.close(resolve)), stopRealtime()]);
      clearTimeout(timeout);
    },
  };
}

/** Runs the server and the job worker, and stops both gracefully on SIGINT or SIGTERM. */
export async function serveUntilSignal(context: AppContext, app: RequestListener): Promise<void> {
  const server = await startServer(context, app);
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const workerExit = runWorker(context, stopSignal);
  context.logger.info({ port: server.port }, 'server listening');

  await stopSignal;
  context.logger.info('shutting down');
  await Promise.all([server.stop(), workerExit]);
  await context.database.$client.end();
}
