import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createBoundedQueue } from '../../bounded-queue.ts';
import type { SheetRow } from './cell.ts';
import { createFileError, type FileProblem } from './file-errors.ts';

const WORKER_URL = new URL('./xlsx-worker.ts', import.meta.url);
const WORKER_RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 128 };

const workerQueue = createBoundedQueue({ name: 'workbook', concurrency: 1, maxQueuedCount: 16 });

async function readInWorker(content: Buffer): Promise<SheetRow[]> {
  const worker = new Worker(WORKER_URL, { workerData: content, resourceLimits: WORKER_RESOURCE_LIMITS });
  const messages = await once(worker, 'message').catch((error: NodeJS.ErrnoException) => {
    throw createFileError(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? 'too_large_unpacked' : 'invalid_workbook', error);
  });
  const result: SheetRow[] | FileProblem = messages[0];
  if (typeof result === 'string') throw createFileError(result);
  return result;
}

/**
 * The non-empty rows of the first sheet. The parser fills every cell up to the furthest one, so a tiny workbook
 * can need gigabytes. A worker thread bounds that memory and keeps the event loop free.
 */
export function readXlsxRows(content: Buffer): Promise<SheetRow[]> {
  return workerQueue.run(() => readInWorker(content));
}
