import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Starts the server's dev entry on a temporary database and sets E2E_API_URL. Resolves to a function that stops it. */
export async function startApiServer() {
  const apiProcess = spawn(process.execPath, ['--import', 'tsx', 'test/support/runTemporaryDevServer.ts'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(apiProcess, 'exit');
  const [apiUrl] = await Promise.race([once(createInterface(apiProcess.stdout), 'line'), exited]);
  if (apiProcess.exitCode !== null) throw new Error(`dev server exited with code ${apiProcess.exitCode}`);
  process.env.E2E_API_URL = apiUrl;

  return async () => {
    apiProcess.kill();
    await exited;
  };
}
