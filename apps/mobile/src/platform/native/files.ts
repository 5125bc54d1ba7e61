import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FilePicker, LocalFile, LocalFiles, PickResult } from '../files';

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

/** Creates a directory in the document directory for one file, so that the file can keep its name. */
export function createFileDirectory(): Directory {
  const directory = new Directory(Paths.document, randomUUID());
  directory.create();
  return directory;
}

export function toLocalFile(file: File): LocalFile {
  return {
    path: `${file.parentDirectory.name}/${file.name}`,
    name: file.name,
    // Despite its declared type, Android reports null for an unknown extension.
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

/** The system can delete a picker's temporary file at any time, so the app keeps its own copy. */
export async function copyPickedFile(source: File): Promise<PickResult> {
  const directory = createFileDirectory();
  // The name of an Android `content:` URI is an opaque id. Copying to a directory restores the display name.
  const [copy] = await source.copy(directory).then(
    () => directory.list(),
    () => [],
  );
  if (copy instanceof File) return { status: 'picked', file: toLocalFile(copy) };
  directory.delete();
  return { status: 'failed', reason: 'unknown' };
}

export const files: LocalFiles = {
  getUri: (path) => getDocumentFile(path).uri,
  exists: (path) => getDocumentFile(path).exists,
  async remove(path) {
    const file = getDocumentFile(path);
    if (file.exists) file.parentDirectory.delete();
  },
};

export const filePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const picked = await File.pickFileAsync({ mimeTypes });
    return picked.canceled ? { status: 'cancelled' } : copyPickedFile(picked.result);
  },
};
