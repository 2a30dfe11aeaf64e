import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveStatic from 'sirv';
import { ROOT_DIRECTORY, startApiServer } from './apiServer';

async function listenOnFreePort(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Starts the server's dev entry on a temporary database, and serves the exported browser preview. */
export default async function startServers() {
  const stopApiServer = await startApiServer();
  const previewServer = createServer(serveStatic(path.join(ROOT_DIRECTORY, 'dev/dist'), { single: true }));
  process.env.E2E_APP_URL = `http://localhost:${await listenOnFreePort(previewServer)}`;

  return async () => {
    previewServer.close();
    await stopApiServer();
  };
}
