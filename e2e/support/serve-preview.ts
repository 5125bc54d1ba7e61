import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import getPort from 'get-port';
import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview');

/** Builds and serves the preview, unless `PREVIEW_URL` names a running one. Returns the teardown function. */
export default async function servePreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  execFileSync('npx', ['expo', 'export', '--platform', 'web'], { cwd: PREVIEW_DIRECTORY, stdio: 'inherit' });
  const port = await getPort();
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
  return () => server.close();
}
