import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApplicationError } from '../application-error.ts';
import type { FileStorage } from './file-storage.ts';

const RETRY_AFTER_SECONDS = 30;

function createStorageError(operation: string, fileKey: string, cause: unknown): ApplicationError {
  const options = { cause, retryAfterSeconds: RETRY_AFTER_SECONDS };
  return new ApplicationError('service_unavailable', `cannot ${operation} fileKey=${fileKey}`, options);
}

/** A rename survives a power failure only after its directory is flushed. */
async function flushDirectory(directoryPath: string): Promise<void> {
  const directory = await open(directoryPath);
  await directory.sync().finally(() => directory.close());
}

async function writeAtomically(filePath: string, content: Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } catch (error) {
    // On a full disk, every retry would leave another partial file.
    await rm(temporaryPath, { force: true });
    throw error;
  }
  await flushDirectory(path.dirname(filePath));
}

export function createDiskFileStorage(storageDirectory: string): FileStorage {
  const rootDirectory = path.resolve(storageDirectory);

  function getFilePath(fileKey: string): string {
    const filePath = path.resolve(rootDirectory, fileKey);
    if (!filePath.startsWith(rootDirectory + path.sep)) {
      throw new RangeError(`fileKey=${fileKey} resolves outside the storage directory`);
    }
    return filePath;
  }

  return {
    async write(fileKey, content) {
      await writeAtomically(getFilePath(fileKey), content).catch((error: unknown) => {
        throw createStorageError('write', fileKey, error);
      });
    },

    async openReadStream(fileKey) {
      const file = await open(getFilePath(fileKey)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw createStorageError('read', fileKey, error);
      });
      return file?.createReadStream();
    },

    async remove(fileKeyOrPrefix) {
      await rm(getFilePath(fileKeyOrPrefix), { recursive: true, force: true }).catch((error: unknown) => {
        throw createStorageError('remove', fileKeyOrPrefix, error);
      });
    },
  };
}
