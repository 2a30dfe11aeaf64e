// Runs dev/main.ts on a free port and a temporary database, for the app's end-to-end tests.
// Prints the server's URL once it is healthy, and drops the database on SIGTERM.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { dropDatabase, LOCAL_DATABASE_URL, replaceDatabaseName } from '../../dev/databaseAdmin.ts';
import { UNLIMITED_RATES } from '../../dev/unlimitedRates.ts';

async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isHealthy(url: string) {
  const response = await fetch(`${url}/health`).catch(() => undefined);
  return response?.ok;
}

const port = await findFreePort();
const url = `http://localhost:${port}`;
const databaseUrl = replaceDatabaseName(LOCAL_DATABASE_URL, `fuaye_e2e_${randomUUID().slice(0, 8)}`);
const devServer = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
  env: {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: url,
    LOG_LEVEL: 'error',
    ...UNLIMITED_RATES,
  },
  stdio: ['ignore', process.stderr, process.stderr],
});
const exited = once(devServer, 'exit');
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => devServer.kill('SIGKILL'));

while (devServer.exitCode === null && !devServer.killed && !(await isHealthy(url))) await sleep(200);
if (devServer.exitCode === null) console.log(url);
await exited;
await dropDatabase(databaseUrl);
process.exitCode = devServer.exitCode ?? 0;
