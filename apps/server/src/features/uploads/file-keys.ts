import path from 'node:path';

export const CONTENT_TYPE_BY_EXTENSION: Partial<Record<string, string>> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

export function getExtension(fileKey: string): string {
  return path.posix.extname(fileKey).slice(1);
}

/** A PDF has no thumbnail. */
export function findThumbnailKey(fileKey: string): string | undefined {
  return getExtension(fileKey) === 'pdf' ? undefined : fileKey.replace(/\.\w+$/, '-thumbnail.jpg');
}
