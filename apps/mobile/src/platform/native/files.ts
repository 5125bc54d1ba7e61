import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { FilePicker, LocalFiles, PickResult } from '../files';

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

/** Returns a file in the document directory that does not exist yet. `extension` includes its dot. */
export function allocateDocumentFile(extension: string): File {
  return getDocumentFile(randomUUID() + extension);
}

/** The system can delete a picker's temporary file at any time, so the app keeps its own copy. */
export async function keepPickedFile(source: File): Promise<PickResult> {
  const copy = allocateDocumentFile(source.extension);
  try {
    await source.copy(copy);
  } catch {
    return { status: 'failed', reason: 'unknown' };
  }
  return {
    status: 'picked',
    file: { path: copy.name, name: source.name, mimeType: source.type, sizeBytes: copy.size },
  };
}

export const files: LocalFiles = {
  getUri: (path) => getDocumentFile(path).uri,
  exists: (path) => getDocumentFile(path).exists,
  async remove(path) {
    const file = getDocumentFile(path);
    if (file.exists) file.delete();
  },
};

export const filePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const picked = await File.pickFileAsync({ mimeTypes });
    return picked.canceled ? { status: 'cancelled' } : keepPickedFile(picked.result);
  },
};
