import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import serveStatic from 'sirv';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

async function listenOnFreePort(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Starts the server's dev entry on a temporary database, and serves the exported browser preview. */
export default async function startServers() {
  const apiProcess = spawn(process.execPath, ['--import', 'tsx', 'test/support/runTemporaryDevServer.ts'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(apiProcess, 'exit');
  const [apiUrl] = await Promise.race([once(createInterface(apiProcess.stdout), 'line'), exited]);
  if (apiProcess.exitCode !== null) throw new Error(`dev server exited with code ${apiProcess.exitCode}`);

  const previewServer = createServer(serveStatic(path.join(ROOT_DIRECTORY, 'dev/dist'), { single: true }));
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_APP_URL = `http://localhost:${await listenOnFreePort(previewServer)}`;

  return async () => {
    previewServer.close();
    apiProcess.kill();
    await exited;
  };
}
