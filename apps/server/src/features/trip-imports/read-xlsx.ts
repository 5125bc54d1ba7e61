import { execFile, type ExecFileException } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@fleet/domain/time';
import { noop } from 'es-toolkit';
import { createBoundedQueue } from '../../bounded-queue.ts';
import type { SheetRow } from './cell.ts';
import { createFileError, type FileProblem } from './file-errors.ts';
import type { SheetResult } from './xlsx-process.ts';

const NODE_ARGUMENTS = ['--max-old-space-size=384', path.join(import.meta.dirname, 'xlsx-process.ts')];
const PROCESS_OPTIONS = { env: {}, timeout: MINUTE_MS, maxBuffer: 32 * 1024 * 1024 };
const MAX_SHEET_COUNT = 5;

const runFile = promisify(execFile);
const processQueue = createBoundedQueue({ name: 'workbook', concurrency: 1, maxQueuedCount: 16 });

/**
 * The parser fills every cell up to the furthest one, so a tiny workbook can need gigabytes. It runs in a child process,
 * because a worker thread that exceeds its heap limit in one large allocation aborts the whole server.
 */
async function readInProcess(content: Buffer, sheetIndex: number): Promise<SheetResult> {
  const run = runFile(process.execPath, [...NODE_ARGUMENTS, String(sheetIndex)], PROCESS_OPTIONS);
  // A write fails only if the process has exited, and then `run` rejects.
  run.child.stdin?.on('error', noop).end(content);
  const { stdout } = await run.catch((error: ExecFileException) => {
    // An exception in the parser exits with code 1. The heap limit, `timeout` and `maxBuffer` kill the process.
    throw createFileError(error.code === 1 ? 'invalid_workbook' : 'too_large_unpacked', error);
  });
  const result: SheetResult | FileProblem = JSON.parse(stdout);
  if (typeof result === 'string') throw createFileError(result);
  return result;
}

/** Yields the non-empty rows of each of the first visible sheets. */
export async function* readXlsxSheets(content: Buffer): AsyncGenerator<SheetRow[]> {
  for (let sheetIndex = 0; sheetIndex < MAX_SHEET_COUNT; sheetIndex += 1) {
    const { rows, hasNextSheet } = await processQueue.run(() => readInProcess(content, sheetIndex));
    yield rows;
    if (!hasNextSheet) return;
  }
}
