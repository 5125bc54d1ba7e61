import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { createTestDatabase } from '@fleet/dev/testing/test-database';
import getPort from 'get-port';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

const MAIN_PATH = path.join(import.meta.dirname, 'main.ts');
const CLI_PATH = path.join(import.meta.dirname, 'cli.ts');
const START_TIMEOUT_MS = 50_000;

const database = await createTestDatabase();
const port = await getPort();
const environment = {
  DATABASE_URL: database.url,
  TOKEN_SECRET: 'test-token-secret-of-at-least-32-characters',
  STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'fleet-storage-')),
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  PORT: String(port),
};

afterAll(async () => {
  await database.drop();
  await rm(environment.STORAGE_DIRECTORY, { recursive: true });
});

function runNode(args: string[], overrides = {}) {
  return promisify(execFile)(process.execPath, args, { env: { ...environment, ...overrides } });
}

async function startServerProcess() {
  const serverProcess = spawn(process.execPath, [MAIN_PATH], { env: environment });
  onTestFinished(() => void serverProcess.kill('SIGKILL'));
  const lines: string[] = [];
  for (const input of [serverProcess.stdout, serverProcess.stderr]) {
    createInterface({ input }).on('line', (line) => lines.push(line));
  }
  await vi.waitFor(() => expect(lines.join('\n')).toContain('Server listening'), START_TIMEOUT_MS);
  return { serverProcess, lines };
}

it('names a missing variable and exits with status 1', async () => {
  await expect(runNode([MAIN_PATH], { TOKEN_SECRET: '' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('TOKEN_SECRET'),
  });
});

it('names DATABASE_URL when the database does not exist', async () => {
  await expect(runNode([MAIN_PATH], { DATABASE_URL: `${database.url}_absent` })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/DATABASE_URL.*does not exist/),
  });
});

it('prints a setup code while no organisation exists', async () => {
  const { lines } = await startServerProcess();

  expect(lines).toContainEqual(expect.stringMatching(/setup code [\dA-F-]{19}$/));
});

it('exits with status 0 on SIGTERM', async () => {
  const { serverProcess } = await startServerProcess();

  serverProcess.kill('SIGTERM');

  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
});

it('prints only the code for create-setup-code', async () => {
  const { stdout } = await runNode([CLI_PATH, 'create-setup-code']);

  expect(stdout).toMatch(/^[\dA-F-]{19}\n$/);
});

it('names the address when create-reset-code finds no user', async () => {
  await expect(runNode([CLI_PATH, 'create-reset-code', 'nobody@northhaul.example'])).rejects.toMatchObject({
    code: 1,
    stderr: 'No active user with a password has email=nobody@northhaul.example\n',
  });
});
