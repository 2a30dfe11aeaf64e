import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Config } from '../src/config.ts';
import { SITE_IDS } from '../src/vocabulary.ts';

export interface ServerProcess {
  port: number;
  readResidentMegabytes(): number;
  /** Resolves with the exit code, which is null when the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The variables for a process with `config`. It logs its port at level info, and must not start an ingestion. */
export function createServerEnvironment(config: Config): Record<string, string> {
  const settings = { ...config, LOG_LEVEL: 'info', DISABLED_SOURCES: SITE_IDS };
  return Object.fromEntries(Object.entries(settings).map(([name, value]) => [name, String(value)]));
}

/** Runs Node in server/ and resolves once the process logs a JSON line with its `port`. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    const lines = createInterface(child.stdout).on('line', (line) => {
      const match = /"port":(\d+)/.exec(line);
      if (!match) return;
      // The request log is discarded unread, so that it costs the load generator nothing.
      lines.close();
      child.stdout.resume();
      resolve(Number(match[1]));
    });
    child.once('exit', (code) =>
      reject(new Error(`node ${nodeArguments.join(' ')} exited with code ${code}`)),
    );
  });
  return {
    port,
    readResidentMegabytes: () => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) / 1024,
    async stop(signal) {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
