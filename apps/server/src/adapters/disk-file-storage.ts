import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from './file-storage.ts';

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
      const filePath = getFilePath(fileKey);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
    },

    async openReadStream(fileKey) {
      try {
        return (await open(getFilePath(fileKey))).createReadStream();
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
        throw error;
      }
    },

    remove: (fileKeyOrPrefix) => rm(getFilePath(fileKeyOrPrefix), { recursive: true, force: true }),
  };
}
