import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { retry } from 'es-toolkit';
import { request } from 'undici';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const REPOSITORY_DIRECTORY = path.dirname(import.meta.dirname);

/** Runs `expo start` in a workspace. The process ends when `signal` aborts. */
export function startMetro(
  workspaceDirectory: string,
  options: string[],
  environment: NodeJS.ProcessEnv,
  signal: AbortSignal,
): void {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...options], {
    cwd: path.join(REPOSITORY_DIRECTORY, workspaceDirectory),
    env: { ...process.env, EXPO_OFFLINE: '1', BROWSER: 'none', ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  signal.addEventListener('abort', () => child.kill());
}

/** Requests the preview's bundle, so that the first visit does not wait for it. */
export async function buildPreviewBundle(previewUrl: string): Promise<void> {
  const html = await retry(async () => (await fetch(previewUrl)).text(), { retries: 240, delay: 500 });
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`the page at previewUrl=${previewUrl} has no script`);
  // Metro answers when the bundle is built, which on a slow machine exceeds the default timeout of 5 minutes.
  const response = await request(new URL(bundlePath.replaceAll('&amp;', '&'), previewUrl), { headersTimeout: 0 });
  const body = await response.body.text();
  if (response.statusCode !== 200) throw new Error(`the preview does not bundle: ${body.slice(0, 1000)}`);
}
