import type { LocalFile, LocalFiles } from '@fleet/mobile/platform/files';
import { del, entries, set } from 'idb-keyval';

export interface FileStore extends LocalFiles {
  save: (file: File) => Promise<LocalFile>;
  read: (path: string) => File;
}

/** The document directory, kept in IndexedDB so that it survives a reload. */
export async function openFileStore(): Promise<FileStore> {
  const filesByPath = new Map<string, { file: File; uri: string }>();

  function indexFile(path: string, file: File): void {
    filesByPath.set(path, { file, uri: URL.createObjectURL(file) });
  }

  for (const [path, file] of await entries<string, File>()) indexFile(path, file);

  return {
    getUri: (path) => filesByPath.get(path)?.uri ?? '',
    exists: (path) => filesByPath.has(path),
    async remove(path) {
      filesByPath.delete(path);
      await del(path);
    },
    async save(file) {
      const path = crypto.randomUUID();
      await set(path, file);
      indexFile(path, file);
      return { path, name: file.name, mimeType: file.type, sizeBytes: file.size };
    },
    read(path) {
      const entry = filesByPath.get(path);
      if (!entry) throw new Error(`file not found: path=${path}`);
      return entry.file;
    },
  };
}
