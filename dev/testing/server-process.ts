import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Config } from '@fleet/server/config';
import { retry } from 'es-toolkit';
import getPort from 'get-port';

const MAIN_PATH = path.join(import.meta.dirname, '../../apps/server/src/main.ts');
// The options of `npm start`.
const NODE_OPTIONS = ['--max-semi-space-size=16', '--heap-growing-percent=50'];
const HEALTH_CHECK_INTERVAL_MS = 100;
const MAX_HEALTH_CHECK_COUNT = 1200;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves once the process has exited. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the production entry point on loopback, against the database and storage of `config`. */
export async function startServerProcess(config: Config, environment: NodeJS.ProcessEnv = {}): Promise<ServerProcess> {
  const port = environment.PORT ?? String(await getPort());
  const url = `http://127.0.0.1:${port}`;
  const { DATABASE_URL, TOKEN_SECRET, STORAGE_DIRECTORY } = config;
  const child = spawn(process.execPath, [...NODE_OPTIONS, MAIN_PATH], {
    env: { DATABASE_URL, TOKEN_SECRET, STORAGE_DIRECTORY, PUBLIC_URL: url, PORT: port, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);

  await retry(() => fetch(`${url}/health`), {
    retries: MAX_HEALTH_CHECK_COUNT,
    delay: HEALTH_CHECK_INTERVAL_MS,
    shouldRetry: () => child.exitCode === null,
  });

  return {
    url,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      process.off('exit', killChild);
    },
  };
}
