import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createBoundedQueue } from '../../bounded-queue.ts';
import type { SheetRow } from './cell.ts';
import { createFileError, type FileProblem } from './file-errors.ts';
import type { SheetRequest, SheetResult } from './xlsx-worker.ts';

const WORKER_URL = new URL('./xlsx-worker.ts', import.meta.url);
const WORKER_RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 128 };
const MAX_SHEET_COUNT = 5;

const workerQueue = createBoundedQueue({ name: 'workbook', concurrency: 1, maxQueuedCount: 16 });

/**
 * The parser fills every cell up to the furthest one, so a tiny workbook can need gigabytes.
 * A worker thread bounds that memory and keeps the event loop free.
 */
async function readInWorker(request: SheetRequest): Promise<SheetResult> {
  const worker = new Worker(WORKER_URL, { workerData: request, resourceLimits: WORKER_RESOURCE_LIMITS });
  const messages = await once(worker, 'message').catch((error: NodeJS.ErrnoException) => {
    throw createFileError(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? 'too_large_unpacked' : 'invalid_workbook', error);
  });
  const result: SheetResult | FileProblem = messages[0];
  if (typeof result === 'string') throw createFileError(result);
  return result;
}

/** Yields the non-empty rows of each of the first visible sheets. */
export async function* readXlsxSheets(content: Buffer): AsyncGenerator<SheetRow[]> {
  for (let sheetIndex = 0; sheetIndex < MAX_SHEET_COUNT; sheetIndex += 1) {
    const { rows, hasNextSheet } = await workerQueue.run(() => readInWorker({ content, sheetIndex }));
    yield rows;
    if (!hasNextSheet) return;
  }
}
